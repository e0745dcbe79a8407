import { StyleSheet, View } from 'react-native';
import { Line, Path } from 'react-native-svg';
import { TRACE_TONES } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { buildTraceFrame } from '../../services/plots/plotFrame';
import { DIVISION_COUNT, TRIGGER_DIVISION } from '../../services/plots/scopeTrigger';
import { appendUnit, formatSignificant } from '../../utils/formatting';
import { computeFraction } from '../../utils/scales';
import { Badge } from '../common/Badge';
import { ChartFrame, getPlotArea } from './ChartFrame';
import { ChartGrid } from './ChartGrid';
import { TraceLayer } from './TraceLayer';
import { usePlotFrames } from './usePlotFrames';

export function formatDivision(divisionMs) {
  return divisionMs < 1000 ? `${divisionMs} ms` : `${divisionMs / 1000} s`;
}

export function ScopeChart({ source, displays, view: { scope }, size }) {
  const palette = usePalette();
  usePlotFrames(source);
  const area = getPlotArea(size);
  const { window, isTriggered } = scope.getSweep();
  const frames = window
    ? displays.map((display) =>
        buildTraceFrame(source.getSeries(display.item.id), display, { window, ...area }),
      )
    : [];
  const { axis } = frames[scope.traceIndex] ?? scope.display;
  const tone = TRACE_TONES[scope.traceIndex];
  const { color } = palette.tones[tone];
  const levelY = (1 - computeFraction(scope.level, axis)) * area.height;
  const triggerX = (area.width * TRIGGER_DIVISION) / DIVISION_COUNT;
  const scaleLabels = [
    `${appendUnit(formatSignificant(axis.step), scope.display.unit.label)}/div`,
    `${formatDivision(scope.divisionMs)}/div`,
  ];

  return (
    <ChartFrame area={area} ticks={axis.ticks} tone={tone} timeLabels={scaleLabels}>
      <View style={area}>
        <ChartGrid {...area} rowCount={axis.ticks.length - 1} columnCount={DIVISION_COUNT} />
        <TraceLayer {...area} frames={frames}>
          <Line
            x1={0}
            x2={area.width}
            y1={levelY}
            y2={levelY}
            stroke={color}
            strokeDasharray={[5, 4]}
          />
          <Path
            d={`M${area.width} ${levelY - 6}v12l-9 -6zM${triggerX - 6} 0h12l-6 9z`}
            fill={color}
          />
        </TraceLayer>
        <View style={styles.status}>
          <Badge
            text={isTriggered ? 'Triggered' : 'Waiting for trigger'}
            tone={isTriggered ? 'success' : 'warning'}
          />
        </View>
      </View>
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  status: { position: 'absolute', top: -26, right: 0 },
});
