import * as z from 'zod/mini';
import definitions from '../../constants/procedures/definitions.json';
import { listIndexes } from '../../utils/collections';
import { formatHex } from '../../utils/hex';
import { InputError } from '../../utils/InputError';
import { isReadRequest } from '../adapter/elm327Client';
import { CYLINDER_PLACEHOLDER, getDefinition, resolveCylinderSteps } from './procedureCatalog';

export const COMMAND_FILE_LIMIT = { maxByteCount: 256 * 1024, name: '256 KB' };
const MAX_REPORTED_PROBLEM_COUNT = 5;
const CYLINDER_COUNT = 8;

/** Control ids 01 to FC: 00 is the stop command, and FD and FE include resets and theft relearn. */
const DEVICE_CONTROL = /^AE(?!00|FD|FE|FF)/;
const CONTROL_LENGTHS = {
  can: { pattern: /^.{4,14}$/, rule: 'must be AE, a control id and up to 5 bytes on CAN' },
  class2: { pattern: /^.{16}$/, rule: 'must be AE, a control id and exactly 6 bytes on Class 2' },
};

function defineInteger(min, max) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.int(error).check(z.gte(min, error), z.lte(max, error));
}

function defineText(pattern, error, normalize) {
  return z.string(error).check(z.overwrite(normalize), z.regex(pattern, error));
}

function defineList(entrySchema, minLength, maxLength) {
  const error = `must be a list of ${minLength === maxLength ? minLength : `${minLength} to ${maxLength}`} entries`;
  return z
    .array(entrySchema, error)
    .check(z.minLength(minLength, error), z.maxLength(maxLength, error));
}

const defineChoice = (values) => z.enum(values, `must be one of ${values.join(', ')}`);
const defineObject = (shape) => z.strictObject(shape, 'must be an object');
const normalizeBytes = (text) =>
  text.replace(/\s/g, '').toUpperCase().replaceAll('{CYLINDER}', CYLINDER_PLACEHOLDER);
const HEX_RULE = 'must be pairs of hex digits, such as "22 19 40"';
const bytesSchema = defineText(/^([\dA-F]{2}|\{cylinder\}){1,64}$/, HEX_RULE, normalizeBytes);

const stepsSchema = defineList(
  defineObject({
    send: z.optional(bytesSchema),
    expect: z.optional(bytesSchema),
    // Speed cannot be read during a request, so its wait is capped just above GM's 5.1 s.
    timeoutMs: z.optional(defineInteger(400, 6500)),
    repeatEveryMs: z.optional(defineInteger(250, 60000)),
    waitMs: z.optional(defineInteger(1, 3600000)),
  }),
  1,
  50,
);

const fileSchema = defineObject({
  format: z.literal('glowplug-commands', 'must be "glowplug-commands"'),
  version: z.literal(1, 'must be 1'),
  source: defineText(
    /^[^]{1,300}$/,
    'must say, in up to 300 characters, where the commands come from',
    (text) => text.trim(),
  ),
  vins: z.optional(
    defineList(
      defineText(/^[A-HJ-NPR-Z\d]{17}$/, 'must be a VIN of 17 characters', normalizeBytes),
      1,
      100,
    ),
  ),
  procedures: defineList(
    defineObject({
      id: defineChoice(definitions.filter(({ module }) => module).map(({ id }) => id)),
      profile: z.pipe(
        defineChoice(['LLY', 'LBZ', 'LMM', 'LLM']),
        z.transform((name) => (name === 'LMM' ? 'LLM' : name)),
      ),
      protocol: defineChoice(Object.keys(CONTROL_LENGTHS)),
      steps: z.optional(stepsSchema),
      actions: z.optional(z.record(z.string(), stepsSchema, 'must be an object')),
      cylinderBytes: z.optional(
        defineList(
          defineText(/^([\dA-F]{2}){1,6}$/, HEX_RULE, normalizeBytes),
          CYLINDER_COUNT,
          CYLINDER_COUNT,
        ),
      ),
      timeLimitMs: z.optional(defineInteger(1000, 3600000)),
      maxExhaustTempC: z.optional(defineInteger(200, 900)),
    }),
    1,
    100,
  ),
});

/** Returns a `field: rule` line for each `[isViolated, field, rule]` that is violated. */
function listViolations(path, checks) {
  return checks
    .filter(([isViolated]) => isViolated)
    .map(([, field, rule]) => `${path}.${field}: ${rule}`);
}

function checkStepFields(step, path) {
  if (step.waitMs)
    return listViolations(path, [
      [Object.keys(step).length > 1, 'waitMs', 'must be a step of its own'],
    ]);
  return listViolations(
    path,
    ['send', 'expect', 'timeoutMs'].map((field) => [!step[field], field, 'is required']),
  );
}

