import { appendPoint, copySeries, createSeries } from '../../utils/series';

/** Keeps at least the last five minutes of each item at 50 Hz, as a series (see utils/series.js). */
export function createSampleHistory({ bus }) {
  const seriesByItemId = new Map();

  function getSeries(itemId) {
    if (!seriesByItemId.has(itemId)) seriesByItemId.set(itemId, createSeries());
    return seriesByItemId.get(itemId);
  }

  bus.onSample((sample) => appendPoint(getSeries(sample.itemId), sample));
  bus.onReset((itemId) => seriesByItemId.delete(itemId));

  return {
    getSeries,
    copyAllSeries: () =>
      new Map([...seriesByItemId].map(([itemId, series]) => [itemId, copySeries(series)])),
  };
}
