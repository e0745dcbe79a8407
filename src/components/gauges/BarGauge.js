import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Svg, Text } from 'react-native-svg';
import { usePalette } from '../../contexts/PaletteContext';
import { computeFraction } from '../../utils/scales';
import { Column } from '../common/Stack';
import { listTickLabels } from '../../utils/gaugeLabels';
import { GaugeReadout } from './GaugeReadout';
import { useGaugeFraction, usePeakFraction } from './useGaugeFraction';

const BAR_HEIGHT = 8;
const LABEL_CHARACTER_WIDTH = 8;
const END_ANCHORS = { 0: 'start', 1: 'end' };

/** Fills from the left end, or from the middle of an axis that is symmetric about zero. */
function BarFill({ display, width, color }) {
  const fraction = useGaugeFraction(display, width);
  const origin = display.axis.min === -display.axis.max ? 0.5 : 0;
  const fillStyle = useAnimatedStyle(() => {
    const end = fraction.get();
    if (origin === 0) return { transform: [{ translateX: (end - 1) * width }, { scaleX: 1 }] };
    return {
      transform: [
        { translateX: ((end - origin) / 2) * width },
        { scaleX: Math.max(Math.abs(end - origin), 0.015) },
      ],
    };
  });
  return <Animated.View style={[styles.bar, { backgroundColor: color }, fillStyle]} />;
}

function PeakMarker({ display, width }) {
  const backgroundColor = usePalette().tones.warning.color;
  const fraction = usePeakFraction(display);
  if (fraction === null) return null;
  const transform = [{ translateX: Math.max(2, fraction * width - 6) }];
  return <View style={[styles.peak, { transform, backgroundColor }]} />;
}

export function BarGauge({ display, width, hasValue, isAlarmActive }) {
  const palette = usePalette();
  const limits = Object.values(display.alarmLimits).filter((limit) => limit !== null);
  return (
    <Column gap={5}>
      <GaugeReadout display={display} width={width} isAlarmActive={isAlarmActive} />
      <View style={{ width }}>
        <View style={[styles.bar, { backgroundColor: palette.track }]}>
          {hasValue && (
            <BarFill
              display={display}
              width={width}
              color={palette.tones[isAlarmActive ? 'error' : 'accent'].color}
            />
          )}
        </View>
        <PeakMarker display={display} width={width} />
        {limits.map((limit) => (
          <View
            key={limit}
            style={[
              styles.limit,
              {
                left: computeFraction(limit, display.axis) * width - 1,
                backgroundColor: palette.tones.error.color,
              },
            ]}
          />
        ))}
      </View>
      <Svg aria-hidden width={width} height={14}>
        {listTickLabels(display, width / LABEL_CHARACTER_WIDTH).map(({ fraction, text }) => (
          <Text
            key={fraction}
            x={fraction * width}
            y={11}
            fontSize={11}
            fill={palette.secondaryText}
            textAnchor={END_ANCHORS[fraction] ?? 'middle'}
          >
            {text}
          </Text>
        ))}
      </Svg>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, overflow: 'hidden' },
  peak: { position: 'absolute', top: 2, width: 4, height: 4, borderRadius: 2 },
  limit: { position: 'absolute', top: -3, width: 2, height: BAR_HEIGHT + 6, borderRadius: 1 },
});
