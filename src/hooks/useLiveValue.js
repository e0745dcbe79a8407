import { useEffect, useReducer, useRef } from 'react';
import { shallowEqual } from 'react-redux';
import { useIsOffscreen } from '../contexts/OffscreenContext';
import { useServices } from '../contexts/ServicesContext';
import { useIsVisible } from '../contexts/VisibilityContext';

const READOUT_INTERVAL_MS = 100;
/** Text outside the window does not stop altogether, because a screen reader still reads it. */
const OFFSCREEN_INTERVAL_MS = 1000;

/** Calls `onTick` at an interval while the screen is visible. A null interval stops it. */
export function useTick(onTick, intervalMs) {
  const { ticker } = useServices();
  const isRunning = useIsVisible() && intervalMs !== null;
  // In React 19.2, useEffectEvent keeps its first callback inside a memoized component.
  const onTickRef = useRef(onTick);
  useEffect(() => {
    onTickRef.current = onTick;
  });
  useEffect(() => {
    if (isRunning) return ticker.subscribe(intervalMs, () => onTickRef.current());
  }, [ticker, intervalMs, isRunning]);
}

/**
 * Returns `read()`, and renders again when a periodic check finds a result that is not shallowly
 * equal. The render rate is therefore independent of the sample rate.
 */
export function useLiveValue(read, intervalMs = READOUT_INTERVAL_MS) {
  const [, requestRender] = useReducer((renderCount) => renderCount + 1, 0);
  const tickIntervalMs = useIsOffscreen() ? OFFSCREEN_INTERVAL_MS : intervalMs;
  const value = read();
  useTick(() => {
    if (!shallowEqual(read(), value)) requestRender();
  }, tickIntervalMs);
  return value;
}
