import { useServices } from '../contexts/ServicesContext';
import { formatReading } from '../utils/itemDisplay';
import { useLiveValue } from './useLiveValue';

/** Returns the current `{ text, state }` of an item, updated at the readout rate. */
export function useReadout(display) {
  const { bus } = useServices();
  return useLiveValue(() => {
    const reading = bus.getReading(display.item.id);
    return { text: formatReading(reading, display), state: reading.state };
  });
}

/** Returns the state of an item's reading (see the sample bus), without following its value. */
export function useReadingState(itemId) {
  const { bus } = useServices();
  return useLiveValue(() => bus.getReading(itemId).state);
}
