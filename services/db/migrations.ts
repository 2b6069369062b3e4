const MIGRATION_1 = `
  CREATE TABLE records (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    client_id TEXT,
    data TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    -- Derived from data by toContentValues.
    sort_key TEXT,
    search_key TEXT,
    media_ids TEXT,
    -- Sync state. While a row is dirty, synced_data holds its last synced body, or NULL if it has none.
    dirty INTEGER NOT NULL DEFAULT 0,
    remote_version INTEGER NOT NULL DEFAULT 0,
    synced_data TEXT,
    reoffered INTEGER NOT NULL DEFAULT 0,
    purged INTEGER NOT NULL DEFAULT 0,
    refusal_reason TEXT,
    PRIMARY KEY (id, type)
  );
  CREATE INDEX records_by_client ON records (client_id, type, sort_key);
  CREATE INDEX active_clients ON records (sort_key, id, search_key, type, deleted_at)
    WHERE type = 'client' AND deleted_at IS NULL;
  CREATE INDEX deleted_clients ON records (deleted_at) WHERE type = 'client' AND deleted_at IS NOT NULL;
  CREATE INDEX appointments_by_start ON records (sort_key) WHERE type = 'appointment' AND deleted_at IS NULL;
  CREATE INDEX scheduled_appointments ON records (sort_key)
    WHERE type = 'appointment' AND deleted_at IS NULL AND data ->> 'status' = 'scheduled';
  CREATE INDEX consultations_by_time ON records (sort_key) WHERE type = 'consultation' AND deleted_at IS NULL;
  CREATE INDEX records_with_media ON records (media_ids, type, client_id) WHERE media_ids IS NOT NULL;
  CREATE INDEX dirty_records ON records (dirty) WHERE dirty = 1;

  CREATE TABLE drafts (
    key TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    client_id TEXT,
    record_id TEXT,
    changes TEXT NOT NULL,
    original TEXT NOT NULL,
    media_ids TEXT,
    updated_at TEXT NOT NULL
  );

  CREATE TABLE media (
    id TEXT PRIMARY KEY,
    client_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    local_path TEXT NOT NULL,
    upload_state TEXT NOT NULL,
    refusal_reason TEXT
  );
  CREATE INDEX unsent_media ON media (upload_state) WHERE upload_state <> 'uploaded';

  -- Unanswered push batches. Each covers the dirty records after the previous one, through last_row_id.
  CREATE TABLE outbox (last_row_id INTEGER PRIMARY KEY, batch TEXT NOT NULL);

  CREATE TABLE metadata (key TEXT PRIMARY KEY, value TEXT NOT NULL)
`;

/** Applied in order; `PRAGMA user_version` counts the applied ones. Never edit a released migration: append one. */
export const MIGRATIONS = [MIGRATION_1];
