import { selectRecords } from './selectRecords';

export function selectOutbox(database) {
  return selectRecords(database, 'SELECT data FROM outbox ORDER BY sequence');
}

/** Returns the statements that turn the stored `previousOutbox` into `nextOutbox`. */
export function buildOutboxWrites(previousOutbox, nextOutbox) {
  const previousMutations = new Set(previousOutbox);
  const nextSequences = new Set(nextOutbox.map((mutation) => mutation.sequence));
  return [
    ...previousOutbox
      .filter((mutation) => !nextSequences.has(mutation.sequence))
      .map((mutation) => ['DELETE FROM outbox WHERE sequence = ?', [mutation.sequence]]),
    ...nextOutbox
      .filter((mutation) => !previousMutations.has(mutation))
      .map((mutation) => [
        'INSERT OR REPLACE INTO outbox (sequence, data) VALUES (?, ?)',
        [mutation.sequence, JSON.stringify(mutation)],
      ]),
  ];
}

/** Returns the statement that notes that this device's write replaced `previousUpdatedAt`. */
export function buildSuccessorWrite({ entity, record, previousUpdatedAt }) {
  return [
    `INSERT OR REPLACE INTO version_successors (entity, id, previous_updated_at, next_updated_at)
     VALUES (?, ?, ?, ?)`,
    [entity, record.id, previousUpdatedAt ?? '', record.updatedAt],
  ];
}

/**
 * Follows this device's own writes from `updatedAt` on, so that a form that stayed open while an
 * earlier edit was sent does not conflict with that edit.
 */
export async function resolveUpdatedAt(database, entity, id, updatedAt) {
  const rows = await database.executeSql(
    `SELECT previous_updated_at AS previous, next_updated_at AS next
     FROM version_successors WHERE entity = ? AND id = ?`,
    [entity, id],
  );
  const successors = new Map(rows.map((row) => [row.previous, row.next]));
  let version = updatedAt ?? '';
  while (successors.has(version)) {
    const successor = successors.get(version);
    successors.delete(version);
    version = successor;
  }
  return version || null;
}
