import Papa from 'papaparse';
import { InputError } from '../../utils/InputError';

export const TORQUE_FILE_LIMIT = { maxByteCount: 1024 * 1024, name: '1 MB' };
const MAX_ROW_COUNT = 2000;
const DELIMITERS = [',', ';', '\t'];
const DELIMITER_PREVIEW_ROW_COUNT = 20;
const MIN_COLUMN_COUNT = 4;
const REQUIRED_COLUMN_COUNT = 8;
/** Spreadsheets that separate cells with semicolons group thousands with points. */
const GROUPED_INTEGERS = { ',': /^-?[1-9]\d{0,2}(,\d{3})+$/, ';': /^-?[1-9]\d{0,2}(\.\d{3})+$/ };

/** Torque's columns in their default order. `pattern` matches a title without spaces or punctuation. */
const COLUMNS = [
  { field: 'name', title: 'Name', pattern: /^(long)?name$/ },
  { field: 'label', title: 'ShortName', pattern: /^shortname$/ },
  { field: 'request', title: 'ModeAndPID', pattern: /^mode(and)?pid$/ },
  { field: 'formula', title: 'Equation', pattern: /^equation$/ },
  { field: 'min', title: 'Min Value', pattern: /^min(imum)?(value)?$/ },
  { field: 'max', title: 'Max Value', pattern: /^max(imum)?(value)?$/ },
  { field: 'unit', title: 'Units', pattern: /^units?$/ },
  { field: 'header', title: 'Header', pattern: /header$/ },
  { field: 'startCommands', title: 'startDiagnostic', pattern: /^startdiagnostic/ },
  { field: 'stopCommands', title: 'stopDiagnostic', pattern: /^stopdiagnostic/ },
];

/** Papa Parse's own guess is misled by a title row and by the commas in formulas. */
function selectDelimiter(text) {
  const countFullRows = (delimiter) =>
    Papa.parse(text.trimStart(), {
      delimiter,
      newline: '\n',
      preview: DELIMITER_PREVIEW_ROW_COUNT,
    }).data.filter(({ length }) => length >= MIN_COLUMN_COUNT).length;
  const counts = DELIMITERS.map(countFullRows);
  return DELIMITERS[counts.indexOf(Math.max(...counts))];
}

/** Returns the index of each column if `cells` is a header row, or else null. */
function readHeader(cells) {
  if (!cells.some((cell) => /equation/i.test(cell))) return null;
  const titles = cells.map((cell) => cell.toLowerCase().replace(/[^a-z]/g, ''));
  const indexes = COLUMNS.map(({ pattern }) => titles.findIndex((title) => pattern.test(title)));
  if (indexes.filter((index) => index >= 0).length < MIN_COLUMN_COUNT - 1) return null;
  // An unmatched column keeps its usual position if that is untitled or, when required, just renamed.
  const isFreePosition = (position) =>
    !indexes.includes(position) && (position < REQUIRED_COLUMN_COUNT || !titles[position]);
  return indexes.map((index, position) =>
    index < 0 && isFreePosition(position) ? position : index,
  );
}

/** Undoes the apostrophe that protects an exported cell from being read as a spreadsheet formula. */
const unescapeCell = (cell = '') => cell.trim().replace(/^'(?=[=+\-@])/, '');

/** Splits a Torque Pro CSV file into `[{ line, texts }]`, without its header, title, credit and blank rows. */
export function readTorqueRows(fileText) {
  // Some files have a space before each opening quote, which would make the quote part of the cell.
  const text = fileText
    .replace(/^\uFEFF/, '')
    .replace(/\r\n?/g, '\n')
    .replace(/(^|[,;\t]) +"/gm, '$1"');
  const delimiter = selectDelimiter(text);
  const rows = [];
  let columnIndexes = COLUMNS.map((_, index) => index);
  let nextLine = 1;

  function readRow({ data: cells, errors }) {
    const line = nextLine;
    nextLine += cells.join().split('\n').length;
    const filledCells = cells.filter((cell) => cell.trim() !== '');
    const isTitle =
      rows.length === 0 && filledCells.length < MIN_COLUMN_COUNT - 1 && errors.length === 0;
    if (
      filledCells.length === 0 ||
      isTitle ||
      (/^[~#]/.test(filledCells[0]) && filledCells.length === 1)
    )
      return;
    const headerIndexes = readHeader(cells);
    if (headerIndexes) {
      columnIndexes = headerIndexes;
      return;
    }
    if (rows.length === MAX_ROW_COUNT) throw new InputError('The file has more than 2,000 rows.');
    const texts = Object.fromEntries(
      COLUMNS.map(({ field }, position) => [field, unescapeCell(cells[columnIndexes[position]])]),
    );
    for (const field of ['min', 'max']) {
      if (GROUPED_INTEGERS[delimiter]?.test(texts[field]))
        texts[field] = texts[field].replace(/[.,]/g, '');
    }
    rows.push({ line, lastLine: nextLine - 1, texts, hasBrokenQuotes: errors.length > 0 });
  }

  Papa.parse(text, { delimiter, newline: '\n', step: readRow });
  return rows;
}

/** The prefix 0x keeps a spreadsheet from treating a request as a number. */
export function formatTorqueCsv(definitions) {
  const data = definitions.map((definition) =>
    COLUMNS.map(({ field }) =>
      field === 'request' && definition.request ? `0x${definition.request}` : definition[field],
    ),
  );
  return `${Papa.unparse({ fields: COLUMNS.map(({ title }) => title), data }, { escapeFormulae: true })}\r\n`;
}
