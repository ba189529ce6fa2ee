import Supercluster from 'supercluster';

import { WORLD_BOUNDS } from './geometry';

const CLUSTER_RADIUS = 48;
// About 30 metres: zooming in would not separate pins that are closer.
const SAME_SPOT_DEGREES = 0.0003;

/**
 * @typedef {import('./geometry').Bounds & {latitude: number, longitude: number, count: number,
 *   contactCount: number}} Cluster
 */

function addCell(total, cell) {
  total.count += cell.count;
  total.contactCount += cell.contactCount;
  total.south = Math.min(total.south, cell.south);
  total.north = Math.max(total.north, cell.north);
  total.west = Math.min(total.west, cell.west);
  total.east = Math.max(total.east, cell.east);
}

/**
 * Merges the grid cells whose markers would touch at `zoom`.
 *
 * @param {Cluster[]} cells
 * @returns {Cluster[]}
 */
export function mergeCells(cells, zoom) {
  // The library knows only whole levels, so the fraction goes into the tile's extent.
  const level = Math.floor(zoom);
  const index = new Supercluster({
    minZoom: level,
    maxZoom: level,
    extent: 256 * 2 ** (zoom - level),
    radius: CLUSTER_RADIUS,
    map: (cell) => ({ ...cell }),
    reduce: addCell,
  });
  index.load(
    cells.map((cell) => ({
      type: 'Feature',
      properties: cell,
      geometry: { type: 'Point', coordinates: [cell.longitude, cell.latitude] },
    })),
  );
  const { west, south, east, north } = WORLD_BOUNDS;
  return index.getClusters([west, south, east, north], level).map(({ properties, geometry }) => ({
    ...properties,
    longitude: geometry.coordinates[0],
    latitude: geometry.coordinates[1],
  }));
}

export function getClusterBounds({ south, north, west, east }) {
  return { south, north, west, east };
}

export function isOneSpot({ south, north, west, east }) {
  return north - south < SAME_SPOT_DEGREES && east - west < SAME_SPOT_DEGREES;
}
