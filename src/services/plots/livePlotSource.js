import { formatSignificant } from '../../utils/formatting';
import { createObservable } from '../../utils/observable';
import { createSeries, findPointIndex, getPoint } from '../../utils/series';
import { listIndexes } from '../../utils/collections';
import { describeSampleCsv } from '../files/sampleCsv';
import { transformViewport } from './viewport';

const DEFAULT_SPAN_MS = 15000;
const HISTORY_DURATION_MS = 300000;

function listSamples(series, columnIndex, startMs, endMs) {
  const firstIndex = findPointIndex(series, startMs);
  return listIndexes(findPointIndex(series, endMs) - firstIndex).map((offset) => ({
    ...getPoint(series, firstIndex + offset),
    columnIndex,
  }));
}

/**
 * The data behind a live plot. It shares its interface with the replay source: `state` (with
 * `isPaused`), `getWindow`, `getSeries`, `getReading`, `transform`, `formatTime`, `togglePause`
 * and `describeCsv`.
 */
export function createLivePlotSource({ history, bus, platform: { clock } }) {
  const state = createObservable({ isPaused: false, spanMs: DEFAULT_SPAN_MS, endMs: null });
  /** A copy of the history from the moment of the pause: `{ timeMs, seriesByItemId }`. */
  let snapshot = null;

  const getNowMs = () => snapshot?.timeMs ?? clock.getMonotonicMs();

  function getSeries(itemId) {
    return snapshot
      ? (snapshot.seriesByItemId.get(itemId) ?? createSeries())
      : history.getSeries(itemId);
  }

  function getWindow() {
    const endMs = state.getState().endMs ?? getNowMs();
    return { startMs: endMs - state.getState().spanMs, endMs };
  }

  function togglePause() {
    snapshot = snapshot
      ? null
      : { timeMs: clock.getMonotonicMs(), seriesByItemId: history.copyAllSeries() };
    state.setState({ isPaused: snapshot !== null, endMs: snapshot?.timeMs ?? null });
  }

  /** Panning into the past pauses the plot. Zooming alone keeps it live. */
  function transform(gesture) {
    if (gesture.panFraction > 0 && !snapshot) togglePause();
    const bounds = { startMs: getNowMs() - HISTORY_DURATION_MS, endMs: getNowMs() };
    const { spanMs, endMs } = transformViewport(
      { ...state.getState(), endMs: getWindow().endMs },
      gesture,
      bounds,
    );
    state.setState({ spanMs, endMs: snapshot ? endMs : null });
  }

  function formatTime(timestampMs) {
    const seconds = Math.round((timestampMs - getNowMs()) / 100) / 10;
    return seconds === 0 && !snapshot ? 'now' : `${formatSignificant(seconds, 3)} s`;
  }

  function describeCsv(displays, window) {
    const seriesList = displays.map(({ item }) => getSeries(item.id));
    return describeSampleCsv({
      subject: 'plot',
      epochMs: clock.getEpochMs(),
      displays,
      window,
      originMs: window.startMs,
      readSamples: (startMs, endMs) =>
        seriesList
          .flatMap((series, columnIndex) => listSamples(series, columnIndex, startMs, endMs))
          .sort((first, second) => first.timestampMs - second.timestampMs),
    });
  }

  return {
    state,
    getWindow,
    getSeries,
    /** Returns the current reading while live, so that "n/a" and stale values show as on a gauge. */
    getReading: (itemId) => (snapshot ? null : bus.getReading(itemId)),
    transform,
    formatTime,
    togglePause,
    describeCsv,
  };
}
