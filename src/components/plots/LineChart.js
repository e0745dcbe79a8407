import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Line } from 'react-native-svg';
import { TRACE_TONES } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { buildTraceFrame, getReadingAt } from '../../services/plots/plotFrame';
import { clamp } from '../../utils/math';
import { computeFraction } from '../../utils/scales';
import { getTimeInWindow } from '../../utils/series';
import { convertFromBase } from '../../utils/units';
import { AppText } from '../common/AppText';
import { ChartFrame, getPlotArea, PLOT_AREA_OFFSET } from './ChartFrame';
import { ChartGrid } from './ChartGrid';
import { TraceLayer } from './TraceLayer';
import { usePlotFrames } from './usePlotFrames';

const CURSOR_LABEL_WIDTH = 64;
const CURSOR_PRESS_MS = 250;
const PAN_THRESHOLD = 10;

function createChartGesture({ source, width, setCursorFraction }) {
  const getFraction = (x) => clamp(x / width, 0, 1);
  const moveCursor = ({ x }) => setCursorFraction(getFraction(x));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX }) =>
      source.transform({ scale: scaleChange, focalFraction: getFraction(focalX) }),
    );
  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-2 * PAN_THRESHOLD, 2 * PAN_THRESHOLD])
    .onChange(({ changeX }) => source.transform({ panFraction: changeX / width }));
  const cursorDrag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activateAfterLongPress(CURSOR_PRESS_MS)
    .onStart(moveCursor)
    .onUpdate(moveCursor);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(PAN_THRESHOLD)
    .onStart(({ x }) => setCursorFraction((current) => (current === null ? getFraction(x) : null)));
  return Gesture.Race(pinch, pan, cursorDrag, tap);
}

function LineChartPicture({ source, displays, view: { cursorFraction, axisIndex }, area }) {
  const palette = usePalette();
  usePlotFrames(source);
  const window = source.getWindow();
  const frames = displays.map((display) =>
    buildTraceFrame(source.getSeries(display.item.id), display, { window, ...area }),
  );
  const { ticks } = frames[axisIndex].axis;
  const formatTimeAt = (fraction) => source.formatTime(getTimeInWindow(window, fraction));
  const hasCursor = cursorFraction !== null;
  const cursorX = cursorFraction * area.width;

  function renderCursorPoint({ item, unit }, index) {
    const { value } = getReadingAt(
      source.getSeries(item.id),
      getTimeInWindow(window, cursorFraction),
    );
    if (value === undefined) return null;
    const y = (1 - computeFraction(convertFromBase(value, unit), frames[index].axis)) * area.height;
    return (
      <Circle
        key={item.id}
        cx={cursorX}
        cy={y}
        r={4.5}
        fill={palette.tones[TRACE_TONES[index]].color}
        stroke={palette.card}
        strokeWidth={2}
      />
    );
  }

  return (
    <ChartFrame
      area={area}
      ticks={ticks}
      tone={TRACE_TONES[axisIndex]}
      timeLabels={[0, 1 / 3, 2 / 3, 1].map(formatTimeAt)}
    >
      <View style={area}>
        <ChartGrid {...area} rowCount={ticks.length - 1} />
        <TraceLayer {...area} frames={frames} filledIndex={axisIndex}>
          {hasCursor && (
            <Line
              x1={cursorX}
              x2={cursorX}
              y1={0}
              y2={area.height}
              stroke={palette.secondaryText}
            />
          )}
          {hasCursor && displays.map(renderCursorPoint)}
        </TraceLayer>
        {hasCursor && (
          <AppText
            testID="cursor-time"
            variant="caption"
            isCentered
            allowFontScaling={false}
            style={[
              styles.cursorLabel,
              { left: Math.min(cursorX, area.width - 16) - CURSOR_LABEL_WIDTH / 2 },
            ]}
          >
            {formatTimeAt(cursorFraction)}
          </AppText>
        )}
      </View>
    </ChartFrame>
  );
}

/** The gesture layer is a sibling of the picture, so drawing a frame does not reattach its handlers. */
export function LineChart({ size, ...props }) {
  const { source } = props;
  const { setCursorFraction } = props.view;
  const area = getPlotArea(size);
  const { width } = area;
  const gesture = useMemo(
    () => createChartGesture({ source, width, setCursorFraction }),
    [source, width, setCursorFraction],
  );
  return (
    <View>
      <LineChartPicture area={area} {...props} />
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label="Line plot" style={[styles.gestureLayer, area]} />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  gestureLayer: { position: 'absolute', ...PLOT_AREA_OFFSET },
  cursorLabel: { position: 'absolute', top: -20, width: CURSOR_LABEL_WIDTH },
});
