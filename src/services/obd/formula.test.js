import * as fc from 'fast-check';
import { catchInputError } from '../../utils/InputError';
import { compileFormula } from './formula';

const BYTES = [0xfe, 0x0c, 0x03, 0x04];

test.each([
  ['(A*256+B)/4', 16259],
  [' b - 40 ', -28],
  ['B*.5+-1', 5],
  ['2+C*D', 14],
  ['(c<8)+d', 772],
  ['(C<<8)|D', 772],
  ['A>4&0x07', 7],
  ['{B:2}', 1],
  ['Bit(B:1)', 0],
  ['SIGNED(A)*256+B', -500],
  ['Signed16(INT16(A:B))', -500],
  ['INT24(B:C:D)', 787204],
  ['INT32(A:B:C:D)', 4262200068],
  ['SIGNED32(INT32(A:B:C:D))', -32767228],
  ['MAX(B:C:D)+MIN(C:D)', 15],
  ['INT(SQRT(B))+ABS(-1)+LOG10(100)', 6],
])('evaluates %s as %d', (formula, expected) => {
  expect(compileFormula(formula).evaluate(BYTES)).toBe(expected);
});

test('names the 27th byte AA', () => {
  expect(compileFormula('AA').evaluate([...Array(26).fill(0), 9])).toBe(9);
});

test('passes referenced values in the order of their names', () => {
  const { references, evaluate } = compileFormula('val{Pack (V), raw: A<1} * VAL{Amps}');

  expect(references).toEqual(['Pack (V), raw: A<1', 'Amps']);
  expect(evaluate([], [400, 2])).toBe(800);
});

test.each(['E', 'E&1', '{E:0}', 'SIGNED(E)', 'E>1', 'MAX(A:E)'])(
  'evaluates %s as NaN when byte E is missing',
  (formula) => {
    expect(compileFormula(formula).evaluate(BYTES)).toBeNaN();
  },
);

test.each([
  ["LOOKUP(A::1='On')", 'LOOKUP is not supported'],
  ['A-BARO()', 'BARO is not supported'],
  ['constructor(1)', 'CONSTRUCTOR is not supported'],
  ['S_A*256', '“S_A” is not a reply byte'],
  ['((A*256)+B', 'parentheses'],
  ['A<8+B', 'shift in its own parentheses'],
  ['Signed(A*256)+B', 'SIGNED takes one byte'],
  ['INT16(A)', 'INT16 takes 2 values'],
  ['A*0,5', 'Use a point for decimals'],
  ['[ff1203]*2', 'square brackets'],
  ['A^2', 'operator ^ is not supported'],
  ['A B', 'missing or misplaced'],
  ['$0', 'cannot be used'],
  ['', 'Enter a formula'],
  [`${'A+'.repeat(250)}A`, 'longer than 500'],
])('refuses formula %# with its cause', (formula, cause) => {
  expect(() => compileFormula(formula)).toThrow(cause);
});

describe('properties', () => {
  const OPERATIONS = {
    '+': (left, right) => left + right,
    '-': (left, right) => left - right,
    '*': (left, right) => left * right,
  };
  const { expressions } = fc.letrec((refer) => ({
    expressions: fc.oneof(
      { maxDepth: 4 },
      fc.nat(999).map((value) => ({ text: String(value), value })),
      fc.nat(3).map((index) => ({ text: 'ABcd'[index], value: BYTES[index] })),
      fc
        .tuple(refer('expressions'), fc.constantFrom('+', '-', '*'), refer('expressions'))
        .map(([left, operator, right]) => ({
          text: `(${left.text} ${operator}${right.text})`,
          value: OPERATIONS[operator](left.value, right.value),
        })),
    ),
  }));

  test('evaluates any arithmetic expression to its value', () => {
    fc.assert(
      fc.property(expressions, ({ text, value }) => {
        expect(compileFormula(text).evaluate(BYTES)).toBe(value);
      }),
    );
  });

  test('either evaluates arbitrary text to a number or refuses it with an InputError', () => {
    const tokens = fc.constantFrom(...'AB19.+-*/()<>&{}:?!"', 'VAL', 'MIN', 'INT16', 'this', ' ');
    fc.assert(
      fc.property(fc.string({ unit: tokens }), (text) => {
        const { value, error } = catchInputError(() => compileFormula(text).evaluate(BYTES, []));
        expect(typeof (error ?? value)).toBe(error ? 'string' : 'number');
      }),
      { numRuns: 3000 },
    );
  });
});
