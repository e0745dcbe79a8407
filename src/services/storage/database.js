import { createTaskQueue } from '../../utils/taskQueue';
import { MIGRATIONS } from './migrations';

async function runTransaction(connection, task) {
  let result;
  await connection.withTransactionAsync(async () => {
    result = await task(connection);
  });
  return result;
}

async function migrateSchema(connection, migrations) {
  const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version', []);
  const latestVersion = migrations.at(-1).version;
  if (storedVersion > latestVersion) {
    throw new Error(
      `Database version ${storedVersion} is newer than supported version ${latestVersion}`,
    );
  }
  for (const { version, sql } of migrations.filter(
    (migration) => migration.version > storedVersion,
  )) {
    await runTransaction(connection, () =>
      connection.execAsync(`${sql} PRAGMA user_version = ${version};`),
    );
  }
}

/**
 * Opens and migrates the database. All statements share one queue, because an expo-sqlite
 * transaction includes any statement that runs while it is open.
 */
export async function openDatabase(platform, migrations = MIGRATIONS) {
  const connection = await platform.openDatabase();
  const queue = createTaskQueue();
  // auto_vacuum returns the space of deleted recordings to the phone.
  await connection.execAsync(
    'PRAGMA auto_vacuum = FULL; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;',
  );
  await migrateSchema(connection, migrations);

  return {
    getAll: (sql, parameters = []) => queue.enqueue(() => connection.getAllAsync(sql, parameters)),
    getFirst: (sql, parameters = []) =>
      queue.enqueue(() => connection.getFirstAsync(sql, parameters)),
    run: (sql, parameters = []) => queue.enqueue(() => connection.runAsync(sql, parameters)),
    /** `task` receives the expo-sqlite connection and must use only that. */
    runTransaction: (task) => queue.enqueue(() => runTransaction(connection, task)),
  };
}
