import { createEmitter } from '../utils/observable';

/**
 * Wraps a TCP socket so that no call reaches it after it closes. On Android, `write`, `end` or
 * `setNoDelay` on a closed socket crashes the process, and `destroyed` is not reliable.
 */
export function guardSocket(socket) {
  const closeEvents = createEmitter();
  let isWritable = true;
  let isClosed = false;

  function destroy() {
    if (isClosed) return;
    isClosed = true;
    isWritable = false;
    socket.destroy();
    closeEvents.emit();
  }

  ['end', 'error', 'close'].forEach((eventName) => socket.on(eventName, destroy));

  return {
    remoteAddress: socket.remoteAddress,
    onData: (listener) => socket.on('data', listener),
    onClose: closeEvents.subscribe,
    disableDelay() {
      if (isWritable) socket.setNoDelay(true);
    },
    write(text, onWritten) {
      if (isWritable) socket.write(text, 'utf8', onWritten);
    },
    /** Writes `text`, then closes. */
    end(text) {
      if (!isWritable) return;
      isWritable = false;
      socket.end(text);
    },
    destroy,
  };
}
