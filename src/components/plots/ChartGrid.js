import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { usePalette } from '../../contexts/PaletteContext';
import { listIndexes } from '../../utils/collections';

function listOffsets(intervalCount, length) {
  return intervalCount > 0
    ? listIndexes(intervalCount + 1).map((index) => 0.5 + ((length - 1) * index) / intervalCount)
    : [];
}

/** Dashed horizontal lines or, with `columnCount`, the solid graticule of a scope. */
export const ChartGrid = memo(function ChartGrid({ width, height, rowCount, columnCount = 0 }) {
  const rows = listOffsets(rowCount, height).map((y) => `M0 ${y}H${width}`);
  const columns = listOffsets(columnCount, width).map((x) => `M${x} 0V${height}`);
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path
        d={[...rows, ...columns].join('')}
        stroke={usePalette().track}
        strokeDasharray={columnCount ? undefined : [3, 4]}
      />
    </Svg>
  );
});
