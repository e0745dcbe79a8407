import { getRandomValues, randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import net from 'react-native-tcp-socket';
import { splitAddress } from '../utils/networkAddress';
import { createBluetooth } from './bluetooth/createBluetooth';
import { createAlarmOutput } from './createAlarmOutput';
import { createAppState } from './createAppState';
import { createClock } from './createClock';
import { createFiles } from './createFiles';
import { createBleTransport } from './transports/bleTransport';
import { createClassicTransport } from './transports/classicTransport';
import { createTcpTransport } from './transports/tcpTransport';

/** Builds the platform of a phone. docs/architecture.md lists its members. */
export function createDevicePlatform() {
  const os = Platform.OS;
  const clock = createClock();
  // This library is not linked on iOS.
  const classic = os === 'android' ? require('react-native-bluetooth-classic').default : null;
  const bluetooth = createBluetooth({
    BleManager,
    classic,
    os,
    apiLevel: Platform.Version,
    permissions: PermissionsAndroid,
  });

  function createTransport({ kind, radio, address }) {
    if (kind === 'wifi') return createTcpTransport({ net, clock, os, ...splitAddress(address) });
    if (radio === 'classic') return createClassicTransport({ classic, address });
    return createBleTransport({ manager: bluetooth.getManager(), os, deviceId: address });
  }

  SplashScreen.preventAutoHideAsync();

  return {
    os,
    clock,
    bluetooth,
    createTransport,
    files: createFiles(),
    presetCommandFile: null,
    appState: createAppState(),
    alarmOutput: createAlarmOutput(os),
    random: { createUuid: randomUUID, getRandomValues },
    openDatabase: () => openDatabaseAsync('glowplug.db'),
    openSystemSettings: () => Linking.openSettings(),
    hideSplashScreen: SplashScreen.hide,
    setKeepAwake: (isAwake) =>
      (isAwake ? activateKeepAwakeAsync() : deactivateKeepAwake()).catch(console.warn),
  };
}
