import { formatDuration } from '../../utils/formatting';
import { createObservable } from '../../utils/observable';
import { appendPoint, createSeries } from '../../utils/series';
import { describeRecordingCsv } from '../recordings/recordingCsv';
import { transformViewport } from './viewport';

const PLAYBACK_SPAN_MS = 30000;
const BUCKETS_PER_WINDOW = 400;
/** Loaded beyond the window, so that the lines of slow items reach its edges. */
const MIN_MARGIN_MS = 10000;
const PLAYBACK_CHECK_INTERVAL_MS = 100;

/** Turns each bucket into its extremes, starting with the one nearer to the previous point. */
function convertBucketsToSeries(buckets) {
  const series = createSeries(2 * buckets.length + 1);
  for (const [firstMs, lastMs, min, max, gapFlag] of buckets) {
    const isFalling = series.values[series.length - 1] > (min + max) / 2;
    appendPoint(series, {
      timestampMs: firstMs,
      value: isFalling ? max : min,
      followsGap: gapFlag,
    });
    if (lastMs > firstMs)
      appendPoint(series, { timestampMs: lastMs, value: isFalling ? min : max });
  }
  return series;
}

/**
 * The data behind a replayed plot (see livePlotSource.js for the interface). It holds only the
 * surroundings of the visible window, decimated by SQLite, whatever the length of the recording.
 */
export function createReplaySource({ recordings, platform: { clock } }, recording) {
  const { durationMs } = recording;
  const state = createObservable({
    isPaused: true,
    spanMs: durationMs,
    endMs: durationMs,
    speed: 1,
    cache: null,
    hasFailed: false,
  });
  let items = [];
  let playbackStartMs = 0;
  let stopPlaybackTimer = null;
  let isLoading = false;

  function getWindow() {
    const { isPaused, spanMs, endMs, speed } = state.getState();
    const playedMs = isPaused ? 0 : (clock.getMonotonicMs() - playbackStartMs) * speed;
    const positionMs = Math.min(endMs + playedMs, durationMs);
    return { startMs: positionMs - spanMs, endMs: positionMs };
  }

  function getRange(marginMs) {
    const { startMs, endMs } = getWindow();
    const bucketMs = Math.ceil(Math.max(endMs - startMs, MIN_MARGIN_MS / 2) / BUCKETS_PER_WINDOW);
    const firstBucketIndex = Math.floor(Math.max(0, startMs - marginMs) / bucketMs);
    return {
      startMs: firstBucketIndex * bucketMs,
      endMs: Math.min(endMs + marginMs, durationMs),
      bucketMs,
    };
  }

  function isCached({ startMs, endMs, bucketMs }) {
    const { cache } = state.getState();
    return (
      cache?.items === items &&
      cache.startMs <= startMs + bucketMs &&
      cache.endMs >= endMs &&
      cache.bucketMs <= 1.5 * bucketMs
    );
  }

  async function loadRange(range) {
    const cache = { ...range, items, seriesByItemId: new Map() };
    for (const { id, key } of cache.items) {
      cache.seriesByItemId.set(
        id,
        convertBucketsToSeries(await recordings.readBuckets(recording.id, key, range)),
      );
    }
    state.setState({ cache, hasFailed: false });
  }

  /** One load runs at a time, and repeats if the window has moved on meanwhile. */
  async function loadWindow() {
    if (isLoading) return;
    isLoading = true;
    const getMarginMs = () => Math.max(state.getState().spanMs / 2, MIN_MARGIN_MS);
    try {
      while (!isCached(getRange(getMarginMs() / 2))) await loadRange(getRange(getMarginMs()));
    } catch {
      state.setState({ hasFailed: true });
    }
    isLoading = false;
  }

  function updateState(changes) {
    const { endMs } = getWindow();
    playbackStartMs = clock.getMonotonicMs();
    state.setState({ endMs, ...changes });
    stopPlaybackTimer?.();
    stopPlaybackTimer = state.getState().isPaused
      ? null
      : clock.startInterval(checkPlayback, PLAYBACK_CHECK_INTERVAL_MS);
    return loadWindow();
  }

  function checkPlayback() {
    if (getWindow().endMs >= durationMs) updateState({ isPaused: true });
    else loadWindow();
  }

  /** The overview of the whole recording cannot scroll, so playing or scrubbing zooms in. */
  function getScrollingSpanMs() {
    const { spanMs } = state.getState();
    return spanMs >= durationMs ? Math.min(spanMs, PLAYBACK_SPAN_MS) : spanMs;
  }

  function togglePause() {
    if (!state.getState().isPaused) return updateState({ isPaused: true });
    return updateState({
      isPaused: false,
      spanMs: getScrollingSpanMs(),
      endMs: getWindow().endMs % durationMs,
    });
  }

  function formatTime(timestampMs) {
    if (timestampMs < 0) return '';
    const tenths =
      state.getState().spanMs < MIN_MARGIN_MS ? `.${Math.floor(timestampMs / 100) % 10}` : '';
    return formatDuration(timestampMs) + tenths;
  }

  return {
    state,
    getWindow,
    getSeries: (itemId) => state.getState().cache?.seriesByItemId.get(itemId) ?? createSeries(),
    getReading: () => null,
    transform: (gesture) =>
      updateState(
        transformViewport({ ...state.getState(), endMs: getWindow().endMs }, gesture, {
          startMs: 0,
          endMs: durationMs,
        }),
      ),
    formatTime,
    togglePause,
    describeCsv: (displays, window) =>
      describeRecordingCsv({ recordings, recording, displays, window }),
    setItems(nextItems) {
      items = nextItems;
      return loadWindow();
    },
    seek: (positionMs) => updateState({ endMs: positionMs, spanMs: getScrollingSpanMs() }),
    setSpeed: (speed) => updateState({ speed }),
    dispose: () => stopPlaybackTimer?.(),
  };
}
