import { InputError } from './InputError';

const PLAIN_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_COMMA = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const COMMA_GROUPS = /^[+-]?\d{1,3}(,\d{3})+(\.\d+)?$/;
const POINT_OR_SPACE_GROUPS = /^[+-]?\d{1,3}([.\s]\d{3})+(,\d+)?$/;

function convertToNumber(text) {
  if (AMBIGUOUS_COMMA.test(text)) {
    throw new InputError(
      `“${text}” could mean ${text.replace(',', '')} or ${text.replace(',', '.')}. Type one of those.`,
    );
  }
  if (PLAIN_NUMBER.test(text)) return Number(text.replace(',', '.'));
  if (COMMA_GROUPS.test(text)) return Number(text.replace(/,/g, ''));
  if (POINT_OR_SPACE_GROUPS.test(text)) return Number(text.replace(/[.\s]/g, '').replace(',', '.'));
  throw new InputError(text === '' ? 'Enter a number.' : `“${text}” is not a number.`);
}

/** Parses a number as people type it. Throws an InputError when it is ambiguous or out of range. */
export function parseNumber(text, { min = -1e12, max = 1e12, isInteger = false } = {}) {
  const value = convertToNumber(text.trim().replace(/^[−–]/, '-'));
  if (isInteger && !Number.isInteger(value)) throw new InputError('Enter a whole number.');
  if (value < min || value > max) throw new InputError(`Enter a number from ${min} to ${max}.`);
  return value;
}

/** Like `parseNumber`, but returns null for blank text. */
export function parseOptionalNumber(text, limits) {
  return text.trim() === '' ? null : parseNumber(text, limits);
}
