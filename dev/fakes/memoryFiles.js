/** Files in memory. `exportedFiles` maps each name to its text, and `onShare` receives finished ones. */
export function createMemoryFiles({ simulation, onShare, pickFile }) {
  const exportedFiles = new Map();

  function createExport(fileName) {
    exportedFiles.set(fileName, '');
    return {
      async append(text) {
        if (simulation.state.getState().isStorageFull) throw new Error('No space left on device');
        exportedFiles.set(fileName, exportedFiles.get(fileName) + text);
      },
      share: async (mimeType) =>
        onShare?.({ fileName, mimeType, text: exportedFiles.get(fileName) }),
      discard: () => exportedFiles.delete(fileName),
    };
  }

  return { exportedFiles, createExport, pickFile, deleteExports: () => exportedFiles.clear() };
}
