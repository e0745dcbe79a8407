/** The table of a record repository. Released migrations use this, so it never changes. */
function defineRecordTable(tableName) {
  return `
    CREATE TABLE ${tableName} (
      id TEXT PRIMARY KEY,
      vehicle_id TEXT NOT NULL,
      created_at INTEGER NOT NULL,
      summary TEXT NOT NULL,
      details TEXT
    );
    CREATE INDEX ${tableName}_by_vehicle ON ${tableName} (vehicle_id, created_at);`;
}

/**
 * Migration N takes the schema from `user_version` N − 1 to N. A released migration never changes:
 * append a new one.
 */
export const MIGRATIONS = [
  {
    version: 1,
    sql: 'CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;',
  },
  {
    version: 2,
    sql: `
      CREATE TABLE recordings (
        id INTEGER PRIMARY KEY AUTOINCREMENT,
        vehicle_id TEXT NOT NULL,
        started_at INTEGER NOT NULL,
        ended_at INTEGER,
        duration_ms INTEGER NOT NULL DEFAULT 0,
        sample_count INTEGER NOT NULL DEFAULT 0
      );
      CREATE TABLE recording_items (
        recording_id INTEGER NOT NULL REFERENCES recordings ON DELETE CASCADE,
        item_key INTEGER NOT NULL,
        definition TEXT NOT NULL,
        PRIMARY KEY (recording_id, item_key)
      ) WITHOUT ROWID;
      CREATE TABLE samples (
        recording_id INTEGER NOT NULL,
        item_key INTEGER NOT NULL,
        timestamp_ms INTEGER NOT NULL,
        value REAL NOT NULL,
        follows_gap INTEGER NOT NULL,
        PRIMARY KEY (recording_id, item_key, timestamp_ms)
      ) WITHOUT ROWID;
      CREATE TABLE sample_summaries (
        recording_id INTEGER NOT NULL,
        item_key INTEGER NOT NULL,
        timestamp_ms INTEGER NOT NULL,
        last_ms INTEGER NOT NULL,
        min_value REAL NOT NULL,
        max_value REAL NOT NULL,
        has_gap INTEGER NOT NULL,
        PRIMARY KEY (recording_id, item_key, timestamp_ms)
      ) WITHOUT ROWID;
      ${defineRecordTable('timer_runs')}`,
  },
  { version: 3, sql: ['monitor_snapshots', 'code_scans', 'trips'].map(defineRecordTable).join('') },
  { version: 4, sql: defineRecordTable('procedure_runs') },
];
