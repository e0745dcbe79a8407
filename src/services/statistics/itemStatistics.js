import { listIndexes } from '../../utils/collections';
import { clamp, computeMean } from '../../utils/math';
import { convertFromBase } from '../../utils/units';

export const WINDOW_SIZE_LIMITS = { min: 2, max: 1000, isInteger: true };
const BIN_COUNT = 20;
const MAX_DISTINCT_VALUE_COUNT = 4096;
/** Keeps a value that lies exactly on a bin's lower edge in that bin despite rounding error. */
const EDGE_TOLERANCE = 1e-9;

/** Accumulates every sample of one item in bounded memory, as counts per quantized value. */
export function createItemStatistics(resolution) {
  const recentValues = new Float64Array(WINDOW_SIZE_LIMITS.max);
  let counts = new Map();
  let quantum = resolution;
  let sampleCount = 0;
  let min = Infinity;
  let max = -Infinity;

  const addCount = (step, count) => counts.set(step, (counts.get(step) ?? 0) + count);

  /** An odd factor merges neighbors symmetrically, so the distribution does not shift. */
  function coarsenCounts() {
    const fineCounts = counts;
    counts = new Map();
    quantum *= 3;
    fineCounts.forEach((count, step) => addCount(Math.round(step / 3), count));
  }

  function addValue(value) {
    recentValues[sampleCount++ % recentValues.length] = value;
    min = Math.min(min, value);
    max = Math.max(max, value);
    addCount(Math.round(value / quantum), 1);
    while (counts.size > MAX_DISTINCT_VALUE_COUNT) coarsenCounts();
  }

  function computeRollingAverage(windowSize) {
    const offsets = listIndexes(Math.min(windowSize, sampleCount));
    return computeMean(
      offsets.map((offset) => recentValues[(sampleCount - 1 - offset) % recentValues.length]),
    );
  }

  function buildBins(low, high, unit) {
    const binWidth = (high - low) / BIN_COUNT;
    const binCounts = Array(BIN_COUNT).fill(0);
    counts.forEach((count, step) => {
      const value = convertFromBase(clamp(step * quantum, min, max), unit);
      binCounts[
        clamp(Math.floor((value - low) / binWidth + EDGE_TOLERANCE) || 0, 0, BIN_COUNT - 1)
      ] += count;
    });
    let cumulativeCount = 0;
    return binCounts.map((count, index) => {
      cumulativeCount += count;
      const start = low + index * binWidth;
      return {
        start,
        end: start + binWidth,
        share: count / sampleCount,
        cumulativeShare: cumulativeCount / sampleCount,
      };
    });
  }

  /** Returns `{ sampleCount, min, max, average, bins }` with values in `unit`. */
  function summarize(unit, windowSize) {
    const [low, high] = [min, max]
      .map((value) => convertFromBase(value, unit))
      .sort((first, second) => first - second);
    const average = convertFromBase(computeRollingAverage(windowSize), unit);
    return { sampleCount, min: low, max: high, average, bins: buildBins(low, high, unit) };
  }

  return { addValue, summarize, getSampleCount: () => sampleCount };
}
