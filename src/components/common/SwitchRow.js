import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { usePalette } from '../../contexts/PaletteContext';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

/** A setting that is on or off. The whole row is the touch target. */
export function SwitchRow({ isOn, onChange, ...props }) {
  const palette = usePalette();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  const toggle = (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? palette.tones.success.color : palette.track },
      ]}
    >
      <Animated.View style={[styles.thumb, { backgroundColor: palette.onSolid }, thumbStyle]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      label={props.title}
      trailing={toggle}
      onPress={() => onChange(!isOn)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 51, height: 31, padding: 2, borderRadius: 16 },
  thumb: { width: 27, height: 27, borderRadius: 14, boxShadow: '0 1px 3px #00000040' },
});
