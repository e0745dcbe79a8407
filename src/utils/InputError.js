/** Input that the app refuses. `message` is written for the user and names the cause. */
export class InputError extends Error {
  name = 'InputError';
}

/** Returns `{ value }` from `parse`, or `{ error }` with the message of its InputError. */
export function catchInputError(parse) {
  try {
    return { value: parse() };
  } catch (error) {
    if (error instanceof InputError) return { error: error.message };
    throw error;
  }
}

/** Runs one parser per field and returns `{ values, errors, isValid }`, keyed by field name. */
export function parseFields(parsers) {
  const values = {};
  const errors = {};
  for (const [field, parse] of Object.entries(parsers)) {
    const { value, error } = catchInputError(() => parse(values));
    if (error) errors[field] = error;
    else values[field] = value;
  }
  return { values, errors, isValid: Object.keys(errors).length === 0 };
}
