import { groupBy } from '../../utils/collections';
import { createEmitter } from '../../utils/observable';

const MIN_STALE_AGE_MS = 2000;
const STALE_PERIOD_COUNT = 3;
/** Time constant of the moving average of an item's sample interval. */
const RATE_AVERAGING_MS = 2000;
/** The first polls of an item come in a burst, so a shorter average overstates its rate. */
const MIN_RATE_MEASUREMENT_MS = 1000;

/** Reasons why an item has no value. `text` is displayed in its stead. */
export const Condition = {
  UNAVAILABLE: { state: 'unavailable', text: 'n/a' },
  PAUSED: { state: 'paused', text: 'Paused' },
  MISSING: { state: 'waiting', text: '—' },
};

function createChannel() {
  return {
    subscribers: [],
    demandHz: 0,
    sample: null,
    condition: null,
    isInterrupted: false,
    isResuming: false,
    intervalSumMs: 0,
    intervalWeight: 0,
  };
}

/** Returns the age at which the value of an item with this sample period is stale. */
export function computeStaleAgeMs(periodMs) {
  return Math.max(MIN_STALE_AGE_MS, STALE_PERIOD_COUNT * periodMs);
}

function getStaleAgeMs({ demandHz, intervalSumMs, intervalWeight }) {
  const achievedPeriodMs = intervalWeight > 0 ? intervalSumMs / intervalWeight : 0;
  const requestedPeriodMs = demandHz > 0 ? 1000 / demandHz : 0;
  return computeStaleAgeMs(Math.max(achievedPeriodMs, requestedPeriodMs));
}

/** Updates the interval average and returns whether a gap precedes the sample. */
function trackInterval(channel, timestampMs) {
  if (!channel.sample || channel.isInterrupted) return true;
  const staleAgeMs = getStaleAgeMs(channel);
  const elapsedMs = timestampMs - channel.sample.timestampMs;
  // The time during which nothing asked for the item says nothing about its rate.
  if (channel.isResuming) return elapsedMs > staleAgeMs;
  const intervalMs = Math.min(elapsedMs, staleAgeMs);
  const decay = Math.exp(-intervalMs / RATE_AVERAGING_MS);
  channel.intervalSumMs = channel.intervalSumMs * decay + intervalMs;
  channel.intervalWeight = channel.intervalWeight * decay + 1;
  return elapsedMs > staleAgeMs;
}

/**
 * Carries samples from every source to every consumer. A sample is
 * `{ itemId, timestampMs, value, followsGap }`, with `value` in the item's base unit.
 */
export function createSampleBus(clock) {
  const channels = new Map();
  const allSamples = createEmitter();
  const demandChanges = createEmitter();
  const resets = createEmitter();

  function getChannel(itemId) {
    if (!channels.has(itemId)) channels.set(itemId, createChannel());
    return channels.get(itemId);
  }

  function setSubscribers(itemId, subscribers, changesDemand) {
    const channel = getChannel(itemId);
    channel.subscribers = subscribers;
    channel.isResuming ||= changesDemand && channel.demandHz === 0;
    channel.demandHz = Math.max(0, ...subscribers.map(({ rateHz }) => rateHz));
    if (changesDemand) demandChanges.emit(itemId);
  }

  /**
   * Subscribes to an item. A `rateHz` above 0 makes its source produce samples. `priority` is
   * `normal`, `alarm`, `timer` or `interlock` (see pollPlanner.js).
   */
  function subscribe(itemId, { rateHz = 0, priority = 'normal', onSample, onCondition }) {
    const subscriber = { rateHz, priority, onSample, onCondition };
    setSubscribers(itemId, [...getChannel(itemId).subscribers, subscriber], rateHz > 0);
    return () => {
      const remaining = getChannel(itemId).subscribers.filter((other) => other !== subscriber);
      setSubscribers(itemId, remaining, rateHz > 0);
    };
  }

  function setCondition(itemId, condition) {
    const channel = getChannel(itemId);
    if (channel.condition === condition) return;
    channel.condition = condition;
    channel.subscribers.forEach(({ onCondition }) => onCondition?.(condition));
  }

  /** Publishes a value. One that is not finite marks the item as unavailable. */
  function publish(itemId, timestampMs, value) {
    if (!Number.isFinite(value)) return setCondition(itemId, Condition.UNAVAILABLE);
    const channel = getChannel(itemId);
    const sample = { itemId, timestampMs, value, followsGap: trackInterval(channel, timestampMs) };
    channel.sample = sample;
    channel.condition = null;
    channel.isInterrupted = false;
    channel.isResuming = false;
    allSamples.emit(sample);
    for (const { onSample } of channel.subscribers) onSample?.(sample);
  }

  /** Returns the latest sample if it is at most `maxAgeMs` old (by default, not stale), or null. */
  function getFreshSample(itemId, maxAgeMs) {
    const channel = getChannel(itemId);
    if (!channel.sample || channel.isInterrupted) return null;
    const ageMs = clock.getMonotonicMs() - channel.sample.timestampMs;
    return ageMs <= (maxAgeMs ?? getStaleAgeMs(channel)) ? channel.sample : null;
  }

  /** Returns `{ state, value }` with state `live` or `stale`, or else a condition. */
  function getReading(itemId) {
    const { condition, sample } = getChannel(itemId);
    if (condition || !sample) return condition ?? Condition.MISSING;
    return { state: getFreshSample(itemId) ? 'live' : 'stale', value: sample.value };
  }

  /** Lists the highest demanded rate of each priority as `{ rateHz, priority }`. */
  function listDemands(itemId) {
    const subscribers = getChannel(itemId).subscribers.filter(({ rateHz }) => rateHz > 0);
    return [...groupBy(subscribers, ({ priority }) => priority)].map(([priority, group]) => ({
      priority,
      rateHz: Math.max(...group.map(({ rateHz }) => rateHz)),
    }));
  }

  function getMeasuredRateHz(itemId) {
    const { intervalSumMs, intervalWeight } = getChannel(itemId);
    return getFreshSample(itemId) && intervalSumMs >= MIN_RATE_MEASUREMENT_MS
      ? (1000 * intervalWeight) / intervalSumMs
      : null;
  }

  return {
    subscribe,
    publish,
    setCondition,
    getFreshSample,
    getReading,
    getMeasuredRateHz,
    getDemandHz: (itemId) => channels.get(itemId)?.demandHz ?? 0,
    listDemands,
    listDemandedItemIds: () =>
      [...channels.keys()].filter((itemId) => channels.get(itemId).demandHz > 0),
    /** Makes an item stale at once, because its source has stopped. */
    interrupt(itemId) {
      Object.assign(getChannel(itemId), { isInterrupted: true, condition: null });
    },
    /** Discards all that is known about the items for which `isAffected(itemId)` is true. */
    reset(isAffected) {
      for (const [itemId, { subscribers, demandHz }] of channels) {
        if (!isAffected(itemId)) continue;
        channels.set(itemId, { ...createChannel(), subscribers, demandHz });
        resets.emit(itemId);
      }
    },
    onSample: allSamples.subscribe,
    onDemandChange: demandChanges.subscribe,
    onReset: resets.subscribe,
  };
}
