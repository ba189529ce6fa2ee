import { useState } from 'react';

import { OfflineBanner, useSelection } from '../../../components';
import {
  createThemedStyles,
  FloatingButton,
  IconButton,
  LargeHeader,
  Screen,
  SearchField,
  SegmentedControl,
  Stack,
  useDisclosure,
} from '../../../design-system';
import { Extensions } from '../../../extensions';
import { useIsOnline } from '../../../sync';
import { formatCount } from '../../../utils/format';
import { FilterChips } from '../components/FilterChips';
import { FilterSheet } from '../components/FilterSheet';
import { RelationList } from '../components/RelationList';
import { SelectionBar } from '../components/SelectionBar';
import { SelectionHeader } from '../components/SelectionHeader';
import { countActiveCriteria, EMPTY_FILTER, RELATION_LISTS } from '../listOptions';
import { useRelationCount } from '../queries';
import { useRelationList } from '../useRelationList';

const DEFAULT_VIEW = { filter: EMPTY_FILTER, sort: 'name' };

const ENTITY_OPTIONS = Object.entries(RELATION_LISTS).map(([value, { title }]) => ({
  value,
  label: title,
}));

/** The route parameter `entity` selects the list. Each list keeps its own filter and sort. */
export function RelationsScreen({ navigation, route }) {
  const entity = route.params?.entity ?? 'contacts';
  const [viewsByEntity, setViewsByEntity] = useState({});

  return (
    <RelationsPage
      key={entity}
      entity={entity}
      view={viewsByEntity[entity] ?? DEFAULT_VIEW}
      onChangeView={(view) => setViewsByEntity({ ...viewsByEntity, [entity]: view })}
      onChangeEntity={(nextEntity) => navigation.setParams({ entity: nextEntity })}
      onAdd={() => navigation.navigate(RELATION_LISTS[entity].editorRoute)}
    />
  );
}

function RelationsPage({ entity, view, onChangeView, onChangeEntity, onAdd }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const filterSheet = useDisclosure();
  const selection = useSelection();
  const [typedText, setTypedText] = useState('');
  const list = useRelationList({ entity, ...view, typedText });
  const { data: recordCount } = useRelationCount(entity);
  const { noun } = RELATION_LISTS[entity];
  const hasRecords = recordCount !== 0;
  const changeFilter = (filter) => onChangeView({ ...view, filter });

  function getSearchPlaceholder() {
    if (!isOnline) {
      return 'Search needs a connection';
    }
    return recordCount ? `Search ${formatCount(recordCount, noun)}` : `Search ${entity}`;
  }

  return (
    <Screen>
      {selection.isActive ? (
        <SelectionHeader entity={entity} view={view} list={list} selection={selection} />
      ) : (
        <LargeHeader
          title="Relations"
          actions={
            <>
              <Extensions name="relationsHeaderButtons" entity={entity} />
              <IconButton
                icon="tune-variant"
                label="Filter and sort"
                badgeCount={countActiveCriteria(view.filter)}
                onPress={filterSheet.open}
              />
            </>
          }
        />
      )}
      <Stack inset gap="sm" style={styles.controls}>
        <SegmentedControl options={ENTITY_OPTIONS} value={entity} onChange={onChangeEntity} />
        <OfflineBanner />
        {hasRecords ? (
          <SearchField
            label={`Search ${entity}`}
            placeholder={getSearchPlaceholder()}
            value={isOnline ? typedText : ''}
            disabled={!isOnline}
            onChangeText={setTypedText}
          />
        ) : null}
      </Stack>
      {hasRecords ? <FilterChips filter={view.filter} onChange={changeFilter} /> : null}
      <RelationList
        entity={entity}
        list={list}
        sort={view.sort}
        recordCount={recordCount}
        selection={selection}
        onAdd={onAdd}
        isFiltered={countActiveCriteria(view.filter) > 0}
        onClearFilter={() => changeFilter(EMPTY_FILTER)}
        onClearSearch={() => setTypedText('')}
      />
      {selection.isActive ? <SelectionBar entity={entity} selection={selection} /> : null}
      {hasRecords && !selection.isActive ? (
        <FloatingButton label={`Add ${noun}`} onPress={onAdd} />
      ) : null}
      <FilterSheet
        visible={filterSheet.isOpen}
        entity={entity}
        view={view}
        isSearching={Boolean(list.searchText)}
        onChange={onChangeView}
        onReset={() => onChangeView(DEFAULT_VIEW)}
        onClose={filterSheet.close}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  controls: { paddingBottom: spacing.sm },
}));
