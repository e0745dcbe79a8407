import { convertAlarmLimits, formatValueWithUnit } from '../../utils/itemDisplay';
import { createObservable, createSubscriptionGroup } from '../../utils/observable';
import { isVehicleItem } from '../telemetry/itemCatalog';
import { createAlarm } from './alarm';

const DATA_CHECK_INTERVAL_MS = 1000;

/**
 * Watches the alarm limits of every Dashboard item, whichever screen is open.
 * `activeSides` maps the id of each item in alarm to `low` or `high`.
 */
export function createAlarmService({ platform, configuration, connection, catalog, bus, notices }) {
  const state = createObservable({ activeSides: {}, hasAlarms: false });
  const subscriptions = createSubscriptionGroup();
  const itemIdsWithData = new Set();
  let monitors = [];

  function announce(isSoundEnabled, notice) {
    if (isSoundEnabled) platform.alarmOutput.playSound();
    platform.alarmOutput.vibrate();
    notices.emit(notice);
  }

  function getDisplaySide({ itemId, limit }) {
    return convertAlarmLimits([limit], catalog.getDisplay(itemId).unit).high === null
      ? 'low'
      : 'high';
  }

  function publishState() {
    const activeMonitors = monitors.filter(({ alarm }) => alarm.isActive());
    state.setState({
      activeSides: Object.fromEntries(
        activeMonitors.map((monitor) => [monitor.itemId, getDisplaySide(monitor)]),
      ),
      hasAlarms: monitors.length > 0,
    });
  }

  function createMonitor(item, limit) {
    function handleChange(isActive, baseValue) {
      publishState();
      if (!isActive) return;
      const display = catalog.getDisplay(item.id);
      const side = getDisplaySide({ itemId: item.id, limit });
      const message = `${item.label} is ${side}: ${formatValueWithUnit(baseValue, display)}`;
      announce(display.config.isSoundEnabled, { tone: 'error', message });
    }
    return { itemId: item.id, limit, alarm: createAlarm({ limit, item, onChange: handleChange }) };
  }

  function checkDataLoss() {
    const lostDisplays = [...itemIdsWithData]
      .filter(
        (itemId) => !bus.getFreshSample(itemId) && bus.getReading(itemId).state !== 'inactive',
      )
      .map(catalog.getDisplay);
    if (lostDisplays.length === 0) return;
    lostDisplays.forEach(({ item }) => itemIdsWithData.delete(item.id));
    const labels = lostDisplays.map(({ item }) => item.label).join(', ');
    announce(
      lostDisplays.some(({ config }) => config.isSoundEnabled),
      { tone: 'warning', message: `Alarm has no data: ${labels}` },
    );
  }

  function subscribeMonitor({ itemId, alarm }) {
    return bus.subscribe(itemId, {
      rateHz: catalog.getDisplay(itemId).config.rateHz,
      priority: 'alarm',
      onSample({ value }) {
        itemIdsWithData.add(itemId);
        alarm.checkValue(value);
      },
    });
  }

  /** A monitor whose limit is unchanged is kept, so that an active alarm does not fire again. */
  function updateMonitors() {
    const { dashboardItemIds, itemConfigs } = configuration.getState();
    const items = dashboardItemIds.map(catalog.getAvailableItem).filter(Boolean);
    monitors = items.flatMap((item) =>
      (itemConfigs[item.id]?.alarmLimits ?? []).map(
        (limit) =>
          monitors.find((monitor) => monitor.limit === limit) ?? createMonitor(item, limit),
      ),
    );
    forgetData((itemId) => !monitors.some((monitor) => monitor.itemId === itemId));
    const timers =
      monitors.length > 0
        ? [platform.clock.startInterval(checkDataLoss, DATA_CHECK_INTERVAL_MS)]
        : [];
    subscriptions.replace([...monitors.map(subscribeMonitor), ...timers]);
    publishState();
  }

  function forgetData(isAffected) {
    [...itemIdsWithData].filter(isAffected).forEach((itemId) => itemIdsWithData.delete(itemId));
  }

  configuration.subscribeToKeys(['dashboardItemIds', 'itemConfigs'], updateMonitors);
  catalog.state.subscribe(updateMonitors);
  connection.state.subscribeToKeys(['status'], ({ status }) => {
    // The user chose to disconnect, so the loss of data needs no announcement.
    if (status === 'disconnected') forgetData((itemId) => isVehicleItem(catalog.getItem(itemId)));
  });

  return { state, dispose: subscriptions.clear };
}
