import { View } from 'react-native';

import { NoResults, PagedList } from '../../../components';
import { createThemedStyles, EmptyState } from '../../../design-system';
import { Extensions } from '../../../extensions';
import { getIndexLetter, RELATION_LISTS } from '../listOptions';
import { ALPHABET_INDEX_WIDTH, AlphabetIndex } from './AlphabetIndex';
import { ContactListRow, OrganizationListRow } from './RelationListRows';

const MIN_RECORDS_FOR_INDEX = 12;

export function RelationList({
  entity,
  list,
  sort,
  recordCount,
  selection,
  isFiltered,
  onAdd,
  onClearFilter,
  onClearSearch,
}) {
  const styles = useStyles();
  const { query, items, searchText, letter } = list;
  const { icon, emptyMessage } = RELATION_LISTS[entity];
  const isAlphabetical = sort === 'name' && !searchText;
  const hasIndex = isAlphabetical && (Boolean(letter) || items.length >= MIN_RECORDS_FOR_INDEX);
  const Row = entity === 'contacts' ? ContactListRow : OrganizationListRow;

  const jumpProps = letter && {
    initialScrollIndex: query.data?.pages[0].letterIndex,
    maintainVisibleContentPosition: { disabled: false },
    onStartReachedThreshold: 1,
    onStartReached: () => query.hasPreviousPage && query.fetchPreviousPage(),
  };

  return (
    <View style={styles.container}>
      <PagedList
        entity={searchText ? undefined : entity}
        query={query}
        items={items}
        resetKey={list.resetKey}
        hasFloatingButton={recordCount !== 0}
        getSectionTitle={isAlphabetical ? getIndexLetter : undefined}
        renderRow={(record) => (
          <Row
            record={record}
            isSelecting={selection.isActive}
            isSelected={selection.selectedIds.includes(record.id)}
            onToggle={selection.toggle}
          />
        )}
        emptyState={
          recordCount > 0 ? (
            <NoResults
              searchText={isFiltered ? '' : searchText}
              onClear={isFiltered ? onClearFilter : onClearSearch}
            />
          ) : (
            <EmptyState
              icon={icon}
              title={`No ${entity} yet`}
              message={emptyMessage}
              actionLabel="Add"
              actionIcon="plus"
              onAction={onAdd}
            >
              <Extensions name="emptyListActions" entity={entity} />
            </EmptyState>
          )
        }
        showsVerticalScrollIndicator={!hasIndex}
        contentContainerStyle={hasIndex && styles.besideIndex}
        {...jumpProps}
      />
      {hasIndex ? <AlphabetIndex onSelect={list.jumpToLetter} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  container: { flex: 1 },
  besideIndex: { paddingRight: ALPHABET_INDEX_WIDTH },
}));
