import { getRandomValues, randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getIpAddressAsync } from 'expo-network';
import { Accelerometer } from 'expo-sensors';
import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import net from 'react-native-tcp-socket';
import { splitAddress } from '../utils/networkAddress';
import { createBluetooth } from './bluetooth/createBluetooth';
import { createMindWaveSource } from './bluetooth/mindWaveSource';
import { createAlarmOutput } from './createAlarmOutput';
import { createAppState } from './createAppState';
import { createClock } from './createClock';
import { createFiles } from './createFiles';
import { createForegroundService } from './createForegroundService';
import { createLocation } from './createLocation';
import { createMotion } from './createMotion';
import { LivePageView } from './LivePageView';
import { loadLivePageHtml } from './loadLivePageHtml';
import { createBleTransport } from './transports/bleTransport';
import { createClassicTransport } from './transports/classicTransport';
import { createTcpTransport } from './transports/tcpTransport';

/** Builds the platform of a phone. docs/architecture.md lists its members. */
export function createDevicePlatform() {
  const os = Platform.OS;
  const clock = createClock();
  const android = { apiLevel: Platform.Version, permissions: PermissionsAndroid };
  // These two libraries are not linked on iOS.
  const backgroundActions =
    os === 'android' ? require('react-native-background-actions').default : null;
  const classic = os === 'android' ? require('react-native-bluetooth-classic').default : null;
  const bluetooth = createBluetooth({
    BleManager,
    classic,
    os,
    ...android,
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
    createEegSource: ({ address }) =>
      createMindWaveSource({ getManager: bluetooth.getManager, os, deviceId: address }),
    location: createLocation(),
    motion: createMotion({ accelerometer: Accelerometer, os }),
    foregroundService:
      backgroundActions && createForegroundService({ backgroundActions, ...android }),
    net,
    getIpAddress: getIpAddressAsync,
    loadLivePageHtml: () => loadLivePageHtml((uri) => new File(uri).text()),
    LivePageView,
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
