import units from '../constants/units.json';

const UNITS_BY_ID = new Map(units.map((unit) => [unit.id, unit]));

const US_UNIT_IDS = {
  degC: 'degF',
  kPa: 'psi',
  kmh: 'mph',
  km: 'mi',
  L: 'usGal',
  LPerH: 'usGalPerH',
  kmPerL: 'usMpg',
  Nm: 'lbFt',
};

/** Display unit by unit system and base unit. An unlisted base unit is displayed as it is. */
const DEFAULT_UNIT_IDS = {
  us: US_UNIT_IDS,
  uk: { kPa: 'psi', kmh: 'mph', km: 'mi', L: 'ukGal', LPerH: 'ukGalPerH', kmPerL: 'ukMpg' },
  metric: { kmPerL: 'LPer100Km' },
};

export function getUnit(unitId) {
  const unit = UNITS_BY_ID.get(unitId);
  if (!unit) throw new RangeError(`Unknown unitId: ${unitId}`);
  return unit;
}

/** Lists the units of one quantity. The first is its base unit. */
export function listUnits(quantity) {
  return units.filter((unit) => unit.quantity === quantity);
}

export function getDefaultUnit(baseUnitId, unitSystem) {
  return getUnit(DEFAULT_UNIT_IDS[unitSystem][baseUnitId] ?? baseUnitId);
}

export function convertFromBase(baseValue, { factor, offset, isReciprocal }) {
  return isReciprocal ? factor / baseValue : baseValue * factor + offset;
}

export function convertToBase(value, { factor, offset, isReciprocal }) {
  return isReciprocal ? factor / value : (value - offset) / factor;
}

export function convertUnit(value, fromUnit, toUnit) {
  return fromUnit.id === toUnit.id
    ? value
    : convertFromBase(convertToBase(value, fromUnit), toUnit);
}
