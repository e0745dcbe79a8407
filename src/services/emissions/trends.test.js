import { addTrends, predictFailure, selectSnapshotsSinceClear } from './trends';

const DAY_MS = 86400000;
const TEST = {
  id: 'egr',
  value: 50,
  min: 10,
  max: 100,
  hasMin: true,
  hasMax: true,
  result: 'pass',
};

const createPoints = (values, intervalMs = DAY_MS) =>
  values.map((y, index) => ({ x: index * intervalMs, y }));

test.each([
  ['the maximum when rising', [20, 30, 40], 8],
  ['the minimum when falling', [90, 70, 50], 4],
])('predicts when the line reaches %s', (_, values, dayCount) => {
  expect(predictFailure(TEST, createPoints(values)).failAt).toBeCloseTo(dayCount * DAY_MS);
});

test.each([
  ['two snapshots', TEST, [20, 30]],
  ['constant values', TEST, [0.1, 0.1, 0.1]],
  ['a slope toward a side without a limit', { ...TEST, hasMax: false }, [20, 30, 40]],
])('finds no trend with %s', (_, monitorTest, values) => {
  expect(predictFailure(monitorTest, createPoints(values))).toBeNull();
});

test('marks a prediction from less than a day as rough', () => {
  expect(predictFailure(TEST, createPoints([20, 30, 40], 60000)).isRough).toBe(true);
});

test('leaves results that have not run out of a trend', () => {
  const snapshots = ['pass', 'not_run'].map((result) => ({
    createdAt: 1,
    details: { tests: [{ ...TEST, result }] },
  }));

  expect(addTrends([TEST], snapshots)[0].points).toHaveLength(1);
});

test('orders tests by how near they are to failing', () => {
  const tests = [
    { ...TEST, id: 'notRun', result: 'not_run' },
    { ...TEST, id: 'far' },
    { ...TEST, id: 'near', value: 95 },
    { ...TEST, id: 'failing', value: 120, result: 'fail' },
  ];

  expect(addTrends(tests, []).map(({ id }) => id)).toEqual(['failing', 'near', 'far', 'notRun']);
});

test.each([
  ['a clear in the app', 2, 500, [4, 3]],
  ['a clear by another tool', 0, 500, [4, 3, 2]],
  ['a clear since the latest snapshot', 0, 5, []],
])('a trend does not span %s', (_, lastClearAt, currentDistanceKm, expectedTimes) => {
  const snapshots = [
    [4, 300],
    [3, 200],
    [2, 100],
    [1, 9000],
  ].map(([createdAt, distanceSinceClearKm]) => ({ createdAt, distanceSinceClearKm }));

  expect(
    selectSnapshotsSinceClear(snapshots, lastClearAt, currentDistanceKm).map(
      ({ createdAt }) => createdAt,
    ),
  ).toEqual(expectedTimes);
});
