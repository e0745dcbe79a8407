import { createEmitter } from '../../utils/observable';

const ENDS_WITH_PROMPT = />[\s\0]*$/;
/** Exceeds the text of the longest ISO-TP message (4,095 bytes). */
const MAX_REPLY_LENGTH = 65536;

/**
 * Builds an ObdTransport (`open`, `send`, `close`, `onClose`) from a byte stream.
 *
 * `connectStream({ onText, onDisconnect })` resolves with `{ write(text), disconnect() }`, and
 * delivers Latin-1 text. `send` resolves with the reply through its `>` prompt. It has no timeout,
 * and a later `send` abandons the earlier promise. It rejects when the transport closes.
 */
export function createObdTransport(connectStream) {
  const closeEvents = createEmitter();
  let stream = null;
  let pendingReply = null;
  let isClosed = false;

  function handleText(text) {
    if (!pendingReply) return;
    pendingReply.text += text;
    if (pendingReply.text.length > MAX_REPLY_LENGTH) {
      close();
    } else if (ENDS_WITH_PROMPT.test(text)) {
      pendingReply.resolve(pendingReply.text);
      pendingReply = null;
    }
  }

  async function open() {
    stream = await connectStream({ onText: handleText, onDisconnect: close });
    if (isClosed) {
      stream.disconnect();
      throw new Error('Transport closed while opening');
    }
  }

  function send(line) {
    if (isClosed || !stream) return Promise.reject(new Error('Transport is not open'));
    return new Promise((resolve, reject) => {
      pendingReply = { text: '', resolve, reject };
      stream.write(`${line}\r`).catch(close);
    });
  }

  function close() {
    if (isClosed) return;
    isClosed = true;
    stream?.disconnect();
    pendingReply?.reject(new Error('Transport closed before the reply'));
    pendingReply = null;
    closeEvents.emit();
  }

  return { open, send, close, onClose: closeEvents.subscribe };
}
