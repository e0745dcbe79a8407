/** Tracks the highest value of each item since the last reset. */
export function createPeakTracker({ bus }) {
  const peaks = new Map();

  bus.onSample(({ itemId, value }) => {
    if (value > (peaks.get(itemId) ?? -Infinity)) peaks.set(itemId, value);
  });
  bus.onReset((itemId) => peaks.delete(itemId));

  return { getPeak: (itemId) => peaks.get(itemId) ?? null, resetPeaks: () => peaks.clear() };
}
