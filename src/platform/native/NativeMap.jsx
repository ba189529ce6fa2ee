import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { googleMapsApiKey } from '../../../app.json';

const MOVE_DURATION_MS = 320;
const MARKER_DRAW_MS = 500;
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

/** Apple Maps needs no key. Google Maps cannot be mounted without one. */
export const isMapAvailable = Platform.OS !== 'android' || googleMapsApiKey !== '';

/** @param {import('../index').MapProps} props */
export function NativeMap({
  ref,
  initialRegion,
  markers,
  isDark,
  isStatic = false,
  onRegionChange,
  onPress,
  accessibilityLabel,
  style,
}) {
  const mapRef = useRef(null);
  useImperativeHandle(ref, () => ({
    moveTo: (region) => mapRef.current.animateToRegion(region, MOVE_DURATION_MS),
  }));
  const colorScheme = isDark ? 'dark' : 'light';

  // Android reports a press on a marker to the map as well.
  function handlePress({ nativeEvent }) {
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(nativeEvent.coordinate);
    }
  }

  return (
    <View pointerEvents={isStatic ? 'none' : 'auto'} style={style}>
      <MapView
        // Google Maps reads the colour scheme only when it is created.
        key={colorScheme}
        ref={mapRef}
        accessibilityLabel={accessibilityLabel}
        initialRegion={initialRegion}
        userInterfaceStyle={colorScheme}
        liteMode={isStatic}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onRegionChangeComplete={(region) => onRegionChange?.(region)}
        onPress={handlePress}
        style={StyleSheet.absoluteFill}
      >
        {markers.map((marker) => (
          <NativeMarker key={marker.key} marker={marker} />
        ))}
      </MapView>
    </View>
  );
}

function NativeMarker({ marker: { coordinates, label, content, onPress } }) {
  // While it tracks changes, Google Maps redraws the marker's bitmap on every frame.
  const [isDrawing, setIsDrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawing(false), MARKER_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      accessibilityLabel={label}
      coordinate={coordinates}
      anchor={CENTRE_ANCHOR}
      tracksViewChanges={isDrawing}
      stopPropagation
      onPress={() => onPress?.()}
    >
      {content}
    </Marker>
  );
}
