import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { useIsOffscreen } from '../../contexts/OffscreenContext';
import { useServices } from '../../contexts/ServicesContext';
import { useIsVisible } from '../../contexts/VisibilityContext';
import { useLiveValue } from '../../hooks/useLiveValue';
import { computeFraction } from '../../utils/scales';
import { convertFromBase } from '../../utils/units';

const MAX_ANIMATION_MS = 300;
const PEAK_INTERVAL_MS = 500;
/** In points. A shorter move is not visible, so sensor noise draws no frames. */
const MIN_MOVE_DISTANCE = 0.5;
/** In points. A shorter move has no visible intermediate positions. */
const MIN_ANIMATED_DISTANCE = 1.5;

/**
 * Returns a shared value that follows the item along its axis, from 0 to 1, without rendering.
 * `trackLength` is the length of that axis on screen, in points.
 */
export function useGaugeFraction({ item, unit, axis }, trackLength) {
  const { bus } = useServices();
  const isOffscreen = useIsOffscreen();
  const isVisible = useIsVisible() && !isOffscreen;
  const fraction = useSharedValue(0);

  useEffect(() => {
    if (!isVisible) return undefined;
    const getFraction = (value) => computeFraction(convertFromBase(value, unit), axis);
    const { value: initialValue = 0 } = bus.getReading(item.id);
    let previousTimestampMs = 0;
    let target = getFraction(initialValue);
    fraction.set(target);

    return bus.subscribe(item.id, {
      onSample({ timestampMs, value }) {
        // An animation that lasts one sample interval ends as the next one begins.
        const duration = Math.min(timestampMs - previousTimestampMs, MAX_ANIMATION_MS);
        previousTimestampMs = timestampMs;
        const distance = Math.abs(getFraction(value) - target) * trackLength;
        if (distance < MIN_MOVE_DISTANCE) return;
        target = getFraction(value);
        if (distance < MIN_ANIMATED_DISTANCE) fraction.set(target);
        else fraction.set(withTiming(target, { duration, easing: Easing.linear }));
      },
    });
  }, [bus, fraction, isVisible, item.id, unit, axis, trackLength]);

  return fraction;
}

/** Returns the position of the item's peak on its axis, or null before the first sample. */
export function usePeakFraction({ item, unit, axis }) {
  const { peaks } = useServices();
  const peak = useLiveValue(() => peaks.getPeak(item.id), PEAK_INTERVAL_MS);
  return peak === null ? null : computeFraction(convertFromBase(peak, unit), axis);
}
