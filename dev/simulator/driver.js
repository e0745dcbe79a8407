import { clamp } from '../../src/utils/math';

/** The repeating drive cycle, as `[endSeconds, targetKmh]`. */
const DRIVE_CYCLE = [
  [22, 55],
  [50, 88],
  [85, 112],
  [105, 64],
  [122, 0],
];
const PULL_END_KMH = 152;
const STAGING_SECONDS = 2;
const PARKED = { throttle: 0, brake: 1, isInPark: true };

function approachSpeed(speedKmh, targetKmh) {
  const errorKmh = targetKmh - speedKmh;
  return {
    throttle: targetKmh === 0 ? 0 : clamp(0.1 + errorKmh / 30, 0, 0.62),
    brake: targetKmh === 0 ? 0.4 : clamp((-errorKmh - 5) / 60, 0, 0.4),
    isInPark: false,
  };
}

function createCycleDriver() {
  return ({ speedKmh, elapsedSeconds }) => {
    const cycleSeconds = elapsedSeconds % DRIVE_CYCLE.at(-1)[0];
    const [, targetKmh] = DRIVE_CYCLE.find(([endSeconds]) => cycleSeconds < endSeconds);
    return approachSpeed(speedKmh, targetKmh * (1 + 0.05 * Math.sin(elapsedSeconds / 1.9)));
  };
}

/** Stops, waits, accelerates at full throttle past a quarter mile, then cruises. */
function createPullDriver() {
  let launchSeconds = Infinity;
  let isFinished = false;
  return ({ speedKmh, elapsedSeconds }) => {
    if (speedKmh === 0) launchSeconds = Math.min(launchSeconds, elapsedSeconds + STAGING_SECONDS);
    isFinished ||= speedKmh >= PULL_END_KMH;
    if (isFinished) return approachSpeed(speedKmh, 90);
    const isLaunched = elapsedSeconds >= launchSeconds;
    return { throttle: isLaunched ? 1 : 0, brake: isLaunched ? 0 : 1, isInPark: false };
  };
}

/** Factories of `({ speedKmh, elapsedSeconds }) => ({ throttle, brake, isInPark })`, by mode. */
export const DRIVER_FACTORIES = {
  park: () => () => PARKED,
  drive: createCycleDriver,
  fullThrottle: createPullDriver,
};
