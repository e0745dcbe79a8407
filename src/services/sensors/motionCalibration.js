import {
  computeCrossProduct,
  computeDotProduct,
  computeMeanVector,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from '../../utils/vectors';

const STAGE_DURATIONS_MS = { resting: 2000, accelerating: 1500 };
const MAX_RESTING_DEVIATION_G = 0.04;
const MIN_FORWARD_ACCELERATION_G = 0.07;

function removeVerticalPart(acceleration, gravity) {
  const up = normalizeVector(gravity);
  return subtractVectors(acceleration, scaleVector(up, computeDotProduct(acceleration, up)));
}

/**
 * Finds the vehicle's axes in the phone's frame: gravity at rest, then forward while it accelerates
 * in a straight line. `addReading` returns `{ gravity, forward }` when both are known, else null.
 */
export function createCalibrator() {
  let gravity = null;
  let readings = [];
  let stageStartMs = 0;

  const getStage = () => (gravity ? 'accelerating' : 'resting');

  function continuesStage(acceleration) {
    if (readings.length === 0) return false;
    return gravity
      ? Math.hypot(...removeVerticalPart(acceleration, gravity)) >= MIN_FORWARD_ACCELERATION_G
      : Math.hypot(...subtractVectors(acceleration, readings[0])) <= MAX_RESTING_DEVIATION_G;
  }

  function addReading(acceleration, timestampMs) {
    if (!continuesStage(acceleration)) {
      readings = [];
      stageStartMs = timestampMs;
    }
    readings.push(acceleration);
    if (timestampMs - stageStartMs < STAGE_DURATIONS_MS[getStage()]) return null;

    const mean = computeMeanVector(readings.splice(0));
    if (gravity) return { gravity, forward: normalizeVector(removeVerticalPart(mean, gravity)) };
    gravity = mean;
    return null;
  }

  return { addReading, getStage };
}

/** Returns `{ longitudinalG, lateralG }`, positive forward and to the right. */
export function resolveAcceleration(acceleration, { gravity, forward }) {
  const right = computeCrossProduct(forward, normalizeVector(gravity));
  return {
    longitudinalG: computeDotProduct(acceleration, forward),
    lateralG: computeDotProduct(acceleration, right),
  };
}
