import { StyleSheet, View } from 'react-native';
import { RADIUS, TRACE_TONES } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { formatSignificant } from '../../utils/formatting';
import { formatReading } from '../../utils/itemDisplay';
import { computeFraction } from '../../utils/scales';
import { convertFromBase } from '../../utils/units';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Stack';
import { usePlotFrames } from './usePlotFrames';

export function BarChart({ source, displays, view, size }) {
  const palette = usePalette();
  usePlotFrames(source);

  function renderBar(display, index) {
    const { item, unit, axis } = display;
    const reading = view.getReading(item.id);
    const fraction =
      reading.state === 'live' ? computeFraction(convertFromBase(reading.value, unit), axis) : 0;
    const { color, tint } = palette.tones[TRACE_TONES[index]];
    return (
      <Column key={item.id} isFlexible isCentered gap={4}>
        <AppText variant="caption" tone="secondary">
          {formatSignificant(axis.max)}
        </AppText>
        <View style={[styles.track, { backgroundColor: tint }]}>
          <View style={{ height: `${fraction * 100}%`, backgroundColor: color }} />
        </View>
        <AppText variant="caption" tone="secondary">
          {formatSignificant(axis.min)}
        </AppText>
        <AppText
          variant="heading"
          tone={reading.state === 'live' ? undefined : 'secondary'}
          numberOfLines={1}
        >
          {formatReading(reading, display)}
        </AppText>
        <AppText variant="caption" tone="secondary" numberOfLines={1}>
          {unit.label || item.label}
        </AppText>
      </Column>
    );
  }

  return (
    <Row gap={8} style={[styles.chart, size]}>
      {displays.map(renderBar)}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'stretch' },
  track: {
    flex: 1,
    width: '80%',
    maxWidth: 72,
    justifyContent: 'flex-end',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});
