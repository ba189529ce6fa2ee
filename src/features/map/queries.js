import { attachPositions } from '../../components';
import { selectRecordsByIds } from '../../database';
import { defineLocalPagedQuery, defineLocalQuery } from '../../sync';
import { mergeCells } from './clusters';
import { convertPointsToDegrees, toRadians } from './geometry';

const PAGE_SIZE = 50;
const CELL_SIZE = 32;
const ALL_POSITIONS = { south: -90, north: 90, west: -180, east: 180 };
const LABEL_SOURCES = {
  organizations: 'organization_id FROM organization_labels',
  contacts: 'contact_id FROM contact_labels',
};
const ENTITIES = Object.keys(LABEL_SOURCES);

/** @typedef {{entity: ?string, labelIds: string[], ownerId: ?string}} MapFilter */

function buildAreaCondition({ bounds, isMissing, isByName }) {
  if (isMissing) {
    return ['lat IS NULL'];
  }
  // The plus sign makes SQLite walk the names, and stop at the end of the page.
  if (!bounds && isByName) {
    return ['+lat IS NOT NULL'];
  }
  // For IS NOT NULL, SQLite would read every record instead of the index of positions.
  const { south, north, west, east } = bounds ?? ALL_POSITIONS;
  return ['lat BETWEEN ? AND ? AND lng BETWEEN ? AND ?', south, north, west, east];
}

/**
 * Runs `buildSql(source)`, where `source` has the columns entity, id, lat, lng and sort_key of the
 * records that match `filter` and lie within `bounds`, or that have no position when `isMissing`.
 */
function selectLocations(database, { filter, ...area }, buildSql, parameters = []) {
  const ownerColumn = area.isByName && !area.bounds ? 'owner_id' : '+owner_id';
  const parts = (filter.entity ? [filter.entity] : ENTITIES).map((entity) => {
    const conditions = [
      buildAreaCondition(area),
      filter.ownerId && [`${ownerColumn} = ?`, filter.ownerId],
      filter.labelIds.length > 0 && [
        `id IN (SELECT ${LABEL_SOURCES[entity]} WHERE label_id IN (SELECT value FROM json_each(?)))`,
        JSON.stringify(filter.labelIds),
      ],
    ].filter(Boolean);
    return {
      sql: `SELECT '${entity}' AS entity, id, lat, lng, sort_key FROM ${entity}
        WHERE ${conditions.map(([condition]) => condition).join(' AND ')}`,
      parameters: conditions.flatMap(([, ...values]) => values),
    };
  });
  const source = `(${parts.map((part) => part.sql).join(' UNION ALL ')})`;
  return database.executeSql(buildSql(source), [
    ...parts.flatMap((part) => part.parameters),
    ...parameters,
  ]);
}

const BOUNDS_SQL = 'min(lat) AS south, max(lat) AS north, min(lng) AS west, max(lng) AS east';

/** For a MapFilter, returns `{count, missingCount}` and the Bounds of all positions. */
export const useMapSummary = defineLocalQuery({
  entities: ENTITIES,
  async run(database, filter) {
    const [located] = await selectLocations(
      database,
      { filter },
      (source) => `SELECT count(*) AS count, ${BOUNDS_SQL} FROM ${source}`,
    );
    const [missing] = await selectLocations(
      database,
      { filter, isMissing: true },
      (source) => `SELECT count(*) AS missingCount FROM ${source}`,
    );
    return { ...located, ...missing };
  },
});

/**
 * For `{filter, bounds, zoom}`, returns the clusters. SQLite first sums the positions per grid
 * cell, so that JavaScript sees a few hundred rows however many relations there are.
 */
export const useClusters = defineLocalQuery({
  entities: ENTITIES,
  async run(database, { filter, bounds, zoom }) {
    const cellSpan = convertPointsToDegrees(CELL_SIZE, zoom);
    const cells = await selectLocations(
      database,
      { filter, bounds },
      (source) => `SELECT count(*) AS count, sum(entity = 'contacts') AS contactCount,
          avg(lat) AS latitude, avg(lng) AS longitude, ${BOUNDS_SQL}
        FROM ${source} GROUP BY CAST((lat + 90) / ? AS INTEGER), CAST((lng + 180) / ? AS INTEGER)`,
      [cellSpan, cellSpan],
    );
    return mergeCells(cells, zoom);
  },
});

/** Orders by distance on a flat map around `origin`, since SQLite may lack trigonometry. */
function buildDistanceOrder({ latitude, longitude }) {
  const longitudeWeight = Math.cos(toRadians(latitude)) ** 2;
  const longitudeGap = '(180 - abs(180 - abs(lng - ?)))';
  return [
    `(lat - ?) * (lat - ?) + ? * ${longitudeGap} * ${longitudeGap}`,
    latitude,
    latitude,
    longitudeWeight,
    longitude,
    longitude,
  ];
}

async function loadRecords(database, rows) {
  const select = (entity) =>
    selectRecordsByIds(
      database,
      entity,
      rows.filter((row) => row.entity === entity).map(({ id }) => id),
    );
  const contacts = await attachPositions(database, await select('contacts'));
  const records = [...contacts, ...(await select('organizations'))];
  const recordsById = new Map(records.map((record) => [record.id, record]));
  return rows
    .filter(({ id }) => recordsById.has(id))
    .map(({ id, entity }) => ({ ...recordsById.get(id), entity }));
}

/** For `{filter, bounds, isMissing, origin}`, pages the records with their `entity`. */
export const useLocations = defineLocalPagedQuery({
  entities: [...ENTITIES, 'employments'],
  async run(database, { origin, ...scope }, cursor) {
    const offset = cursor ?? 0;
    const [order, ...orderParameters] = origin ? buildDistanceOrder(origin) : ['sort_key'];
    const rows = await selectLocations(
      database,
      { ...scope, isByName: !origin },
      // SQLite merges the two tables in index order only if it orders by a selected column.
      (source) => `SELECT entity, id ${origin ? '' : ', sort_key'} FROM ${source}
        ORDER BY ${order}, id LIMIT ? OFFSET ?`,
      [...orderParameters, PAGE_SIZE, offset],
    );
    return {
      items: await loadRecords(database, rows),
      nextCursor: rows.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
    };
  },
});
