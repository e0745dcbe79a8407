import { createAlarm } from './alarm';

function countTriggers(limit, baseValues) {
  const onChange = jest.fn();
  const alarm = createAlarm({ limit, item: { min: 0, max: 200 }, onChange });
  baseValues.forEach((value) => alarm.checkValue(value));
  return onChange.mock.calls.filter(([isActive]) => isActive).length;
}

const HIGH_LIMIT = { side: 'high', value: 25, unitId: 'kPa' };

test.each([
  ['fires when the first sample is past the limit', HIGH_LIMIT, [26], 1],
  ['does not fire at the limit itself', HIGH_LIMIT, [25], 0],
  ['does not rearm within 5% of the limit', HIGH_LIMIT, [26, 23.75, 26], 1],
  ['rearms more than 5% inside the limit', HIGH_LIMIT, [26, 23.74, 26], 2],
  [
    'rearms a negative low limit above it',
    { side: 'low', value: -20, unitId: 'kPa' },
    [-21, -19.1, -21, -18.9, -21],
    2,
  ],
  [
    'uses 1% of the range for a limit of 0',
    { side: 'low', value: 0, unitId: 'kPa' },
    [-1, 1.9, -1, 2.1, -1],
    2,
  ],
  [
    'applies the margin in the unit of the limit',
    { side: 'high', value: 212, unitId: 'degF' },
    [101, 94.5, 101, 94, 101],
    2,
  ],
  ['compares in a reciprocal unit', { side: 'high', value: 20, unitId: 'LPer100Km' }, [6, 4], 1],
])('%s', (_, limit, baseValues, triggerCount) => {
  expect(countTriggers(limit, baseValues)).toBe(triggerCount);
});
