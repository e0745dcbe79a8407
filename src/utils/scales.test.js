import { computeAutoExponent, computeChartAxis, computeGaugeAxis } from './scales';

test.each([
  [5000, 2],
  [40, 0],
  [100, 1],
  [1.2, -1],
  [0.0001, -3],
  [1e12, 6],
  [0, 0],
])('the automatic exponent for a maximum of %d is %d', (maxValue, exponent) => {
  expect(computeAutoExponent(maxValue)).toBe(exponent);
});

test('a converted gauge range gets round ticks', () => {
  expect(computeGaugeAxis(32, 302).ticks).toEqual([0, 50, 100, 150, 200, 250, 300]);
});

test('a chart axis surrounds a constant value', () => {
  expect(computeChartAxis(100, 100)).toMatchObject({ min: 94, max: 106 });
});
