import { createAlarmService } from './alarms/alarmService';
import { createForegroundServiceControl } from './background/foregroundService';
import { startKeepAwake } from './background/keepAwake';
import { createBluetoothScanner } from './connection/bluetoothScanner';
import { createTelemetryServices } from './createTelemetryServices';
import { createPeakTracker } from './dashboard/peakTracker';
import { createEmissionsService } from './emissions/emissionsService';
import { createExportService } from './files/exportService';
import { createHeadsetService } from './headset/headsetService';
import { createLivePageService } from './livePage/livePageService';
import { createProcedureRunner } from './procedures/procedureRunner';
import { createRecorder } from './recordings/recorder';
import { createRecordingRepository } from './recordings/recordingRepository';
import { createLocationService } from './sensors/locationService';
import { createMotionService } from './sensors/motionService';
import { createStatisticsService } from './statistics/statisticsService';
import { openDatabase } from './storage/database';
import { createSettingsRepository } from './storage/settingsRepository';
import { createWriteRetryQueue } from './storage/writeRetryQueue';
import { startDashboardDemand } from './telemetry/dashboardDemand';
import { createSampleHistory } from './telemetry/sampleHistory';
import { createTicker } from './ticker';
import { createTimerService } from './timers/timerService';
import { createTripService } from './trips/tripService';
import { createTroubleCodeService } from './troubleCodes/troubleCodeService';

/** Each factory receives the services above it. A service may define `start` and `dispose`. */
const SERVICE_FACTORIES = {
  writes: createWriteRetryQueue,
  settingsRepository: createSettingsRepository,
  ticker: createTicker,
  scanner: createBluetoothScanner,
  history: createSampleHistory,
  peaks: createPeakTracker,
  alarms: createAlarmService,
  statistics: createStatisticsService,
  timers: createTimerService,
  exporter: createExportService,
  recordings: createRecordingRepository,
  recorder: createRecorder,
  emissions: createEmissionsService,
  troubleCodes: createTroubleCodeService,
  trips: createTripService,
  procedures: createProcedureRunner,
  livePage: createLivePageService,
  location: createLocationService,
  motion: createMotionService,
  headset: createHeadsetService,
  foregroundControl: createForegroundServiceControl,
};

export async function createServices(platform) {
  const services = { database: await openDatabase(platform), ...createTelemetryServices(platform) };
  for (const [name, createService] of Object.entries(SERVICE_FACTORIES)) {
    services[name] = createService(services);
  }
  startDashboardDemand(services);
  startKeepAwake(services);
  return services;
}

/** Restores what was in progress. Call it after the stored configuration has been applied. */
export async function startServices(services) {
  await Promise.all(Object.values(services).map((service) => service.start?.()));
}

export function disposeServices(services) {
  Object.values(services)
    .reverse()
    .forEach((service) => service.dispose?.());
}
