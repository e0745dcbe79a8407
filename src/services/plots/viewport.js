import { clamp } from '../../utils/math';

export const MAX_TRACE_COUNT = 4;
const MIN_SPAN_MS = 1000;

/**
 * Zooms a viewport `{ endMs, spanMs }` by `scale` around `focalFraction` of its width, and moves
 * its content right by `panFraction` of its width. The result stays within `bounds`.
 */
export function transformViewport(
  { endMs, spanMs },
  { scale = 1, focalFraction = 1, panFraction = 0 },
  bounds,
) {
  const nextSpanMs = clamp(
    spanMs / scale,
    MIN_SPAN_MS,
    Math.max(MIN_SPAN_MS, bounds.endMs - bounds.startMs),
  );
  const nextEndMs = endMs - (spanMs - nextSpanMs) * (1 - focalFraction) - panFraction * nextSpanMs;
  const minEndMs = Math.min(endMs, bounds.startMs + nextSpanMs);
  return { spanMs: nextSpanMs, endMs: clamp(nextEndMs, minEndMs, bounds.endMs) };
}
