/** The period of the stored summaries, which spare an overview from scanning every sample. */
const SUMMARY_PERIOD_MS = 5000;

const SAMPLE_AGGREGATES =
  'min(timestamp_ms), max(timestamp_ms), min(value), max(value), max(follows_gap)';
const SUMMARY_AGGREGATES =
  'min(timestamp_ms), max(last_ms), min(min_value), max(max_value), max(has_gap)';

/** Each bucket is one range scan of the primary key. GROUP BY on a bucket number would sort all rows. */
function buildBucketQuery(tableName, aggregates) {
  return `
    WITH RECURSIVE buckets (start_ms) AS (
      SELECT ?3 UNION ALL SELECT start_ms + ?5 FROM buckets WHERE start_ms + ?5 <= ?4
    )
    SELECT (
      SELECT json_array(${aggregates}) FROM ${tableName}
      WHERE recording_id = ?1 AND item_key = ?2
        AND timestamp_ms >= start_ms AND timestamp_ms < start_ms + ?5
    ) AS bucket
    FROM buckets`;
}

/** Recomputes the summaries of every period from the one that contains `sinceMs`. */
export function updateSummaries(connection, recordingId, sinceMs) {
  const sql = `
    INSERT OR REPLACE INTO sample_summaries
    SELECT recording_id, item_key, ${SAMPLE_AGGREGATES} FROM samples
    WHERE recording_id = ?1 AND timestamp_ms >= ?2
      AND item_key IN (SELECT item_key FROM recording_items WHERE recording_id = ?1)
    GROUP BY item_key, timestamp_ms / ${SUMMARY_PERIOD_MS}`;
  return connection.runAsync(sql, [recordingId, sinceMs - (sinceMs % SUMMARY_PERIOD_MS)]);
}

/** Summarizes one item as `[firstMs, lastMs, min, max, gapFlag]` per non-empty time bucket. */
export async function readBuckets(database, recordingId, itemKey, { startMs, endMs, bucketMs }) {
  const sql =
    bucketMs >= SUMMARY_PERIOD_MS / 2
      ? buildBucketQuery('sample_summaries', SUMMARY_AGGREGATES)
      : buildBucketQuery('samples', SAMPLE_AGGREGATES);
  const rows = await database.getAll(sql, [recordingId, itemKey, startMs, endMs, bucketMs]);
  return rows.map(({ bucket }) => JSON.parse(bucket)).filter(([firstMs]) => firstMs !== null);
}
