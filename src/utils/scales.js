import { listIndexes } from './collections';
import { clamp, removeRoundingError } from './math';

export const MIN_SCALE_EXPONENT = -3;
export const MAX_SCALE_EXPONENT = 6;

/** A converted range may exceed its last tick by this share of a step: 302 °F ends at 300. */
const CONVERSION_TOLERANCE = 0.25;

/** Returns the smallest step of 1, 2 or 5 times a power of ten that is at least `minStep`. */
function roundUpToStep(minStep) {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return removeRoundingError(
    magnitude * [1, 2, 5, 10].find((factor) => factor * magnitude >= minStep),
  );
}

function buildAxis(min, max, step, tolerance) {
  const firstIndex = Math.floor(min / step + tolerance);
  const lastIndex = Math.max(Math.ceil(max / step - tolerance), firstIndex + 1);
  const ticks = listIndexes(lastIndex - firstIndex + 1).map((index) =>
    removeRoundingError((firstIndex + index) * step),
  );
  return { min: ticks[0], max: ticks.at(-1), step, ticks };
}

/** Returns round ticks for a gauge's nominal range. */
export function computeGaugeAxis(min, max) {
  return buildAxis(min, max, roundUpToStep((max - min) / 8.2), CONVERSION_TOLERANCE);
}

/** Returns round ticks that contain `min` and `max`. */
export function computeChartAxis(min, max, intervalCount = 5) {
  const span = max - min || Math.abs(max) / 10 || 1;
  const padding = min === max ? span / 2 : 0;
  return buildAxis(min - padding, max + padding, roundUpToStep(span / intervalCount), 0);
}

export function computeAutoExponent(maxAbsoluteValue) {
  if (maxAbsoluteValue === 0) return 0;
  const exponent = Math.floor(Math.log10(maxAbsoluteValue)) - 1;
  return clamp(exponent, MIN_SCALE_EXPONENT, MAX_SCALE_EXPONENT);
}

/** Returns the position of `value` on an axis, from 0 to 1. */
export function computeFraction(value, { min, max }) {
  return clamp((value - min) / (max - min), 0, 1);
}
