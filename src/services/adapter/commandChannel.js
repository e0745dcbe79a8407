import { resolveWithin, waitFor } from '../../utils/timing';
import { LinkError, LinkErrorCode } from './LinkError';
import { parseTextStatus, splitLines } from './parseReply';
import { ReplyStatus } from './replyStatus';

const LATE_REPLY_TIMEOUT_MS = 1000;
const DRAIN_DURATION_MS = 100;
const MAX_RESYNCHRONIZATION_ATTEMPTS = 4;

/**
 * Pairs each command with its own reply. Replies carry no identifier, and a busy adapter discards
 * the first character that it receives, which turns `01111` into the ECU reset `11 11`. After a
 * timeout or a damaged reply, `synchronize` must therefore succeed before the next `exchange`.
 */
export function createCommandChannel({ transport, clock, getRequestTimeoutMs }) {
  let isSynchronized = true;
  let lateReply = null;
  let isEchoDisabled = false;

  function sendLine(line) {
    return transport.send(line).catch((cause) => {
      throw new LinkError(LinkErrorCode.LINK_LOST, { cause });
    });
  }

  /** Echo is on by default, so its return reveals a reset whose message was lost. */
  function assertNotReset(text, command) {
    if (isEchoDisabled && text.includes(command) && splitLines(text)[0] === command) {
      throw new LinkError(LinkErrorCode.ADAPTER_RESET);
    }
  }

  /** Resolves with the reply text, or with null after `timeoutMs`. */
  async function exchange(command, timeoutMs = getRequestTimeoutMs()) {
    const reply = sendLine(command);
    const text = await resolveWithin(clock, reply, timeoutMs);
    isSynchronized = text !== null;
    lateReply = text === null ? reply : null;
    if (text !== null) assertNotReset(text, command);
    return text;
  }

  async function synchronize() {
    if (isSynchronized) return;
    if (lateReply) await resolveWithin(clock, lateReply, LATE_REPLY_TIMEOUT_MS);
    for (let attempt = 0; attempt < MAX_RESYNCHRONIZATION_ATTEMPTS; attempt++) {
      // The space interrupts a busy adapter. No suffix of "ATI" is a valid bus request.
      const text = await exchange(attempt === 0 ? ' ATI' : 'ATI');
      const hasBanner = text !== null && parseTextStatus(text, 'ATI') === ReplyStatus.BANNER;
      // Replies to earlier attempts may still be in transit; the transport drops them meanwhile.
      if (!hasBanner || attempt > 0) await waitFor(clock, DRAIN_DURATION_MS);
      if (hasBanner) return assertNotReset(text, 'ATI');
    }
    throw new LinkError(LinkErrorCode.LINK_LOST);
  }

  return {
    exchange,
    synchronize,
    markUnsynchronized() {
      isSynchronized = false;
    },
    markEchoDisabled() {
      isEchoDisabled = true;
    },
  };
}
