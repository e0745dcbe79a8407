import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg, Text } from 'react-native-svg';
import { AppText, Hint } from '../../components/common/AppText';
import { buildTickPath } from '../../components/gauges/dialGeometry';
import { usePalette } from '../../contexts/PaletteContext';
import { useServices } from '../../contexts/ServicesContext';
import { useLiveValue } from '../../hooks/useLiveValue';
import { listIndexes } from '../../utils/collections';
import { MISSING_VALUE } from '../../utils/formatting';

const SIZE = 184;
const CENTER = SIZE / 2;
const POINT_NAMES = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

const CompassRose = memo(function CompassRose() {
  const { secondaryText, tones } = usePalette();
  const buildTicks = (count, length) =>
    buildTickPath(
      CENTER,
      CENTER - 12,
      length,
      listIndexes(count).map((index) => (index * 360) / count),
    );
  return (
    <Svg width={SIZE} height={SIZE}>
      <Path d={buildTicks(72, 5)} stroke={secondaryText} strokeOpacity={0.45} />
      <Path d={buildTicks(12, 9)} stroke={secondaryText} strokeWidth={2} />
      {['N', 'E', 'S', 'W'].map((name, index) => (
        <Text
          key={name}
          x={CENTER}
          y={38}
          fontSize={14}
          fontWeight="700"
          textAnchor="middle"
          fill={index === 0 ? tones.accent.text : secondaryText}
          transform={`rotate(${index * 90} ${CENTER} ${CENTER})`}
        >
          {name}
        </Text>
      ))}
    </Svg>
  );
});

export function Compass() {
  const { bus } = useServices();
  const { color } = usePalette().tones.accent;
  const heading = useLiveValue(() => {
    const { state, value } = bus.getReading('gpsHeading');
    return state === 'live' ? Math.round(value) % 360 : null;
  });

  return (
    <View accessible testID="compass" style={styles.compass}>
      <View
        aria-hidden
        style={[
          StyleSheet.absoluteFill,
          { transform: [{ rotate: `${-(heading ?? 0)}deg` }] },
          heading === null && styles.dimmed,
        ]}
      >
        <CompassRose />
      </View>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Path d={`M${CENTER - 7} 0h14l-7 11z`} fill={color} />
      </Svg>
      <AppText variant="title">{heading === null ? MISSING_VALUE : `${heading}°`}</AppText>
      <Hint>
        {heading === null ? 'Heading' : POINT_NAMES[Math.round(heading / 45) % POINT_NAMES.length]}
      </Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  compass: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  dimmed: { opacity: 0.4 },
});
