import { catchInputError } from '../../utils/InputError';
import { parseDefinitionFields } from './definitionFields';
import { createNameResolver, createReferenceChecker } from './references';

/** Validates the editor's fields for the item `id`. Returns `{ errors }` and, if valid, `definition`. */
export function parseCustomItemForm(id, texts, customItems) {
  const { errors, definition: fields, referenceNames } = parseDefinitionFields(texts);
  if (!fields) return { errors };

  const otherItems = customItems.filter((item) => item.id !== id);
  const { value: definition, error } = catchInputError(() => {
    const findId = createNameResolver(otherItems, [{ id, ...fields }]);
    const resolved = { id, ...fields, referenceIds: referenceNames.map(findId) };
    createReferenceChecker([...otherItems, resolved])(id);
    return resolved;
  });
  return { definition, errors: error ? { formula: error } : {} };
}
