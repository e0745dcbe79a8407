import { toSigned } from '../../utils/math';

/** Bitwise operators turn NaN into 0, which would make a missing byte look like a value. */
function propagateNaN(operation) {
  return (left, right = 0) => (Number.isNaN(left + right) ? NaN : operation(left, right));
}

const joinBytes = (...bytes) => bytes.reduce((value, byte) => value * 256 + byte);
const defineUnary = (evaluate) => ({ argumentCount: 1, evaluate });
const defineSigned = (bitCount) => defineUnary(propagateNaN((value) => toSigned(value, bitCount)));

export const OPERATORS = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  '/': (left, right) => left / right,
  '<<': (left, right) => Math.trunc(left) * 2 ** right,
  '>>': (left, right) => Math.floor(left / 2 ** right),
  '&': propagateNaN((left, right) => (left & right) >>> 0),
  '|': propagateNaN((left, right) => (left | right) >>> 0),
};

/** Functions by upper-case name. Without `argumentCount`, a function takes two or more. */
export const FUNCTIONS = {
  SIGNED: defineSigned(8),
  SIGNED8: defineSigned(8),
  SIGNED16: defineSigned(16),
  SIGNED24: defineSigned(24),
  SIGNED32: defineSigned(32),
  INT16: { argumentCount: 2, evaluate: joinBytes },
  INT24: { argumentCount: 3, evaluate: joinBytes },
  INT32: { argumentCount: 4, evaluate: joinBytes },
  BIT: { argumentCount: 2, evaluate: propagateNaN((value, bitIndex) => (value >>> bitIndex) & 1) },
  ABS: defineUnary(Math.abs),
  INT: defineUnary(Math.trunc),
  SQRT: defineUnary(Math.sqrt),
  LOG: defineUnary(Math.log),
  LOG10: defineUnary(Math.log10),
  LOG1P: defineUnary(Math.log1p),
  SIN: defineUnary(Math.sin),
  COS: defineUnary(Math.cos),
  TAN: defineUnary(Math.tan),
  MIN: { evaluate: Math.min },
  MAX: { evaluate: Math.max },
};
