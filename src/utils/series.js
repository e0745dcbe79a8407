const INITIAL_CAPACITY = 256;
const MAX_CAPACITY = 32768;
const COLUMN_NAMES = ['timestampsMs', 'values', 'gapFlags'];

/** A time series in parallel typed arrays, of which the first `length` entries are in use. */
export function createSeries(capacity = INITIAL_CAPACITY) {
  return {
    timestampsMs: new Float64Array(capacity),
    values: new Float64Array(capacity),
    /** 1 where a gap precedes the point. */
    gapFlags: new Uint8Array(capacity),
    length: 0,
  };
}

export function copySeries(series, capacity = series.values.length) {
  const copy = { ...createSeries(capacity), length: series.length };
  COLUMN_NAMES.forEach((name) => copy[name].set(series[name]));
  return copy;
}

/** Doubles the capacity or, at the maximum, discards the older half. */
function freeCapacity(series) {
  if (series.length < MAX_CAPACITY) {
    Object.assign(series, copySeries(series, series.length * 2));
  } else {
    series.length /= 2;
    COLUMN_NAMES.forEach((name) => series[name].copyWithin(0, series.length));
  }
}

export function appendPoint(series, { timestampMs, value, followsGap }) {
  if (series.length === series.values.length) freeCapacity(series);
  const index = series.length++;
  series.timestampsMs[index] = timestampMs;
  series.values[index] = value;
  series.gapFlags[index] = followsGap ? 1 : 0;
}

/** Returns the index of the first point at or after `timestampMs`, or `length` if there is none. */
export function findPointIndex({ timestampsMs, length }, timestampMs) {
  let lowIndex = 0;
  let highIndex = length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (timestampsMs[middleIndex] < timestampMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

export function getTimeInWindow({ startMs, endMs }, fraction) {
  return startMs + fraction * (endMs - startMs);
}

export function getPoint({ timestampsMs, values }, index) {
  return { timestampMs: timestampsMs[index], value: values[index] };
}

/** Returns the point nearest to `timestampMs`, or null within a gap or outside the series. */
export function findNearestPoint(series, timestampMs) {
  const index = findPointIndex(series, timestampMs);
  if (index === series.length) return null;
  const next = getPoint(series, index);
  if (next.timestampMs === timestampMs) return next;
  if (index === 0 || series.gapFlags[index]) return null;
  const previous = getPoint(series, index - 1);
  return timestampMs - previous.timestampMs < next.timestampMs - timestampMs ? previous : next;
}

/** Returns the time at which the segment between two points reaches `threshold`. */
export function interpolateCrossingTime(previous, current, threshold) {
  const fraction = (threshold - previous.value) / (current.value - previous.value);
  return previous.timestampMs + fraction * (current.timestampMs - previous.timestampMs);
}
