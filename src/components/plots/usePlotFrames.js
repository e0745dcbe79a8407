import { usePeriodicRender } from '../../hooks/useLiveValue';
import { useServiceState } from '../../hooks/useServiceState';

const FRAME_INTERVAL_MS = 50;

/** Renders again on each change of a plot source, and at an interval while it is not paused. */
export function usePlotFrames(source, intervalMs = FRAME_INTERVAL_MS) {
  const { isPaused } = useServiceState(source);
  usePeriodicRender(isPaused ? null : intervalMs);
}
