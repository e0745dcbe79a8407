import { createObservable } from '../../src/utils/observable';
import { SIMULATOR_COMMAND_FILE } from '../simulator/commandFile';
import { createFakeBluetooth } from './fakeBluetooth';
import { createMemoryFiles } from './memoryFiles';

const doNothing = () => {};

/** The members of a platform that the preview, the tests and the benchmarks have in common. */
export function createFakePlatform({ clock, simulation }) {
  return {
    os: 'android',
    clock,
    bluetooth: createFakeBluetooth({ clock, simulation }),
    createTransport: simulation.createTransport,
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
