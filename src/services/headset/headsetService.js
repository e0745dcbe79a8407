import { createObservable } from '../../utils/observable';
import { Condition } from '../telemetry/sampleBus';

const RECONNECT_DELAY_MS = 5000;
const EEG_ITEM_IDS = ['signalQuality', 'attention', 'meditation'];

/**
 * Keeps the paired headset connected and publishes its items. `status` is `unpaired`, `connecting`,
 * `connected` or `reconnecting`.
 */
export function createHeadsetService({ platform, configuration, bus }) {
  const { clock } = platform;
  const state = createObservable({ status: 'unpaired' });
  let activeSource = null;
  let cancelRetry = null;

  function publishReading({ signalQualityPercent, attention, meditation }) {
    const nowMs = clock.getMonotonicMs();
    bus.publish('signalQuality', nowMs, signalQualityPercent);
    for (const [itemId, value] of Object.entries({ attention, meditation })) {
      if (signalQualityPercent > 0) bus.publish(itemId, nowMs, value);
      else bus.setCondition(itemId, Condition.MISSING);
    }
  }

  function disconnect() {
    const source = activeSource;
    activeSource = null;
    cancelRetry?.();
    source?.close();
    EEG_ITEM_IDS.forEach(bus.interrupt);
  }

  async function connect(headset) {
    const source = platform.createEegSource(headset);
    activeSource = source;

    function scheduleRetry() {
      if (source !== activeSource) return;
      disconnect();
      state.setState({ status: 'reconnecting' });
      cancelRetry = clock.startTimeout(() => connect(headset), RECONNECT_DELAY_MS);
    }

    try {
      if ((await platform.bluetooth.getAccess({ shouldPrompt: false })) !== 'granted')
        return scheduleRetry();
      await source.open({
        onReading: (reading) => source === activeSource && publishReading(reading),
        onDisconnect: scheduleRetry,
      });
      if (source === activeSource) state.setState({ status: 'connected' });
      else source.close();
    } catch {
      scheduleRetry();
    }
  }

  configuration.subscribe(({ settings: { headset } }, previous) => {
    if (headset === previous.settings.headset) return;
    disconnect();
    state.setState({ status: headset ? 'connecting' : 'unpaired' });
    if (headset) connect(headset);
  });

  return { state, dispose: disconnect };
}
