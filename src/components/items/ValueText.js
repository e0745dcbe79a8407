import { StyleSheet, Text } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { estimateTextWidth, fitFontSize } from '../../utils/textSize';
import { FixedSizeText } from '../common/FixedSizeText';

const UNIT_CHARACTER_WIDTH = 8.5;
const LINE_HEIGHT_RATIO = 1.2;

function estimateUnitWidth(unitLabel) {
  return (unitLabel.length + 1) * UNIT_CHARACTER_WIDTH;
}

/** Returns the `width` at which a ValueText shows `text` at `fontSize`. */
export function estimateValueWidth(text, unitLabel, fontSize) {
  return Math.ceil(estimateTextWidth(text, fontSize) + estimateUnitWidth(unitLabel));
}

/** A bold figure with its unit in small type, sized to fit `width`. Words and dashes get no unit. */
export function ValueText({
  text,
  unitLabel,
  width,
  maxFontSize,
  tone,
  textAlign,
  allowFontScaling,
}) {
  const unitColor = usePalette().secondaryText;
  const isNumber = /\d/.test(text);
  const hasUnit = isNumber && Boolean(unitLabel);
  const figureWidth = hasUnit ? Math.max(width - estimateUnitWidth(unitLabel), width / 2) : width;
  return (
    <FixedSizeText
      variant="value"
      tone={isNumber ? tone : 'secondary'}
      allowFontScaling={allowFontScaling}
      width={width}
      height={Math.ceil(maxFontSize * LINE_HEIGHT_RATIO)}
      style={{ fontSize: fitFontSize(text, figureWidth, maxFontSize), textAlign }}
    >
      {text}
      {hasUnit && <Text style={[styles.unit, { color: unitColor }]}>{` ${unitLabel}`}</Text>}
    </FixedSizeText>
  );
}

const styles = StyleSheet.create({
  unit: { fontSize: 14, fontWeight: '400' },
});
