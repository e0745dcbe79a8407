import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SELECTED_CHIP_OFFSET = 80;

/** Selects one of any number of `options`, which are `{ value, label }`. */
export function ChipList({ label, options, value, onChange }) {
  const palette = usePalette();
  const scrollRef = useRef(null);
  const [chipOffsets, setChipOffsets] = useState({});
  const selectedOffset = chipOffsets[value] ?? 0;
  const windowWidth = useWindowDimensions().width;

  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_OFFSET) });
  }, [selectedOffset, windowWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              style={styles.target}
              onLayout={({ nativeEvent: { layout } }) =>
                setChipOffsets((offsets) => ({ ...offsets, [option.value]: layout.x }))
              }
              onPress={() => onChange(option.value)}
            >
              <View
                style={[
                  styles.chip,
                  { backgroundColor: isSelected ? palette.tones.accent.solid : palette.control },
                ]}
              >
                <AppText variant="control" style={isSelected && { color: palette.onSolid }}>
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  chips: { flexDirection: 'row', gap: 8 },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: { paddingHorizontal: 15, paddingVertical: 8, borderRadius: 20 },
});
