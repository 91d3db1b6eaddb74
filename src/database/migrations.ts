/** Append only: a database at `user_version` N has run the first N. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE records (
    collection TEXT NOT NULL,
    id TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    -- NULL for a deleted record.
    document TEXT,
    parent_id TEXT,
    local_date TEXT,
    time_ms INTEGER,
    media_key TEXT,
    PRIMARY KEY (collection, id)
  );
  CREATE INDEX records_by_date ON records (collection, local_date);
  CREATE INDEX records_by_time ON records (collection, time_ms);
  CREATE INDEX records_by_parent ON records (collection, parent_id, time_ms)
    WHERE parent_id IS NOT NULL;
  CREATE INDEX records_by_media_key ON records (media_key) WHERE media_key IS NOT NULL;

  -- One row for each record or file that the server has not acknowledged.
  CREATE TABLE sync_queue (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL CHECK (kind IN ('record', 'upload')),
    collection TEXT NOT NULL,
    record_id TEXT NOT NULL,
    -- Changes with each edit. It is a record's Idempotency-Key, and names an upload's file.
    mutation_id TEXT NOT NULL UNIQUE,
    -- The server's last known version of the record, which a discard restores.
    server_version TEXT,
    failure_status INTEGER,
    failure_message TEXT,
    UNIQUE (record_id, kind, collection)
  );

  CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  `,
];
