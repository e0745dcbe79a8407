import { getDocumentAsync } from 'expo-document-picker';
import { createMemoryFiles } from '../fakes/memoryFiles';

function downloadFile({ fileName, mimeType, text }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const [{ file }] = assets;
  return { name: file.name, byteCount: file.size, readText: () => file.text() };
}

/** Shares by downloading, and imports through the browser's file chooser. */
export function createBrowserFiles(simulation) {
  return createMemoryFiles({ simulation, onShare: downloadFile, pickFile });
}
