import { useState } from 'react';

import { showErrorToast, usePickFile } from '../../components';
import { useAccount } from '../../sync';

/**
 * Adds a template, or with `replacedId` replaces the file of one. `onSaved` gets the template once
 * it is on the phone. A failure is shown as a toast.
 */
export function useTemplateUpload({ replacedId, onSaved }) {
  const { apiClient, storeRecords } = useAccount();
  const [isSaving, setIsSaving] = useState(false);

  async function saveTemplate(sendRequest) {
    setIsSaving(true);
    try {
      /** @type {import('../../api/schema').components['schemas']['WordTemplate']} */
      const template = await sendRequest();
      await storeRecords('word-templates', [template]);
      onSaved(template);
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsSaving(false);
    }
  }

  const fields = replacedId ? { id: replacedId } : {};
  const uploadFile = usePickFile(['docx', 'dotx'], (file) =>
    saveTemplate(() => apiClient.upload('/word-templates/upload', { file, fields })),
  );
  const addStarter = (kind) =>
    saveTemplate(() => apiClient.post('/word-templates/starter', { kind }));

  return { uploadFile, addStarter, isSaving };
}
