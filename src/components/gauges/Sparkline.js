import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { usePalette } from '../../contexts/PaletteContext';
import { useServices } from '../../contexts/ServicesContext';
import { useLiveValue } from '../../hooks/useLiveValue';
import { getDisplayRange } from '../../services/plots/plotFrame';
import { buildTracePaths, decimateSeries } from '../../utils/tracePath';
import { TracePath } from '../plots/TracePath';

const WINDOW_MS = 30000;
const REFRESH_INTERVAL_MS = 500;
const HEIGHT = 22;
/** The smallest vertical span as a share of the item's range, so that noise stays flat. */
const MIN_SPAN_RATIO = 0.05;

/** The last 30 seconds of an item. */
export function Sparkline({ display: { item, unit, axis: gaugeAxis }, width, tone }) {
  const { history, platform } = useServices();
  const path = useLiveValue(() => {
    const series = history.getSeries(item.id);
    const endMs = platform.clock.getMonotonicMs();
    const window = {
      startMs: Math.min(Math.max(endMs - WINDOW_MS, series.timestampsMs[0]), endMs - 1),
      endMs,
    };
    const points = decimateSeries(series, window, width / 3);
    const [min, max] = getDisplayRange(points, unit) ?? [0, 0];
    const middle = (min + max) / 2;
    const halfSpan = 0.6 * Math.max(max - min, (gaugeAxis.max - gaugeAxis.min) * MIN_SPAN_RATIO);
    const axis = { min: middle - halfSpan, max: middle + halfSpan };
    return buildTracePaths(series, points, { window, axis, unit, width, height: HEIGHT }).line;
  }, REFRESH_INTERVAL_MS);

  // The SVG is out of the layout flow, so a new path does not lay out the views around it.
  return (
    <View aria-hidden style={{ width, height: HEIGHT }}>
      <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <TracePath d={path} stroke={usePalette().tones[tone].color} />
      </Svg>
    </View>
  );
}
