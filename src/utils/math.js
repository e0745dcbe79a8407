export function clamp(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

export function computeSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values) {
  return computeSum(values) / values.length;
}

/** Removes binary floating-point error, so that 90 °C converts to exactly 194 °F. */
export function removeRoundingError(value) {
  return Number(value.toPrecision(10));
}

/** Interprets the low `bitCount` bits of `value` as a two's complement number. */
export function toSigned(value, bitCount) {
  return (value << (32 - bitCount)) >> (32 - bitCount);
}

/**
 * Fits a least-squares line to `[{ x, y }]`. The line passes through (`meanX`, `meanY`).
 * `slope` is NaN when all x values are equal.
 */
export function fitLine(points) {
  const meanX = computeMean(points.map(({ x }) => x));
  const meanY = computeMean(points.map(({ y }) => y));
  const covariance = computeSum(points.map(({ x, y }) => (x - meanX) * (y - meanY)));
  const variance = computeSum(points.map(({ x }) => (x - meanX) ** 2));
  return { slope: covariance / variance, meanX, meanY };
}
