import { openMemoryDatabase } from '../../../dev/fakes/openMemoryDatabase';
import { openDatabase } from './database';
import { MIGRATIONS } from './migrations';

async function createPlatform() {
  const connection = await openMemoryDatabase();
  return { openDatabase: async () => connection };
}

test.each(MIGRATIONS.map(({ version }) => version))(
  'keeps the data of schema version %d',
  async (version) => {
    const platform = await createPlatform();
    const oldDatabase = await openDatabase(platform, MIGRATIONS.slice(0, version));
    await oldDatabase.run("INSERT INTO settings VALUES ('key', 'value')");

    const database = await openDatabase(platform);

    expect(await database.getAll('SELECT * FROM settings')).toEqual([
      { key: 'key', value: 'value' },
    ]);
    expect(await database.getFirst('PRAGMA user_version')).toEqual({
      user_version: MIGRATIONS.length,
    });
  },
);

test('rolls back a migration that fails', async () => {
  const platform = await createPlatform();
  const failing = { version: 1000, sql: 'CREATE TABLE partial (id); INVALID;' };

  await expect(openDatabase(platform, [...MIGRATIONS, failing])).rejects.toThrow('syntax error');

  const database = await openDatabase(platform);
  expect(await database.getAll("SELECT name FROM sqlite_master WHERE name = 'partial'")).toEqual(
    [],
  );
});

test('refuses a database from a later release', async () => {
  const platform = await createPlatform();
  await openDatabase(platform, [{ version: 1000, sql: '' }]);

  await expect(openDatabase(platform)).rejects.toThrow('Database version 1000 is newer');
});

test('keeps a concurrent write out of a transaction that rolls back', async () => {
  const database = await openDatabase(await createPlatform());

  await Promise.allSettled([
    database.runTransaction(() => Promise.reject(new Error('failure'))),
    database.run("INSERT INTO settings VALUES ('key', 'value')"),
  ]);

  expect(await database.getAll('SELECT key FROM settings')).toEqual([{ key: 'key' }]);
});
