import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';

import {
  createThemedStyles,
  EmptyState,
  ErrorState,
  ListRow,
  SearchField,
  Sheet,
  SkeletonList,
} from '../../../design-system';
import { formatDay, formatFileSize, joinParts } from '../../../utils/format';
import { getFileIcon, useDocuments } from '../../documents';

/** A sheet of stored documents, those of the draft's sale, contact and organization first. */
export function DocumentPicker({ visible, onClose, ...props }) {
  return (
    <Sheet visible={visible} title="Attach a document" tall scrollable={false} onClose={onClose}>
      <DocumentList onClose={onClose} {...props} />
    </Sheet>
  );
}

function useLinkedDocuments(linkedId) {
  return useDocuments({ linkedId }, { skip: !linkedId }).items;
}

function DocumentList({ draft, onSelect, onClose }) {
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const query = useDocuments({ searchText });
  const linkedDocuments = [
    ...useLinkedDocuments(draft.saleId),
    ...useLinkedDocuments(draft.contactId),
    ...useLinkedDocuments(draft.organizationId),
  ];
  const candidates = searchText ? query.items : [...linkedDocuments, ...query.items];
  const documentsById = new Map(candidates.map((stored) => [stored.id, stored]));
  draft.attachments.forEach(({ id }) => documentsById.delete(id));

  function renderDocument({ item: stored }) {
    return (
      <ListRow
        {...getFileIcon(stored.mimeType)}
        title={stored.title}
        subtitle={joinParts(
          stored.category,
          formatFileSize(stored.sizeBytes),
          formatDay(stored.uploadedAt),
        )}
        style={styles.row}
        onPress={() => {
          onClose();
          onSelect(stored);
        }}
      />
    );
  }

  function renderEmptyState() {
    if (query.error) {
      return <ErrorState compact message={query.error.message} onRetry={query.refetch} />;
    }
    return query.isLoading ? (
      <SkeletonList style={styles.search} />
    ) : (
      <EmptyState
        compact
        icon="file-search-outline"
        title={searchText ? 'No results' : 'No documents yet'}
        message="You can also attach a file from this phone."
      />
    );
  }

  return (
    <>
      <SearchField
        label="Search documents"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <BottomSheetFlatList
        data={[...documentsById.values()]}
        keyExtractor={(stored) => stored.id}
        renderItem={renderDocument}
        keyboardShouldPersistTaps="handled"
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
        ListEmptyComponent={renderEmptyState()}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  search: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
  row: { paddingHorizontal: spacing.xxs },
}));
