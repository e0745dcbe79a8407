import { catchInputError, InputError } from '../../utils/InputError';
import { parseDefinitionFields } from './definitionFields';
import { createNameResolver, createReferenceChecker, normalizeName } from './references';
import { readTorqueRows } from './torqueCsv';

/** Rows with the same identity describe the same item. */
function getIdentity({ name, header, request, formula }) {
  return JSON.stringify([
    normalizeName(name),
    header,
    request,
    formula.replace(/\s/g, '').toLowerCase(),
  ]);
}

function parseRow({ line, lastLine, texts, hasBrokenQuotes }) {
  if (hasBrokenQuotes) {
    return {
      error: `A quotation mark is missing or misplaced${lastLine > line ? `, which also hides the rows through line ${lastLine}` : ''}.`,
    };
  }
  if (texts.name.startsWith('~') || texts.request + texts.formula === '')
    return { error: 'This row is a note, not an item.' };
  if (texts.startCommands || texts.stopCommands)
    return { error: 'It needs start or stop commands, which Glowplug does not send.' };
  const { errors, definition, referenceNames } = parseDefinitionFields(texts);
  return { definition, referenceNames, error: Object.values(errors)[0] };
}

/**
 * Decides what importing a Torque CSV file would do. Returns one entry per row:
 * `{ line, name, status, reason, definition }`, where `status` is `ready`, `duplicate` or `skipped`.
 * Throws an InputError when the file as a whole is refused.
 */
export function planImport(text, { existingItems, createId }) {
  const entries = readTorqueRows(text).map((row) => ({
    line: row.line,
    name: (row.texts.name || row.texts.label).slice(0, 100),
    ...parseRow(row),
  }));
  if (entries.length === 0)
    throw new InputError(
      'The file has no items. It should be a Torque Pro PID list in CSV format.',
    );
  const listValidEntries = () => entries.filter(({ error }) => !error);
  const listValidDefinitions = () => listValidEntries().map(({ definition }) => definition);

  const idsByIdentity = new Map(existingItems.map((item) => [getIdentity(item), item.id]));
  for (const entry of listValidEntries()) {
    const identity = getIdentity(entry.definition);
    entry.isDuplicate = idsByIdentity.has(identity);
    entry.definition.id = idsByIdentity.get(identity) ?? createId();
    idsByIdentity.set(identity, entry.definition.id);
  }

  const findId = createNameResolver(listValidDefinitions(), existingItems);
  for (const entry of listValidEntries()) {
    const { value, error } = catchInputError(() => entry.referenceNames.map(findId));
    entry.definition.referenceIds = value;
    entry.error = error;
  }

  const checkReferences = createReferenceChecker([...listValidDefinitions(), ...existingItems]);
  for (const entry of listValidEntries())
    entry.error = catchInputError(() => checkReferences(entry.definition.id)).error;

  return entries.map(({ line, name, error, isDuplicate, definition }) => {
    if (error) return { line, name, status: 'skipped', reason: error };
    return isDuplicate
      ? { line, name, status: 'duplicate', reason: 'You already have this item.' }
      : { line, name, status: 'ready', definition };
  });
}