function checkRequest({ send, expect, repeatEveryMs }, protocol, path) {
  if (!send) return [];
  if ((send + expect).includes(CYLINDER_PLACEHOLDER))
    return [`${path}: only cylinderDrop can use ${CYLINDER_PLACEHOLDER}`];
  const isControl = DEVICE_CONTROL.test(send);
  const responseId = formatHex(parseInt(send.slice(0, 2), 16) + 0x40);
  return listViolations(path, [
    [
      !isControl && !isReadRequest(send),
      'send',
      'must be a read request, or device control (AE) with an id from 01 to FC',
    ],
    [
      isControl && !CONTROL_LENGTHS[protocol].pattern.test(send),
      'send',
      CONTROL_LENGTHS[protocol].rule,
    ],
    [isControl && repeatEveryMs, 'repeatEveryMs', 'is allowed for read requests only'],
    [
      !expect.startsWith(responseId),
      'expect',
      `must start with ${responseId}, the positive response`,
    ],
  ]).slice(0, 1);
}

function checkSteps(steps, { protocol, cylinderBytes }, path) {
  const fieldProblems = steps.flatMap((step, index) => checkStepFields(step, `${path}[${index}]`));
  if (fieldProblems.length > 0) return fieldProblems;
  // The rules apply to the bytes that are sent, so each cylinder's version is checked.
  const variants = cylinderBytes
    ? listIndexes(CYLINDER_COUNT).map((index) =>
        resolveCylinderSteps({ steps, cylinderBytes }, index + 1),
      )
    : [steps];
  return variants.flatMap((variant) =>
    variant.flatMap((step, index) => checkRequest(step, protocol, `${path}[${index}]`)),
  );
}

function checkEntry(entry, index, entries) {
  const path = `procedures[${index}]`;
  const definition = getDefinition(entry.id);
  const actions = Object.entries(entry.actions ?? {});
  const checkPresence = (field, isNeeded) => [
    Boolean(entry[field]) !== Boolean(isNeeded),
    field,
    `is ${isNeeded ? 'required' : 'not allowed'} for ${entry.id}`,
  ];
  const isSameTarget = (other) =>
    ['id', 'profile', 'protocol'].every((field) => other[field] === entry[field]);
  const actionIds = Object.keys(definition.actions ?? {});

  return [
    ...listViolations(path, [
      checkPresence('steps', !definition.actions),
      checkPresence('actions', definition.actions),
      checkPresence('cylinderBytes', definition.parameter),
      checkPresence('maxExhaustTempC', definition.needsExhaustLimit),
      [
        definition.needsExhaustLimit && !entry.timeLimitMs,
        'timeLimitMs',
        `is required for ${entry.id}`,
      ],
      [
        entry.timeLimitMs > definition.timeLimitMs,
        'timeLimitMs',
        `cannot exceed the built-in limit of ${definition.timeLimitMs}`,
      ],
      [
        definition.parameter &&
          !entry.steps?.some(({ send }) => send?.includes(CYLINDER_PLACEHOLDER)),
        'steps',
        `must send ${CYLINDER_PLACEHOLDER}`,
      ],
      [
        entries.findIndex(isSameTarget) < index,
        'id',
        'appears twice for this profile and protocol',
      ],
      ...actions.map(([actionId]) => [
        !actionIds.includes(actionId),
        `actions.${actionId}`,
        `must be one of ${actionIds.join(', ')}`,
      ]),
    ]),
    ...checkSteps(entry.steps ?? [], entry, `${path}.steps`),
    ...actions.flatMap(([actionId, steps]) =>
      checkSteps(steps, entry, `${path}.actions.${actionId}`),
    ),
  ];
}

function formatIssue({ code, path, keys, message }) {
  const isUnknownField = code === 'unrecognized_keys';
  const fieldPath = z.core.toDotPath(isUnknownField ? [...path, keys[0]] : path) || 'The file';
  return `${fieldPath}: ${isUnknownField ? 'cannot be set by a command file' : message}`;
}

function parseJson(text) {
  try {
    return JSON.parse(text.trim());
  } catch (error) {
    throw new InputError(`The file is not valid JSON. ${error.message}`);
  }
}

/** Parses and normalizes a command file (docs/service.md). Throws an InputError that names the fields. */
export function parseCommandFile(text) {
  const { data, error } = fileSchema.safeParse(parseJson(text));
  const problems = error ? error.issues.map(formatIssue) : data.procedures.flatMap(checkEntry);
  if (problems.length > 0)
    throw new InputError([...new Set(problems)].slice(0, MAX_REPORTED_PROBLEM_COUNT).join('\n'));
  return data;
}
