/** Wraps an expo-sqlite connection so that inserts fail while the simulated storage is full. */
export function limitStorage(connection, simulation) {
  return Object.assign(Object.create(connection), {
    async runAsync(sql, parameters) {
      if (simulation.state.getState().isStorageFull && sql.trimStart().startsWith('INSERT')) {
        throw new Error('database or disk is full');
      }
      return connection.runAsync(sql, parameters);
    },
  });
}
