import { StyleSheet } from 'react-native';
import { appendUnit, formatMultiplier } from '../../utils/formatting';
import { clamp } from '../../utils/math';
import { Hint } from '../common/AppText';
import { Column, Row } from '../common/Stack';
import { useReadout } from '../items/ValueText';
import { GaugeReadout } from './GaugeReadout';
import { Sparkline } from './Sparkline';

/** Returns a display of value / 10^scaleExponent, labelled with `unitLabel`. */
function scaleDisplay(display, unitLabel) {
  const { unit, scaleExponent, decimalCount } = display;
  const divisor = 10 ** scaleExponent;
  return {
    ...display,
    unit: {
      ...unit,
      label: unitLabel,
      factor: unit.factor / divisor,
      offset: unit.offset / divisor,
    },
    decimalCount: clamp(decimalCount + scaleExponent, 0, 8),
  };
}

function SecondaryFigure({ display }) {
  return (
    <Hint numberOfLines={1} allowFontScaling={false}>
      {appendUnit(useReadout(display).text, display.unit.label)}
    </Hint>
  );
}

/** Shows the full value above the scaled one, or the reverse when the scale is manual. */
export function DigitalGauge({ display, width, hasValue, isAlarmActive }) {
  const multiplier = formatMultiplier(display.scaleExponent);
  const isManual = display.config.scaleMode === 'manual';
  const primaryDisplay = isManual
    ? scaleDisplay(display, `${multiplier} ${display.unit.label}`)
    : display;
  const secondaryDisplay = isManual ? display : scaleDisplay(display, multiplier);

  return (
    <Column gap={6}>
      <GaugeReadout display={primaryDisplay} width={width} isAlarmActive={isAlarmActive} />
      <Row gap={4} style={styles.footer}>
        <Column isFlexible>
          {hasValue ? <SecondaryFigure display={secondaryDisplay} /> : <Hint>{multiplier}</Hint>}
        </Column>
        <Sparkline
          display={display}
          width={Math.max(24, width - 84)}
          tone={isAlarmActive ? 'error' : 'accent'}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { height: 26 },
});
