import { disposeServices } from '../../src/services/createServices';
import { TIMER_PRESETS } from '../../src/services/timers/timerConfigs';
import { startRuntime } from '../../src/store/startRuntime';
import { listIndexes } from '../../src/utils/collections';
import { waitFor } from '../../src/utils/timing';
import { createVehicleModel } from '../simulator/vehicleModel';
import { VEHICLES } from '../simulator/vehicles';

export const SMALL_HISTORY = { recordCount: 4, durationMs: 300000, periodMs: 200 };
/** Its recording has 500,000 samples. */
export const LARGE_HISTORY = { recordCount: 1000, durationMs: 3600000, periodMs: 21.6 };

const MS_PER_DAY = 86400000;
const RECORD_INTERVAL_MS = 9.9 * MS_PER_DAY;
/** The model's state property for each recorded item. */
const RECORDED_PROPERTIES = {
  engineSpeed: 'engineRpm',
  vehicleSpeed: 'speedKmh',
  boost: 'boostKpa',
};

async function addRecording(
  { recordings, catalog, configuration },
  { startedAt, durationMs, periodMs },
) {
  let timestampMs = 0;
  const model = createVehicleModel(VEHICLES.lmm, { getMonotonicMs: () => timestampMs });
  model.setMode('drive');
  const rows = listIndexes(durationMs / periodMs).flatMap((index) => {
    timestampMs = Math.round(index * periodMs);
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
    startedAt,
  });
  await recordings.append(recordingId, { items, rows, durationMs });
}

/** Stores `recordCount` each of past snapshots, trips, timer runs and short recordings. */
export async function addListRecords(services, recordCount) {
  const { platform, emissions, trips, timers, recordings } = services;
  const report = emissions.state.getState().result;
  for (const index of listIndexes(recordCount)) {
    const createdAt = platform.clock.getEpochMs() - (index + 1) * RECORD_INTERVAL_MS;
    const variation = Math.sin(index * 2.4);
    // Only the first test drifts, so that the others show "No trend".
    const driftFactor = 0.95 ** (index + 1) + variation / 80;
    const tests = report?.tests.map((test, testIndex) => ({
      ...test,
      value: test.value * (testIndex === 0 ? driftFactor : 1),
    }));
    const distanceKm = 90 + 70 * variation;
    const durationMs = distanceKm * 45000;

    if (report) await emissions.storeSnapshot({ ...report, tests, createdAt });
    await trips.records.save({
      createdAt,
      endedAt: createdAt + durationMs,
      distanceKm,
      durationMs,
      fuelL: distanceKm / (7 + variation),
      isEstimate: true,
    });
    await timers.runs.save({
      createdAt,
      channel: 1,
      ...TIMER_PRESETS.zeroToSixty,
      elapsedMs: Math.round(7400 + 350 * variation),
    });
    await addRecording(services, { startedAt: createdAt, durationMs: 20000, periodMs: 1000 });
  }
  await recordings.closeOpenRecordings();
}

/** Stores a history of the given size for the last vehicle. The app must be unmounted meanwhile. */
export async function addSampleHistory(platform, { recordCount, ...recordingSize }) {
  const { services } = await startRuntime(platform);
  while (services.connection.state.getState().status === 'connecting')
    await waitFor(platform.clock, 100);
  await services.emissions.refresh();
  disposeServices(services);
  await addRecording(services, {
    startedAt: platform.clock.getEpochMs() - MS_PER_DAY,
    ...recordingSize,
  });
  await addListRecords(services, recordCount);
}
