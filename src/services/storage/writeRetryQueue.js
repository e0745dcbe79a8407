import { createObservable } from '../../utils/observable';

/**
 * Runs writes that no screen is waiting for. A failed write stays in memory, and `hasFailedWrites`
 * stays true, until `retryWrites` or a later write with the same key succeeds.
 */
export function createWriteRetryQueue() {
  const state = createObservable({ hasFailedWrites: false });
  const failedWrites = new Map();

  /** Resolves with whether the write succeeded. */
  async function runWrite(key, write) {
    try {
      await write();
      failedWrites.delete(key);
    } catch {
      failedWrites.set(key, write);
    }
    state.setState({ hasFailedWrites: failedWrites.size > 0 });
    return !failedWrites.has(key);
  }

  return {
    state,
    runWrite,
    retryWrites: () => Promise.all([...failedWrites].map(([key, write]) => runWrite(key, write))),
  };
}
