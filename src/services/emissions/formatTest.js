import { appendUnit, formatSignificant } from '../../utils/formatting';
import { convertUnit, getDefaultUnit, getUnit } from '../../utils/units';

/** Formats a value or limit of a Mode 06 test in the user's units, as `{ number, unitLabel }`. */
export function formatTestNumber(value, { unitId }, unitSystem) {
  const unit = getDefaultUnit(unitId, unitSystem);
  return {
    number: formatSignificant(convertUnit(value, getUnit(unitId), unit), 4),
    unitLabel: unit.label,
  };
}

/** Formats a test's value and limits, such as `0.71 g/s · limits 0 to 0.9`. */
export function formatTestResult(test, unitSystem) {
  const formatLimit = (limit) => formatTestNumber(limit, test, unitSystem).number;
  const { number, unitLabel } = formatTestNumber(test.value, test, unitSystem);
  const valueText = appendUnit(number, unitLabel);
  if (test.min === null) return `${valueText} · at most ${formatLimit(test.max)}`;
  if (test.max === null) return `${valueText} · at least ${formatLimit(test.min)}`;
  return `${valueText} · limits ${formatLimit(test.min)} to ${formatLimit(test.max)}`;
}
