import { useNavigation } from '@react-navigation/native';

import { UnsyncedMarker } from '../../../components';
import { ActionSheet, IconButton, ListRow, useDisclosure } from '../../../design-system';
import { formatDay, formatFileSize, formatPercent, joinParts } from '../../../utils/format';
import { getFileIcon } from '../fileTypes';
import { useLinkedName } from '../linkedTypes';
import { useDocumentActions } from '../useDocumentActions';

/** A row that opens the document. With `showsLink` it names the record that the document is on. */
export function DocumentRow({ document: record, showsLink = false }) {
  const navigation = useNavigation();
  const menu = useDisclosure();
  const actions = useDocumentActions();
  const linkedName = useLinkedName(showsLink ? record : {});
  const fileSummary = joinParts(
    record.category,
    formatFileSize(record.sizeBytes),
    record.version > 1 ? `Version ${record.version}` : formatDay(record.uploadedAt),
  );
  const status =
    actions.downloadProgress === null
      ? fileSummary
      : `Downloading · ${formatPercent(actions.downloadProgress)}`;

  return (
    <>
      <ListRow
        {...getFileIcon(record.mimeType)}
        title={record.title}
        titleLines={2}
        subtitle={linkedName ?? status}
        detail={linkedName ? status : undefined}
        trailing={<UnsyncedMarker id={record.id} />}
        action={
          <IconButton
            variant="plain"
            icon="dots-horizontal"
            label={`Actions for ${record.title}`}
            onPress={menu.open}
          />
        }
        onPress={() => actions.openDocument(record)}
        onLongPress={menu.open}
      />
      <ActionSheet
        visible={menu.isOpen}
        title={record.title}
        subtitle={record.fileName}
        onClose={menu.close}
        actions={[
          {
            label: 'Share',
            icon: 'share-variant-outline',
            onPress: () => actions.shareDocument(record),
          },
          {
            label: 'Details and versions',
            icon: 'history',
            onPress: () => navigation.navigate('DocumentDetail', { id: record.id }),
          },
          {
            label: 'Rename or move',
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('DocumentEditor', { id: record.id }),
          },
          actions.canDeleteDocument(record) && {
            label: 'Delete',
            icon: 'trash-can-outline',
            destructive: true,
            onPress: () => actions.deleteDocument(record),
          },
        ]}
      />
    </>
  );
}
