import { disposeServices } from '../../src/services/createServices';
import { addPage } from '../../src/store/dashboardsSlice';
import { startRuntime } from '../../src/store/startRuntime';
import { selectVehicleId } from '../../src/store/vehiclesSlice';
import { createTestPlatform } from './testPlatform';

export const TEST_ADAPTER = {
  id: 'adapter',
  kind: 'bt',
  radio: 'ble',
  name: 'Adapter',
  address: 'vehicle',
};

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

/** Advances fake time until `isSatisfied()` and returns the elapsed milliseconds. */
export async function advanceUntil(isSatisfied, { timeoutMs = 60000, stepMs = 5 } = {}) {
  for (let elapsedMs = 0; elapsedMs <= timeoutMs; elapsedMs += stepMs) {
    if (isSatisfied()) return elapsedMs;
    await advanceTime(stepMs);
  }
  throw new Error(`Condition not satisfied within ${timeoutMs} ms: ${isSatisfied}`);
}

/** Advances fake time until `promise` settles, and returns it. */
export async function advanceUntilSettled(promise) {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => {
    isSettled = true;
  });
  await advanceUntil(() => isSettled, { timeoutMs: 600000, stepMs: 20 });
  return promise;
}

async function launchRuntime(testPlatform) {
  const { services, store } = await startRuntime(testPlatform.platform);
  const getConnectionState = services.connection.state.getState;
  const dispatchForVehicle = (createAction, payload) =>
    store.dispatch(createAction({ vehicleId: selectVehicleId(store.getState()), ...payload }));
  const noticeMessages = [];
  services.notices.subscribe(({ message }) => noticeMessages.push(message));

  return {
    ...testPlatform,
    ...services,
    store,
    noticeMessages,
    dispatchForVehicle,
    getConnectionState,
    waitForStatus: (status) => advanceUntil(() => getConnectionState().status === status),
    /** Subscribes to an item and returns the growing array of its samples. */
    collectSamples(itemId, rateHz = 10, priority = 'normal') {
      const samples = [];
      services.bus.subscribe(itemId, {
        rateHz,
        priority,
        onSample: (sample) => samples.push(sample),
      });
      return samples;
    },
    /** Ends the runtime without saving, as a killed app does, and starts another on its database. */
    async relaunch() {
      jest.clearAllTimers();
      disposeServices(services);
      return launchRuntime(testPlatform);
    },
  };
}

/** Starts the services and the store without a user interface. Options: see createTestPlatform. */
export async function startTestRuntime(options) {
  return launchRuntime(await createTestPlatform(options));
}

/** Like `startTestRuntime`, connected. Unless `hasGauges`, an empty Dashboard page is selected. */
export async function startConnectedRuntime({ hasGauges = false, ...options } = {}) {
  const runtime = await startTestRuntime(options);
  runtime.connection.connect(TEST_ADAPTER);
  await runtime.waitForStatus('connected');
  if (!hasGauges)
    runtime.dispatchForVehicle(addPage, { pageId: 'empty', name: 'Empty', gauges: [] });
  await advanceTime(300);
  return runtime;
}
