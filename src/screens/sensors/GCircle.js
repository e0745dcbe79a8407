import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path, Svg, Text } from 'react-native-svg';
import { useGaugeFraction } from '../../components/gauges/useGaugeFraction';
import { usePalette } from '../../contexts/PaletteContext';
import { getUnit } from '../../utils/units';

const SIZE = 200;
const CENTER = SIZE / 2;
const RADIUS = CENTER - 10;
const DOT_SIZE = 18;

/** The circle always spans ±1 g, whatever unit the items are displayed in. */
const createAxisDisplay = (id) => ({
  item: { id },
  unit: getUnit('gForce'),
  axis: { min: -1, max: 1 },
});
const LONGITUDINAL_DISPLAY = createAxisDisplay('longitudinalAcceleration');
const LATERAL_DISPLAY = createAxisDisplay('lateralAcceleration');

/** The current acceleration as a dot, forward at the top, with the peak of each direction. */
export function GCircle({ peaks: { forwardG, brakingG, leftG, rightG } }) {
  const { track, secondaryText, tones } = usePalette();
  const longitudinal = useGaugeFraction(LONGITUDINAL_DISPLAY);
  const lateral = useGaugeFraction(LATERAL_DISPLAY);
  const dotStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (2 * lateral.get() - 1) * RADIUS },
      { translateY: (1 - 2 * longitudinal.get()) * RADIUS },
    ],
  }));
  const getOffset = (accelerationG) => Math.min(accelerationG, 1) * RADIUS;
  const peakOffsets = [
    [0, -getOffset(forwardG)],
    [0, getOffset(brakingG)],
    [-getOffset(leftG), 0],
    [getOffset(rightG), 0],
  ];

  return (
    <View aria-hidden style={styles.circle}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Path
          d={`M${CENTER - RADIUS} ${CENTER}h${2 * RADIUS}M${CENTER} ${CENTER - RADIUS}v${2 * RADIUS}`}
          stroke={track}
        />
        <Circle cx={CENTER} cy={CENTER} r={RADIUS} fill="none" stroke={track} strokeWidth={4} />
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={RADIUS / 2}
          fill="none"
          stroke={track}
          strokeWidth={1.5}
          strokeDasharray={[3, 4]}
        />
        {[0.5, 1].map((ringG) => (
          <Text
            key={ringG}
            x={CENTER + ringG * RADIUS * 0.71 + 5}
            y={CENTER - ringG * RADIUS * 0.71 - 3}
            fontSize={11}
            fill={secondaryText}
          >
            {`${ringG} g`}
          </Text>
        ))}
        {peakOffsets.map(([x, y], index) => (
          <Circle key={index} cx={CENTER + x} cy={CENTER + y} r={4} fill={tones.warning.color} />
        ))}
      </Svg>
      <Animated.View style={[styles.dot, { backgroundColor: tones.accent.color }, dotStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
