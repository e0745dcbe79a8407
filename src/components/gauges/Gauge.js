import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { OffscreenContext } from '../../contexts/OffscreenContext';
import { useIsInWindow } from '../../hooks/useIsInWindow';
import { useReadingState } from '../../hooks/useReadout';
import { AnalogGauge } from './AnalogGauge';
import { BarGauge } from './BarGauge';
import { DigitalGauge } from './DigitalGauge';

const GAUGES_BY_STYLE = { analog: AnalogGauge, digital: DigitalGauge, bar: BarGauge };

/** A view that tells its children when it is scrolled out of the window, without rendering them. */
function WindowAwareView({ style, children }) {
  const viewRef = useRef(null);
  const isInWindow = useIsInWindow(viewRef);
  return (
    <View ref={viewRef} style={style}>
      <OffscreenContext value={!isInWindow}>{children}</OffscreenContext>
    </View>
  );
}

/** A live gauge in its configured style. Props: `width`, `maxDialSize` and `isAlarmActive`. */
export function Gauge({ display, ...props }) {
  const state = useReadingState(display.item.id);
  const StyledGauge = GAUGES_BY_STYLE[display.config.gaugeStyle];
  return (
    <WindowAwareView style={state === 'stale' && styles.stale}>
      <StyledGauge display={display} hasValue={state === 'live' || state === 'stale'} {...props} />
    </WindowAwareView>
  );
}

const styles = StyleSheet.create({
  stale: { opacity: 0.45 },
});
