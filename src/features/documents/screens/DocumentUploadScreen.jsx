import { useState } from 'react';

import { FormScreen, OfflineBanner, useEditorForm } from '../../../components';
import { Banner, Button, ListRow, RowGroup, showToast } from '../../../design-system';
import { usePlatform } from '../../../platform';
import { useAccount, useIsOnline, useRecordSyncStatus } from '../../../sync';
import { formatFileSize } from '../../../utils/format';
import { DocumentFields } from '../components/DocumentFields';
import { UploadProgress } from '../components/UploadProgress';
import { getFileIcon, suggestTitle } from '../fileTypes';
import { documentSchema, findFileProblem } from '../schema';
import { useDocumentUpload, useFilePicker } from '../useDocumentUpload';

/** Takes the parameters `file`, and `linkedType` with `linkedId` when the record is known. */
export function DocumentUploadScreen({ route }) {
  const { linkedType = 'org', linkedId = null } = route.params;
  const { createUuid } = usePlatform();
  const { synchronize } = useAccount();
  const isOnline = useIsOnline();
  const pickFile = useFilePicker();
  const { upload, progress, cancel } = useDocumentUpload();
  // The id stays with the file, so that a retry after a lost response creates no second document.
  const [{ id, file }, setSelection] = useState(() => ({
    id: createUuid(),
    file: route.params.file,
  }));
  const fileProblem = findFileProblem(file);
  const form = useEditorForm({
    schema: documentSchema,
    defaultValues: { title: suggestTitle(file.name), category: '', linkedType, linkedId },
  });
  const isLinkedRecordUnsynced = useRecordSyncStatus(form.watch('linkedId')) !== null;

  async function changeFile() {
    const nextFile = await pickFile();
    if (nextFile) {
      setSelection({ id: createUuid(), file: nextFile });
      form.resetField('title', { defaultValue: suggestTitle(nextFile.name) });
    }
  }

  async function uploadDocument(values) {
    if (isLinkedRecordUnsynced) {
      await synchronize();
    }
    const uploaded = await upload('/documents', { file, fields: { id, ...values } });
    if (uploaded) {
      showToast({ message: 'Document uploaded' });
    }
    return uploaded ?? false;
  }

  return (
    <FormScreen
      title="Upload document"
      form={form}
      keepsDraft={false}
      submitLabel="Upload"
      submitIcon="tray-arrow-up"
      submitDisabled={!isOnline || fileProblem !== null}
      footer={progress === null ? null : <UploadProgress progress={progress} onCancel={cancel} />}
      onSubmit={uploadDocument}
    >
      <OfflineBanner />
      <RowGroup>
        <ListRow
          {...getFileIcon(file.mimeType)}
          title={file.name}
          subtitle={formatFileSize(file.sizeBytes)}
          action={
            <Button
              title="Change"
              aria-label="Change file"
              variant="text"
              size="small"
              disabled={progress !== null}
              onPress={changeFile}
            />
          }
        />
      </RowGroup>
      {fileProblem ? <Banner tone="danger" message={fileProblem} /> : null}
      <DocumentFields showsLink={linkedId === null} />
    </FormScreen>
  );
}
