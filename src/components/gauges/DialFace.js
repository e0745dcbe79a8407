import { memo } from 'react';
import { Path, Svg, Text } from 'react-native-svg';
import { usePalette } from '../../contexts/PaletteContext';
import { listIndexes } from '../../utils/collections';
import { listTickLabels } from '../../utils/gaugeLabels';
import { computeFraction } from '../../utils/scales';
import {
  buildArcPath,
  buildTickPath,
  DIAL_HEIGHT_RATIO,
  getAngle,
  getDialGeometry,
  getPolarPoint,
} from './dialGeometry';

const MIN_LARGE_SIZE = 180;
const DIAMETER_PER_LABEL_CHARACTER = 8;

/** Lists the `[startFraction, endFraction]` of each part of the axis that is past an alarm limit. */
function listAlarmZones({ alarmLimits: { low, high }, axis }) {
  return [
    low !== null && [0, computeFraction(low, axis)],
    high !== null && [computeFraction(high, axis), 1],
  ].filter(Boolean);
}

/** The static part of an analog gauge. Any change redraws a whole SVG, so nothing here is live. */
export const DialFace = memo(function DialFace({ display, size }) {
  const palette = usePalette();
  const geometry = getDialGeometry(size);
  const { center, strokeWidth } = geometry;
  const isLarge = size >= MIN_LARGE_SIZE;
  const labels = listTickLabels(display, size / DIAMETER_PER_LABEL_CHARACTER);
  const fontSize = isLarge ? 13 : 10;
  const tickRadius = center - strokeWidth - 3;
  const intervalCount = display.axis.ticks.length - 1;
  const minorCount = intervalCount * (intervalCount > 5 ? 2 : 4);
  const minorAngles = listIndexes(minorCount + 1).map((index) => getAngle(index / minorCount));
  const majorAngles = labels.map(({ fraction }) => getAngle(fraction));
  const arc = { fill: 'none', strokeWidth, strokeLinecap: 'round' };

  return (
    <Svg aria-hidden width={size} height={size * DIAL_HEIGHT_RATIO}>
      <Path {...arc} d={buildArcPath(geometry, getAngle(0), getAngle(1))} stroke={palette.track} />
      {listAlarmZones(display).map(([start, end]) => (
        <Path
          key={`${start}-${end}`}
          {...arc}
          d={buildArcPath(geometry, getAngle(start), getAngle(end))}
          stroke={palette.tones.error.color}
          strokeOpacity={0.42}
        />
      ))}
      <Path
        d={buildTickPath(center, tickRadius, 3, minorAngles)}
        stroke={palette.secondaryText}
        strokeOpacity={0.4}
      />
      <Path
        d={buildTickPath(center, tickRadius, isLarge ? 6 : 4, majorAngles)}
        stroke={palette.secondaryText}
        strokeWidth={1.5}
      />
      {labels.map(({ fraction, text }) => {
        const labelRadius = tickRadius - fontSize * (0.75 + 0.25 * Math.max(2, text.length));
        const { x, y } = getPolarPoint(center, labelRadius, getAngle(fraction));
        return (
          <Text
            key={fraction}
            x={x}
            y={y + fontSize * 0.35}
            fontSize={fontSize}
            fill={palette.secondaryText}
            textAnchor="middle"
          >
            {text}
          </Text>
        );
      })}
    </Svg>
  );
});
