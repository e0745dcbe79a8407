import { InputError } from '../../utils/InputError';

/** Reads a picked file as UTF-8. Throws an InputError if it exceeds `limit` or is not such text. */
export async function readTextFile(file, limit) {
  if (file.byteCount > limit.maxByteCount)
    throw new InputError(`The file is larger than ${limit.name}.`);
  const text = await file.readText().catch(() => null);
  if (text === null || text.includes('\0'))
    throw new InputError('The file is not UTF-8 text. Save it again with UTF-8 encoding.');
  return text;
}

/**
 * Lets the user pick a file and parses it. Resolves with `{ fileName, value }`, with
 * `{ fileName, error }` when the file is refused, or with null when the user cancels.
 */
export async function pickAndParseFile(files, limit, parse) {
  let file;
  try {
    file = await files.pickFile();
    return file && { fileName: file.name, value: parse(await readTextFile(file, limit)) };
  } catch (error) {
    return {
      fileName: file?.name ?? 'The file',
      error: error instanceof InputError ? error.message : 'It could not be opened.',
    };
  }
}
