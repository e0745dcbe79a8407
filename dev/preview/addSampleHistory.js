import { disposeServices } from '../../src/services/createServices';
import { TIMER_PRESETS } from '../../src/services/timers/timerConfigs';
import { startRuntime } from '../../src/store/startRuntime';
import { listIndexes } from '../../src/utils/collections';
import { waitFor } from '../../src/utils/timing';
import { createVehicleModel } from '../simulator/vehicleModel';
import { VEHICLES } from '../simulator/vehicles';

const MS_PER_DAY = 86400000;
const RECORDING_DURATION_MS = 300000;
const RECORDING_PERIOD_MS = 200;
/** The model's state property for each recorded item. */
const RECORDED_PROPERTIES = {
  engineSpeed: 'engineRpm',
  vehicleSpeed: 'speedKmh',
  boost: 'boostKpa',
};

async function addSnapshots({ emissions }, nowMs) {
  const report = await emissions.refresh();
  if (!report) return;
  for (const [index, factor] of [0.95, 0.91, 0.8, 0.76].entries()) {
    // Only the first test drifts, so that the others show "No trend".
    const tests = report.tests.map((test, testIndex) => ({
      ...test,
      value: test.value * (testIndex === 0 ? factor : 1),
    }));
    await emissions.storeSnapshot({
      ...report,
      tests,
      createdAt: nowMs - (index + 1) * 14 * MS_PER_DAY,
    });
  }
}

async function addTripsAndRuns({ trips, timers }, nowMs) {
  for (const [index, [distanceKm, fuelL, elapsedMs]] of [
    [42.5, 5.6, 7690],
    [187.2, 31.9, 7040],
    [16.1, 2.5, 7210],
  ].entries()) {
    const createdAt = Math.round(nowMs - (index + 1) * 1.3 * MS_PER_DAY);
    const durationMs = distanceKm * 45000;
    await trips.records.save({
      createdAt,
      endedAt: createdAt + durationMs,
      distanceKm,
      fuelL,
      durationMs,
      isEstimate: true,
    });
    await timers.runs.save({ createdAt, channel: 1, ...TIMER_PRESETS.zeroToSixty, elapsedMs });
  }
}

async function addRecording({ recordings, catalog, configuration }, nowMs) {
  let timestampMs = 0;
  const model = createVehicleModel(VEHICLES.lmm, { getMonotonicMs: () => timestampMs });
  model.setMode('drive');
  const rows = listIndexes(RECORDING_DURATION_MS / RECORDING_PERIOD_MS).flatMap((index) => {
    timestampMs = index * RECORDING_PERIOD_MS;
    const state = model.getState();
    return Object.values(RECORDED_PROPERTIES).map((property, key) => [
      key,
      timestampMs,
      state[property],
      0,
    ]);
  });
  const items = Object.keys(RECORDED_PROPERTIES).map((itemId, key) => ({
    key,
    ...catalog.getItem(itemId),
  }));
  const recordingId = await recordings.create({
    vehicleId: configuration.getState().vehicleId,
    startedAt: nowMs - MS_PER_DAY,
  });
  await recordings.append(recordingId, { items, rows, durationMs: RECORDING_DURATION_MS });
  await recordings.closeOpenRecordings();
}

/** Stores past snapshots, trips, runs and a recording for the last vehicle. The app must be unmounted. */
export async function addSampleHistory(platform) {
  const { services } = await startRuntime(platform);
  while (services.connection.state.getState().status === 'connecting')
    await waitFor(platform.clock, 100);
  for (const addRecords of [addSnapshots, addTripsAndRuns, addRecording]) {
    await addRecords(services, platform.clock.getEpochMs());
  }
  disposeServices(services);
}
