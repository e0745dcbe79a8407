import { describeSampleCsv } from '../files/sampleCsv';

/** Describes the CSV file of the `displays` of a recording: all of it, or one window. */
export function describeRecordingCsv({
  recordings,
  recording,
  displays,
  window = { startMs: 0, endMs: recording.durationMs },
}) {
  const itemKeys = displays.map(({ item }) => item.key);
  return describeSampleCsv({
    subject: 'recording',
    epochMs: recording.startedAt,
    displays,
    window,
    originMs: 0,
    async readSamples(startMs, endMs) {
      const samples = await recordings.readSamples(recording.id, itemKeys, startMs, endMs);
      return samples.map(({ itemKey, timestampMs, value }) => ({
        timestampMs,
        columnIndex: itemKeys.indexOf(itemKey),
        value,
      }));
    },
  });
}
