import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Selects one of `options`, which are `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const palette = usePalette();
  const selectedStyle = { backgroundColor: palette.selectedControl, boxShadow: palette.cardShadow };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, { backgroundColor: palette.control }]}
    >
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          style={styles.target}
          onPress={() => onChange(option.value)}
        >
          <View style={[styles.segment, option.value === value && selectedStyle]}>
            <AppText variant="control" isCentered numberOfLines={2} maxFontSizeMultiplier={1.3}>
              {option.label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderRadius: RADIUS.control },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.control - 3,
  },
});
