import { removeRoundingError } from '../../utils/math';
import { convertFromBase, getUnit } from '../../utils/units';

const REARM_SHARE_OF_LIMIT = 0.05;
const REARM_SHARE_OF_RANGE = 0.01;

/** Returns the value, in the limit's own unit, inside of which a fired alarm rearms. */
export function computeRearmValue({ side, value, unitId }, item) {
  const range = (item.max - item.min) * getUnit(unitId).factor;
  const margin =
    value === 0 ? range * REARM_SHARE_OF_RANGE : Math.abs(value) * REARM_SHARE_OF_LIMIT;
  return removeRoundingError(side === 'high' ? value - margin : value + margin);
}

/** Watches one limit `{ side, value, unitId }` and calls `onChange(isActive)` when it fires or rearms. */
export function createAlarm({ limit, item, onChange }) {
  const unit = getUnit(limit.unitId);
  const rearmValue = computeRearmValue(limit, item);
  const direction = limit.side === 'high' ? 1 : -1;
  let isActive = false;

  return {
    isActive: () => isActive,
    checkValue(baseValue) {
      const value = removeRoundingError(convertFromBase(baseValue, unit));
      const isPastLimit = direction * (value - limit.value) > 0;
      const isRearmed = direction * (value - rearmValue) < 0;
      if (isActive ? !isRearmed : !isPastLimit) return;
      isActive = !isActive;
      onChange(isActive, baseValue);
    },
  };
}
