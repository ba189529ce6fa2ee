import { OfflineBanner, PagedList } from '../../../components';
import { Banner, EmptyState, Header, Screen, Stack } from '../../../design-system';
import { useAccount, useRecord, useRecordSyncStatus } from '../../../sync';
import { formatDay } from '../../../utils/format';
import { HistoryRow } from '../components/HistoryRow';
import { isEntryShown } from '../describeEntry';
import { useHistoryEntries } from '../queries';

/** The changes of the record that the route's `entity` and `id` name. */
export function HistoryScreen({ route }) {
  const { entity, id } = route.params;
  const { entities } = useAccount();
  const { data: record } = useRecord(entity, id);
  const hasUnsentChange = useRecordSyncStatus(id) === 'pending';
  const query = useHistoryEntries({ entity, recordId: id });
  const entries = query.items.filter((entry) => isEntryShown(entry, entities.get(entry.entity)));

  return (
    <Screen>
      <Header title="History" subtitle={record ? entities.get(entity).getTitle(record) : null} />
      <Stack inset>
        <OfflineBanner />
      </Stack>
      <PagedList
        query={query}
        items={entries}
        header={
          hasUnsentChange && entries.length > 0 ? (
            <Banner message="Your latest change shows here once it has synced." />
          ) : null
        }
        getSectionTitle={(entry) => formatDay(entry.changedAt)}
        renderRow={(entry) => <HistoryRow entry={entry} subjectEntity={entity} />}
        emptyState={
          <EmptyState
            icon="history"
            title="No changes yet"
            message="Each edit is listed here, with who made it and what it replaced."
          />
        }
      />
    </Screen>
  );
}
