import { removeDuplicates } from '../../utils/collections';
import { createObservable, createSubscriptionGroup } from '../../utils/observable';
import { createTaskQueue } from '../../utils/taskQueue';

const FLUSH_INTERVAL_MS = 1000;
const STORAGE_FULL_NOTICE = {
  tone: 'error',
  message: 'Recording stopped: the phone’s storage is full. What was saved is kept.',
};
const REPLAY_FIELD_NAMES = [
  'id',
  'label',
  'category',
  'baseUnit',
  'unitLabel',
  'units',
  'min',
  'max',
  'resolution',
  'significantDigits',
  'isEstimate',
];

/** Copies what replay needs, so that a recording outlives a deleted or edited item. */
function copyDefinition(item) {
  return Object.fromEntries(REPLAY_FIELD_NAMES.map((name) => [name, item[name]]));
}

/** Records every sample on the bus. `startMs` is the monotonic start time, or null when idle. */
export function createRecorder({
  platform,
  configuration,
  catalog,
  bus,
  recordings,
  writes,
  notices,
}) {
  const { clock, appState } = platform;
  const state = createObservable({ startMs: null });
  const subscriptions = createSubscriptionGroup();
  // Serializes starts, flushes and stops.
  const queue = createTaskQueue();
  let active = null;

  function bufferSample({ itemId, timestampMs, value, followsGap }) {
    const { itemKeys, items, rows, startMs } = active;
    if (!itemKeys.has(itemId)) {
      itemKeys.set(itemId, itemKeys.size);
      items.push({ key: itemKeys.get(itemId), ...copyDefinition(catalog.getItem(itemId)) });
    }
    rows.push([itemKeys.get(itemId), Math.round(timestampMs - startMs), value, followsGap ? 1 : 0]);
  }

  function detachRecording() {
    subscriptions.clear();
    active = null;
    state.setState({ startMs: null });
  }

  const closeRecordings = () => writes.runWrite('recordings:close', recordings.closeOpenRecordings);

  /** Resolves with whether the buffered samples were stored. */
  async function storeBuffer(recording) {
    const durationMs = Math.ceil(clock.getMonotonicMs() - recording.startMs);
    try {
      await recordings.append(recording.id, {
        items: recording.items.splice(0),
        rows: recording.rows.splice(0),
        durationMs,
      });
      return true;
    } catch {
      detachRecording();
      notices.emit(STORAGE_FULL_NOTICE);
      await closeRecordings();
      return false;
    }
  }

  const flush = () => queue.enqueue(() => active && storeBuffer(active));

  async function startRecording() {
    if (active) return;
    const { vehicleId, pageItemIds, traceItemIds } = configuration.getState();
    const id = await recordings
      .create({ vehicleId, startedAt: clock.getEpochMs() })
      .catch(() => null);
    if (id === null)
      return notices.emit({
        tone: 'error',
        message: 'Recording could not start. Check your phone’s free space.',
      });

    active = { id, startMs: clock.getMonotonicMs(), itemKeys: new Map(), items: [], rows: [] };
    // These items stay in the recording when the user moves to another page or screen.
    const displays = removeDuplicates([...pageItemIds, ...traceItemIds])
      .map(catalog.getDisplay)
      .filter(Boolean);
    subscriptions.replace([
      bus.onSample(bufferSample),
      clock.startInterval(flush, FLUSH_INTERVAL_MS),
      appState.subscribe(flush),
      ...displays.map(({ item, config }) => bus.subscribe(item.id, { rateHz: config.rateHz })),
    ]);
    state.setState({ startMs: active.startMs });
  }

  async function stopRecording() {
    const recording = active;
    detachRecording();
    if (!recording || !(await storeBuffer(recording))) return;
    if (recording.itemKeys.size === 0) {
      await writes.runWrite(`recordings:${recording.id}`, () => recordings.remove(recording.id));
      notices.emit({
        tone: 'warning',
        message: 'Nothing was recorded, because there was no live data.',
      });
    } else {
      await closeRecordings();
      notices.emit({ tone: 'success', message: 'Recording saved' });
    }
  }

  return {
    state,
    startRecording: () => queue.enqueue(startRecording),
    stopRecording: () => queue.enqueue(stopRecording),
    /** Closes a recording that was open when the app was killed. */
    start: closeRecordings,
    dispose: subscriptions.clear,
  };
}
