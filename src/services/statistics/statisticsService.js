import { createItemStatistics } from './itemStatistics';

/** Keeps statistics for every item that has published a sample since its last reset. */
export function createStatisticsService({ bus, catalog }) {
  const statisticsByItemId = new Map();
  const resetItem = (itemId) => statisticsByItemId.delete(itemId);

  bus.onSample(({ itemId, value }) => {
    if (!statisticsByItemId.has(itemId)) {
      statisticsByItemId.set(itemId, createItemStatistics(catalog.getItem(itemId).resolution));
    }
    statisticsByItemId.get(itemId).addValue(value);
  });
  bus.onReset(resetItem);

  return { getItemStatistics: (itemId) => statisticsByItemId.get(itemId), resetItem };
}
