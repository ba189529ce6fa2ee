export const syncMigration = [
  `CREATE TABLE outbox (sequence INTEGER PRIMARY KEY, data TEXT NOT NULL)`,

  // The server's version of each record whose entity table shows something else: the record has
  // pending edits, or it is deleted.
  `CREATE TABLE server_copies (
    entity TEXT NOT NULL,
    id TEXT NOT NULL,
    sync_timestamp INTEGER NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (entity, id)
  ) WITHOUT ROWID`,

  // The updatedAt that replaced another through this device's own write.
  `CREATE TABLE version_successors (
    entity TEXT NOT NULL,
    id TEXT NOT NULL,
    previous_updated_at TEXT NOT NULL,
    next_updated_at TEXT NOT NULL,
    PRIMARY KEY (entity, id, previous_updated_at)
  ) WITHOUT ROWID`,

  `CREATE TABLE sync_positions (entity TEXT PRIMARY KEY, data TEXT NOT NULL) WITHOUT ROWID`,

  // Drafts, view settings and stored server responses.
  `CREATE TABLE local_values (key TEXT PRIMARY KEY, data TEXT NOT NULL)`,
];
