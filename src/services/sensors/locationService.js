import { createObservable } from '../../utils/observable';
import { createTaskQueue } from '../../utils/taskQueue';
import { Condition } from '../telemetry/sampleBus';

const GPS_ITEM_IDS = ['gpsSpeed', 'gpsHeading', 'gpsAltitude'];
const KMH_PER_M_PER_S = 3.6;
/** GPS derives the heading from movement, so below this speed it is noise. */
const MIN_HEADING_SPEED_M_PER_S = 1;

/** Publishes the GPS items while they are in demand. `status` is `idle`, `watching`, `denied` or `off`. */
export function createLocationService({ platform: { location, clock, appState }, bus }) {
  const state = createObservable({ status: 'idle' });
  const queue = createTaskQueue();
  let stopWatching = null;
  let hasPrompted = false;

  function publishItem(itemId, isKnown, value) {
    if (isKnown) bus.publish(itemId, clock.getMonotonicMs(), value);
    else bus.setCondition(itemId, Condition.MISSING);
  }

  /** An unknown speed or heading is null or negative. */
  function handlePosition({ speed, heading, altitude }) {
    publishItem('gpsSpeed', speed !== null && speed >= 0, speed * KMH_PER_M_PER_S);
    publishItem(
      'gpsHeading',
      heading !== null && heading >= 0 && speed >= MIN_HEADING_SPEED_M_PER_S,
      heading,
    );
    publishItem('gpsAltitude', altitude !== null, altitude / 1000);
  }

  function stopWatch() {
    stopWatching?.();
    stopWatching = null;
    GPS_ITEM_IDS.forEach(bus.interrupt);
  }

  async function startWatch() {
    const shouldPrompt = !hasPrompted;
    hasPrompted = true;
    if (!(await location.hasPermission({ shouldPrompt }))) return 'denied';
    stopWatching = await location.watchPosition(handlePosition);
    return 'watching';
  }

  async function applyDemand() {
    const isNeeded =
      !appState.getState().isInBackground &&
      GPS_ITEM_IDS.some((itemId) => bus.getDemandHz(itemId) > 0);
    if (!isNeeded) return stopWatch();
    if (stopWatching) return;
    const status = await startWatch().catch(() => 'off');
    if (status !== 'watching')
      GPS_ITEM_IDS.forEach((itemId) => bus.setCondition(itemId, Condition.MISSING));
    state.setState({ status });
  }

  const refresh = () => queue.enqueue(applyDemand);
  bus.onDemandChange((itemId) => GPS_ITEM_IDS.includes(itemId) && refresh());
  const unsubscribe = appState.subscribe(refresh);

  return {
    state,
    refresh,
    dispose() {
      unsubscribe();
      stopWatch();
    },
  };
}
