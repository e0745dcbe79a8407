import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import { CARD_INSET, useLayout } from '../../hooks/useLayout';
import { clamp } from '../../utils/math';
import { Hint } from '../common/AppText';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { SegmentedControl } from '../common/SegmentedControl';
import { Column } from '../common/Stack';
import { ItemPickerSheet } from '../items/ItemPickerSheet';
import { BarChart } from './BarChart';
import { LineChart } from './LineChart';
import { ScopeChart } from './ScopeChart';
import { ScopeControls } from './ScopeControls';
import { TraceLegend } from './TraceLegend';

const MODES = [
  { value: 'line', label: 'Line', Chart: LineChart },
  { value: 'scope', label: 'Scope', Chart: ScopeChart },
  { value: 'bar', label: 'Bar', Chart: BarChart },
];
const SIDE_PANEL_WIDTH = 280;
const LANDSCAPE_CHROME_HEIGHT = 136;

function PlotLayout({ onAdd, onRemove, reservedHeight = 0, ...plotProps }) {
  const { isLandscape, fullWidth, height } = useLayout();
  const { view, displays } = plotProps;
  const { Chart } = MODES.find(({ value }) => value === view.mode);
  const size = isLandscape
    ? {
        width: fullWidth - SIDE_PANEL_WIDTH - GAP - CARD_INSET,
        height: Math.max(150, height - LANDSCAPE_CHROME_HEIGHT - reservedHeight),
      }
    : { width: fullWidth - CARD_INSET, height: clamp(Math.round(height * 0.38), 210, 520) };
  const modeControl = (
    <SegmentedControl
      label="Plot mode"
      options={MODES}
      value={view.mode}
      onChange={view.selectMode}
    />
  );

  return (
    <View style={[styles.layout, isLandscape && styles.landscape]}>
      {!isLandscape && modeControl}
      <Card>
        <Chart size={size} {...plotProps} />
      </Card>
      <Column gap={GAP} isFlexible={isLandscape}>
        {isLandscape && modeControl}
        {view.mode === 'scope' && <ScopeControls displays={displays} scope={view.scope} />}
        <TraceLegend onAdd={onAdd} onRemove={onRemove} {...plotProps} />
        {view.mode === 'line' && !isLandscape && (
          <Hint isCentered>Pinch to zoom, drag to look back, tap for a cursor.</Hint>
        )}
      </Column>
    </View>
  );
}

/** A plot with its controls. Traces are chosen from `items` and reported to `onChangeTraces` as ids. */
export function PlotPanel({ items, onChangeTraces, ...plotProps }) {
  const picker = useDisclosure();
  const itemIds = plotProps.displays.map(({ item }) => item.id);

  return (
    <>
      {itemIds.length > 0 ? (
        <PlotLayout
          onAdd={picker.open}
          onRemove={(itemId) => onChangeTraces(itemIds.filter((id) => id !== itemId))}
          {...plotProps}
        />
      ) : (
        <EmptyState
          icon="chart-line"
          title="Nothing to plot yet"
          message="Add up to four traces here, or hold any gauge on the Dashboard."
          action={{ title: 'Add a trace', onPress: picker.open }}
        />
      )}
      {picker.isOpen && (
        <ItemPickerSheet
          title="Add a trace"
          items={items}
          usedItemIds={itemIds}
          onSelect={(itemId) => onChangeTraces([...itemIds, itemId])}
          onClose={picker.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  layout: { gap: GAP },
  landscape: { flexDirection: 'row', alignItems: 'flex-start' },
});
