import { listPageTemplates } from '../services/dashboard/pageTemplates';
import { saveAdapter } from './adaptersSlice';
import { selectCustomItems } from './customItemsSlice';
import {
  addGauges,
  selectActivePage,
  selectDashboardItemIds,
  selectItemConfigs,
  selectTraceItemIds,
} from './dashboardsSlice';
import { selectSettings, updateSettings } from './settingsSlice';
import { activateVehicle, selectVehicle, selectVehicleId, updateVehicle } from './vehiclesSlice';

function selectConfiguration(state) {
  return {
    settings: selectSettings(state),
    vehicleId: selectVehicleId(state),
    vehicle: selectVehicle(state),
    itemConfigs: selectItemConfigs(state),
    dashboardItemIds: selectDashboardItemIds(state),
    pageItemIds: selectActivePage(state).itemIds,
    traceItemIds: selectTraceItemIds(state),
    customItems: selectCustomItems(state),
  };
}

/** Pushes the configuration into the services, and stores what they discover. */
export function connectStoreToServices({ dispatch, getState, subscribe }, services) {
  const { platform, configuration, connection, catalog, motion } = services;
  const pushConfiguration = () => configuration.setState(selectConfiguration(getState()));
  subscribe(pushConfiguration);
  pushConfiguration();

  motion.onCalibrated((motionCalibration) => dispatch(updateSettings({ motionCalibration })));
  connection.onVehicleIdentified(({ adapter, identity }) => {
    const epochMs = platform.clock.getEpochMs();
    dispatch(saveAdapter({ ...adapter, lastUsedAt: epochMs }));
    dispatch(activateVehicle({ id: platform.random.createUuid(), identity, epochMs }));
  });
  connection.onDuramaxItemsDiscovered(({ vehicleId, itemIds }) => {
    dispatch(updateVehicle({ vehicleId, duramaxItemIds: itemIds }));
  });
  connection.state.subscribeToKeys(['session'], ({ session }) => {
    const vehicleId = selectVehicleId(getState());
    if (!session || getState().dashboards[vehicleId]) return;
    dispatch(addGauges({ vehicleId, gauges: listPageTemplates(catalog)[0].gauges }));
  });
}
