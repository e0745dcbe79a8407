import { VEHICLES } from '../../../dev/simulator/vehicles';
import {
  advanceTime,
  startConnectedRuntime,
  startTestRuntime,
  TEST_ADAPTER,
} from '../../../tests/support/testRuntime';
import { selectVehicle, setEngineProfile } from '../../store/vehiclesSlice';

test('initializes the adapter with the specified sequence and headers on', async () => {
  const { commands } = await startConnectedRuntime();

  expect(commands.slice(0, 6)).toEqual(['ATZ', 'ATE0', 'ATL0', 'ATS0', 'ATH1', 'ATSP0']);
});

test.each([...'123456789'])('reads live data over protocol %s', async (protocolId) => {
  const runtime = await startConnectedRuntime({ vehicle: { ...VEHICLES.sedan, protocolId } });
  runtime.setVehicleState({ engineRpm: 1726 });

  const samples = runtime.collectSamples('engineSpeed');
  await advanceTime(500);

  expect(samples.at(-1).value).toBe(1726);
});

test.each([
  ['a genuine adapter', false, { maxPidCount: 6, responseCountUnit: 'frame' }],
  ['a clone', true, { maxPidCount: 1, responseCountUnit: null }],
])('detects the capabilities of %s', async (_, isClone, expected) => {
  const { getConnectionState } = await startConnectedRuntime({ isClone });

  expect(getConnectionState().session.capabilities).toMatchObject(expected);
});

test('reconnects 5 s after the link drops', async () => {
  const { simulation, commands } = await startConnectedRuntime();
  commands.length = 0;

  simulation.dropLink();
  await advanceTime(4990);
  expect(commands).toEqual([]);
  await advanceTime(40);

  expect(commands).toEqual(['ATZ']);
});

test('marks the first sample after a reconnection as following a gap', async () => {
  const runtime = await startConnectedRuntime();
  const samples = runtime.collectSamples('coolantTemperature', 0.1);
  await advanceTime(11000);

  runtime.simulation.dropLink();
  await advanceTime(8000);

  expect(samples.slice(-2).map(({ followsGap }) => followsGap)).toEqual([false, true]);
});

test('reinitializes at once after the adapter silently resets', async () => {
  const { simulation, commands } = await startConnectedRuntime({ hasGauges: true });
  commands.length = 0;

  simulation.resetAdapter();
  await advanceTime(500);

  expect(commands).toEqual(expect.arrayContaining(['ATZ', 'ATFE', 'ATH1']));
});

test('resumes when the ignition is switched on again', async () => {
  const { simulation, waitForStatus, getConnectionState } = await startConnectedRuntime();
  simulation.state.setState({ mode: 'ignitionOff' });
  await waitForStatus('reconnecting');

  simulation.state.setState({ mode: 'park' });
  await advanceTime(8000);

  expect(getConnectionState().status).toBe('connected');
});

test('does not retry a first attempt that failed', async () => {
  const { simulation, connection, getConnectionState } = await startTestRuntime({
    mode: 'ignitionOff',
  });
  connection.connect(TEST_ADAPTER);
  await advanceTime(1000);

  simulation.state.setState({ mode: 'park' });
  await advanceTime(10000);

  expect(getConnectionState()).toMatchObject({ status: 'failed', errorCode: 'noVehicleResponse' });
});

test('keeps the screen awake only while connected', async () => {
  const { platform, connection } = await startConnectedRuntime();

  connection.disconnect();

  expect(platform.setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

test('remembers the profile chosen for a vehicle without a VIN', async () => {
  const runtime = await startConnectedRuntime({ vehicle: { ...VEHICLES.lly, vin: null } });
  runtime.dispatchForVehicle(setEngineProfile, { profile: 'LLY' });
  await advanceTime(2000);

  const relaunched = await runtime.relaunch();
  await relaunched.waitForStatus('connected');

  expect(selectVehicle(relaunched.store.getState())).toMatchObject({ vin: null, profile: 'LLY' });
});

test.each([
  ['CAN', VEHICLES.lmm, ['ATSH7E2', '221940']],
  ['Class 2', VEHICLES.lly, ['ATSH6C18F1', '22194001']],
])(
  'reads transmission temperature from the transmission module on %s',
  async (_, vehicle, expectedCommands) => {
    const runtime = await startConnectedRuntime({ vehicle });
    runtime.setVehicleState({ transmissionDegC: 80 });

    const samples = runtime.collectSamples('transmissionTemperature');
    await advanceTime(200);

    expect(runtime.commands).toEqual(expect.arrayContaining(expectedCommands));
    expect(samples[0].value).toBe(80);
  },
);

test('does not offer a Duramax item that the truck refuses', async () => {
  const { catalog } = await startConnectedRuntime({ replies: { 221470: '7E8037F2231' } });

  expect(catalog.getAvailableItem('oilPressure')).toBeUndefined();
});

test('offers only the signals whose support bit is set', async () => {
  const { catalog } = await startConnectedRuntime();

  expect(['exhaustTempB1S2', 'exhaustTempB1S3'].filter(catalog.getAvailableItem)).toEqual([
    'exhaustTempB1S2',
  ]);
});

test('computes boost beyond 255 kPa with the scale from PID 4F', async () => {
  const runtime = await startConnectedRuntime();
  runtime.setVehicleState({ manifoldKpa: 296, barometricKpa: 96 });

  const samples = runtime.collectSamples('boost');
  await advanceTime(500);

  expect(samples.at(-1).value).toBeCloseTo(200);
});
