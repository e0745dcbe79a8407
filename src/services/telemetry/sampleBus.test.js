import { createSampleBus } from './sampleBus';

function createBus() {
  const clock = { nowMs: 0, getMonotonicMs: () => clock.nowMs };
  return { clock, bus: createSampleBus(clock) };
}

test.each([
  ['2 s at a fast rate', 10, 2000],
  ['three periods at a slow rate', 0.2, 15000],
])('a value becomes stale after %s', (_, rateHz, staleAgeMs) => {
  const { clock, bus } = createBus();
  bus.subscribe('speed', { rateHz });
  bus.publish('speed', 0, 50);

  clock.nowMs = staleAgeMs;
  expect(bus.getReading('speed').state).toBe('live');
  clock.nowMs += 1;

  expect(bus.getReading('speed')).toEqual({ state: 'stale', value: 50 });
});

test.each([
  ['is unknown after a short burst', [0, 15, 115], null],
  ['is known after a second of samples', [0, 500, 1000, 1500], 2],
])('the measured rate %s', (_, timestampsMs, expectedRateHz) => {
  const { bus } = createBus();

  timestampsMs.forEach((timestampMs) => bus.publish('speed', timestampMs, 50));

  expect(bus.getMeasuredRateHz('speed')).toBe(expectedRateHz);
});

test('an item without a sample has no value', () => {
  expect(createBus().bus.getReading('speed')).toEqual({ state: 'waiting', text: '—' });
});

test.each([NaN, Infinity])('%s is not delivered as a sample', (value) => {
  const { bus } = createBus();
  const onSample = jest.fn();
  bus.subscribe('speed', { onSample });

  bus.publish('speed', 0, value);

  expect(onSample).not.toHaveBeenCalled();
});
