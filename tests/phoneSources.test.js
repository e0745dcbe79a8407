import { screen } from '@testing-library/react-native';
import {
  addGauge,
  advanceTime,
  getControl,
  getGauge,
  launchApp,
  launchConnectedApp,
  openFromMore,
  openItemSettings,
  pressControl,
  typeText,
} from './support/testApp';

async function launchWithoutAdapter() {
  const app = await launchApp();
  await pressControl('Back');
  return app;
}

async function pairHeadset() {
  const app = await launchWithoutAdapter();
  await openFromMore('Headset');
  await pressControl('Scan');
  await advanceTime(1000);
  await pressControl('MindWave Mobile');
  await advanceTime(1500);
  return app;
}

describe('GPS', () => {
  test('does not ask for permission until an item needs it', async () => {
    const hasPermission = jest.fn(async () => false);
    await launchConnectedApp({ platformOverrides: { location: { hasPermission } } });
    expect(hasPermission).not.toHaveBeenCalled();

    await addGauge('GPS speed');

    expect(hasPermission).toHaveBeenCalledWith({ shouldPrompt: true });
  });

  test('drives a gauge with no adapter', async () => {
    const { setVehicleState } = await launchWithoutAdapter();
    setVehicleState({ speedKmh: 80.5 });

    await addGauge('GPS speed');
    await advanceTime(1500);

    expect(getGauge('gpsSpeed')).toHaveTextContent(/50 mph/);
  });

  test('shows "—" and a link to the settings without permission', async () => {
    const { simulation } = await launchWithoutAdapter();
    simulation.state.setState({ isLocationAllowed: false });

    await openFromMore('GPS & Motion');
    await advanceTime(1500);

    expect(screen.getByTestId('tile-gpsSpeed')).toHaveTextContent('GPS speed—');
    expect(getControl('Open settings')).toBeVisible();
  });
});

describe('headset', () => {
  test('its items are hidden until it is paired', async () => {
    await launchWithoutAdapter();

    await pressControl('Add gauge');

    expect(screen.queryByText('Attention')).toBeNull();
  });

  test('shows attention once paired', async () => {
    await pairHeadset();

    expect(screen.getByTestId('level-attention')).toHaveTextContent(/^\d+Attention$/);
  });

  test('shows fitting advice and no attention without contact', async () => {
    const { simulation } = await pairHeadset();

    simulation.state.setState({ hasHeadsetContact: false });
    await advanceTime(1500);

    expect(screen.getByText('No contact')).toBeVisible();
    expect(screen.getByTestId('level-attention')).toHaveTextContent('—Attention');
  });

  test('its gauges are hidden after it is forgotten', async () => {
    await pairHeadset();
    await pressControl('Back');
    await pressControl('Dashboard', 'tab');
    await addGauge('Attention');

    await openFromMore('Headset');
    await pressControl('Forget this headset');
    await pressControl('Forget');
    await pressControl('Back');
    await pressControl('Dashboard', 'tab');

    expect(screen.queryByTestId('gauge-attention')).toBeNull();
  });
});

test('tells an iPhone user once that alarms need the app in front', async () => {
  await launchConnectedApp({ platformOverrides: { os: 'ios', foregroundService: null } });
  await openItemSettings('boost');
  typeText('Above', '25');
  await pressControl('Save');
  expect(screen.getByText('Alarms need Glowplug in front')).toBeVisible();

  await pressControl('Got it');

  expect(screen.queryByText('Alarms need Glowplug in front')).toBeNull();
});
