import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsVisible, VisibilityContext } from '../../contexts/VisibilityContext';
import { useIsInWindow } from '../../hooks/useIsInWindow';
import { usePeriodicRender } from '../../hooks/useLiveValue';
import { useReadingState } from '../../hooks/useReadout';
import { AnalogGauge } from './AnalogGauge';
import { BarGauge } from './BarGauge';
import { DigitalGauge } from './DigitalGauge';

const GAUGES_BY_STYLE = { analog: AnalogGauge, digital: DigitalGauge, bar: BarGauge };
/** A screen reader also reads the gauges that are outside the window. */
const OFFSCREEN_RENDER_INTERVAL_MS = 1000;

/**
 * A live gauge in its configured style. Props: `width`, `maxDialSize` and `isAlarmActive`. It does
 * not animate while it is scrolled out of the window.
 */
export function Gauge({ display, ...props }) {
  const viewRef = useRef(null);
  const isInWindow = useIsInWindow(viewRef);
  const isScreenVisible = useIsVisible();
  const state = useReadingState(display.item.id);
  usePeriodicRender(isInWindow ? null : OFFSCREEN_RENDER_INTERVAL_MS);

  const StyledGauge = GAUGES_BY_STYLE[display.config.gaugeStyle];
  const hasValue = state === 'live' || state === 'stale';
  return (
    <View ref={viewRef} style={state === 'stale' && styles.stale}>
      <VisibilityContext value={isScreenVisible && isInWindow}>
        <StyledGauge display={display} hasValue={hasValue} {...props} />
      </VisibilityContext>
    </View>
  );
}

const styles = StyleSheet.create({
  stale: { opacity: 0.45 },
});
