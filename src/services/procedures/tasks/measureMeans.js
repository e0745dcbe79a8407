import { computeMean } from '../../../utils/math';

const MIN_TURN_MS = 125;
const MAX_TURN_MS = 1000;

/**
 * Resolves with the mean of each item over `durationMs`, or null for one without samples. The items
 * take turns at interlock priority: all at once, they would starve the interlocks of a slow adapter.
 */
export async function measureMeans(
  { services: { bus, catalog, platform }, guard },
  { itemIds, durationMs },
) {
  const valuesByItemId = new Map(itemIds.map((itemId) => [itemId, []]));
  const endMs = platform.clock.getMonotonicMs() + durationMs;

  async function collectSample(itemId) {
    const values = valuesByItemId.get(itemId);
    const previousCount = values.length;
    const maxTurnMs = catalog.getAvailableItem(itemId) ? MAX_TURN_MS : MIN_TURN_MS;
    const unsubscribe = bus.subscribe(itemId, {
      rateHz: 1,
      priority: 'interlock',
      onSample: ({ value }) => values.push(value),
    });
    try {
      for (
        let waitedMs = 0;
        waitedMs < maxTurnMs && values.length === previousCount;
        waitedMs += MIN_TURN_MS
      ) {
        await guard.wait(MIN_TURN_MS);
      }
    } finally {
      unsubscribe();
    }
  }

  for (let turnIndex = 0; platform.clock.getMonotonicMs() < endMs; turnIndex++) {
    await collectSample(itemIds[turnIndex % itemIds.length]);
  }
  return [...valuesByItemId.values()].map((values) =>
    values.length > 0 ? computeMean(values) : null,
  );
}
