import { Circle, Line, Svg, Text } from 'react-native-svg';
import { usePalette } from '../../contexts/PaletteContext';
import { useLayout } from '../../hooks/useLayout';

const HEIGHT = 104;
const MARGIN = 7;
const LABEL_HEIGHT = 16;
/** The forecast takes at most this many times the width of the snapshots, which stay readable. */
const MAX_FORECAST_RATIO = 3;

function createScale(values, startPixel, endPixel) {
  const min = Math.min(...values);
  const span = Math.max(...values) - min || 1;
  return (value) => startPixel + ((value - min) / span) * (endPixel - startPixel);
}

/** A test's snapshots with its limit and, when there is a prediction, the fitted line. */
export function TrendChart({ points, prediction, limit, limitText }) {
  const { tones, card } = usePalette();
  const width = useLayout().cardContentWidth;
  const firstMs = points[0].x;
  const lastMs = points.at(-1).x;
  const endMs = prediction
    ? Math.min(prediction.failAt, lastMs + (lastMs - firstMs) * MAX_FORECAST_RATIO)
    : lastMs;
  const getFittedValue = (timeMs) => prediction.startValue + prediction.slope * (timeMs - firstMs);
  const fittedValues = prediction ? [firstMs, endMs].map(getFittedValue) : [];
  const getX = createScale([firstMs, endMs], MARGIN, width - MARGIN);
  const getY = createScale(
    [...points.map(({ y }) => y), ...fittedValues, limit],
    HEIGHT - MARGIN,
    LABEL_HEIGHT + 2,
  );
  const getSegment = (fromMs, toMs) => ({
    x1: getX(fromMs),
    y1: getY(getFittedValue(fromMs)),
    x2: getX(toMs),
    y2: getY(getFittedValue(toMs)),
  });

  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      <Line
        x1={0}
        x2={width}
        y1={getY(limit)}
        y2={getY(limit)}
        stroke={tones.error.color}
        strokeDasharray={[4, 4]}
      />
      <Text x={0} y={getY(limit) - 5} fontSize={11} fill={tones.error.text}>
        {limitText}
      </Text>
      {prediction && (
        <Line {...getSegment(firstMs, lastMs)} stroke={tones.accent.color} strokeWidth={2} />
      )}
      {prediction && (
        <Line
          {...getSegment(lastMs, endMs)}
          stroke={tones.warning.color}
          strokeWidth={2}
          strokeDasharray={[5, 5]}
        />
      )}
      {points.map(({ x, y }, index) => (
        <Circle key={index} cx={getX(x)} cy={getY(y)} r={4} fill={tones.accent.color} />
      ))}
      {endMs === prediction?.failAt && (
        <Circle
          cx={getX(endMs)}
          cy={getY(limit)}
          r={5}
          fill={card}
          stroke={tones.warning.color}
          strokeWidth={2.5}
        />
      )}
    </Svg>
  );
}
