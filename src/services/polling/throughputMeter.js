const WINDOW_MS = 2000;
/** The limit ends later than it begins, so that its notice does not flicker near capacity. */
const ENTRY_THRESHOLDS = { busyRatio: 0.95, rateRatio: 0.94 };
const EXIT_THRESHOLDS = { busyRatio: 0.85, rateRatio: 0.99 };

/** Calls `onMeasurement` every window with the achieved total rate if it is limited, else null. */
export function createThroughputMeter({ startMs, getDemandHz, onMeasurement }) {
  let window = { startMs, busyMs: 0, answerCount: 0 };
  let isLimited = false;

  return {
    recordPoll(pollStartMs, nowMs, answerCount) {
      // A failed poll says nothing about the adapter's capacity, so its time is left out.
      if (answerCount === 0) window.startMs += nowMs - pollStartMs;
      else window.busyMs += nowMs - pollStartMs;
      window.answerCount += answerCount;
      const elapsedMs = nowMs - window.startMs;
      if (elapsedMs < WINDOW_MS) return;

      const achievedHz = (window.answerCount * 1000) / elapsedMs;
      const { busyRatio, rateRatio } = isLimited ? EXIT_THRESHOLDS : ENTRY_THRESHOLDS;
      isLimited =
        window.busyMs / elapsedMs > busyRatio && achievedHz < getDemandHz(nowMs) * rateRatio;
      onMeasurement(isLimited ? Math.round(achievedHz) : null);
      window = { startMs: nowMs, busyMs: 0, answerCount: 0 };
    },
  };
}
