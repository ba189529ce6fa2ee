import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ListRow, RowGroup, Section, useTheme } from '../../../design-system';
import { usePlatform } from '../../../platform';
import { useIsReadOnly, useRecordSyncStatus } from '../../../sync';
import { RELATION_KINDS } from '../../../utils/recordKinds';
import { createRegion, getCoordinates } from '../geometry';
import { hasPosition } from '../relationKinds';
import { PinMarker } from './markers';

const TOWN_SPAN = 0.4;
const STREET_SPAN = 0.01;

function describePosition(record, isUnsynced) {
  if (!hasPosition(record)) {
    return isUnsynced && (record.city || record.postcode)
      ? { title: 'Not on the map yet', subtitle: 'The address is looked up after the next sync' }
      : { title: 'Not on the map', subtitle: 'Add a known town, or place a pin' };
  }
  return record.hasManualPin
    ? { title: 'Placed by hand', subtitle: 'Stays here until the address changes' }
    : {
        title: `Centre of ${record.city || record.postcode}`,
        subtitle: 'Move the pin to be exact',
      };
}

export function LocationSection({ contact, organization }) {
  const { Map } = usePlatform();
  const navigation = useNavigation();
  const { isDark } = useTheme();
  const isReadOnly = useIsReadOnly();
  const record = contact ?? organization;
  const entity = contact ? 'contacts' : 'organizations';
  const isUnsynced = Boolean(useRecordSyncStatus(record.id));
  const isLocated = hasPosition(record);
  // Most contacts are visited at their employer and have no address of their own.
  if (contact && !isLocated && !contact.city && !contact.postcode) {
    return null;
  }
  const coordinates = getCoordinates(record);
  const label = RELATION_KINDS[entity].getName(record);
  const content = <PinMarker entity={entity} isSelected />;

  return (
    <Section title="Location">
      <RowGroup>
        {Map && isLocated ? (
          <Map
            key={`${record.lat}:${record.lng}`}
            accessibilityLabel={`Map of ${label}`}
            initialRegion={createRegion(coordinates, record.hasManualPin ? STREET_SPAN : TOWN_SPAN)}
            isDark={isDark}
            isStatic
            markers={[{ key: 'pin', coordinates, label, content }]}
            style={styles.map}
          />
        ) : null}
        <ListRow
          icon={isLocated ? 'map-marker-outline' : 'map-marker-off-outline'}
          {...describePosition(record, isUnsynced)}
          subtitleLines={2}
          showChevron={!isReadOnly}
          onPress={
            isReadOnly ? undefined : () => navigation.push('PinEditor', { entity, id: record.id })
          }
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  map: { height: 150 },
});
