import { useNavigation } from '@react-navigation/native';

import { IconButton, ListRow, RowGroup } from '../../../design-system';
import { useRecord } from '../../../sync';
import { formatFileSize, formatPercent } from '../../../utils/format';
import { getFileIcon, useDocumentActions } from '../../documents';
import { listFileAttachments } from '../formatMail';

/** The attached files of a mail, or the scan of a letter. */
export function AttachmentList({ item }) {
  const attachments = listFileAttachments(item);
  if (item.channel === 'letter' && item.documentId) {
    attachments.push({ documentId: item.documentId });
  }

  return attachments.length > 0 ? (
    <RowGroup>
      {attachments.map((attachment) => (
        <AttachmentRow key={attachment.documentId} item={item} attachment={attachment} />
      ))}
    </RowGroup>
  ) : null;
}

function AttachmentRow({ item, attachment }) {
  const navigation = useNavigation();
  const { openDocument, shareDocument, downloadProgress } = useDocumentActions();
  const { data: stored, isLoading } = useRecord('documents', attachment.documentId);
  const name = attachment.name ?? stored?.fileName ?? 'Scan';
  const fileIcon = getFileIcon(attachment.mimeType ?? stored?.mimeType);

  if (!stored) {
    return (
      <ListRow {...fileIcon} muted title={name} subtitle={isLoading ? ' ' : 'Not available'} />
    );
  }

  // A stored document that was mailed may have had newer versions since.
  const { version } =
    [...stored.previousVersions, stored].findLast(
      ({ uploadedAt }) => uploadedAt <= item.createdAt,
    ) ?? stored;

  function openAttachment() {
    if (attachment.isMessage) {
      navigation.navigate('MailMessage', { id: item.id, attachmentId: stored.id });
    } else {
      openDocument(stored, version);
    }
  }

  return (
    <ListRow
      {...fileIcon}
      title={name}
      subtitle={
        downloadProgress === null
          ? formatFileSize(attachment.sizeBytes ?? stored.sizeBytes)
          : `Downloading · ${formatPercent(downloadProgress)}`
      }
      action={
        <IconButton
          variant="plain"
          icon="share-variant-outline"
          label={`Share ${name}`}
          onPress={() => shareDocument(stored, version)}
        />
      }
      onPress={openAttachment}
    />
  );
}
