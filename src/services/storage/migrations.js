/**
 * Migration N takes the schema from `user_version` N − 1 to N. A released migration never changes:
 * append a new one.
 */
export const MIGRATIONS = [
  {
    version: 1,
    sql: 'CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;',
  },
];
