/** Returns the JSON value stored under `key`, or null. */
export async function readLocalValue(database, key) {
  const [row] = await database.executeSql('SELECT data FROM local_values WHERE key = ?', [key]);
  return row ? JSON.parse(row.data) : null;
}

/** Returns the statement that stores `value` under `key`; null removes the key. */
export function buildLocalValueWrite(key, value) {
  if (value === null) {
    return ['DELETE FROM local_values WHERE key = ?', [key]];
  }
  return [
    'INSERT OR REPLACE INTO local_values (key, data) VALUES (?, ?)',
    [key, JSON.stringify(value)],
  ];
}

export function writeLocalValue(database, key, value) {
  return database.executeBatch([buildLocalValueWrite(key, value)]);
}

export function buildLocalValuesDelete(keyPrefix) {
  return ['DELETE FROM local_values WHERE instr(key, ?) = 1', [keyPrefix]];
}
