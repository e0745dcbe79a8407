import { appendUnit, formatSignificant } from '../../utils/formatting';
import { InputError, parseFields } from '../../utils/InputError';
import { computeMean } from '../../utils/math';
import { parseNumber } from '../../utils/parseNumber';
import { convertToBase, getUnit } from '../../utils/units';

const KM_PER_MILE = 1.609344;

/** Builds a timer config, in base units, from values in `unit`. */
function createValueConfig({
  itemId,
  unit,
  start,
  stop,
  direction = start < stop ? 'rising' : 'falling',
  name,
}) {
  const oppositeDirection = direction === 'rising' ? 'falling' : 'rising';
  return {
    name: name ?? appendUnit(`${formatSignificant(start)}–${formatSignificant(stop)}`, unit.label),
    itemId,
    startValue: convertToBase(start, unit),
    stopValue: convertToBase(stop, unit),
    direction: unit.isReciprocal ? oppositeDirection : direction,
  };
}

function createSpeedConfig(unitId, start, stop) {
  return createValueConfig({ itemId: 'vehicleSpeed', unit: getUnit(unitId), start, stop });
}

function createDistanceConfig(name, miles) {
  return {
    name,
    itemId: 'vehicleSpeed',
    startValue: 0,
    direction: 'rising',
    stopDistanceKm: miles * KM_PER_MILE,
  };
}

export const TIMER_PRESETS = {
  zeroToSixty: createSpeedConfig('mph', 0, 60),
  zeroToHundred: createSpeedConfig('kmh', 0, 100),
  sixtyToZero: createSpeedConfig('mph', 60, 0),
  boostSpool: createValueConfig({
    name: 'Boost spool',
    itemId: 'boost',
    unit: getUnit('psi'),
    start: 5,
    stop: 20,
  }),
  eighthMile: createDistanceConfig('1/8 mile', 1 / 8),
  quarterMile: createDistanceConfig('1/4 mile', 1 / 4),
};

export const DEFAULT_TIMER_CONFIGS = { 1: TIMER_PRESETS.zeroToSixty, 2: TIMER_PRESETS.boostSpool };

/** Returns `{ config, errors }`; `config` is null while a field is invalid. */
export function parseTimerForm({ startText, stopText, direction }, { item, unit }) {
  const limits = unit.isReciprocal ? { min: 0.1 } : {};
  const { values, errors, isValid } = parseFields({
    start: () => parseNumber(startText, limits),
    stop({ start }) {
      const stop = parseNumber(stopText, limits);
      if (stop === start) throw new InputError('The stop value must differ from the start value.');
      return stop;
    },
  });
  return {
    errors,
    config: isValid ? createValueConfig({ itemId: item.id, unit, direction, ...values }) : null,
  };
}

/** Selects the runs that are comparable with `config`, and computes their records. */
export function summarizeRuns(allRuns, config) {
  const keys = ['itemId', 'startValue', 'stopValue', 'stopDistanceKm'];
  const runs = allRuns.filter((run) => keys.every((key) => run[key] === config[key]));
  const timesMs = runs.map(({ elapsedMs }) => elapsedMs);
  const minMs = Math.min(...timesMs);
  return {
    lastMs: timesMs[0],
    minMs,
    averageMs: computeMean(timesMs),
    maxMs: Math.max(...timesMs),
    bestRunId: runs.length > 1 ? runs[timesMs.indexOf(minMs)].id : null,
  };
}
