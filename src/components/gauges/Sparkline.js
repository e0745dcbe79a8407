import { Path, Svg } from 'react-native-svg';
import { usePalette } from '../../contexts/PaletteContext';
import { useServices } from '../../contexts/ServicesContext';
import { useLiveValue } from '../../hooks/useLiveValue';
import { buildTracePaths, decimateSeries } from '../../utils/tracePath';

const WINDOW_MS = 30000;
const REFRESH_INTERVAL_MS = 500;
const HEIGHT = 22;
/** The smallest vertical span as a share of the item's range, so that noise stays flat. */
const MIN_SPAN_RATIO = 0.05;

/** The last 30 seconds of an item. */
export function Sparkline({ display: { item, unit }, width, tone }) {
  const { history, platform } = useServices();
  const path = useLiveValue(() => {
    const series = history.getSeries(item.id);
    const endMs = platform.clock.getMonotonicMs();
    const window = {
      startMs: Math.min(Math.max(endMs - WINDOW_MS, series.timestampsMs[0]), endMs - 1),
      endMs,
    };
    const points = decimateSeries(series, window, width / 3);
    const middle = (points.min + points.max) / 2;
    const halfSpan =
      Math.max(points.max - points.min, (item.max - item.min) * MIN_SPAN_RATIO) *
      (unit.isReciprocal ? -0.6 : 0.6);
    const axis = { min: middle - halfSpan, max: middle + halfSpan };
    return buildTracePaths(series, points, { window, axis, width, height: HEIGHT }).line;
  }, REFRESH_INTERVAL_MS);

  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      <Path
        d={path}
        fill="none"
        stroke={usePalette().tones[tone].color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
