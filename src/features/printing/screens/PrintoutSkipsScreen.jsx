import { OfflineBanner, PagedList } from '../../../components';
import { Avatar, Banner, EmptyState, Header, ListRow, Screen } from '../../../design-system';
import { formatNumber } from '../../../utils/format';
import { RECORD_KINDS } from '../../../utils/recordKinds';
import { usePrintoutCheck } from '../queries';

const REASONS = {
  no_address: 'No complete address',
  unsupported_script: 'Has characters that can’t be printed',
};

/** Route parameter: the PrintoutRequest `request`. A row leaves the list once it is corrected. */
export function PrintoutSkipsScreen({ navigation, route }) {
  const check = usePrintoutCheck(route.params.request);
  const { skipped = [], skippedCount = 0 } = check.data ?? {};
  const limitNote =
    skippedCount > skipped.length
      ? `These are the first ${formatNumber(skipped.length)} of ${formatNumber(skippedCount)}. `
      : '';

  return (
    <Screen>
      <Header title="Skipped" />
      <PagedList
        query={check}
        items={skipped}
        header={
          <>
            <OfflineBanner />
            {skipped.length > 0 ? (
              <Banner
                message={`${limitNote}An address needs a street and a city or postcode, in Latin, Greek or Cyrillic letters.`}
              />
            ) : null}
          </>
        }
        renderRow={({ entity, id, name, reason }) => (
          <ListRow
            leading={
              <Avatar id={id} name={name} shape={entity === 'contact' ? 'circle' : 'square'} />
            }
            title={name}
            subtitle={REASONS[reason]}
            showChevron
            onPress={() => navigation.push(RECORD_KINDS[entity].detailRoute, { id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="check"
            tone="success"
            title="No one is skipped"
            message="Everyone in this selection has an address."
          />
        }
      />
    </Screen>
  );
}
