import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { PagedList } from '../../../components';
import { Sheet, Stack, useTheme } from '../../../design-system';
import { useLocations } from '../queries';
import { LocationCard } from './LocationCard';
import { LocationRow } from './LocationRow';

/** `scope` is the argument of useLocations. A record without a position opens the pin editor. */
export function LocationList({ scope, ...listProps }) {
  const navigation = useNavigation();
  const { spacing } = useTheme();
  const query = useLocations(scope);
  const [selectedRecord, setSelectedRecord] = useState(null);
  const closeCard = () => setSelectedRecord(null);

  function openRecord(record) {
    if (scope.isMissing) {
      navigation.push('PinEditor', { entity: record.entity, id: record.id });
    } else {
      setSelectedRecord(record);
    }
  }

  return (
    <>
      <PagedList
        query={query}
        entity="contacts"
        resetKey={JSON.stringify(scope)}
        renderRow={(record) => (
          <LocationRow record={record} origin={scope.origin} onPress={() => openRecord(record)} />
        )}
        {...listProps}
      />
      {selectedRecord ? (
        <Sheet visible onClose={closeCard}>
          <Stack style={{ paddingTop: spacing.sm }}>
            <LocationCard record={selectedRecord} origin={scope.origin} onLeave={closeCard} />
          </Stack>
        </Sheet>
      ) : null}
    </>
  );
}
