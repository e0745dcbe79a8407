import { createTableAdapter } from '../../../tests/support/tableAdapter';
import { advanceTime, startConnectedRuntime } from '../../../tests/support/testRuntime';

const LIMITED_CLONE = { isClone: true, maxRequestsPerSecond: 40 };
const MEASUREMENT_SECONDS = 20;

/** Subscribes with each `[itemId, rateHz, priority]` and returns the achieved rates. */
async function measureRates(runtime, subscriptions) {
  const sampleLists = subscriptions.map((subscription) => runtime.collectSamples(...subscription));
  await advanceTime(1000);
  [runtime.commands, ...sampleLists].forEach((list) => list.splice(0));
  await advanceTime(MEASUREMENT_SECONDS * 1000);
  return sampleLists.map(({ length }) => length / MEASUREMENT_SECONDS);
}

const matchRates = (...ratesHz) =>
  ratesHz.map((rateHz) => expect.closeTo(rateHz, rateHz < 2 ? 1 : 0));

test('polls each item at its own rate', async () => {
  const runtime = await startConnectedRuntime();

  const rates = await measureRates(runtime, [
    ['engineSpeed', 20],
    ['vehicleSpeed', 3],
    ['fuelLevel', 0.1],
  ]);

  expect(rates).toEqual(matchRates(20, 3, 0.1));
  expect(runtime.scheduler.state.getState().limitedRateHz).toBeNull();
});

test('reaches 50 Hz when timers fire only on 60 Hz display frames', async () => {
  const runtime = await startConnectedRuntime({ delayMs: 1 });
  const { clock } = runtime.platform;
  const { startTimeout } = clock;
  clock.startTimeout = (callback, delayMs) => {
    const nowMs = clock.getMonotonicMs();
    const frameDelayMs = Math.ceil(Math.ceil((nowMs + delayMs) * 0.06) / 0.06) - nowMs;
    return startTimeout(callback, delayMs === 1 ? delayMs : frameDelayMs);
  };

  expect(await measureRates(runtime, [['engineSpeed', 50]])).toEqual(matchRates(50));
});

test('scales all rates by one factor when the adapter is saturated', async () => {
  const runtime = await startConnectedRuntime(LIMITED_CLONE);

  const rates = await measureRates(runtime, [
    ['engineSpeed', 50],
    ['vehicleSpeed', 20],
    ['engineLoad', 10],
  ]);

  expect(rates).toEqual(matchRates(25, 10, 5));
});

test('polls an item once for several consumers, at the highest rate', async () => {
  const runtime = await startConnectedRuntime();

  expect(
    await measureRates(runtime, [
      ['engineSpeed', 2],
      ['engineSpeed', 10],
    ]),
  ).toEqual(matchRates(10, 10));
});

test('shares one poll among the items of a request', async () => {
  const runtime = await startConnectedRuntime();

  await measureRates(runtime, [
    ['exhaustTempB1S1', 1],
    ['exhaustTempB1S2', 1],
  ]);

  expect(runtime.commands.filter((command) => command.startsWith('0178'))).toHaveLength(20);
});

test('reads six PIDs per request on CAN', async () => {
  const runtime = await startConnectedRuntime({ maxRequestsPerSecond: 20 });
  const itemIds = [
    'engineSpeed',
    'vehicleSpeed',
    'engineLoad',
    'coolantTemperature',
    'massAirFlow',
    'railPressure',
  ];

  const rates = await measureRates(
    runtime,
    itemIds.map((itemId) => [itemId, 50]),
  );

  expect(rates).toEqual(matchRates(20, 20, 20, 20, 20, 20));
});

test.each([
  ['an interlock its full rate', 10, 'interlock', 10],
  ['an alarm at least 1 Hz', 1, 'alarm', 1],
  ['a timer half of the capacity', 50, 'timer', 20],
])('gives %s under saturation', async (_, rateHz, priority, expectedRateHz) => {
  const runtime = await startConnectedRuntime(LIMITED_CLONE);
  const gauges = ['engineSpeed', 'engineLoad', 'massAirFlow'].map((itemId) => [itemId, 50]);

  const [achievedRateHz] = await measureRates(runtime, [
    ['vehicleSpeed', rateHz, priority],
    ...gauges,
  ]);

  expect([achievedRateHz]).toEqual(matchRates(expectedRateHz));
});

test('groups requests by module to limit header switches', async () => {
  const runtime = await startConnectedRuntime(LIMITED_CLONE);
  const itemIds = ['engineSpeed', 'currentGear', 'oilPressure', 'converterSlip'];

  await measureRates(
    runtime,
    itemIds.map((itemId) => [itemId, 20]),
  );

  const switchCount = runtime.commands.filter((command) => command.startsWith('ATSH')).length;
  expect(switchCount / runtime.commands.length).toBeLessThan(0.15);
});

test('stops using the response count for a PID that fails with it', async () => {
  const runtime = await startConnectedRuntime({ replies: { '01101': 'NO DATA' } });
  runtime.collectSamples('massAirFlow');
  await advanceTime(3000);

  expect(await measureRates(runtime, [['massAirFlow', 10]])).toEqual(matchRates(10));
});

test.each([
  ['"?"', '?'],
  ['a timeout', null],
])('pauses an item after three times %s', async (_, reply) => {
  const runtime = await startConnectedRuntime(createTableAdapter({ '0104': reply }));

  runtime.collectSamples('engineLoad');
  await advanceTime(15000);

  expect(runtime.bus.getReading('engineLoad').state).toBe('paused');
  expect(runtime.commands.filter((command) => command === '0104')).toHaveLength(3);
});

test('retries a paused item after 30 s', async () => {
  const runtime = await startConnectedRuntime(createTableAdapter({ '0104': '?' }));
  const samples = runtime.collectSamples('engineLoad');
  await advanceTime(1000);
  runtime.replies['0104'] = '41 04 66';

  await advanceTime(28000);
  expect(samples).toEqual([]);
  await advanceTime(2000);

  expect(samples[0].value).toBe(40);
});

test('publishes no value from a truncated reply without headers', async () => {
  const runtime = await startConnectedRuntime(createTableAdapter({ '010C': '41 0C 1A' }));

  expect(await measureRates(runtime, [['engineSpeed', 10]])).toEqual([0]);
});
