import { createObservable } from '../../utils/observable';
import { waitFor } from '../../utils/timing';

const YIELD_INTERVAL_MS = 30;

/** Writes one file at a time and opens the share sheet. `fraction` is its progress, or null. */
export function createExportService({ platform: { files, clock }, notices }) {
  const state = createObservable({ fraction: null });
  let isCancelled = false;

  async function writeChunks(file, chunkCount, getChunk) {
    let lastYieldMs = clock.getMonotonicMs();
    for (let chunkIndex = 0; chunkIndex < chunkCount && !isCancelled; chunkIndex++) {
      await file.append(await getChunk(chunkIndex));
      if (clock.getMonotonicMs() - lastYieldMs < YIELD_INTERVAL_MS) continue;
      state.setState({ fraction: (chunkIndex + 1) / chunkCount });
      await waitFor(clock, 0);
      lastYieldMs = clock.getMonotonicMs();
    }
  }

  /** `getChunk(chunkIndex)` provides the text in parts, so memory use does not grow with the file. */
  async function exportFile({ fileName, mimeType, chunkCount = 1, getChunk }) {
    if (state.getState().fraction !== null) return;
    isCancelled = false;
    state.setState({ fraction: 0 });
    let file;
    try {
      file = files.createExport(fileName);
      await writeChunks(file, chunkCount, getChunk);
      if (isCancelled) file.discard();
      else await file.share(mimeType);
    } catch {
      file?.discard();
      notices.emit({
        tone: 'error',
        message: 'The file could not be exported. Check your phone’s free space.',
      });
    } finally {
      state.setState({ fraction: null });
    }
  }

  return {
    state,
    exportFile,
    cancelExport() {
      isCancelled = true;
    },
    // The receiving app may read a shared file late, so exports are kept until the next launch.
    start: files.deleteExports,
  };
}
