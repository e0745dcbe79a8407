import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { useServices } from '../../contexts/ServicesContext';
import { useIsVisible } from '../../contexts/VisibilityContext';
import { useLiveValue } from '../../hooks/useLiveValue';
import { computeFraction } from '../../utils/scales';
import { convertFromBase } from '../../utils/units';

const MAX_ANIMATION_MS = 300;
const PEAK_INTERVAL_MS = 500;

/** Returns a shared value that follows the item along its axis, from 0 to 1, without rendering. */
export function useGaugeFraction({ item, unit, axis }) {
  const { bus } = useServices();
  const isVisible = useIsVisible();
  const fraction = useSharedValue(0);

  useEffect(() => {
    if (!isVisible) return undefined;
    const getFraction = (value) => computeFraction(convertFromBase(value, unit), axis);
    const { value: initialValue = 0 } = bus.getReading(item.id);
    let previous = {
      timestampMs: 0,
      target: getFraction(initialValue),
    };
    fraction.set(previous.target);

    return bus.subscribe(item.id, {
      onSample({ timestampMs, value }) {
        const target = getFraction(value);
        // An animation that lasts one sample interval ends as the next one begins.
        const duration = Math.min(timestampMs - previous.timestampMs, MAX_ANIMATION_MS);
        if (target !== previous.target)
          fraction.set(withTiming(target, { duration, easing: Easing.linear }));
        previous = { timestampMs, target };
      },
    });
  }, [bus, fraction, isVisible, item.id, unit, axis]);

  return fraction;
}

/** Returns the position of the item's peak on its axis, or null before the first sample. */
export function usePeakFraction({ item, unit, axis }) {
  const { peaks } = useServices();
  const peak = useLiveValue(() => peaks.getPeak(item.id), PEAK_INTERVAL_MS);
  return peak === null ? null : computeFraction(convertFromBase(peak, unit), axis);
}
