import { findPointIndex, getPoint, interpolateCrossingTime } from '../../utils/series';

export const DIVISION_COUNT = 10;
/** The trigger point sits this many divisions from the left edge. */
export const TRIGGER_DIVISION = 1;
/** How long the last sweep stays on screen without a new trigger. */
const HOLD_DURATION_MS = 60000;
const MIN_TRIGGERED_DURATION_MS = 3000;

function listCrossingTimes(series, { level, edge }, startMs, endMs) {
  const { values, gapFlags } = series;
  const direction = edge === 'rising' ? 1 : -1;
  const endIndex = findPointIndex(series, endMs);
  const crossingTimesMs = [];
  for (let index = Math.max(1, findPointIndex(series, startMs)); index < endIndex; index++) {
    const isCrossing =
      direction * (values[index - 1] - level) < 0 && direction * (values[index] - level) >= 0;
    if (isCrossing && !gapFlags[index]) {
      crossingTimesMs.push(
        interpolateCrossingTime(getPoint(series, index - 1), getPoint(series, index), level),
      );
    }
  }
  return crossingTimesMs;
}

/**
 * Returns `{ window, isTriggered }` for an oscilloscope sweep; `window` is null before the first
 * trigger. The latest complete sweep is preferred, so a periodic signal stands still.
 */
export function findSweep(series, trigger, nowMs) {
  const sweepMs = trigger.divisionMs * DIVISION_COUNT;
  const windows = listCrossingTimes(series, trigger, nowMs - sweepMs - HOLD_DURATION_MS, nowMs)
    .map((crossingMs) => crossingMs - TRIGGER_DIVISION * trigger.divisionMs)
    .map((startMs) => ({ startMs, endMs: startMs + sweepMs }));
  const recentWindows = windows.filter(
    ({ endMs }) => nowMs - endMs < Math.max(sweepMs, MIN_TRIGGERED_DURATION_MS),
  );
  return {
    window:
      recentWindows.findLast(({ endMs }) => endMs <= nowMs) ??
      recentWindows[0] ??
      windows.at(-1) ??
      null,
    isTriggered: recentWindows.length > 0,
  };
}
