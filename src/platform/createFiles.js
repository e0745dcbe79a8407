import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Imports through the system picker and exports through the share sheet. */
export function createFiles() {
  const getExportDirectory = () => new Directory(Paths.cache, 'exports');

  /** The file gets its real name only when it is complete. */
  function createExport(fileName) {
    const partialFile = new File(getExportDirectory(), `${fileName}.partial`);
    partialFile.create({ intermediates: true, overwrite: true });
    return {
      append: async (text) => partialFile.write(text, { append: true }),
      async share(mimeType) {
        const file = new File(getExportDirectory(), fileName);
        await partialFile.move(file, { overwrite: true });
        await shareAsync(file.uri, { mimeType });
      },
      discard() {
        if (partialFile.exists) partialFile.delete();
      },
    };
  }

  /** Resolves with `{ name, byteCount, readText }`, or with null if the user cancels. */
  async function pickFile() {
    // Providers disagree on the MIME types of CSV and JSON, so a filter would hide valid files.
    const { canceled, assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: true,
    });
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, byteCount: file.size, readText: () => file.text() };
  }

  function deleteExports() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  }

  return { createExport, pickFile, deleteExports };
}
