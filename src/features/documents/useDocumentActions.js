import { canDeleteRecord, useDeleteRecord, useFileActions } from '../../components';
import { useCurrentUser } from '../../sync';

export function getDownloadLinkPath(record, version = record.version) {
  return `/documents/${record.id}/download-url?version=${version}`;
}

/** Returns what a user can do with a document. `downloadProgress` is null unless one is loading. */
export function useDocumentActions() {
  const user = useCurrentUser();
  const { openFile, shareFile, download } = useFileActions();
  const deleteWithUndo = useDeleteRecord('documents');

  return {
    openDocument: (record, version) => openFile(getDownloadLinkPath(record, version)),
    shareDocument: (record, version) => shareFile(getDownloadLinkPath(record, version)),
    canDeleteDocument: (record) => canDeleteRecord(user, record),
    deleteDocument: (record) => deleteWithUndo(record, 'Document deleted'),
    downloadProgress: download?.progress ?? null,
  };
}
