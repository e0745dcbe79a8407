/** A wall-clock jump beyond this, with no matching monotonic progress, is device sleep. */
const SLEEP_THRESHOLD_MS = 2000;

/** The app's source of time. `startTimeout` and `startInterval` return a cancel function. */
export function createClock() {
  let previousOffsetMs = Date.now() - performance.now();
  let sleepDurationMs = 0;

  return {
    /** Never decreases, and includes device sleep, during which `performance.now()` pauses. */
    getMonotonicMs() {
      const uptimeMs = performance.now();
      const offsetMs = Date.now() - uptimeMs;
      if (offsetMs - previousOffsetMs > SLEEP_THRESHOLD_MS) {
        sleepDurationMs += offsetMs - previousOffsetMs;
      }
      previousOffsetMs = offsetMs;
      return uptimeMs + sleepDurationMs;
    },
    getEpochMs: () => Date.now(),
    startTimeout(callback, delayMs) {
      const timerId = setTimeout(callback, delayMs);
      return () => clearTimeout(timerId);
    },
    startInterval(callback, intervalMs) {
      const timerId = setInterval(callback, intervalMs);
      return () => clearInterval(timerId);
    },
  };
}
