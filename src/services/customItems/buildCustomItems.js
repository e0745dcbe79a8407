import { isDuramax } from '../../constants/engineProfiles';
import { GM_BUS_BY_PROTOCOL, GM_MODULES } from '../../constants/gmModules';
import {
  convertFromBase,
  convertToBase,
  getDefaultUnit,
  getUnit,
  listUnits,
} from '../../utils/units';
import { PROTOCOLS } from '../adapter/protocols';
import { compileLazily } from '../obd/formula';
import { recognizeUnit } from './recognizeUnit';

const DEFAULT_RATE_HZ = 1;
const FRACTIONAL_STEP_COUNT = 100000;
const GM_MODULES_BY_ALIAS = { ECM: GM_MODULES.engine, TCM: GM_MODULES.transmission };

/** Returns the unit of a formula's result. An unrecognized unit is a plain number. */
const getSourceUnit = (definition) => recognizeUnit(definition.unit) ?? getUnit('count');

/** By convention, GM modules at 24x reply at 64x, and other modules 8 above their identifier. */
function getReceiveFilter(canId) {
  if (/^7(DF|E[0-7])$/.test(canId)) return null;
  return (parseInt(canId, 16) + (canId.startsWith('2') ? 0x400 : 8)).toString(16).toUpperCase();
}

/** Returns the polling properties of a definition on a vehicle, or null if it does not fit its bus. */
function resolveAddress({ header, request }, vehicle) {
  const protocol = PROTOCOLS[vehicle.protocol];
  const gmBus = isDuramax(vehicle) ? GM_BUS_BY_PROTOCOL[vehicle.protocol] : undefined;
  // Class 2 modules answer Mode 22 only when addressed directly, and with a trailing 01.
  const isClass2Read = gmBus === 'class2' && request.startsWith('22');
  const fullRequest = isClass2Read ? request.padEnd(8, '01') : request;
  const gmModule = GM_MODULES_BY_ALIAS[header === '' && isClass2Read ? 'ECM' : header];

  if (gmModule) return gmBus ? { request: fullRequest, ...gmModule[gmBus] } : null;
  if (header === '') {
    const isStandardPid =
      request.startsWith('01') && vehicle.supportedPids.includes(request.slice(2));
    return { request, pid: isStandardPid ? request.slice(2) : undefined };
  }
  const isCanId = header.length === 3;
  if (isCanId !== (protocol.idLength === 3)) return null;
  return { request: fullRequest, header, receiveFilter: isCanId ? getReceiveFilter(header) : null };
}

function describeUnit(definition, sourceUnit) {
  const [{ id: baseUnit }] = listUnits(sourceUnit.quantity);
  const followsUnitSystem = ['us', 'metric'].some(
    (unitSystem) => getDefaultUnit(baseUnit, unitSystem) === sourceUnit,
  );
  const isInteger = !/[./]|VAL|SQRT|LOG|SIN|COS|TAN/i.test(definition.formula);
  return {
    baseUnit,
    min: convertToBase(definition.min, sourceUnit),
    max: convertToBase(definition.max, sourceUnit),
    resolution:
      (isInteger ? 1 : (definition.max - definition.min) / FRACTIONAL_STEP_COUNT) /
      sourceUnit.factor,
    ...(baseUnit === 'count' && { unitLabel: definition.unit }),
    ...(!followsUnitSystem && { units: { metric: sourceUnit.id, us: sourceUnit.id } }),
  };
}

function buildItem(definition, definitionsById, vehicle) {
  const { id, label, name, request, referenceIds } = definition;
  const sourceUnit = getSourceUnit(definition);
  const evaluate = compileLazily(definition.formula);
  const referenceUnits = referenceIds.map((referenceId) =>
    getSourceUnit(definitionsById.get(referenceId) ?? definition),
  );
  // VAL{} gives the other item's value in that item's own unit.
  const decode = (bytes, baseValues = []) =>
    convertToBase(
      evaluate(
        bytes,
        baseValues.map((value, index) => convertFromBase(value, referenceUnits[index])),
      ),
      sourceUnit,
    );
  const source =
    request === ''
      ? { compute: (baseValues) => decode([], baseValues) }
      : vehicle && resolveAddress(definition, vehicle);

  return {
    id,
    label,
    name: name === label ? undefined : name,
    category: 'custom',
    source: request === '' ? 'derived' : 'mfr',
    rateHz: DEFAULT_RATE_HZ,
    significantDigits: 4,
    inputs: referenceIds.map((itemId) => ({ itemId })),
    decode,
    ...describeUnit(definition, sourceUnit),
    ...source,
    isAvailable: Boolean(source),
  };
}

/** Turns stored definitions into catalog items. An item is available only if all its inputs are. */
export function buildCustomItems(definitions, vehicle) {
  const definitionsById = new Map(definitions.map((definition) => [definition.id, definition]));
  const items = definitions.map((definition) => buildItem(definition, definitionsById, vehicle));
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const listBrokenItems = () =>
    items.filter(
      ({ isAvailable, inputs }) =>
        isAvailable && !inputs.every(({ itemId }) => itemsById.get(itemId)?.isAvailable),
    );

  for (
    let brokenItems = listBrokenItems();
    brokenItems.length > 0;
    brokenItems = listBrokenItems()
  ) {
    for (const item of brokenItems) item.isAvailable = false;
  }
  return items;
}
