/** Wide-range signals come first, because PID 0B ends at 255 kPa by default. */
const MANIFOLD_PRESSURE_IDS = ['absoluteBoostA', 'manifoldPressureA', 'manifoldPressure'];
const BAROMETRIC_RATE_HZ = 0.2;

/** Returns the `{ inputs, compute }` of boost, or null if the vehicle lacks an input. */
export function selectBoostMethod(availableIds) {
  const manifoldId = MANIFOLD_PRESSURE_IDS.find((itemId) => availableIds.has(itemId));
  if (!manifoldId || !availableIds.has('barometricPressure')) return null;
  return {
    inputs: [
      { itemId: manifoldId },
      { itemId: 'barometricPressure', maxRateHz: BAROMETRIC_RATE_HZ },
    ],
    compute: ([manifoldKpa, barometricKpa]) => manifoldKpa - barometricKpa,
  };
}
