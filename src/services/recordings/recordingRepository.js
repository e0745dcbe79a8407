import { splitIntoChunks } from '../../utils/collections';
import { createObservable } from '../../utils/observable';
import { readBuckets, updateSummaries } from './sampleSummaries';

const MAX_ROWS_PER_INSERT = 500;

const SELECT_RECORDINGS = `
  SELECT id, started_at AS startedAt, ended_at AS endedAt, duration_ms AS durationMs, sample_count AS sampleCount
  FROM recordings`;

/** Stores recordings and their samples. Sample timestamps count from the start of the recording. */
export function createRecordingRepository({ database }) {
  const state = createObservable({ revision: 0 });

  async function runListedChange(task) {
    const result = await database.runTransaction(task);
    state.setState({ revision: state.getState().revision + 1 });
    return result;
  }

  async function create({ vehicleId, startedAt }) {
    const sql = 'INSERT INTO recordings (vehicle_id, started_at) VALUES (?, ?)';
    return (await runListedChange((connection) => connection.runAsync(sql, [vehicleId, startedAt])))
      .lastInsertRowId;
  }

  function closeOpenRecordings() {
    const sql = 'UPDATE recordings SET ended_at = started_at + duration_ms WHERE ended_at IS NULL';
    return runListedChange((connection) => connection.runAsync(sql, []));
  }

  /** Samples have no foreign key, because a cascading delete is several times slower. */
  function remove(recordingId) {
    return runListedChange(async (connection) => {
      await connection.runAsync('DELETE FROM samples WHERE recording_id = ?', [recordingId]);
      await connection.runAsync('DELETE FROM sample_summaries WHERE recording_id = ?', [
        recordingId,
      ]);
      await connection.runAsync('DELETE FROM recordings WHERE id = ?', [recordingId]);
    });
  }

  /** `items` are newly seen definitions with their `key`; `rows` are `[key, timestampMs, value, gapFlag]`. */
  function append(recordingId, { items, rows, durationMs }) {
    return database.runTransaction(async (connection) => {
      for (const { key, ...definition } of items) {
        await connection.runAsync('INSERT INTO recording_items VALUES (?, ?, ?)', [
          recordingId,
          key,
          JSON.stringify(definition),
        ]);
      }
      for (const chunk of splitIntoChunks(rows, MAX_ROWS_PER_INSERT)) {
        const placeholders = chunk.map(() => '(?1, ?, ?, ?, ?)').join();
        await connection.runAsync(`INSERT OR REPLACE INTO samples VALUES ${placeholders}`, [
          recordingId,
          ...chunk.flat(),
        ]);
      }
      if (rows.length > 0) {
        const [[, firstTimestampMs]] = rows;
        await updateSummaries(connection, recordingId, firstTimestampMs);
      }
      await connection.runAsync(
        'UPDATE recordings SET duration_ms = ?, sample_count = sample_count + ? WHERE id = ?',
        [durationMs, rows.length, recordingId],
      );
    });
  }

  /** Resolves with a recording and the definitions of its `items` as they were recorded. */
  async function get(recordingId) {
    const recording = await database.getFirst(`${SELECT_RECORDINGS} WHERE id = ?`, [recordingId]);
    const rows = await database.getAll(
      'SELECT * FROM recording_items WHERE recording_id = ? ORDER BY item_key',
      [recordingId],
    );
    return {
      ...recording,
      items: rows.map((row) => ({ key: row.item_key, ...JSON.parse(row.definition) })),
    };
  }

  function readSamples(recordingId, itemKeys, startMs, endMs) {
    const sql = `
      SELECT item_key AS itemKey, timestamp_ms AS timestampMs, value FROM samples
      WHERE recording_id = ? AND item_key IN (${itemKeys.map(() => '?')}) AND timestamp_ms >= ? AND timestamp_ms < ?
      ORDER BY timestamp_ms`;
    return database.getAll(sql, [recordingId, ...itemKeys, startMs, endMs]);
  }

  return {
    state,
    create,
    append,
    get,
    readBuckets: (recordingId, itemKey, range) =>
      readBuckets(database, recordingId, itemKey, range),
    readSamples,
    list: () =>
      database.getAll(`${SELECT_RECORDINGS} WHERE ended_at IS NOT NULL ORDER BY started_at DESC`),
    closeOpenRecordings,
    remove,
  };
}
