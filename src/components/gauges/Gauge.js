import { StyleSheet, View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useLiveValue } from '../../hooks/useLiveValue';
import { AnalogGauge } from './AnalogGauge';
import { BarGauge } from './BarGauge';
import { DigitalGauge } from './DigitalGauge';

const GAUGES_BY_STYLE = { analog: AnalogGauge, digital: DigitalGauge, bar: BarGauge };

/** Returns the state of an item's reading (see the sample bus), without following its value. */
export function useReadingState(itemId) {
  const { bus } = useServices();
  return useLiveValue(() => bus.getReading(itemId).state);
}

/** A live gauge in its configured style. Props: `width`, `maxDialSize` and `isAlarmActive`. */
export function Gauge({ display, ...props }) {
  const state = useReadingState(display.item.id);
  const StyledGauge = GAUGES_BY_STYLE[display.config.gaugeStyle];
  return (
    <View style={state === 'stale' && styles.stale}>
      <StyledGauge display={display} hasValue={state === 'live' || state === 'stale'} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  stale: { opacity: 0.45 },
});
