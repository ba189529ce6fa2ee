import { OfflineBanner } from '../../../components';
import { EmptyState, Header, Screen, Text } from '../../../design-system';
import { LocationList } from '../components/LocationList';

/** The relations on one spot, or those without a position. The parameters go to useLocations. */
export function MapListScreen({ route }) {
  const { isMissing } = route.params;

  return (
    <Screen>
      <Header title={isMissing ? 'Not on the map' : 'On this spot'} />
      <LocationList
        scope={route.params}
        header={
          <>
            <OfflineBanner />
            <Text variant="caption" color="textSecondary">
              {isMissing
                ? 'These have no address, or a town that was not recognized. Tap one to place it.'
                : 'Addresses in one town share a pin, until someone places theirs by hand.'}
            </Text>
          </>
        }
        emptyState={
          <EmptyState
            icon="map-marker-check-outline"
            tone="success"
            title={isMissing ? 'Everyone is on the map' : 'Nobody is here any more'}
            message="Go back to see the map."
          />
        }
      />
    </Screen>
  );
}
