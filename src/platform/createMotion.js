const UPDATE_INTERVAL_MS = 20;

/** `accelerometer` is the Accelerometer of expo-sensors. */
export function createMotion({ accelerometer, os }) {
  const sign = os === 'ios' ? -1 : 1;
  return {
    /** Reports `[x, y, z]` in g, pointing up at rest on both platforms. Returns a stop function. */
    watchAcceleration(listener) {
      accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      const subscription = accelerometer.addListener(({ x, y, z }) =>
        listener([sign * x, sign * y, sign * z]),
      );
      return () => subscription.remove();
    },
  };
}
