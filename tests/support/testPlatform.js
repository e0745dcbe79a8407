import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { limitStorage } from '../../dev/fakes/limitStorage';
import { openMemoryDatabase } from '../../dev/fakes/openMemoryDatabase';
import { createSimulation } from '../../dev/simulator/createSimulation';
import { VEHICLES } from '../../dev/simulator/vehicles';
import { createClock } from '../../src/platform/createClock';
import { createLoopbackNet, readLivePageHtml } from './loopback';

const TEST_START_DATE = new Date(2027, 0, 8, 12);

export function installFakeTimers() {
  jest.useFakeTimers({
    now: TEST_START_DATE,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

/**
 * Builds a platform on fake timers, with one simulated vehicle and an in-memory database. The
 * remaining options are FakeTransport's. `commands` logs what the adapter receives.
 */
export async function createTestPlatform({
  vehicle = VEHICLES.lmm,
  mode,
  isClone,
  platformOverrides,
  replies = {},
  ...transportOptions
} = {}) {
  const database = await openMemoryDatabase();
  installFakeTimers();
  const clock = createClock();
  const commands = [];
  const simulation = createSimulation({
    clock,
    mode,
    isClone,
    vehicles: { vehicle },
    transportOptions: {
      replies,
      onCommand: (command) => commands.push(command),
      ...transportOptions,
    },
  });
  const platform = {
    ...createFakePlatform({ clock, simulation }),
    alarmOutput: { playSound: jest.fn(), vibrate: jest.fn() },
    setKeepAwake: jest.fn(),
    net: createLoopbackNet(),
    loadLivePageHtml: readLivePageHtml,
    LivePageView: () => null,
    openDatabase: async () => limitStorage(database, simulation),
    ...platformOverrides,
  };

  function setPickedFile(text) {
    platform.files.pickFile = async () => ({
      name: 'picked file',
      byteCount: text.length,
      readText: async () => text,
    });
  }
  return {
    platform,
    simulation,
    database,
    commands,
    replies,
    setPickedFile,
    setVehicleState: simulation.getModel().setOverrides,
  };
}
