import { DEFAULT_SETTINGS, NO_VEHICLE_ID } from '../constants/defaultSettings';
import { createEmitter, createObservable } from '../utils/observable';
import { createConnectionService } from './connection/connectionService';
import { createScheduler } from './polling/scheduler';
import { startDerivedItems } from './telemetry/derivedItems';
import { createItemCatalog } from './telemetry/itemCatalog';
import { createSampleBus } from './telemetry/sampleBus';

/** Builds the path from an adapter to the sample bus. It needs no storage. */
export function createTelemetryServices(platform) {
  /** What the user has configured. The store is its only writer. */
  const configuration = createObservable({
    settings: DEFAULT_SETTINGS,
    vehicleId: NO_VEHICLE_ID,
    vehicle: null,
    itemConfigs: {},
    dashboardItemIds: [],
    pageItemIds: [],
    traceItemIds: [],
    customItems: [],
  });
  /** Carries `{ tone, message }` for the user. */
  const notices = createEmitter();
  const bus = createSampleBus(platform.clock);
  const catalog = createItemCatalog({ configuration, bus });
  const connection = createConnectionService({ platform, configuration });
  startDerivedItems({ bus, catalog });
  const scheduler = createScheduler({ platform, connection, bus, catalog });

  return { platform, configuration, notices, bus, catalog, connection, scheduler };
}
