import { createThroughputMeter } from './throughputMeter';

/** Returns what a meter reports for a busy adapter that achieves `ratesHz` of a 100 Hz demand. */
function measureRates(ratesHz) {
  const measurements = [];
  const meter = createThroughputMeter({
    startMs: 0,
    getDemandHz: () => 100,
    onMeasurement: (rateHz) => measurements.push(rateHz),
  });
  ratesHz.forEach((rateHz, index) =>
    meter.recordPoll(index * 2000, (index + 1) * 2000, rateHz * 2),
  );
  return measurements;
}

test('reports no limit for a small shortfall', () => {
  expect(measureRates([96, 98])).toEqual([null, null]);
});

test('keeps reporting a limit until the demand is met', () => {
  expect(measureRates([92, 96, 98, 100])).toEqual([92, 96, 98, null]);
});
