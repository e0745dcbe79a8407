import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { clamp } from '../../utils/math';

const THUMB_SIZE = 20;
const ACCESSIBILITY_STEPS = { increment: 0.05, decrement: -0.05 };

/** Selects a fraction from 0 to 1. */
export function Slider({ label, fraction, onChange }) {
  const palette = usePalette();
  const [width, setWidth] = useState(1);
  const changeTo = (nextFraction) => onChange(clamp(nextFraction, 0, 1));
  const followTouch = ({ x }) => changeTo(x / width);
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(followTouch)
    .onUpdate(followTouch);
  const accentStyle = { backgroundColor: palette.tones.accent.color };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        accessibilityActions={Object.keys(ACCESSIBILITY_STEPS).map((name) => ({ name }))}
        onAccessibilityAction={({ nativeEvent }) =>
          changeTo(fraction + ACCESSIBILITY_STEPS[nativeEvent.actionName])
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.target}
      >
        <View style={[styles.track, { backgroundColor: palette.track }]}>
          <View style={[styles.track, accentStyle, { width: fraction * width }]} />
        </View>
        <View style={[styles.thumb, accentStyle, { left: fraction * (width - THUMB_SIZE) }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: 6, borderRadius: 3 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
  },
});
