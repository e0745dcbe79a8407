import { removeRoundingError } from './math';

export const MISSING_VALUE = '—';

/** Formats with a fixed number of decimals, a typographic minus and no negative zero. */
export function formatNumber(value, decimalCount = 0) {
  if (!Number.isFinite(value)) return MISSING_VALUE;
  const digits = Math.abs(value).toFixed(decimalCount);
  return value < 0 && Number(digits) !== 0 ? `−${digits}` : digits;
}

/** Like `formatNumber`, with a plus sign on positive values. */
export function formatSignedNumber(value, decimalCount) {
  const text = formatNumber(value, decimalCount);
  return Number(text) > 0 ? `+${text}` : text;
}

/** Formats without trailing zeros. */
export function formatSignificant(value, digitCount = 6) {
  const rounded =
    Math.abs(value) >= 10 ** digitCount ? Math.round(value) : Number(value.toPrecision(digitCount));
  return String(rounded).replace('-', '−');
}

export function formatMultiplier(scaleExponent) {
  return `×${removeRoundingError(10 ** scaleExponent)}`;
}

export function appendUnit(text, unitLabel) {
  if (text === MISSING_VALUE || !unitLabel) return text;
  return unitLabel === '°' ? `${text}°` : `${text} ${unitLabel}`;
}

export function preventLineBreaks(text) {
  return text.replaceAll(' ', '\u00A0');
}

export function formatRate(rateHz) {
  return preventLineBreaks(`${Number(rateHz.toFixed(1))} Hz`);
}

export function formatInteger(integer) {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats `1 sample` or `7,360 samples`. */
export function formatCount(count, noun) {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats `m:ss` or `h:mm:ss`. */
export function formatDuration(durationMs) {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

export function formatByteCount(byteCount) {
  if (byteCount >= 1e6) return `${(byteCount / 1e6).toFixed(1)} MB`;
  return `${Math.ceil(byteCount / 1e3)} kB`;
}
