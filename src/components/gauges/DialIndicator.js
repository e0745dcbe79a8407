import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';
import { usePalette } from '../../contexts/PaletteContext';
import {
  buildArcPath,
  getAngle,
  getDialGeometry,
  getPolarPoint,
  START_ANGLE,
  SWEEP_ANGLE,
} from './dialGeometry';
import { useGaugeFraction, usePeakFraction } from './useGaugeFraction';

/** Half of the sweep, plus an overlap that hides the seam between the two segments. */
const SEGMENT_ANGLE = SWEEP_ANGLE / 2 + 2;

/**
 * Fills the dial from `startAngle` up to the value. A static arc rotates out from behind a clipping
 * edge, so the fill animates with a transform and its SVG is never redrawn.
 */
function FillSegment({ geometry, startAngle, fraction, color }) {
  const { size, center, strokeWidth } = geometry;
  const rotationStyle = useAnimatedStyle(() => {
    const filledAngle = START_ANGLE + fraction.get() * SWEEP_ANGLE - startAngle;
    return { transform: [{ rotate: `${Math.min(Math.max(filledAngle, -1), SEGMENT_ANGLE)}deg` }] };
  });
  const square = { width: size, height: size };

  return (
    <View style={[styles.layer, square, { transform: [{ rotate: `${startAngle}deg` }] }]}>
      <View style={[styles.clip, { marginLeft: center, width: center, height: size }]}>
        <Animated.View style={[square, { marginLeft: -center }, rotationStyle]}>
          <Svg {...square}>
            <Path
              d={buildArcPath(geometry, -SEGMENT_ANGLE - 1, 0)}
              fill="none"
              stroke={color}
              strokeWidth={strokeWidth}
            />
          </Svg>
        </Animated.View>
      </View>
    </View>
  );
}

function PeakMarker({ display, geometry: { size, strokeWidth } }) {
  const backgroundColor = usePalette().tones.warning.color;
  const fraction = usePeakFraction(display);
  if (fraction === null) return null;
  const diameter = strokeWidth / 2;
  return (
    <View
      style={[
        styles.layer,
        { width: size, height: size, transform: [{ rotate: `${getAngle(fraction)}deg` }] },
      ]}
    >
      <View
        style={[
          styles.marker,
          { width: diameter, height: diameter, marginTop: diameter / 2, backgroundColor },
        ]}
      />
    </View>
  );
}

/** The moving part of an analog gauge: its fill, peak marker and needle. */
export function DialIndicator({ display, size, tone }) {
  const palette = usePalette();
  const { color } = palette.tones[tone];
  const fraction = useGaugeFraction(display);
  const geometry = getDialGeometry(size);
  const { center, radius, strokeWidth } = geometry;
  const start = getPolarPoint(center - strokeWidth / 2, radius, START_ANGLE);
  const needleStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${START_ANGLE + fraction.get() * SWEEP_ANGLE}deg` }],
  }));

  return (
    <View aria-hidden style={styles.layer}>
      <View
        style={[
          styles.startCap,
          {
            left: start.x,
            top: start.y,
            width: strokeWidth,
            height: strokeWidth,
            backgroundColor: color,
          },
        ]}
      />
      <FillSegment geometry={geometry} startAngle={START_ANGLE} fraction={fraction} color={color} />
      <FillSegment geometry={geometry} startAngle={0} fraction={fraction} color={color} />
      <PeakMarker display={display} geometry={geometry} />
      <Animated.View style={[styles.layer, { width: size, height: size }, needleStyle]}>
        <View
          style={[
            styles.marker,
            styles.needle,
            { height: strokeWidth + 13, backgroundColor: palette.text },
          ]}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  clip: { overflow: 'hidden' },
  startCap: { position: 'absolute', borderRadius: 20 },
  marker: { alignSelf: 'center', borderRadius: 10 },
  needle: { width: 3.5, marginTop: -3 },
});
