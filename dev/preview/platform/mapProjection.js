// Web Mercator. A world point runs from 0 to 1 on both axes; a camera's `scale` is pixels per unit.

const MAX_LATITUDE = 85;

export function project({ latitude, longitude }) {
  const radians = (Math.min(Math.max(latitude, -MAX_LATITUDE), MAX_LATITUDE) * Math.PI) / 180;
  return { x: longitude / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

export function unproject({ x, y }) {
  const latitude = (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
  return { latitude, longitude: Math.min(Math.max((x - 0.5) * 360, -180), 180) };
}

export function fitCamera({ latitude, longitude, latitudeDelta, longitudeDelta }, size) {
  const top = project({ latitude: latitude + latitudeDelta / 2, longitude }).y;
  const bottom = project({ latitude: latitude - latitudeDelta / 2, longitude }).y;
  const scale = Math.min(size.width / (longitudeDelta / 360), size.height / (bottom - top));
  return { ...project({ latitude, longitude }), scale };
}

export function getRegion({ x, y, scale }, size) {
  const north = unproject({ x, y: y - size.height / 2 / scale }).latitude;
  const south = unproject({ x, y: y + size.height / 2 / scale }).latitude;
  const longitudeDelta = (360 * size.width) / scale;
  return { ...unproject({ x, y }), latitudeDelta: north - south, longitudeDelta };
}

/** Keeps a ring that crosses the antimeridian in one piece. */
function projectRing(ring) {
  let previousLongitude = ring[0][0];
  return ring.map(([longitude, latitude]) => {
    previousLongitude = longitude - 360 * Math.round((longitude - previousLongitude) / 360);
    return project({ latitude, longitude: previousLongitude });
  });
}

/** Resolves to the country outlines of Natural Earth, as rings of world points. */
export async function loadCountryRings() {
  const [{ feature }, { default: topology }] = await Promise.all([
    import('topojson-client'),
    import('world-atlas/countries-50m.json'),
  ]);
  return feature(topology, topology.objects.countries)
    .features.flatMap(({ geometry }) =>
      geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat(),
    )
    .map(projectRing);
}
