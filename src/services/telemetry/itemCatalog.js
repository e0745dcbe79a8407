import appItems from '../../constants/appItems.json';
import { isDuramax } from '../../constants/engineProfiles';
import { buildItemDisplay } from '../../utils/itemDisplay';
import { createObservable } from '../../utils/observable';
import { buildCustomItems } from '../customItems/buildCustomItems';
import { INSTANT_ECONOMY_METHOD, selectFuelRateMethod } from '../trips/fuelRate';
import { selectBoostMethod } from './boost';
import { listDuramaxItems } from './duramaxItems';
import { STANDARD_ITEMS } from './standardItems';

const PHONE_SOURCES = ['gps', 'accel', 'eeg'];

export function isVehicleItem({ source }) {
  return !PHONE_SOURCES.includes(source);
}

/** Returns extra properties by item id for the computed items that the vehicle can provide. */
function selectComputedItems(polledIds, vehicle) {
  const boost = selectBoostMethod(polledIds);
  const fuelRate = selectFuelRateMethod(polledIds, vehicle);
  const hasSpeed = polledIds.has('vehicleSpeed');
  const estimate = { isEstimate: fuelRate?.isEstimate };
  return {
    ...(boost && { boost }),
    ...(fuelRate && { fuelRate }),
    ...(hasSpeed && { tripDistance: {}, tripTime: {} }),
    ...(fuelRate &&
      hasSpeed && {
        instantEconomy: { ...INSTANT_ECONOMY_METHOD, ...estimate },
        tripEconomy: estimate,
        tripFuel: estimate,
      }),
  };
}

function listPolledIds(vehicle) {
  if (!vehicle) return [];
  return [
    'adapterVoltage',
    ...vehicle.standardItemIds,
    ...(isDuramax(vehicle) ? vehicle.duramaxItemIds : []),
  ];
}

function listBundledItems(vehicle, hasHeadset) {
  const polledIds = new Set(listPolledIds(vehicle));
  const computedItems = vehicle ? selectComputedItems(polledIds, vehicle) : {};

  const isAvailable = (item) =>
    !isVehicleItem(item) || polledIds.has(item.id) || item.id in computedItems;
  const visibleAppItems = appItems.filter(({ source }) => source !== 'eeg' || hasHeadset);

  return [...visibleAppItems, ...listDuramaxItems(vehicle?.protocol), ...STANDARD_ITEMS].map(
    (item) => ({
      ...item,
      ...(vehicle?.fuelType === 'diesel' && item.dieselRange),
      ...computedItems[item.id],
      isAvailable: isAvailable(item),
    }),
  );
}

function buildCatalog({ vehicle, settings, customItems }) {
  const items = [
    ...listBundledItems(vehicle, settings.headset !== null),
    ...buildCustomItems(customItems, vehicle),
  ];
  return {
    itemsById: new Map(items.map((item) => [item.id, item])),
    availableItems: items.filter(({ isAvailable, isInternal }) => isAvailable && !isInternal),
  };
}

/** Every item that the app knows, and which of them the current vehicle and phone provide. */
export function createItemCatalog({ configuration, bus }) {
  const state = createObservable(buildCatalog(configuration.getState()));
  const getItem = (itemId) => state.getState().itemsById.get(itemId);

  function getAvailableItem(itemId) {
    const item = getItem(itemId);
    return item?.isAvailable ? item : undefined;
  }

  function getDisplay(itemId) {
    const { itemConfigs, settings } = configuration.getState();
    const item = getItem(itemId);
    return item && buildItemDisplay(item, itemConfigs[itemId], settings.unitSystem);
  }

  function listVehicleItemIds() {
    const items = [...state.getState().itemsById.values()];
    return items.filter((item) => item.isAvailable && isVehicleItem(item)).map(({ id }) => id);
  }

  configuration.subscribe((next, previous) => {
    if (next.vehicleId !== previous.vehicleId) {
      const previousItemIds = new Set(listVehicleItemIds());
      bus.reset((itemId) => previousItemIds.has(itemId));
    }
    if (next.customItems !== previous.customItems) {
      const unchangedItems = new Set(next.customItems);
      const changedIds = new Set(
        previous.customItems.filter((item) => !unchangedItems.has(item)).map(({ id }) => id),
      );
      bus.reset((itemId) => changedIds.has(itemId));
    }
    const hasChanged =
      next.vehicle !== previous.vehicle ||
      next.customItems !== previous.customItems ||
      next.settings.headset !== previous.settings.headset;
    if (hasChanged) state.setState(buildCatalog(next));
  });

  return { state, getItem, getAvailableItem, getDisplay, listVehicleItemIds };
}
