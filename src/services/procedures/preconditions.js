/** An interlock input that is older than this is unknown. */
export const MAX_INPUT_AGE_MS = 1000;
const SPEED_RATE_HZ = 10;
const INPUT_RATE_HZ = 3;

const OPERATORS = {
  equals: (actual, expected) => actual === expected,
  above: (actual, limit) => actual > limit,
  atLeast: (actual, limit) => actual >= limit,
  below: (actual, limit) => actual < limit,
  between: (actual, [min, max]) => actual >= min && actual <= max,
  oneOf: (actual, values) => values.includes(actual),
};

export const STOPPED = {
  label: 'Truck is stopped',
  itemId: 'vehicleSpeed',
  operator: 'equals',
  value: 0,
  abortMessage: 'The truck moved.',
};

const RANGE = { label: 'In Park or Neutral', abortMessage: 'The lever left Park or Neutral.' };
/** Park/neutral signals in order of preference. `valueNames` label their values for the user. */
const RANGE_SIGNALS = [
  {
    itemId: 'isInDriveGear',
    operator: 'equals',
    value: 0,
    valueNames: { 0: 'P or N', other: 'In gear' },
  },
  {
    itemId: 'transmissionRange',
    operator: 'oneOf',
    value: [1, 4],
    valueNames: { 1: 'Park', 2: 'Reverse', 4: 'Neutral', other: 'In gear' },
  },
];

const EXHAUST_ITEM_GROUPS = [
  ['exhaustTempB1S1', 'exhaustTempB1S2'],
  ['catalystTempB1S1', 'catalystTempB1S2'],
];

/** Lists the truck's exhaust temperature items. Without one it lists an item that stays unknown. */
export function listExhaustItemIds(isAvailable) {
  const availableGroups = EXHAUST_ITEM_GROUPS.map((itemIds) => itemIds.filter(isAvailable));
  return availableGroups.find(({ length }) => length > 0) ?? [EXHAUST_ITEM_GROUPS[0][0]];
}

function listExhaustLimits(maxExhaustTempC, isAvailable) {
  return listExhaustItemIds(isAvailable).map((itemId, index) => ({
    label: `Exhaust ${index + 1} is below {value}`,
    itemId,
    operator: 'below',
    value: maxExhaustTempC,
    abortMessage: 'The exhaust reached its temperature limit.',
  }));
}

/** Lists every precondition of a procedure. One without an `itemId` is confirmed by the user. */
export function listPreconditions({ preconditions, commands }, isAvailable) {
  const rangeSignal = RANGE_SIGNALS.find(({ itemId }) => isAvailable(itemId));
  const exhaustLimits = commands?.maxExhaustTempC
    ? listExhaustLimits(commands.maxExhaustTempC, isAvailable)
    : [];
  return [STOPPED, { ...RANGE, ...rangeSignal }, ...exhaustLimits, ...preconditions];
}

/** Returns `passed`, `failed`, or `unknown` when the input is missing or stale. */
export function checkPrecondition({ label, itemId, operator, value }, { bus, confirmedLabels }) {
  if (!itemId) return confirmedLabels.includes(label) ? 'passed' : 'failed';
  const sample = bus.getFreshSample(itemId, MAX_INPUT_AGE_MS);
  if (!sample) return 'unknown';
  return OPERATORS[operator](sample.value, value) ? 'passed' : 'failed';
}

/** Requests the inputs of `preconditions` ahead of all other items. Returns the unsubscribe functions. */
export function subscribeToInputs(preconditions, bus, onSample) {
  return preconditions
    .filter(({ itemId }) => itemId)
    .map(({ itemId }) =>
      bus.subscribe(itemId, {
        rateHz: itemId === STOPPED.itemId ? SPEED_RATE_HZ : INPUT_RATE_HZ,
        priority: 'interlock',
        onSample,
      }),
    );
}
