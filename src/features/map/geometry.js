import { formatNumber } from '../../utils/format';

const TILE_SIZE = 256;
const MAX_ZOOM = 20;
const ZOOM_STEPS_PER_LEVEL = 4;
const EARTH_RADIUS_KM = 6371;
// Leaves room for the markers at the edges.
const BOUNDS_PADDING_FACTOR = 1.3;

/** @typedef {{south: number, north: number, west: number, east: number}} Bounds */

export const WORLD_BOUNDS = { south: -90, north: 90, west: -180, east: 180 };

export const toRadians = (degrees) => (degrees * Math.PI) / 180;

export function getCoordinates({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

export function createRegion({ latitude, longitude }, span) {
  return { latitude, longitude, latitudeDelta: span, longitudeDelta: span };
}

/** Returns the region that shows `bounds`, and at least `minSpan` degrees. */
export function fitRegion({ south, north, west, east }, minSpan) {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: Math.min(Math.max((north - south) * BOUNDS_PADDING_FACTOR, minSpan), 150),
    longitudeDelta: Math.min(Math.max((east - west) * BOUNDS_PADDING_FACTOR, minSpan), 360),
  };
}

/** Returns the degrees of longitude that `pointCount` screen points cover at `zoom`. */
export function convertPointsToDegrees(pointCount, zoom) {
  return (360 * pointCount) / (TILE_SIZE * 2 ** zoom);
}

/**
 * Returns `{zoom, bounds}` for a map that is `width` points wide. The bounds are widened to whole
 * tiles, so that a small pan asks for nothing new.
 */
export function getViewport({ latitude, longitude, latitudeDelta, longitudeDelta }, width) {
  // A native map reports a negative span while it shows the antimeridian.
  const span = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  const exactZoom = Math.log2((360 * width) / (TILE_SIZE * span));
  const zoom = Math.min(
    Math.max(Math.floor(exactZoom * ZOOM_STEPS_PER_LEVEL) / ZOOM_STEPS_PER_LEVEL, 0),
    MAX_ZOOM,
  );
  const tileSpan = convertPointsToDegrees(TILE_SIZE, Math.floor(zoom));
  const roundDown = (degrees) => Math.floor(degrees / tileSpan) * tileSpan;
  const west = roundDown(longitude - span / 2);
  const east = roundDown(longitude + span / 2) + tileSpan;
  const crossesAntimeridian = west < -180 || east > 180;
  return {
    zoom,
    bounds: {
      south: roundDown(latitude - latitudeDelta * 0.6),
      north: roundDown(latitude + latitudeDelta * 0.6) + tileSpan,
      west: crossesAntimeridian ? -180 : west,
      east: crossesAntimeridian ? 180 : east,
    },
  };
}

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceKm(from, to) {
  const haversine = (degrees) => Math.sin(toRadians(degrees) / 2) ** 2;
  const cosines = Math.cos(toRadians(from.latitude)) * Math.cos(toRadians(to.latitude));
  const sum =
    haversine(to.latitude - from.latitude) + cosines * haversine(to.longitude - from.longitude);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(sum, 1)));
}

/** Most positions are town centres, so metres would claim too much. */
export function formatDistance(distanceKm) {
  return distanceKm < 1 ? '< 1 km' : `${formatNumber(distanceKm)} km`;
}
