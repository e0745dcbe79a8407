import { formatByteCount } from '../../utils/formatting';

/** SQLite does not report the size of a range of rows. `npm run bench` measures this average. */
const BYTES_PER_SAMPLE = 24;

export function formatRecordingSize({ sampleCount }) {
  return formatByteCount(sampleCount * BYTES_PER_SAMPLE);
}
