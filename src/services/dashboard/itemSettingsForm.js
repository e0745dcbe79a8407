import { formatSignificant } from '../../utils/formatting';
import { InputError, parseFields } from '../../utils/InputError';
import { convertAlarmLimits, MAX_RATE_HZ, MIN_RATE_HZ } from '../../utils/itemDisplay';
import { parseNumber, parseOptionalNumber } from '../../utils/parseNumber';
import { getUnit } from '../../utils/units';

const EMPTY_LIMIT_FIELD = { text: '', limit: null };

/**
 * Returns the fields `{ low, high }` that display `alarmLimits` in `unit`. A field keeps its exact
 * `limit` until its text is edited, so that changing the unit never moves the physical limit.
 */
function createLimitFields(alarmLimits, unit) {
  const fields = { low: EMPTY_LIMIT_FIELD, high: EMPTY_LIMIT_FIELD };
  for (const limit of alarmLimits) {
    const { low, high } = convertAlarmLimits([limit], unit);
    const digitCount = limit.unitId === unit.id ? 10 : 4;
    fields[high === null ? 'low' : 'high'] = {
      text: formatSignificant(high ?? low, digitCount),
      limit,
    };
  }
  return fields;
}

export function createItemSettingsForm({ config, unit, scaleExponent }) {
  const { alarmLimits, rateHz, ...choices } = config;
  return {
    ...choices,
    scaleExponent,
    rateText: String(rateHz),
    ...createLimitFields(alarmLimits, unit),
  };
}

function parseLimit({ text, limit }, side, unit) {
  if (limit) return limit;
  const value = parseOptionalNumber(text);
  if (value !== null && value <= 0 && unit.isReciprocal)
    throw new InputError('Enter a number above 0.');
  return value === null ? null : { side, value, unitId: unit.id };
}

/** Returns `{ config, errors, isValid }`. `config` omits the invalid fields. */
export function parseItemSettingsForm({ rateText, low, high, ...choices }, unit) {
  const { values, errors, isValid } = parseFields({
    rateHz: () => parseNumber(rateText, { min: MIN_RATE_HZ, max: MAX_RATE_HZ }),
    low: () => parseLimit(low, 'low', unit),
    high(parsed) {
      const limit = parseLimit(high, 'high', unit);
      if (!limit || !parsed.low) return limit;
      const converted = convertAlarmLimits([parsed.low, limit], unit);
      if (converted.high <= converted.low)
        throw new InputError('“Above” must be higher than “Below”.');
      return limit;
    },
  });
  const alarmLimits = [values.low, values.high].filter(Boolean);
  const config = { ...choices, alarmLimits, ...(values.rateHz && { rateHz: values.rateHz }) };
  return { config, limits: { low: values.low, high: values.high }, errors, isValid };
}

/** Switches the form from `unit` to another. Text that is not a valid limit stays as typed. */
export function changeFormUnit(form, unit, unitId) {
  const { config, errors } = parseItemSettingsForm(form, unit);
  const fields = createLimitFields(config.alarmLimits, getUnit(unitId));
  return {
    ...form,
    unitId,
    low: errors.low ? form.low : fields.low,
    high: errors.high ? form.high : fields.high,
  };
}
