import { useEffect, useReducer, useRef } from 'react';
import { shallowEqual } from 'react-redux';
import { useServices } from '../contexts/ServicesContext';
import { useIsVisible } from '../contexts/VisibilityContext';

const READOUT_INTERVAL_MS = 100;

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

function useRenderRequest() {
  return useReducer((renderCount) => renderCount + 1, 0)[1];
}

/** Renders at an interval while the screen is visible. A null interval stops it. */
export function usePeriodicRender(intervalMs) {
  useTick(useRenderRequest(), intervalMs);
}

/**
 * Returns `read()`, and renders again when a periodic check finds a result that is not shallowly
 * equal. The render rate is therefore independent of the sample rate.
 */
export function useLiveValue(read, intervalMs = READOUT_INTERVAL_MS) {
  const requestRender = useRenderRequest();
  const value = read();
  useTick(() => {
    if (!shallowEqual(read(), value)) requestRender();
  }, intervalMs);
  return value;
}
