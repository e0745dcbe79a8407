import { createObservable } from '../../src/utils/observable';
import { createFakeEegSource } from '../FakeEegSource';
import { SIMULATOR_COMMAND_FILE } from '../simulator/commandFile';
import { createFakeBluetooth } from './fakeBluetooth';
import { createFakeLocation, createFakeMotion } from './fakeSensors';
import { createMemoryFiles } from './memoryFiles';

const doNothing = () => {};

/** The members of a platform that the preview, the tests and the benchmarks have in common. */
export function createFakePlatform({ clock, simulation }) {
  return {
    os: 'android',
    clock,
    bluetooth: createFakeBluetooth({ clock, simulation }),
    createTransport: simulation.createTransport,
    createEegSource: () => createFakeEegSource({ clock, simulation }),
    location: createFakeLocation({ clock, simulation }),
    motion: createFakeMotion({ clock, simulation }),
    foregroundService: { show: doNothing, stop: doNothing },
    getIpAddress: async () => (simulation.state.getState().hasNetwork ? '127.0.0.1' : '0.0.0.0'),
    files: createMemoryFiles({ simulation }),
    presetCommandFile: SIMULATOR_COMMAND_FILE,
    appState: createObservable({ isInBackground: false }),
    alarmOutput: { playSound: doNothing, vibrate: doNothing },
    random: {
      createUuid: () => crypto.randomUUID(),
      getRandomValues: (array) => crypto.getRandomValues(array),
    },
    openSystemSettings: () =>
      simulation.state.setState({ bluetoothAccess: 'granted', isLocationAllowed: true }),
    hideSplashScreen: doNothing,
    setKeepAwake: doNothing,
  };
}
