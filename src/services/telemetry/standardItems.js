import definitions from '../../constants/standardItems.json';
import { compileLazily } from '../obd/formula';

function isSupportBitSet({ supportBit }, data) {
  return supportBit === undefined || ((data[0] >> supportBit) & 1) === 1;
}

function createStandardItem(definition) {
  const evaluate = compileLazily(definition.formula);
  return {
    ...definition,
    source: 'obd',
    pid: definition.request.slice(2),
    /** Returns the value in base units, or NaN when `data` does not hold this signal. */
    decode(data) {
      const value = isSupportBitSet(definition, data) ? evaluate(data) : NaN;
      return value === definition.unusedValue ? NaN : value;
    },
  };
}

/** The numeric signals of SAE J1979 Mode 01. */
export const STANDARD_ITEMS = definitions.map(createStandardItem);

/** Tells whether an ECU that replied to the item's PID with `data` has this signal. */
export function isSignalPresent(item, data) {
  return item.isOptional ? Number.isFinite(item.decode(data)) : isSupportBitSet(item, data);
}

/** Decodes every signal of one PID into `[{ itemId, value }]`. */
export function decodePid(pid, data, scaleFactors = {}) {
  return STANDARD_ITEMS.filter((item) => item.pid === pid)
    .map((item) => ({
      itemId: item.id,
      value: item.decode(data) * (scaleFactors[item.rescale] ?? 1),
    }))
    .filter(({ value }) => Number.isFinite(value));
}
