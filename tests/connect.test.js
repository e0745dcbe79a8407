import { act, screen } from '@testing-library/react-native';
import { VEHICLES } from '../dev/simulator/vehicles';
import {
  advanceTime,
  getControl,
  getGauge,
  launchApp,
  launchConnectedApp,
  pressControl,
  renderApp,
  selectScannedAdapter,
  typeText,
} from './support/testApp';

test('check 1: a fresh install lists no adapter and offers "Pair an adapter"', async () => {
  await launchApp();

  expect(screen.getByText('Pair an adapter')).toBeVisible();
  expect(screen.queryByText(/192\.168|Nearby|Last used/)).toBeNull();
});

test('shows the protocol, VIN, voltage and engine after connecting', async () => {
  const app = await launchApp();
  app.setVehicleState({ voltage: 14.1 });

  await selectScannedAdapter(app);

  ['CAN 11-bit, 500 kbit/s', VEHICLES.lmm.vin, '14.1 V', 'LMM (LLM)'].forEach((text) =>
    expect(screen.getByText(text)).toBeVisible(),
  );
});

test.each([
  ['Adapter not found', { isAdapterReachable: false }],
  ['No response from vehicle (ignition on?)', { mode: 'ignitionOff' }],
])('shows "%s"', async (message, simulationState) => {
  const app = await launchApp();
  app.simulation.state.setState(simulationState);

  await selectScannedAdapter(app);

  expect(screen.getByText(message)).toBeVisible();
});

test('offers only Wi-Fi without Bluetooth permission', async () => {
  const { simulation } = await launchApp();
  simulation.state.setState({ bluetoothAccess: 'denied' });

  await pressControl('Scan for adapters');

  expect(screen.getByText('Bluetooth permission denied')).toBeVisible();
  expect(screen.queryByText('Scan for adapters')).toBeNull();
  expect(getControl('Add a Wi-Fi adapter')).toBeEnabled();
});

test('cancels a connection in progress', async () => {
  const app = await launchApp({ replies: { '0100': null } });
  await selectScannedAdapter(app);

  await pressControl('Cancel');

  expect(screen.queryByText('Connecting to your vehicle…')).toBeNull();
});

describe('Wi-Fi adapters', () => {
  async function saveWifiAdapter(host) {
    await pressControl('Add a Wi-Fi adapter');
    typeText('Name', 'Shop');
    typeText('Address', host);
    await pressControl('Save');
  }

  beforeEach(() => launchApp());

  test('names the cause of an invalid address', async () => {
    await saveWifiAdapter('127.0.0.300');

    expect(screen.getByText(/Enter four numbers from 0 to 255/)).toBeVisible();
  });

  test('edits a saved adapter', async () => {
    await saveWifiAdapter(' 127.0.0.1 ');

    await pressControl('Edit Shop');
    typeText('Port', '23');
    await pressControl('Save');

    expect(screen.getByText('127.0.0.1:23')).toBeVisible();
  });

  test('forgets a saved adapter', async () => {
    await saveWifiAdapter('127.0.0.1');

    await pressControl('Forget Shop');
    await pressControl('Forget');

    expect(screen.queryByText('Shop')).toBeNull();
  });
});

test('reconnects to the last adapter at the next launch', async () => {
  const { platform, setVehicleState } = await launchConnectedApp();
  setVehicleState({ engineRpm: 1500 });
  screen.unmount();

  await renderApp(platform);
  await advanceTime(3000);

  expect(getGauge('engineSpeed')).toHaveTextContent(/1500 rpm/);
});

test('shows one ignition-off message instead of a paused gauge each', async () => {
  const { simulation } = await launchConnectedApp();

  act(() => simulation.state.setState({ mode: 'ignitionOff' }));
  await advanceTime(2000);

  expect(screen.getByText('No response from vehicle (ignition on?)')).toBeVisible();
  expect(screen.queryByText(/Paused|n\/a/)).toBeNull();
});
