import { groupBy } from '../../utils/collections';
import { InputError } from '../../utils/InputError';

const MAX_REFERENCE_DEPTH = 16;

export const normalizeName = (name) => name.replace(/\s+/g, ' ').toLowerCase();

/**
 * Returns `findId(name)` for the names in `VAL{}`. Each scope is a list of definitions, and an
 * earlier scope takes precedence. `findId` throws an InputError for a missing or ambiguous name.
 */
export function createNameResolver(...scopes) {
  const indexes = scopes.map((definitions) =>
    groupBy(definitions, ({ name }) => normalizeName(name)),
  );
  return function findId(name) {
    const matches = indexes.map((index) => index.get(normalizeName(name))).find(Boolean);
    if (!matches)
      throw new InputError(`The formula needs “${name}”, which is missing or cannot be used.`);
    if (matches.some(({ id }) => id !== matches[0].id))
      throw new InputError(`Several items are named “${name}”.`);
    return matches[0].id;
  };
}

/**
 * Returns `checkReferences(id)`, which throws an InputError if the item's `referenceIds` lead in a
 * circle, too deep, or to an item that is not among `definitions`.
 */
export function createReferenceChecker(definitions) {
  const definitionsById = new Map(definitions.map((definition) => [definition.id, definition]));
  const depthsById = new Map();

  function measureDepth(id, path) {
    const definition = definitionsById.get(id);
    if (!definition) throw new InputError('The formula needs an item that cannot be used.');
    if (path.includes(definition)) {
      throw new InputError(
        `Circular reference: ${[...path, definition].map(({ name }) => name).join(' → ')}.`,
      );
    }
    if (path.length + (depthsById.get(id) ?? 0) > MAX_REFERENCE_DEPTH) {
      throw new InputError(`References are nested more than ${MAX_REFERENCE_DEPTH} deep.`);
    }
    if (!depthsById.has(id)) {
      const depths = definition.referenceIds.map(
        (referenceId) => 1 + measureDepth(referenceId, [...path, definition]),
      );
      depthsById.set(id, Math.max(0, ...depths));
    }
    return depthsById.get(id);
  }

  return (id) => measureDepth(id, []);
}
