import { StyleSheet, View } from 'react-native';
import { TRACE_TONES } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { useLiveValue } from '../../hooks/useLiveValue';
import { getDisplayRange } from '../../services/plots/plotFrame';
import { MAX_TRACE_COUNT } from '../../services/plots/viewport';
import { formatNumber } from '../../utils/formatting';
import { formatLongestValue, formatReading } from '../../utils/itemDisplay';
import { decimateSeries } from '../../utils/tracePath';
import { Hint } from '../common/AppText';
import { IconButton } from '../common/Button';
import { ListCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { estimateValueWidth, ValueText } from '../items/ValueText';

const RANGE_INTERVAL_MS = 500;
const VALUE_FONT_SIZE = 19;
/** Fits the words that replace a value, such as "Paused". */
const MIN_VALUE_WIDTH = 72;

function VisibleRange({ source, view, display: { item, unit, decimalCount } }) {
  const text = useLiveValue(() => {
    const range = getDisplayRange(
      decimateSeries(source.getSeries(item.id), view.getVisibleWindow(), 1),
      unit,
    );
    return range ? range.map((value) => formatNumber(value, decimalCount)).join(' – ') : 'No data';
  }, RANGE_INTERVAL_MS);
  return <Hint>{text}</Hint>;
}

function TraceValue({ view, display }) {
  const { text, isLive } = useLiveValue(() => {
    const reading = view.getReading(display.item.id);
    return { text: formatReading(reading, display), isLive: reading.state === 'live' };
  });
  const { unit } = display;
  const valueWidth = estimateValueWidth(formatLongestValue(display), unit.label, VALUE_FONT_SIZE);
  return (
    <ValueText
      text={text}
      unitLabel={unit.label}
      width={Math.max(MIN_VALUE_WIDTH, valueWidth)}
      maxFontSize={VALUE_FONT_SIZE}
      allowFontScaling
      textAlign="right"
      tone={isLive ? undefined : 'secondary'}
    />
  );
}

export function TraceLegend({ source, view, displays, onAdd, onRemove }) {
  const palette = usePalette();
  return (
    <ListCard>
      {displays.map((display, index) => (
        <ListRow
          key={display.item.id}
          title={display.item.label}
          subtitle={<VisibleRange source={source} view={view} display={display} />}
          accessibilityHint="Shows this trace’s scale"
          leading={
            <View
              style={[styles.swatch, { backgroundColor: palette.tones[TRACE_TONES[index]].color }]}
            />
          }
          trailing={<TraceValue view={view} display={display} />}
          actions={
            <View style={styles.removeButton}>
              <IconButton
                icon="close"
                tone="neutral"
                size={18}
                label={`Remove ${display.item.label}`}
                onPress={() => onRemove(display.item.id)}
              />
            </View>
          }
          onPress={() => view.setAxisItemId(display.item.id)}
        />
      ))}
      {displays.length < MAX_TRACE_COUNT && (
        <ListRow
          title="Add a trace"
          titleTone="accent"
          leading={<Icon name="plus" tone="accent" />}
          value={`${displays.length} of ${MAX_TRACE_COUNT}`}
          onPress={onAdd}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 4, height: 32, borderRadius: 2 },
  removeButton: { marginRight: -12 },
});
