import { computeMean, computeSum } from './math';

// A vector is an array `[x, y, z]`.

export const scaleVector = (vector, factor) => vector.map((component) => component * factor);

export const subtractVectors = (first, second) =>
  first.map((component, axis) => component - second[axis]);

export const computeDotProduct = (first, second) =>
  computeSum(first.map((component, axis) => component * second[axis]));

export const computeCrossProduct = ([ax, ay, az], [bx, by, bz]) => [
  ay * bz - az * by,
  az * bx - ax * bz,
  ax * by - ay * bx,
];

export const computeMeanVector = (vectors) =>
  [0, 1, 2].map((axis) => computeMean(vectors.map((vector) => vector[axis])));

export const normalizeVector = (vector) => scaleVector(vector, 1 / Math.hypot(...vector));
