import * as fc from 'fast-check';
import { createTimer } from './timer';
import { TIMER_PRESETS } from './timerConfigs';

const SIXTY_MPH_IN_KMH = 96.56064;

/** Samples `getSpeedKmh(seconds)` as a whole number until the timer finishes. */
function runTimer(config, getSpeedKmh, { periodMs = 50, phaseMs = 0 } = {}) {
  const timer = createTimer(config, 1);
  for (let timestampMs = phaseMs; timestampMs < 60000; timestampMs += periodMs) {
    const result = timer.addSample({
      timestampMs,
      value: Math.max(0, Math.floor(getSpeedKmh(timestampMs / 1000))),
    });
    if (result) return result;
  }
  return null;
}

const samplings = fc.record({ periodMs: fc.integer({ min: 20, max: 300 }), phaseMs: fc.nat(300) });

test('measures 0–60 mph within 0.1 s at any sample rate and phase', () => {
  fc.assert(
    fc.property(samplings, (sampling) => {
      const { elapsedMs } = runTimer(
        TIMER_PRESETS.zeroToSixty,
        (seconds) => ((seconds - 1) * SIXTY_MPH_IN_KMH) / 7.2,
        sampling,
      );
      expect(Math.abs(elapsedMs - 7200)).toBeLessThanOrEqual(100);
    }),
    { numRuns: 2000 },
  );
});

test('measures 60–0 mph within 0.1 s at any sample rate and phase', () => {
  fc.assert(
    fc.property(samplings, (sampling) => {
      const { elapsedMs } = runTimer(
        TIMER_PRESETS.sixtyToZero,
        (seconds) => ((5 - seconds) * SIXTY_MPH_IN_KMH) / 3.5,
        sampling,
      );
      expect(Math.abs(elapsedMs - 3500)).toBeLessThanOrEqual(100);
    }),
  );
});

test('measures a quarter mile and its trap speed at a constant 10 km/h per second', () => {
  const result = runTimer(TIMER_PRESETS.quarterMile, (seconds) => (seconds - 1) * 10);

  expect(result).toEqual({
    elapsedMs: expect.closeTo(17020, -2),
    trapSpeedKmh: expect.closeTo(168, 0),
  });
});

test('restarts after a false start', () => {
  const getSpeedKmh = (seconds) =>
    seconds > 1 && seconds < 2 ? 3 : ((seconds - 5) * SIXTY_MPH_IN_KMH) / 8;

  expect(runTimer(TIMER_PRESETS.zeroToSixty, getSpeedKmh).elapsedMs).toBeCloseTo(8000, -2);
});

test('does not start when armed past the start value', () => {
  expect(runTimer(TIMER_PRESETS.zeroToSixty, (seconds) => 20 + seconds * 10)).toBeNull();
});
