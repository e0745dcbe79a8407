import { useReducer } from 'react';
import { useTick } from '../../hooks/useLiveValue';
import { useServiceState } from '../../hooks/useServiceState';

const FRAME_INTERVAL_MS = 50;

/** Renders again on each change of a plot source, and at an interval while it is not paused. */
export function usePlotFrames(source, intervalMs = FRAME_INTERVAL_MS) {
  const { isPaused } = useServiceState(source);
  const [, requestFrame] = useReducer((frameCount) => frameCount + 1, 0);
  useTick(requestFrame, isPaused ? null : intervalMs);
}
