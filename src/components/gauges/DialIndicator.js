import { memo } from 'react';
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
const NEEDLE_WIDTH = 3.5;
const NEEDLE_OVERHANG = 3;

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
  const rightHalf = { left: center, width: center, height: size };

  return (
    <View
      aria-hidden
      style={[styles.clip, rightHalf, { transform: [{ rotate: `${startAngle}deg` }] }]}
    >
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
  );
}

/** A circle that is centered on the dial's track. */
function TrackDot({ geometry: { center, radius }, fraction, diameter, color }) {
  const { x, y } = getPolarPoint(center - diameter / 2, radius, getAngle(fraction));
  const shape = { width: diameter, height: diameter, backgroundColor: color };
  const transform = [{ translateX: x }, { translateY: y }];
  return <View style={[styles.marker, shape, { transform }]} />;
}

function PeakMarker({ display, geometry }) {
  const { color } = usePalette().tones.warning;
  const fraction = usePeakFraction(display);
  if (fraction === null) return null;
  const diameter = Math.round(geometry.strokeWidth / 2);
  return <TrackDot geometry={geometry} fraction={fraction} diameter={diameter} color={color} />;
}

function Needle({ geometry: { center, strokeWidth }, fraction }) {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${START_ANGLE + fraction.get() * SWEEP_ANGLE}deg` }],
  }));
  const shape = {
    left: center - NEEDLE_WIDTH / 2,
    top: -NEEDLE_OVERHANG,
    width: NEEDLE_WIDTH,
    height: strokeWidth + 13,
    transformOrigin: [NEEDLE_WIDTH / 2, center + NEEDLE_OVERHANG, 0],
    backgroundColor: usePalette().text,
  };
  return <Animated.View testID="needle" style={[styles.marker, shape, rotationStyle]} />;
}

/** The moving part of an analog gauge: its fill, peak marker and needle. */
export const DialIndicator = memo(function DialIndicator({ display, size, tone }) {
  const { color } = usePalette().tones[tone];
  const geometry = getDialGeometry(size);
  const fraction = useGaugeFraction(display, geometry.trackLength);

  return (
    <>
      <TrackDot geometry={geometry} fraction={0} diameter={geometry.strokeWidth} color={color} />
      <FillSegment geometry={geometry} startAngle={START_ANGLE} fraction={fraction} color={color} />
      <FillSegment geometry={geometry} startAngle={0} fraction={fraction} color={color} />
      <PeakMarker display={display} geometry={geometry} />
      <Needle geometry={geometry} fraction={fraction} />
    </>
  );
});

const styles = StyleSheet.create({
  clip: { position: 'absolute', top: 0, overflow: 'hidden', transformOrigin: 'left' },
  marker: { position: 'absolute', top: 0, left: 0, borderRadius: 20 },
});
