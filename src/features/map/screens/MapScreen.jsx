import { useState } from 'react';

import { OfflineBanner, RelationFilterSheet } from '../../../components';
import {
  Banner,
  Chip,
  ChipRow,
  EmptyState,
  Header,
  IconButton,
  Screen,
  SkeletonList,
  Stack,
  useDisclosure,
} from '../../../design-system';
import { usePlatform } from '../../../platform';
import { formatNumber } from '../../../utils/format';
import { ClusterMap } from '../components/ClusterMap';
import { LocationList } from '../components/LocationList';
import { useMapSummary } from '../queries';
import { EMPTY_FILTER } from '../relationKinds';
import { useCurrentPosition } from '../useCurrentPosition';

const ENTITY_OPTIONS = [
  { value: null, label: 'All' },
  { value: 'organizations', label: 'Organizations' },
  { value: 'contacts', label: 'Contacts' },
];

/** The route parameter `entity` is the kind of relation to start with. */
export function MapScreen({ navigation, route }) {
  const hasMap = Boolean(usePlatform().Map);
  const filterSheet = useDisclosure();
  const { isLocating, findPosition } = useCurrentPosition();
  const [filter, setFilter] = useState({ ...EMPTY_FILTER, entity: route.params?.entity ?? null });
  const [origin, setOrigin] = useState(null);
  const [isList, setIsList] = useState(false);
  const { data: summary, error } = useMapSummary(filter);
  const changeFilter = (criteria) => setFilter({ ...filter, ...criteria });
  const criterionCount = filter.labelIds.length + (filter.ownerId ? 1 : 0);

  async function toggleNearMe() {
    const position = origin ? null : await findPosition();
    setOrigin(position);
    if (position) {
      setIsList(true);
    }
  }

  const missingBanner =
    summary?.missingCount > 0 ? (
      <Banner
        icon="map-marker-off-outline"
        message={`${formatNumber(summary.missingCount)} not on the map`}
        actionLabel="Show"
        onAction={() => navigation.push('MapList', { filter, isMissing: true })}
      />
    ) : null;

  return (
    <Screen>
      <Header
        title="Map"
        subtitle={summary && `${formatNumber(summary.count)} on the map`}
        actions={
          <>
            {hasMap ? (
              <IconButton
                icon={isList ? 'map-outline' : 'format-list-bulleted'}
                label={isList ? 'Show as a map' : 'Show as a list'}
                onPress={() => setIsList(!isList)}
              />
            ) : null}
            <IconButton
              icon="tune-variant"
              label="Filter"
              badgeCount={criterionCount}
              onPress={filterSheet.open}
            />
          </>
        }
      />
      <Stack inset>
        <OfflineBanner />
      </Stack>
      <ChipRow>
        <Chip
          label={isLocating ? 'Locating…' : 'Near me'}
          icon="crosshairs-gps"
          selected={Boolean(origin)}
          disabled={isLocating}
          onPress={toggleNearMe}
        />
        {ENTITY_OPTIONS.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            selected={value === filter.entity}
            onPress={() => changeFilter({ entity: value })}
          />
        ))}
      </ChipRow>
      {hasMap && !isList && summary?.count > 0 ? (
        <ClusterMap filter={filter} extent={summary} origin={origin} footer={missingBanner} />
      ) : (
        <ListView
          scope={{ filter, origin }}
          isPending={!summary && !error}
          header={
            <>
              {hasMap ? null : (
                <Banner message="This version of the app has no map, only the list." />
              )}
              {missingBanner}
            </>
          }
          onClearFilter={criterionCount > 0 || filter.entity ? () => setFilter(EMPTY_FILTER) : null}
        />
      )}
      <RelationFilterSheet
        title="Filter"
        visible={filterSheet.isOpen}
        filter={filter}
        onChange={changeFilter}
        onReset={() => changeFilter({ labelIds: [], ownerId: null })}
        onClose={filterSheet.close}
      />
    </Screen>
  );
}

function ListView({ scope, isPending, header, onClearFilter }) {
  if (isPending) {
    return (
      <Stack inset>
        <SkeletonList />
      </Stack>
    );
  }
  return (
    <LocationList
      scope={scope}
      header={header}
      emptyState={
        <EmptyState
          icon="map-marker-outline"
          title="Nothing on the map"
          message="Relations appear here once their address has a town, or you place their pin."
          actionLabel="Show all relations"
          onAction={onClearFilter}
        />
      }
    />
  );
}
