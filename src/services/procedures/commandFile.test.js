import * as fc from 'fast-check';
import { formatHexBytes } from '../../utils/hex';
import { catchInputError } from '../../utils/InputError';
import { parseCommandFile } from './commandFile';

const STEP = { send: 'ae 71 01', expect: 'EE 71', timeoutMs: 2000 };

function createFileText({ step, entry, file } = {}) {
  const procedure = {
    id: 'turboLearn',
    profile: 'LMM',
    protocol: 'can',
    steps: [{ ...STEP, ...step }],
    ...entry,
  };
  return JSON.stringify({
    format: 'glowplug-commands',
    version: 1,
    source: 'Test',
    procedures: [procedure],
    ...file,
  });
}

test('normalizes a file with a byte order mark, lower-case bytes and the name LMM', () => {
  expect(parseCommandFile(`\uFEFF${createFileText()}`).procedures).toEqual([
    {
      id: 'turboLearn',
      profile: 'LLM',
      protocol: 'can',
      steps: [{ send: 'AE7101', expect: 'EE71', timeoutMs: 2000 }],
    },
  ]);
});

test.each([
  'ATZ',
  '11 01',
  '27 01',
  '34 00',
  '3B 90',
  '04',
  'AE FD 01',
  'AE FE 01',
  'AE 00',
  'AE',
  'AE 7',
  'AE 71 00 00 00 00 00 00',
])('refuses to send %j', (send) => {
  expect(() => parseCommandFile(createFileText({ step: { send } }))).toThrow(
    'procedures[0].steps[0].send: ',
  );
});

test.each(['header', 'module', 'preconditions', 'stopRequests'])(
  'refuses to let a file set %s',
  (field) => {
    expect(() => parseCommandFile(createFileText({ entry: { [field]: [] } }))).toThrow(
      `procedures[0].${field}: cannot be set`,
    );
  },
);

test.each([
  [{ file: { source: ' ' } }, 'source: must say'],
  [{ file: { vins: ['123'] } }, 'vins[0]: must be a VIN'],
  [{ entry: { timeLimitMs: 999000 } }, 'timeLimitMs: cannot exceed the built-in limit of 120000'],
  [{ entry: { id: 'dpfRegeneration', timeLimitMs: 60000 } }, 'maxExhaustTempC: is required'],
  [{ entry: { id: 'dpfRegeneration', maxExhaustTempC: 700 } }, 'timeLimitMs: is required'],
  [{ entry: { protocol: 'class2' } }, 'exactly 6 bytes on Class 2'],
  [
    { entry: { id: 'windows', steps: undefined, actions: { sunroof: [STEP] } } },
    'actions.sunroof: must be one of',
  ],
  [
    {
      entry: { id: 'cylinderDrop', cylinderBytes: Array(8).fill('FD') },
      step: { send: 'AE {cylinder}' },
    },
    'id from 01 to FC',
  ],
  [{ step: { send: 'AE 71 {cylinder}' } }, 'only cylinderDrop'],
  [{ step: { expect: '7F AE' } }, 'expect: must start with EE'],
  [{ step: { repeatEveryMs: 1000 } }, 'read requests only'],
  [{ step: { timeoutMs: 60000 } }, 'timeoutMs: must be a whole number from 400 to 6500'],
  [{ step: { timeoutMs: undefined } }, 'timeoutMs: is required'],
])('names the field in refusal %#', (changes, message) => {
  expect(() => parseCommandFile(createFileText(changes))).toThrow(message);
});

test('accepts no service other than device control and the reads', () => {
  const acceptedServices = Array.from({ length: 256 }, (_, service) =>
    formatHexBytes([service]),
  ).filter((service) => {
    const step = { send: `${service}01`, expect: formatHexBytes([parseInt(service, 16) + 0x40]) };
    return catchInputError(() => parseCommandFile(createFileText({ step }))).value;
  });

  expect(acceptedServices).toEqual(['01', '02', '03', '06', '07', '09', '0A', '21', '22', 'AE']);
});

test('refuses arbitrary JSON in any field with an InputError, or accepts it', () => {
  const fields = fc.constantFrom(
    'id',
    'steps',
    'actions',
    'cylinderBytes',
    'send',
    'expect',
    'waitMs',
    'procedures',
    'vins',
  );
  fc.assert(
    fc.property(
      fc.constantFrom('step', 'entry', 'file'),
      fields,
      fc.jsonValue(),
      (level, field, json) => {
        const { value, error } = catchInputError(() =>
          parseCommandFile(createFileText({ [level]: { [field]: json } })),
        );
        expect(value ?? error).toBeDefined();
      },
    ),
  );
});
