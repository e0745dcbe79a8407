/** A storage engine for redux-persist. */
export function createSettingsRepository({ database, writes }) {
  return {
    async getItem(key) {
      const row = await database.getFirst('SELECT value FROM settings WHERE key = ?', [key]);
      return row?.value ?? null;
    },
    setItem: (key, value) =>
      writes.runWrite(key, () =>
        database.run('INSERT OR REPLACE INTO settings VALUES (?, ?)', [key, value]),
      ),
  };
}
