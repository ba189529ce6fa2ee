/**
 * How far an entity has been pulled.
 *
 * @typedef {object} SyncPosition
 * @property {string} updatedSince
 * @property {?string} cursor Set between the pages of one pull.
 * @property {string} lastSyncTimestamp Of the last pulled record.
 * @property {boolean} hasPulled Whether a pull has reached its last page.
 */

const UNIX_EPOCH = '1970-01-01T00:00:00Z';

const INITIAL_POSITION = {
  updatedSince: UNIX_EPOCH,
  cursor: null,
  lastSyncTimestamp: UNIX_EPOCH,
  hasPulled: false,
};

/** @returns {Promise<SyncPosition[]>} In the order of `entityNames`. */
export async function selectSyncPositions(database, entityNames) {
  const rows = await database.executeSql('SELECT entity, data FROM sync_positions');
  const positions = new Map(rows.map((row) => [row.entity, JSON.parse(row.data)]));
  return entityNames.map((entityName) => positions.get(entityName) ?? INITIAL_POSITION);
}

export async function selectPulledEntityNames(database) {
  const rows = await database.executeSql(
    `SELECT entity FROM sync_positions WHERE data ->> 'hasPulled'`,
  );
  return rows.map((row) => row.entity);
}

export function buildSyncPositionWrite(entityName, position) {
  return [
    'INSERT OR REPLACE INTO sync_positions (entity, data) VALUES (?, ?)',
    [entityName, JSON.stringify(position)],
  ];
}
