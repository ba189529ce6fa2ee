import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Banner, Card, createThemedStyles, useBottomInset, useTheme } from '../../../design-system';
import { usePlatform } from '../../../platform';
import { formatCount } from '../../../utils/format';
import { getClusterBounds, isOneSpot } from '../clusters';
import { createRegion, fitRegion, getViewport } from '../geometry';
import { useClusters, useLocations } from '../queries';
import { LocationCard } from './LocationCard';
import { ClusterMarker, OwnPositionMarker, PinMarker } from './markers';

const TOWN_SPAN = 0.5;
const STREET_SPAN = 0.001;

/** Opens around `origin`, or else on `extent`. `footer` shows while no pin is selected. */
export function ClusterMap({ filter, extent, origin, footer }) {
  const { Map } = usePlatform();
  const navigation = useNavigation();
  const { isDark, spacing } = useTheme();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const bottom = useBottomInset() + spacing.xl;
  const mapRef = useRef(null);
  const [initialRegion] = useState(() =>
    origin ? createRegion(origin, TOWN_SPAN) : fitRegion(extent, TOWN_SPAN),
  );
  const [region, setRegion] = useState(initialRegion);
  const [selectedBounds, setSelectedBounds] = useState(null);
  const clusters = useClusters({ filter, ...getViewport(region, width) });
  const selection = useLocations({ filter, bounds: selectedBounds }, { skip: !selectedBounds });
  const [selectedRecord] = selection.items;

  function openCluster(cluster) {
    const bounds = getClusterBounds(cluster);
    setSelectedBounds(cluster.count === 1 ? bounds : null);
    if (!isOneSpot(bounds)) {
      mapRef.current.moveTo(fitRegion(bounds, STREET_SPAN));
    } else if (cluster.count > 1) {
      navigation.push('MapList', { filter, bounds, origin });
    }
  }

  function createMarker(cluster) {
    const { latitude, longitude, count, contactCount, south, west } = cluster;
    const entity = contactCount > 0 ? 'contacts' : 'organizations';
    const isSelected = south === selectedBounds?.south && west === selectedBounds.west;
    return {
      key: [south, west, count, entity, isSelected].join(':'),
      coordinates: { latitude, longitude },
      label: formatCount(count, 'relation'),
      content:
        count > 1 ? (
          <ClusterMarker count={count} />
        ) : (
          <PinMarker entity={entity} isSelected={isSelected} />
        ),
      onPress: () => openCluster(cluster),
    };
  }

  const ownMarker = origin && {
    key: 'origin',
    coordinates: origin,
    label: 'Your location',
    content: <OwnPositionMarker />,
  };

  function renderOverlay() {
    if (clusters.error) {
      const { message } = clusters.error;
      return (
        <Banner tone="danger" message={message} actionLabel="Retry" onAction={clusters.refetch} />
      );
    }
    return selectedRecord ? (
      <Card style={styles.card}>
        <LocationCard record={selectedRecord} origin={origin} />
      </Card>
    ) : (
      footer && <View style={styles.footer}>{footer}</View>
    );
  }

  return (
    <View style={styles.fill}>
      <Map
        ref={mapRef}
        accessibilityLabel="Map of relations"
        initialRegion={initialRegion}
        isDark={isDark}
        markers={[ownMarker, ...(clusters.data ?? []).map(createMarker)].filter(Boolean)}
        onRegionChange={setRegion}
        onPress={() => setSelectedBounds(null)}
        style={styles.fill}
      />
      <View style={[styles.overlay, { bottom }]}>{renderOverlay()}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, shadows, spacing }) => ({
  fill: { flex: 1 },
  overlay: { position: 'absolute', left: spacing.screen, right: spacing.screen },
  card: shadows.raised,
  footer: { borderRadius: radii.control, ...shadows.raised },
}));
