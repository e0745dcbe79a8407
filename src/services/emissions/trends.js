import { groupBy } from '../../utils/collections';
import { fitLine } from '../../utils/math';

const MIN_SNAPSHOT_COUNT = 3;
const MS_PER_DAY = 86400000;
const RESULT_RANKS = { fail: 0, pass: 1, not_run: 2 };

/**
 * Keeps the snapshots (newest first) since codes were last cleared. A drop in the distance since
 * clearing reveals a clear by another tool.
 */
export function selectSnapshotsSinceClear(snapshots, lastClearAt, currentDistanceKm) {
  const firstStaleIndex = snapshots.findIndex(({ createdAt, distanceSinceClearKm }, index) => {
    const laterDistanceKm =
      (index === 0 ? currentDistanceKm : snapshots[index - 1].distanceSinceClearKm) ?? Infinity;
    return createdAt <= lastClearAt || distanceSinceClearKm > laterDistanceKm;
  });
  return firstStaleIndex < 0 ? snapshots : snapshots.slice(0, firstStaleIndex);
}

/**
 * Fits a line to `points` (`{ x: epochMs, y: value }`, oldest first) and returns where it meets the
 * limit ahead of it: `{ failAt, side, startValue, slope, isRough }`, or null for no trend.
 */
export function predictFailure(test, points) {
  if (points.length < MIN_SNAPSHOT_COUNT || points.every(({ y }) => y === points[0].y)) return null;
  const { slope, meanX, meanY } = fitLine(points);
  const isApproachingLimit = (slope > 0 && test.hasMax) || (slope < 0 && test.hasMin);
  if (!isApproachingLimit) return null;
  const side = slope > 0 ? 'max' : 'min';
  return {
    side,
    slope,
    failAt: Math.max(meanX + (test[side] - meanY) / slope, points.at(-1).x),
    startValue: meanY + slope * (points[0].x - meanX),
    isRough: points.at(-1).x - points[0].x < MS_PER_DAY,
  };
}

/** Returns the distance to the nearest real limit as a share of the allowed range. */
function computeMargin({ value, min, max, hasMin, hasMax }) {
  const range = (max ?? value) - (min ?? 0);
  return Math.min(hasMin ? (value - min) / range : 1, hasMax ? (max - value) / range : 1);
}

function compareUrgency(first, second) {
  const getFailAt = ({ prediction }) => prediction?.failAt ?? Number.MAX_VALUE;
  return (
    RESULT_RANKS[first.result] - RESULT_RANKS[second.result] ||
    getFailAt(first) - getFailAt(second) ||
    computeMargin(first) - computeMargin(second)
  );
}

/** Adds `points` and `prediction` to each test, and puts those nearest to failing first. */
export function addTrends(tests, snapshots) {
  const results = [...snapshots]
    .reverse()
    .flatMap(({ createdAt, details }) =>
      details.tests
        .filter(({ result }) => result !== 'not_run')
        .map(({ id, value }) => ({ id, x: createdAt, y: value })),
    );
  const pointsByTestId = groupBy(results, ({ id }) => id);
  return tests
    .map((test) => {
      const points = pointsByTestId.get(test.id) ?? [];
      return {
        ...test,
        points,
        prediction: test.result === 'pass' ? predictFailure(test, points) : null,
      };
    })
    .sort(compareUrgency);
}
