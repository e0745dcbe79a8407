import { appendUnit, formatNumber } from './formatting';
import { clamp } from './math';
import { computeAutoExponent, computeGaugeAxis } from './scales';
import { convertFromBase, convertUnit, getDefaultUnit, getUnit } from './units';

export const MIN_RATE_HZ = 0.1;
export const MAX_RATE_HZ = 50;

/** A gauge extends this share of its range beyond an alarm limit that lies outside the range. */
const ALARM_HEADROOM = 0.1;

function selectUnit(item, unitId, unitSystem) {
  if (item.unitLabel !== undefined) return { ...getUnit(item.baseUnit), label: item.unitLabel };
  const preferredId = unitId ?? item.units?.[unitSystem === 'metric' ? 'metric' : 'us'];
  return preferredId ? getUnit(preferredId) : getDefaultUnit(item.baseUnit, unitSystem);
}

function convertRange(item, unit) {
  // The reciprocal of a range that starts at 0 is unbounded, so it ends at a tenth of the maximum.
  if (unit.isReciprocal) return [0, convertFromBase(item.max / 10, unit)];
  return [convertFromBase(item.min, unit), convertFromBase(item.max, unit)];
}

/** Converts stored limits to `{ low, high }` in `unit`. A reciprocal unit swaps their sides. */
export function convertAlarmLimits(alarmLimits, unit) {
  const converted = { low: null, high: null };
  for (const { side, value, unitId } of alarmLimits) {
    const typedUnit = getUnit(unitId);
    const oppositeSide = side === 'high' ? 'low' : 'high';
    const displaySide = typedUnit.isReciprocal === unit.isReciprocal ? side : oppositeSide;
    converted[displaySide] = convertUnit(value, typedUnit, unit);
  }
  return converted;
}

function computeAxis([min, max], { low, high }) {
  const headroom = (max - min) * ALARM_HEADROOM;
  const limits = [low, high].filter(Number.isFinite);
  return computeGaugeAxis(
    Math.min(min, ...limits.filter((limit) => limit < min).map((limit) => limit - headroom)),
    Math.max(max, ...limits.filter((limit) => limit > max).map((limit) => limit + headroom)),
  );
}

/** Shows three significant digits at full scale, but none finer than the item's resolution. */
function computeDecimalCount(item, unit, [min, max]) {
  const fullScale = Math.max(Math.abs(min), Math.abs(max));
  const rangeDecimals = (item.significantDigits ?? 3) - 1 - Math.floor(Math.log10(fullScale));
  const step = unit.isReciprocal ? 0 : item.resolution * unit.factor;
  const resolutionDecimals = Math.ceil(-Math.log10(step));
  return clamp(Math.min(rangeDecimals, resolutionDecimals), 0, 8);
}

/**
 * Combines an item with its stored settings into all that is needed to display it:
 * `{ item, config, unit, axis, alarmLimits, scaleExponent, decimalCount }`.
 */
export function buildItemDisplay(item, storedConfig, unitSystem) {
  const config = {
    unitId: null,
    rateHz: item.rateHz,
    gaugeStyle: 'digital',
    scaleMode: 'auto',
    scaleExponent: 0,
    alarmLimits: [],
    isSoundEnabled: true,
    ...storedConfig,
  };
  const unit = selectUnit(item, config.unitId, unitSystem);
  const range = convertRange(item, unit);
  const alarmLimits = convertAlarmLimits(config.alarmLimits, unit);
  const axis = computeAxis(range, alarmLimits);
  const autoExponent = computeAutoExponent(Math.max(Math.abs(axis.min), Math.abs(axis.max)));
  return {
    item,
    config,
    unit,
    axis,
    alarmLimits,
    scaleExponent: config.scaleMode === 'manual' ? config.scaleExponent : autoExponent,
    decimalCount: computeDecimalCount(item, unit, range),
  };
}

/** Formats a base value in the display unit, without the unit label. Null becomes a dash. */
export function formatValue(baseValue, { unit, decimalCount }) {
  return formatNumber(convertFromBase(baseValue ?? NaN, unit), decimalCount);
}

export function formatValueWithUnit(baseValue, display) {
  return appendUnit(formatValue(baseValue, display), display.unit.label);
}

/** Formats the end of the display's axis that has more characters. */
export function formatLongestValue({ axis, decimalCount }) {
  const minText = formatNumber(axis.min, decimalCount);
  const maxText = formatNumber(axis.max, decimalCount);
  return minText.length > maxText.length ? minText : maxText;
}

/** Formats a reading of the sample bus: its value, or the word that replaces it. */
export function formatReading(reading, display) {
  return reading.text ?? formatValue(reading.value, display);
}
