import { StyleSheet } from 'react-native';
import { useReadout } from '../../hooks/useReadout';
import { appendUnit, formatMultiplier } from '../../utils/formatting';
import { formatValueWithUnit } from '../../utils/itemDisplay';
import { clamp } from '../../utils/math';
import { FixedSizeText } from '../common/FixedSizeText';
import { Column, Row } from '../common/Stack';
import { GaugeReadout } from './GaugeReadout';
import { Sparkline } from './Sparkline';

const MIN_FIGURE_WIDTH = 84;
const FIGURE_CHARACTER_WIDTH = 8;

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

function SecondaryFigure({ display, width, hasValue }) {
  const { text } = useReadout(display);
  return (
    <FixedSizeText variant="detail" tone="secondary" width={width} height={19}>
      {hasValue ? appendUnit(text, display.unit.label) : formatMultiplier(display.scaleExponent)}
    </FixedSizeText>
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
  const figureLength = formatValueWithUnit(display.item.max, secondaryDisplay).length;
  const figureWidth = clamp(figureLength * FIGURE_CHARACTER_WIDTH, MIN_FIGURE_WIDTH, width);

  return (
    <Column gap={6}>
      <GaugeReadout display={primaryDisplay} width={width} isAlarmActive={isAlarmActive} />
      <Row gap={0} style={styles.footer}>
        <SecondaryFigure display={secondaryDisplay} width={figureWidth} hasValue={hasValue} />
        <Sparkline
          display={display}
          width={width - figureWidth}
          tone={isAlarmActive ? 'error' : 'accent'}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { height: 26 },
});
