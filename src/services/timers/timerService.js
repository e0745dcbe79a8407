import { createObservable, createSubscriptionGroup } from '../../utils/observable';
import { MAX_RATE_HZ } from '../../utils/itemDisplay';
import { createRecordRepository } from '../storage/recordRepository';
import { isVehicleItem } from '../telemetry/itemCatalog';
import { createTimer } from './timer';

const MAX_GAP_MS = 10000;
const GAP_CHECK_INTERVAL_MS = 250;
const IDLE_STATE = { status: 'idle', result: null, abortReason: null };

/** One timer. `status` is `idle`, `armed`, `running`, `done` or `aborted`. */
function createChannel(channel, runs, { platform: { clock }, bus, catalog, connection, notices }) {
  const state = createObservable(IDLE_STATE);
  const subscriptions = createSubscriptionGroup();
  let timer = null;

  function finish(finalState) {
    subscriptions.clear();
    timer = null;
    state.setState({ ...IDLE_STATE, ...finalState });
  }

  const abort = (abortReason) => finish({ status: 'aborted', abortReason });

  function arm(config) {
    const item = catalog.getItem(config.itemId);
    let lastSampleMs = clock.getMonotonicMs();
    timer = createTimer(config, item.resolution);

    function handleSample(sample) {
      const breaksDistance =
        config.stopDistanceKm && sample.followsGap && timer.getStartMs() !== null;
      if (sample.timestampMs - lastSampleMs >= MAX_GAP_MS || breaksDistance) return abort('gap');
      lastSampleMs = sample.timestampMs;
      const result = timer.addSample(sample);
      if (!result)
        return state.setState({ status: timer.getStartMs() === null ? 'armed' : 'running' });
      finish({ status: 'done', result });
      runs.save({ channel, ...config, ...result });
      notices.emit({
        tone: 'success',
        message: `${config.name} in ${(result.elapsedMs / 1000).toFixed(2)} s`,
      });
    }

    subscriptions.replace([
      bus.subscribe(item.id, { rateHz: MAX_RATE_HZ, priority: 'timer', onSample: handleSample }),
      clock.startInterval(() => {
        if (clock.getMonotonicMs() - lastSampleMs >= MAX_GAP_MS) abort('gap');
      }, GAP_CHECK_INTERVAL_MS),
      connection.state.subscribeToKeys(['session'], ({ session }) => {
        if (!session && isVehicleItem(item)) abort('disconnected');
      }),
    ]);
    state.setState({ ...IDLE_STATE, status: 'armed' });
  }

  function getLiveProgress() {
    const startMs = timer?.getStartMs() ?? null;
    return startMs === null
      ? { elapsedMs: 0, fraction: 0 }
      : { elapsedMs: clock.getMonotonicMs() - startMs, fraction: timer.getProgress() };
  }

  return { state, arm, reset: () => finish(IDLE_STATE), getLiveProgress };
}

export function createTimerService(services) {
  const runs = createRecordRepository(services, 'timer_runs');
  const channels = { 1: createChannel(1, runs, services), 2: createChannel(2, runs, services) };
  const resetChannels = () => Object.values(channels).forEach((channel) => channel.reset());
  services.configuration.subscribeToKeys(['vehicleId'], resetChannels);
  return { runs, channels, dispose: resetChannels };
}
