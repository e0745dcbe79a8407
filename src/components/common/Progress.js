import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { usePalette } from '../../contexts/PaletteContext';
import { clamp } from '../../utils/math';

export function ProgressBar({ fraction, label, tone = 'accent' }) {
  const palette = usePalette();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.track }]}
    >
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.tones[tone].color }]}
      />
    </View>
  );
}

/** A ring that fills clockwise from the top, around its children. */
export function ProgressRing({ fraction, size, tone = 'accent', children }) {
  const palette = usePalette();
  const strokeWidth = Math.max(7, size * 0.065);
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size, padding: strokeWidth }]}>
      <Svg aria-hidden width={size} height={size} style={styles.ringGraphic}>
        <Circle {...circle} stroke={palette.track} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={palette.tones[tone].color}
            strokeLinecap="round"
            strokeDasharray={[circumference * Math.min(fraction, 1), circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4 },
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ringGraphic: { position: 'absolute', top: 0, left: 0 },
});
