import { listIndexes } from '../../utils/collections';
import { getUnit } from '../../utils/units';
import { createItemStatistics } from './itemStatistics';

function summarizeValues(values, { windowSize = 20, resolution = 1 } = {}) {
  const statistics = createItemStatistics(resolution);
  values.forEach(statistics.addValue);
  return statistics.summarize(getUnit('kPa'), windowSize);
}

test('averages only the latest samples', () => {
  expect(summarizeValues(listIndexes(2500), { windowSize: 4 }).average).toBe(2497.5);
});

test('divides the observed range into 20 equal bins', () => {
  const { bins } = summarizeValues([0, 4, 5, 100]);

  expect([bins[0], bins[1], bins[19]]).toEqual([
    { start: 0, end: 5, share: 0.5, cumulativeShare: 0.5 },
    { start: 5, end: 10, share: 0.25, cumulativeShare: 0.75 },
    { start: 95, end: 100, share: 0.25, cumulativeShare: 1 },
  ]);
});

test('fills one bin when all values are equal', () => {
  expect(summarizeValues([7, 7]).bins.filter(({ share }) => share > 0)).toMatchObject([
    { start: 7, share: 1 },
  ]);
});

test('keeps the distribution when there are too many distinct values to count each', () => {
  const { bins } = summarizeValues(
    listIndexes(200000).map((index) => index / 100),
    { resolution: 0.01 },
  );

  expect(bins.map(({ share }) => share)).toEqual(Array(20).fill(expect.closeTo(0.05, 3)));
});
