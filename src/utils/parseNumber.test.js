import * as fc from 'fast-check';
import { parseNumber } from './parseNumber';

test.each([
  [' 25 ', 25],
  ['2,5', 2.5],
  ['.5', 0.5],
  ['0,125', 0.125],
  ['−40', -40],
  ['1,250.5', 1250.5],
  ['1.250,5', 1250.5],
  ['23 000', 23000],
])('parses %j as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each([
  ['1,250', 'could mean 1250 or 1.250'],
  ['25 psi', 'is not a number'],
  ['0x10', 'is not a number'],
  ['1.2.3', 'is not a number'],
  ['', 'Enter a number.'],
  ['51', 'from 0 to 50'],
  ['1.5', 'whole number'],
])('refuses %j with its cause', (text, cause) => {
  expect(() => parseNumber(text, { min: 0, max: 50, isInteger: true })).toThrow(cause);
});

test('reads a decimal comma like a decimal point', () => {
  fc.assert(
    fc.property(fc.integer(), (hundredths) => {
      const text = (hundredths / 100).toFixed(2);
      expect(parseNumber(text.replace('.', ','))).toBe(Number(text));
    }),
  );
});
