import { createSubscriptionGroup } from '../../utils/observable';

/** Feeds the connection chip, and keeps requests flowing so that a dead link is noticed. */
const BATTERY_RATE_HZ = 0.2;

/** Subscribes to the gauges of the selected Dashboard page at their configured rates. */
export function startDashboardDemand({ configuration, catalog, bus }) {
  const subscriptions = createSubscriptionGroup();

  function updateSubscriptions() {
    const displays = configuration.getState().pageItemIds.map(catalog.getDisplay).filter(Boolean);
    subscriptions.replace(
      displays.map(({ item, config }) => bus.subscribe(item.id, { rateHz: config.rateHz })),
    );
  }

  bus.subscribe('adapterVoltage', { rateHz: BATTERY_RATE_HZ });
  configuration.subscribeToKeys(['pageItemIds', 'itemConfigs'], updateSubscriptions);
  catalog.state.subscribe(updateSubscriptions);
}
