import jsep from 'jsep';
import { formatCount } from '../../utils/formatting';
import { InputError } from '../../utils/InputError';
import { FUNCTIONS, OPERATORS } from './formulaFunctions';

export const MAX_FORMULA_LENGTH = 500;

/** Rewrites Torque's syntax as a JavaScript expression, with `VAL{Name}` as `$0`, `$1` and so on. */
function normalizeSyntax(formula) {
  const references = [];
  if (formula.replace(/VAL\s*\{[^}]*\}/gi, '').includes('$')) {
    throw new InputError('“$” cannot be used in a formula.');
  }
  const expression = formula
    .replace(/VAL\s*\{([^}]*)\}/gi, (_, name) => `$${references.push(name.trim()) - 1}`)
    .toUpperCase()
    .replace(/\{([^{}]*)\}/g, 'BIT($1)')
    .replace(/\b0X[\dA-F]+/g, (literal) => String(Number(literal)))
    .replace(/[−–]/g, '-');

  const functionNames = [...expression.matchAll(/([A-Z]\w*)\s*\(/g)].map(([, name]) => name);
  const unknownName = functionNames.find((name) => !FUNCTIONS[name]);
  if (unknownName) throw new InputError(`The function ${unknownName} is not supported.`);
  if (expression.includes('[')) {
    throw new InputError('References in square brackets are not supported. Use VAL{Name}.');
  }
  if (expression.includes(',')) {
    throw new InputError('Use a point for decimals and a colon between arguments, not a comma.');
  }
  return {
    references,
    expression: expression.replace(/:/g, ',').replace(/<<?/g, '<<').replace(/>>?/g, '>>'),
  };
}

function parseExpression(expression) {
  if (expression.split('(').length !== expression.split(')').length) {
    throw new InputError('The parentheses in the formula do not match.');
  }
  try {
    return jsep(expression);
  } catch {
    throw new InputError('The formula has a missing or misplaced part.');
  }
}

/** Torque does not document the precedence of shifts, so it must not affect the result. */
function assertShiftsAreGrouped(expression, tree) {
  const replaceShifts = (text) => text.replace(/<<|>>/g, '%');
  const treeWithHighPrecedence = parseExpression(replaceShifts(expression));
  if (replaceShifts(JSON.stringify(tree)) !== JSON.stringify(treeWithHighPrecedence)) {
    throw new InputError('Put each shift in its own parentheses, as in (A<8)+B.');
  }
}

function compileIdentifier({ name }) {
  if (/^\$\d+$/.test(name)) {
    const referenceIndex = Number(name.slice(1));
    return (bytes, values) => values[referenceIndex] ?? NaN;
  }
  if (!/^[A-Z]{1,2}$/.test(name)) {
    throw new InputError(
      `“${name}” is not a reply byte. Bytes are named A to Z, then AA, AB and so on.`,
    );
  }
  const byteIndex = [...name].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1;
  return (bytes) => bytes[byteIndex] ?? NaN;
}

function compileCall({ callee: { name }, arguments: argumentNodes }) {
  if (!FUNCTIONS[name]) throw new InputError('An operator is missing before a parenthesis.');
  const { argumentCount, evaluate } = FUNCTIONS[name];
  if (argumentCount ? argumentNodes.length !== argumentCount : argumentNodes.length < 2) {
    throw new InputError(`${name} takes ${formatCount(argumentCount ?? 2, 'value')}.`);
  }
  if (name === 'SIGNED' && argumentNodes[0].type !== 'Identifier') {
    throw new InputError('SIGNED takes one byte. For two bytes use SIGNED(A)*256+B.');
  }
  const operands = argumentNodes.map(compileNode);
  return (bytes, values) => evaluate(...operands.map((operand) => operand(bytes, values)));
}

function compileOperation(operator, leftNode, rightNode) {
  const evaluate = OPERATORS[operator];
  if (!evaluate) throw new InputError(`The operator ${operator} is not supported.`);
  const left = compileNode(leftNode);
  const right = compileNode(rightNode);
  return (bytes, values) => evaluate(left(bytes, values), right(bytes, values));
}

function compileNode(node) {
  switch (node.type) {
    case 'Literal':
      if (typeof node.value !== 'number') throw new InputError('A formula cannot contain text.');
      return () => node.value;
    case 'Identifier':
      return compileIdentifier(node);
    case 'CallExpression':
      return compileCall(node);
    case 'UnaryExpression':
      return compileOperation(node.operator, { type: 'Literal', value: 0 }, node.argument);
    case 'BinaryExpression':
      return compileOperation(node.operator, node.left, node.right);
    default:
      throw new InputError('The formula has a missing or misplaced part.');
  }
}

/**
 * Compiles a formula in Torque's syntax into `{ evaluate(bytes, referenceValues), references }`.
 * `references` lists the names in `VAL{}`, and `referenceValues` holds their values in that order.
 * `usesBytes` tells whether it reads any reply byte.
 * A missing byte or value evaluates to NaN. Throws an InputError for anything it cannot read.
 */
export function compileFormula(formula) {
  if (formula.trim() === '') throw new InputError('Enter a formula.');
  if (formula.length > MAX_FORMULA_LENGTH) {
    throw new InputError(`The formula is longer than ${MAX_FORMULA_LENGTH} characters.`);
  }
  const { expression, references } = normalizeSyntax(formula);
  const tree = parseExpression(expression);
  const evaluate = compileNode(tree);
  if (/<<|>>/.test(expression)) assertShiftsAreGrouped(expression, tree);
  return { evaluate, references, usesBytes: /\b[A-Z]{1,2}\b/.test(expression) };
}

/** Returns the `evaluate` function of a formula that is compiled on its first use. */
export function compileLazily(formula) {
  let evaluate;
  return (bytes, referenceValues) => {
    evaluate ??= compileFormula(formula).evaluate;
    return evaluate(bytes, referenceValues);
  };
}
