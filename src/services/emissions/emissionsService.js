import { createRecordRepository } from '../storage/recordRepository';
import { createVehicleReader } from './createVehicleReader';
import { readEmissions } from './readEmissions';

const MAX_TREND_SNAPSHOT_COUNT = 100;

/** Readiness and Mode 06 results (see createVehicleReader), and their saved snapshots. */
export function createEmissionsService(services) {
  const reader = createVehicleReader(services, readEmissions);
  const snapshots = createRecordRepository(services, 'monitor_snapshots');

  function storeSnapshot({ tests, readiness, ...summary }) {
    const failedTestCount = tests.filter(({ result }) => result === 'fail').length;
    return snapshots.save({
      ...summary,
      testCount: tests.length,
      failedTestCount,
      details: { tests, readiness },
    });
  }

  async function saveSnapshot() {
    const report = await reader.refresh();
    if (report && (await storeSnapshot(report)))
      services.notices.emit({ tone: 'success', message: 'Snapshot saved' });
  }

  return {
    ...reader,
    snapshots,
    storeSnapshot,
    saveSnapshot,
    listTrendSnapshots: (vehicleId) =>
      snapshots.list(vehicleId, { includesDetails: true, limit: MAX_TREND_SNAPSHOT_COUNT }),
  };
}
