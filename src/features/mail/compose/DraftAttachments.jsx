import { useEffect, useRef, useState } from 'react';

import { showErrorToast } from '../../../components';
import {
  ActionSheet,
  Field,
  IconButton,
  ListRow,
  RowGroup,
  useDisclosure,
} from '../../../design-system';
import { isTransferCancelled } from '../../../platform';
import { useApiClient } from '../../../sync';
import { formatFileSize, formatPercent } from '../../../utils/format';
import { getFileIcon, useFilePicker } from '../../documents';
import { DocumentPicker } from './DocumentPicker';
import { toAttachment } from './draftRules';

/**
 * Uploads a file from the phone as soon as it is picked, since the system may delete the picked
 * copy before a draft is sent. `upload` is `{file, progress}` meanwhile.
 */
export function useAttachmentUpload(onUploaded) {
  const apiClient = useApiClient();
  const pickFile = useFilePicker();
  const [upload, setUpload] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function pickAndUpload() {
    const file = await pickFile();
    if (!file) {
      return;
    }
    controllerRef.current = new AbortController();
    const onProgress = (progress) => setUpload({ file, progress });
    onProgress(0);
    try {
      onUploaded(
        await apiClient.upload('/mail-uploads', {
          file,
          onProgress,
          signal: controllerRef.current.signal,
        }),
      );
    } catch (error) {
      if (!isTransferCancelled(error)) {
        showErrorToast(error);
      }
    } finally {
      setUpload(null);
    }
  }

  return { upload, pickAndUpload, cancelUpload: () => controllerRef.current.abort() };
}

/** Asks where an attachment comes from. `onAttach` receives a stored document as an attachment. */
export function AttachSheet({ visible, draft, uploader, onAttach, onClose }) {
  const documentPicker = useDisclosure();

  return (
    <>
      <ActionSheet
        visible={visible}
        title="Attach a file"
        onClose={onClose}
        actions={[
          {
            label: 'From this phone',
            icon: 'cellphone',
            disabled: uploader.upload !== null,
            onPress: uploader.pickAndUpload,
          },
          {
            label: 'From Documents',
            icon: 'file-document-multiple-outline',
            onPress: documentPicker.open,
          },
        ]}
      />
      <DocumentPicker
        visible={documentPicker.isOpen}
        draft={draft}
        onSelect={(stored) => onAttach(toAttachment(stored))}
        onClose={documentPicker.close}
      />
    </>
  );
}

export function DraftAttachments({
  attachments,
  uploader: { upload, cancelUpload },
  error,
  onChange,
}) {
  if (attachments.length === 0 && !upload) {
    return null;
  }
  return (
    <Field error={error}>
      <RowGroup>
        {attachments.map((attachment) => (
          <ListRow
            key={attachment.id}
            {...getFileIcon(attachment.mimeType)}
            title={attachment.name}
            subtitle={formatFileSize(attachment.sizeBytes)}
            action={
              <IconButton
                variant="plain"
                icon="close"
                label={`Remove ${attachment.name}`}
                onPress={() => onChange(attachments.filter((other) => other !== attachment))}
              />
            }
          />
        ))}
        {upload ? (
          <ListRow
            {...getFileIcon(upload.file.mimeType)}
            title={upload.file.name}
            subtitle={`Uploading · ${formatPercent(upload.progress)}`}
            action={
              <IconButton
                variant="plain"
                icon="close"
                label="Cancel upload"
                onPress={cancelUpload}
              />
            }
          />
        ) : null}
      </RowGroup>
    </Field>
  );
}
