import * as fc from 'fast-check';
import { listIndexes } from '../../utils/collections';
import { catchInputError } from '../../utils/InputError';
import { planImport } from './planImport';
import { formatTorqueCsv } from './torqueCsv';

const HEADER = 'Name,ShortName,ModeAndPID,Equation,Min Value,Max Value,Units,Header';
const ROWS = [
  'Fluid temp,Trans,221940,A-40,-40,150.5,°C,7E2',
  'Doubled,Twice,,VAL{Fluid temp}*2,0,300,,',
];
const FILE = [HEADER, ...ROWS].join('\n');

function planFileImport(text, existingItems = []) {
  let itemCount = existingItems.length;
  return planImport(text, { existingItems, createId: () => `item${++itemCount}` });
}

const listDefinitions = (text) => planFileImport(text).map(({ definition }) => definition);

test('reads each row into a definition', () => {
  expect(listDefinitions(FILE)).toEqual([
    {
      id: 'item1',
      name: 'Fluid temp',
      label: 'Trans',
      header: '7E2',
      request: '221940',
      formula: 'A-40',
      referenceIds: [],
      unit: '°C',
      min: -40,
      max: 150.5,
    },
    {
      id: 'item2',
      name: 'Doubled',
      label: 'Twice',
      header: '',
      request: '',
      formula: 'VAL{Fluid temp}*2',
      referenceIds: ['item1'],
      unit: '',
      min: 0,
      max: 300,
    },
  ]);
});

test.each([
  ['no header row', ROWS.join('\n')],
  ['a repeated header row', [HEADER, ROWS[0], HEADER, ROWS[1]].join('\n')],
  ['a byte order mark', `\uFEFF${FILE}`],
  ['CRLF line endings', FILE.replaceAll('\n', '\r\n')],
  ['CR line endings', FILE.replaceAll('\n', '\r')],
  ['semicolons and decimal commas', FILE.replaceAll(',', ';').replace('150.5', '150,5')],
  ['tabs', FILE.replaceAll(',', '\t')],
  [
    'other letter case',
    FILE.replace(HEADER, HEADER.toUpperCase())
      .replace('221940', '0X221940')
      .replace('°C,7E2', 'c,7e2'),
  ],
  ['blank rows', `\n${FILE.replaceAll('\n', '\n\n,,,,,,,\n')}\n`],
  ['a title row', `My truck, 2008\n${FILE}`],
  ['a space before each quote', FILE.replace(/[^,\n]+/g, ' "$&"')],
  ['a degree sign saved as Windows-1252', FILE.replace('°', '\uFFFD')],
  ['an extra column', FILE.replace(/$/gm, ',Notes')],
  ['an empty first column', FILE.replace(/^/gm, ',')],
  ['a dummy request on the computed row', FILE.replace('Twice,,', 'Twice,0100,')],
])('a file with %s gives the same items', (_, text) => {
  expect(listDefinitions(text)).toEqual(listDefinitions(FILE));
});

test.each([
  ['X,X,2.23E+11,A', 'A spreadsheet turned the request'],
  ['X,X,163,A', 'dropped a leading zero'],
  ['X,X,04,A', 'Service 04 is not allowed'],
  ['X,X,AE0201,A', 'Service AE is not allowed'],
  ['X,X,ATZ,A', 'not hexadecimal'],
  ['X,X,221940,A,0,1,,0C9', 'not a diagnostic address'],
  ['X,X,221940,A,0,1,,7E0,1003', 'start or stop commands'],
  ['X,X,221940,EWMAF(0.1:A)', 'EWMAF is not supported'],
  [`X,X,221940,${'A+'.repeat(250)}A`, 'longer than 500 characters'],
  ['X,X,,VAL{Other}', '“Other”, which is missing'],
  ['X,X,,VAL{x}+1', 'Circular reference: X → X'],
  ['X,X,221940,A,low,1', '“low” is not a number'],
])('skips bad row %# with its line and cause, and keeps the others', (row, cause) => {
  const entries = planFileImport([HEADER, ROWS[0], '', row, ROWS[1]].join('\n'));

  expect(entries).toMatchObject([
    { status: 'ready' },
    { status: 'skipped', line: 4, reason: expect.stringContaining(cause) },
    { status: 'ready' },
  ]);
});

test('skips a row that depends on a skipped row through another', () => {
  const entries = planFileImport('One,,221940,BARO()\nTwo,,,VAL{One},0\nThree,,,VAL{Two},0');

  expect(entries.map(({ status }) => status)).toEqual(['skipped', 'skipped', 'skipped']);
});

test.each(['X,X,221940,A,0,"4,000"', 'X;X;221940;A;0;4.000'])(
  'reads the grouped maximum in %s',
  (row) => {
    expect(listDefinitions(row)[0].max).toBe(4000);
  },
);

test('importing twice makes no duplicates', () => {
  expect(planFileImport(FILE, listDefinitions(FILE)).map(({ status }) => status)).toEqual([
    'duplicate',
    'duplicate',
  ]);
});

test('refuses more than 2,000 rows', () => {
  const createFile = (rowCount) =>
    [HEADER, ...listIndexes(rowCount).map((index) => `Item ${index},,221940,A`)].join('\n');

  expect(planFileImport(createFile(2000))).toHaveLength(2000);
  expect(() => planFileImport(createFile(2001))).toThrow('more than 2,000 rows');
});

test('an exported file imports as the same items, whatever their labels', () => {
  const labels = fc.string({ unit: fc.constantFrom(...'=+-@",;ab°'), minLength: 1 });
  fc.assert(
    fc.property(labels, (label) => {
      const definitions = listDefinitions(FILE).map((definition) => ({ ...definition, label }));
      expect(listDefinitions(formatTorqueCsv(definitions))).toEqual(definitions);
    }),
  );
});

test('arbitrary text never yields a request outside the read services', () => {
  const tokens = fc.constantFrom(',', ',', ',', '"', '\n', 'A', '22', '01', '04', '2E', '19', '0x');
  fc.assert(
    fc.property(fc.string({ unit: tokens, maxLength: 30, size: 'max' }), (text) => {
      const entries = catchInputError(() => planFileImport(`X,X,${text}`)).value ?? [];
      const requests = entries.flatMap(({ definition }) => definition?.request ?? []);
      expect(requests.filter((request) => !/^(01|09|21|22)/.test(request))).toEqual([]);
    }),
    { numRuns: 2000 },
  );
});
