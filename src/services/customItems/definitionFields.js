import { InputError, parseFields } from '../../utils/InputError';
import { parseOptionalNumber } from '../../utils/parseNumber';
import { compileFormula } from '../obd/formula';
import { recognizeUnit } from './recognizeUnit';

const MAX_NAME_LENGTH = 100;
const MAX_UNIT_LENGTH = 24;
const DEFAULT_RANGE = { min: 0, max: 100 };
const SCIENTIFIC_NUMBER = /^-?\d+([.,]\d+)?E[+-]\d+$/i;

/** The permitted request lengths in bytes, for each read service. */
const REQUEST_LENGTHS = { '01': [2], '09': [2], 21: [2, 3, 4], 22: [3, 4] };
const MODULE_ALIASES = { ECM: 'ECM', ECU: 'ECM', PCM: 'ECM', TCM: 'TCM' };
/** Other CAN identifiers carry control traffic, into which a request must never be injected. */
const DIAGNOSTIC_CAN_ID = /^(7[\dA-F]|6F|2[45])[\dA-F]$/;
/** Three bytes, of which the last is the address of a tester. */
const TESTER_HEADER = /^[\dA-F]{4}F[\dA-D]$/;

const normalizeHex = (text) =>
  text
    .replace(/\s/g, '')
    .toUpperCase()
    .replace(/^'?(0X)?/, '');

function parseText(text, maxLength, fieldName) {
  const normalized = text.replace(/\s+/g, ' ').trim();
  if (normalized.length > maxLength)
    throw new InputError(`The ${fieldName} is longer than ${maxLength} characters.`);
  return normalized;
}

function parseRequest(text) {
  const request = normalizeHex(text);
  if (request === '')
    throw new InputError('Enter a request, or use only VAL{} values in the formula.');
  if (SCIENTIFIC_NUMBER.test(request)) {
    throw new InputError(
      `A spreadsheet turned the request into the number ${request}. Restore it from the original file.`,
    );
  }
  if (!/^[\dA-F]+$/.test(request))
    throw new InputError(`The request “${text.trim()}” is not hexadecimal.`);
  if (request.length % 2 === 1) {
    throw new InputError(
      `The request ${request} has an odd number of digits. A spreadsheet may have dropped a leading zero.`,
    );
  }
  const service = request.slice(0, 2);
  if (!REQUEST_LENGTHS[service])
    throw new InputError(`Service ${service} is not allowed. Only 01, 09, 21 and 22 can be read.`);
  if (!REQUEST_LENGTHS[service].includes(request.length / 2)) {
    throw new InputError(
      `A service ${service} request has ${REQUEST_LENGTHS[service].join(' or ')} bytes.`,
    );
  }
  return request;
}

function parseHeader(text) {
  const header = normalizeHex(text).replace(/^0+(?=...$)|^18(?=D[AB]....$)/, '');
  if (header === '' || header === 'AUTO') return '';
  if (DIAGNOSTIC_CAN_ID.test(header) || TESTER_HEADER.test(header)) return header;
  if (MODULE_ALIASES[header]) return MODULE_ALIASES[header];
  throw new InputError(
    `The header “${text.trim()}” is not a diagnostic address such as 7E0, 6C10F1, ECM or TCM.`,
  );
}

function parseFormula(text) {
  const { references, usesBytes } = compileFormula(text.trim());
  // A leading sign would make the exported cell a spreadsheet formula.
  return {
    text: text.trim().replace(/^[+-][^]*/, '($&)'),
    references,
    isComputed: references.length > 0 && !usesBytes,
  };
}

function parseRangeEnd(text) {
  return parseOptionalNumber(
    SCIENTIFIC_NUMBER.test(text.trim()) ? String(Number(text.replace(',', '.'))) : text,
  );
}

function selectRange(min, max) {
  const range = { min: min ?? DEFAULT_RANGE.min, max: max ?? DEFAULT_RANGE.max };
  return range.min === range.max
    ? DEFAULT_RANGE
    : { min: Math.min(range.min, range.max), max: Math.max(range.min, range.max) };
}

/**
 * Validates the text fields of a custom item, from the editor or from a file. Returns `{ errors }`,
 * and when there are none also `definition` and the `referenceNames` in its formula.
 */
export function parseDefinitionFields(texts) {
  const { values, errors, isValid } = parseFields({
    name: () => parseText(texts.name, MAX_NAME_LENGTH, 'name'),
    label({ name }) {
      const label = parseText(texts.label, MAX_NAME_LENGTH, 'label') || name;
      if (label === '') throw new InputError('Enter a label.');
      return label;
    },
    formula: () => parseFormula(texts.formula),
    // Computed rows in shared files sometimes carry a dummy request.
    request: ({ formula }) => (formula?.isComputed ? '' : parseRequest(texts.request)),
    header: ({ formula }) => (formula?.isComputed ? '' : parseHeader(texts.header)),
    unit: () =>
      recognizeUnit(texts.unit.trim())?.label ?? parseText(texts.unit, MAX_UNIT_LENGTH, 'unit'),
    min: () => parseRangeEnd(texts.min),
    max: () => parseRangeEnd(texts.max),
  });
  if (!isValid) return { errors };
  const { name, label, formula, min, max } = values;
  const definition = {
    ...values,
    name: name || label,
    formula: formula.text,
    ...selectRange(min, max),
  };
  return { errors, definition, referenceNames: formula.references };
}
