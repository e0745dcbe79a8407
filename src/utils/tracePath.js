import { findPointIndex } from './series';
import { convertFromBase } from './units';

/** Path coordinates are integers, which convert to text faster than fractions do. */
export const PATH_UNITS_PER_PIXEL = 4;

/**
 * Reduces a window of a series to the minimum and maximum of each pixel column, so that no peak is
 * lost. Returns `{ indexes, gapFlags, min, max }`: the kept points, including one on each side of
 * the window, and whether a gap precedes each.
 */
export function decimateSeries(series, { startMs, endMs }, columnCount) {
  const { timestampsMs, values, gapFlags } = series;
  const columnMs = (endMs - startMs) / columnCount;
  const firstIndex = findPointIndex(series, startMs);
  const afterIndex = findPointIndex(series, endMs + 0.001);
  const isConnected = (index) => index > 0 && index < series.length && !gapFlags[index];
  const endIndex = isConnected(afterIndex) ? afterIndex + 1 : afterIndex;
  const result = { indexes: [], gapFlags: [], min: Infinity, max: -Infinity };

  let index = isConnected(firstIndex) ? firstIndex - 1 : firstIndex;
  while (index < endIndex) {
    // Columns are aligned to absolute time, so a scrolling trace keeps its shape.
    const columnEndMs = (Math.floor(timestampsMs[index] / columnMs) + 1) * columnMs;
    const followsGap = gapFlags[index] === 1 || result.indexes.length === 0;
    let minIndex = index;
    let maxIndex = index;
    let min = values[index];
    let max = min;
    for (
      index++;
      index < endIndex && timestampsMs[index] < columnEndMs && !gapFlags[index];
      index++
    ) {
      const value = values[index];
      if (value < min) {
        min = value;
        minIndex = index;
      } else if (value > max) {
        max = value;
        maxIndex = index;
      }
    }
    result.indexes.push(Math.min(minIndex, maxIndex));
    result.gapFlags.push(followsGap);
    if (minIndex !== maxIndex) {
      result.indexes.push(Math.max(minIndex, maxIndex));
      result.gapFlags.push(false);
    }
    result.min = Math.min(result.min, min);
    result.max = Math.max(result.max, max);
  }
  return result;
}

/** Returns the SVG paths `{ line, area }` of a decimated series, on an `axis` in `unit`. */
export function buildTracePaths(
  series,
  { indexes, gapFlags },
  { window, axis, unit, width, height },
) {
  const { timestampsMs, values } = series;
  const pixelsPerMs = width / (window.endMs - window.startMs);
  const pixelsPerUnit = height / (axis.max - axis.min);
  const bottomY = height * PATH_UNITS_PER_PIXEL;
  const segments = [];
  let segment;

  indexes.forEach((pointIndex, index) => {
    const x = Math.round(
      (timestampsMs[pointIndex] - window.startMs) * pixelsPerMs * PATH_UNITS_PER_PIXEL,
    );
    // A reciprocal unit turns 0 into Infinity, which is drawn beyond the top edge.
    const offset = (axis.max - convertFromBase(values[pointIndex], unit)) * pixelsPerUnit;
    const y = Math.round(Math.max(offset, -height) * PATH_UNITS_PER_PIXEL);
    if (gapFlags[index]) {
      segment = { start: `M${x} ${y}`, startX: x, endX: x, lines: '' };
      segments.push(segment);
    }
    segment.lines += `L${x} ${y}`;
    segment.endX = x;
  });

  return {
    line: segments.map(({ start, lines }) => start + lines).join(''),
    area: segments
      .map(({ startX, endX, lines }) => `M${startX} ${bottomY}${lines}L${endX} ${bottomY}Z`)
      .join(''),
  };
}
