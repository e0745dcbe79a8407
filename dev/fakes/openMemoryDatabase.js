import initSqlJs from 'sql.js';

let sqlModulePromise;

/** Opens an in-memory SQLite database with the subset of the expo-sqlite API that the app uses. */
export async function openMemoryDatabase() {
  sqlModulePromise ??= initSqlJs();
  const database = new (await sqlModulePromise).Database();

  function selectRows(sql, parameters = []) {
    const statement = database.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    execAsync: async (sql) => void database.exec(sql),
    getAllAsync: async (sql, parameters) => selectRows(sql, parameters),
    getFirstAsync: async (sql, parameters) => selectRows(sql, parameters)[0] ?? null,
    async runAsync(sql, parameters) {
      selectRows(sql, parameters);
      return selectRows('SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId')[0];
    },
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
