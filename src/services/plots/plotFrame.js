import { computeChartAxis } from '../../utils/scales';
import { findNearestPoint, findPointIndex } from '../../utils/series';
import { buildTracePaths, decimateSeries } from '../../utils/tracePath';
import { convertFromBase } from '../../utils/units';
import { Condition, computeStaleAgeMs } from '../telemetry/sampleBus';

/** Returns the `[min, max]` of decimated points in the display unit, or null without points. */
export function getDisplayRange({ indexes, min, max }, unit) {
  const range = [min, max].map((value) => convertFromBase(value, unit)).filter(Number.isFinite);
  return indexes.length > 0 && range.length > 0 ? [Math.min(...range), Math.max(...range)] : null;
}

/** Computes the `{ axis, line, area }` of one trace. Its axis fits the visible values. */
export function buildTraceFrame(series, { unit, axis: gaugeAxis }, { window, width, height }) {
  const points = decimateSeries(series, window, width);
  const range = getDisplayRange(points, unit);
  const axis = range ? computeChartAxis(...range) : gaugeAxis;
  return { axis, ...buildTracePaths(series, points, { window, axis, unit, width, height }) };
}

/** Returns the last value at or before `timestampMs`, unless it was stale by then. */
function findHeldValue(series, timestampMs) {
  const index = findPointIndex(series, timestampMs) - 1;
  const { timestampsMs, gapFlags, values } = series;
  const periodMs =
    index > 0 && !gapFlags[index] ? timestampsMs[index] - timestampsMs[index - 1] : 0;
  return timestampMs - timestampsMs[index] <= computeStaleAgeMs(periodMs)
    ? values[index]
    : undefined;
}

/** Returns the reading (see the sample bus) of a series at one time. */
export function getReadingAt(series, timestampMs) {
  const isAfterLastPoint = findPointIndex(series, timestampMs) === series.length;
  const value = isAfterLastPoint
    ? findHeldValue(series, timestampMs)
    : findNearestPoint(series, timestampMs)?.value;
  return value === undefined ? Condition.MISSING : { state: 'live', value };
}
