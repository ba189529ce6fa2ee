import { useState } from 'react';

import { NoResults, OfflineBanner, PagedList } from '../../../components';
import {
  Chip,
  ChipRow,
  EmptyState,
  Header,
  Screen,
  SearchField,
  showToast,
  Stack,
} from '../../../design-system';
import { useAccount, useIsOnline } from '../../../sync';
import { capitalize, formatDay } from '../../../utils/format';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { TrashRow } from '../components/TrashRow';
import { TrashSheet } from '../components/TrashSheet';
import { TRASH_KINDS } from '../kinds';
import { useTrashItems } from '../queries';
import { canRestoreItem, useRestoreItem } from '../restore';

export function TrashScreen({ navigation }) {
  const { entities } = useAccount();
  const isOnline = useIsOnline();
  const restoreItem = useRestoreItem();
  const [entity, setEntity] = useState(undefined);
  const [searchText, setSearchText] = useState('');
  const [sheet, setSheet] = useState(null);
  const [isRestoring, setIsRestoring] = useState(false);
  const search = useDebouncedValue(searchText.trim());
  const query = useTrashItems({ entity, search });
  const listedEntities = Object.keys(TRASH_KINDS).filter(
    (name) => name === entity || query.firstPage?.entities.includes(name),
  );
  const isFiltered = Boolean(entity || searchText);

  async function restoreAndReport(item) {
    setIsRestoring(true);
    try {
      await restoreItem(item);
      setSheet(null);
      const { route } = TRASH_KINDS[item.entity];
      showToast({
        message: `${capitalize(entities.get(item.entity).noun)} restored`,
        ...(route && {
          actionLabel: 'Open',
          onAction: () => navigation.navigate(route, { id: item.record.id }),
        }),
      });
    } catch (error) {
      setSheet({ item, error });
    } finally {
      setIsRestoring(false);
    }
  }

  function renderRow(item) {
    const openSheet = () => setSheet({ item });
    // Other records come back only after the sheet has named them.
    const onRestore = item.prerequisites.length > 0 ? openSheet : () => restoreAndReport(item);
    return (
      <TrashRow
        item={item}
        isRestoreDisabled={isRestoring || !isOnline}
        onPress={openSheet}
        onRestore={canRestoreItem(item) ? onRestore : undefined}
      />
    );
  }

  function clearFilters() {
    setEntity(undefined);
    setSearchText('');
  }

  return (
    <Screen>
      <Header title="Trash" />
      <Stack gap="xs" inset>
        <OfflineBanner />
        {isFiltered || listedEntities.length > 0 ? (
          <SearchField label="Search the Trash" value={searchText} onChangeText={setSearchText} />
        ) : null}
        {listedEntities.length > 0 ? (
          <ChipRow bleed>
            <Chip label="All" selected={!entity} onPress={() => setEntity(undefined)} />
            {listedEntities.map((name) => (
              <Chip
                key={name}
                label={TRASH_KINDS[name].label}
                selected={name === entity}
                onPress={() => setEntity(name)}
              />
            ))}
          </ChipRow>
        ) : null}
      </Stack>
      <PagedList
        query={query}
        resetKey={`${entity}:${search}`}
        keyExtractor={(item) => `${item.entity}:${item.record.id}`}
        getSectionTitle={(item) => formatDay(item.record.deletedAt)}
        renderRow={renderRow}
        emptyState={
          isFiltered ? (
            <NoResults searchText={search} onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="trash-can-outline"
              title="The Trash is empty"
              message="Whatever you or a colleague deletes is kept here, so that it can be restored."
            />
          )
        }
      />
      {sheet ? (
        <TrashSheet
          item={sheet.item}
          error={sheet.error}
          isRestoring={isRestoring}
          onRestore={() => restoreAndReport(sheet.item)}
          onClose={() => setSheet(null)}
        />
      ) : null}
    </Screen>
  );
}
