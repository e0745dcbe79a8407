import { act, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { PermissionsAndroid, Platform } from 'react-native';
import { openMemoryDatabase } from '../dev/fakes/openMemoryDatabase';
import '../index';
import { nativeState } from './support/nativeFakes';
import { advanceTime, getGauge, pressControl, typeText } from './support/testApp';
import { installFakeTimers } from './support/testPlatform';

function mockAndroidOnlyModule(library) {
  if (require('react-native').Platform.OS !== 'android')
    throw new Error('This library is not linked on iOS');
  return { default: library };
}

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-audio', () => ({ createAudioPlayer: () => ({}) }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-file-system', () => ({ Paths: {}, Directory: class {} }));
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({}));
jest.mock('react-native-tcp-socket', () => require('./support/nativeFakes').tcpSocketFake);
jest.mock('react-native-ble-plx', () => ({
  BleManager: require('./support/nativeFakes').BleManagerFake,
}));
jest.mock('react-native-bluetooth-classic', () =>
  mockAndroidOnlyModule(require('./support/nativeFakes').bluetoothClassicFake),
);
jest.mock('react-native-background-actions', () => mockAndroidOnlyModule({}));

const isAndroid = Platform.OS === 'android';

async function selectBluetoothAdapter(name) {
  await pressControl('Scan for adapters');
  await pressControl(name);
}

const SELECT_ADAPTER = {
  BLE: () => selectBluetoothAdapter('BLE adapter'),
  ...(isAndroid && { 'Bluetooth Classic': () => selectBluetoothAdapter('Classic adapter') }),
  async TCP() {
    await pressControl('Add a Wi-Fi adapter');
    typeText('Address', 'adapter.test');
    await pressControl('Save');
    await pressControl('Wi-Fi adapter');
  },
};

async function connectReleaseApp(transportName) {
  openDatabaseAsync.mockResolvedValue(await openMemoryDatabase());
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  installFakeTimers();
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);
  await advanceTime(500);
  await pressControl('Get started');
  await SELECT_ADAPTER[transportName]();
  await advanceTime(2500);
  await pressControl('Open Dashboard');
}

describe.each(Object.keys(SELECT_ADAPTER))('over %s', (transportName) => {
  test('reaches live gauges', async () => {
    await connectReleaseApp(transportName);

    expect(getGauge('engineSpeed')).toHaveTextContent(/1726 rpm/);
    expect(nativeState.misuses).toEqual([]);
  });

  test('reconnects after the link drops', async () => {
    await connectReleaseApp(transportName);

    await act(async () => nativeState.dropLink());
    expect(screen.getByText('Connection lost')).toBeVisible();
    await advanceTime(8000);

    expect(screen.getByText(/^2008 LMM/)).toBeVisible();
    expect(nativeState.misuses).toEqual([]);
  });
});

test('binds a TCP connection to Wi-Fi on Android only', async () => {
  await connectReleaseApp('TCP');

  expect(nativeState.tcpOptions.interface).toBe(isAndroid ? 'wifi' : undefined);
});

test('ships no control commands', async () => {
  await connectReleaseApp('BLE');

  await pressControl('Service', 'tab');

  expect(screen.getAllByText('Needs a command file')).toHaveLength(9);
});
