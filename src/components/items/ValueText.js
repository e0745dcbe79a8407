import { StyleSheet } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useLiveValue } from '../../hooks/useLiveValue';
import { formatReading } from '../../utils/itemDisplay';
import { AppText } from '../common/AppText';

/** A bold figure with its unit in small type. Words and dashes get no unit. */
export function ValueText({ text, unitLabel, fontSize = 24, lineHeight, tone, ...props }) {
  const isNumber = /\d/.test(text);
  return (
    <AppText
      variant="value"
      tone={isNumber ? tone : 'secondary'}
      numberOfLines={1}
      style={[styles.value, { fontSize, lineHeight }]}
      {...props}
    >
      {text}
      {isNumber && Boolean(unitLabel) && (
        <AppText variant="caption" tone="secondary" style={styles.unit} {...props}>
          {' '}
          {unitLabel}
        </AppText>
      )}
    </AppText>
  );
}

/** Returns the current `{ text, state }` of an item, updated at the readout rate. */
export function useReadout(display) {
  const { bus } = useServices();
  return useLiveValue(() => {
    const reading = bus.getReading(display.item.id);
    return { text: formatReading(reading, display), state: reading.state };
  });
}

const styles = StyleSheet.create({
  value: { flexShrink: 0 },
  unit: { fontSize: 14, fontWeight: '400' },
});
