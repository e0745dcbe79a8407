const WINDOW_MS = 2000;
const SATURATED_BUSY_RATIO = 0.95;
const LIMITED_RATE_RATIO = 0.95;

/** Calls `onMeasurement` every window with the achieved total rate if it is limited, else null. */
export function createThroughputMeter({ startMs, getDemandHz, onMeasurement }) {
  let window = { startMs, busyMs: 0, answerCount: 0 };

  return {
    recordPoll(pollStartMs, nowMs, answerCount) {
      // A failed poll says nothing about the adapter's capacity, so its time is left out.
      if (answerCount === 0) window.startMs += nowMs - pollStartMs;
      else window.busyMs += nowMs - pollStartMs;
      window.answerCount += answerCount;
      const elapsedMs = nowMs - window.startMs;
      if (elapsedMs < WINDOW_MS) return;

      const achievedHz = (window.answerCount * 1000) / elapsedMs;
      const isSaturated = window.busyMs / elapsedMs > SATURATED_BUSY_RATIO;
      const isLimited = isSaturated && achievedHz < getDemandHz(nowMs) * LIMITED_RATE_RATIO;
      onMeasurement(isLimited ? Math.round(achievedHz) : null);
      window = { startMs: nowMs, busyMs: 0, answerCount: 0 };
    },
  };
}
