import { createObservable } from '../../utils/observable';

function parseRow({ id, vehicle_id: vehicleId, created_at: createdAt, summary, details }) {
  return {
    id,
    vehicleId,
    createdAt,
    ...JSON.parse(summary),
    ...(details && { details: JSON.parse(details) }),
  };
}

/**
 * Stores the records of one entity: `{ id, vehicleId, createdAt, details, ...summary }`. Lists
 * leave out `details`, which holds the bulky part. `revision` increases after every change.
 */
export function createRecordRepository({ database, writes, platform, configuration }, tableName) {
  const state = createObservable({ revision: 0 });

  function runWrite(id, sql, parameters) {
    return writes.runWrite(`${tableName}:${id}`, async () => {
      await database.run(sql, parameters);
      state.setState({ revision: state.getState().revision + 1 });
    });
  }

  /** Inserts or replaces a record. By default it is new, and belongs to the active vehicle. */
  function save({
    id = platform.random.createUuid(),
    vehicleId = configuration.getState().vehicleId,
    createdAt = platform.clock.getEpochMs(),
    details,
    ...summary
  }) {
    const parameters = [
      id,
      vehicleId,
      createdAt,
      JSON.stringify(summary),
      JSON.stringify(details) ?? null,
    ];
    return runWrite(id, `INSERT OR REPLACE INTO ${tableName} VALUES (?, ?, ?, ?, ?)`, parameters);
  }

  /** Lists a vehicle's records, newest first. */
  async function list(vehicleId, { includesDetails = false, limit = -1 } = {}) {
    const columns = includesDetails ? '*' : 'id, vehicle_id, created_at, summary';
    const sql = `SELECT ${columns} FROM ${tableName} WHERE vehicle_id = ? ORDER BY created_at DESC, rowid DESC LIMIT ?`;
    return (await database.getAll(sql, [vehicleId, limit])).map(parseRow);
  }

  return {
    state,
    save,
    list,
    remove: (id) => runWrite(id, `DELETE FROM ${tableName} WHERE id = ?`, [id]),
  };
}
