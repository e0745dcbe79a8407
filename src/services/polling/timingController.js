const MAX_MISSED_REPLY_COUNT = 3;
const MISSED_REPLY_WINDOW_MS = 10000;
const RECOVERY_DELAY_MS = 60000;

/**
 * Selects one of `levels` (adapter timings, fastest first). Repeated NO DATA replies to requests
 * that the vehicle does answer select a slower level; a minute without one selects a faster level.
 */
export function createTimingController(levels) {
  let levelIndex = 0;
  let missTimesMs = [];
  let stableSinceMs = 0;

  return {
    recordMissedReply(nowMs) {
      missTimesMs = [...missTimesMs, nowMs].filter(
        (timeMs) => nowMs - timeMs < MISSED_REPLY_WINDOW_MS,
      );
      stableSinceMs = nowMs;
      if (missTimesMs.length < MAX_MISSED_REPLY_COUNT) return;
      levelIndex = Math.min(levelIndex + 1, levels.length - 1);
      missTimesMs = [];
    },
    getTiming(nowMs) {
      if (levelIndex > 0 && nowMs - stableSinceMs > RECOVERY_DELAY_MS) {
        levelIndex--;
        stableSinceMs = nowMs;
      }
      return levels[levelIndex];
    },
  };
}
