import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTick } from './useLiveValue';

const MEASURE_INTERVAL_MS = 100;

/**
 * Returns false while the view of `viewRef` is above or below the window. It measures at an
 * interval, because a view also moves without a scroll or layout event of its own.
 */
export function useIsInWindow(viewRef) {
  const windowHeight = useWindowDimensions().height;
  const [isInWindow, setIsInWindow] = useState(true);
  const previousTopRef = useRef(null);

  useTick(() => {
    // On unmount, React clears the ref before it stops the tick.
    if (!viewRef.current) return;
    const { top, bottom } = viewRef.current.getBoundingClientRect();
    // A view that moves may enter the window before the next measurement.
    const margin = top === previousTopRef.current ? 0 : windowHeight;
    previousTopRef.current = top;
    setIsInWindow(bottom >= -margin && top <= windowHeight + margin);
  }, MEASURE_INTERVAL_MS);

  return isInWindow;
}
