import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTick } from './useLiveValue';

const MEASURE_INTERVAL_MS = 100;

/** Returns false while the view of `viewRef` is at rest above or below the window. */
export function useIsInWindow(viewRef) {
  const windowHeight = useWindowDimensions().height;
  const [isInWindow, setIsInWindow] = useState(true);
  const previousTopRef = useRef(null);

  useTick(() => {
    const { top, bottom } = viewRef.current.getBoundingClientRect();
    // A view that moves may enter the window before the next measurement.
    const isMoving = top !== previousTopRef.current;
    previousTopRef.current = top;
    setIsInWindow(isMoving || (bottom >= 0 && top <= windowHeight));
  }, MEASURE_INTERVAL_MS);

  return isInWindow;
}
