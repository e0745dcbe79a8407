import Papa from 'papaparse';
import { formatExportFileName } from '../../utils/dates';
import { convertFromBase } from '../../utils/units';

const CHUNK_DURATION_MS = 10000;
const EXTRA_DECIMAL_COUNT = 2;
/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

function formatHeader(displays) {
  const columnNames = displays.map(({ item, unit }) => {
    const name = item.isEstimate ? `${item.label}, estimated` : item.label;
    return unit.label ? `${name} (${unit.label})` : name;
  });
  return `${BYTE_ORDER_MARK}${Papa.unparse([['Time (s)', ...columnNames]], { escapeFormulae: true })}\r\n`;
}

/** Formats samples in time order as one row per timestamp. */
function formatRows(samples, displays, originMs) {
  const roundingFactors = displays.map(
    ({ decimalCount }) => 10 ** (decimalCount + EXTRA_DECIMAL_COUNT),
  );
  const rows = [];
  let rowTimestampMs = null;
  for (const { timestampMs, columnIndex, value } of samples) {
    if (timestampMs !== rowTimestampMs) {
      rows.push([((timestampMs - originMs) / 1000).toFixed(3), ...displays.map(() => null)]);
      rowTimestampMs = timestampMs;
    }
    const factor = roundingFactors[columnIndex];
    const rounded =
      Math.round(convertFromBase(value, displays[columnIndex].unit) * factor) / factor;
    if (Number.isFinite(rounded)) rows.at(-1)[columnIndex + 1] = rounded;
  }
  return rows.length > 0 ? `${Papa.unparse(rows)}\r\n` : '';
}

/**
 * Describes a CSV file for the export service. `readSamples(startMs, endMs)` provides
 * `{ timestampMs, columnIndex, value }` in time order, excluding `endMs`. Time counts from `originMs`.
 */
export function describeSampleCsv({ subject, epochMs, displays, window, originMs, readSamples }) {
  const afterEndMs = window.endMs + 1;
  return {
    fileName: formatExportFileName(subject, epochMs, 'csv'),
    mimeType: 'text/csv',
    chunkCount: Math.ceil((afterEndMs - window.startMs) / CHUNK_DURATION_MS),
    async getChunk(chunkIndex) {
      const startMs = window.startMs + chunkIndex * CHUNK_DURATION_MS;
      const samples = await readSamples(startMs, Math.min(startMs + CHUNK_DURATION_MS, afterEndMs));
      return (
        (chunkIndex === 0 ? formatHeader(displays) : '') + formatRows(samples, displays, originMs)
      );
    },
  };
}
