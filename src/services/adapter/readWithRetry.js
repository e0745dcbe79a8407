import { LinkError, LinkErrorCode } from './LinkError';
import { RESPONSE_PENDING_CODE } from './parseReply';
import { ReplyStatus } from './replyStatus';

const MAX_ATTEMPTS = 4;
const BUSY_CODE = 0x21;
/** Covers one "response pending" extension of 5 s. */
export const DIAGNOSTIC_TIMEOUT_MS = 7000;

function isConclusive({ status, messages, refusals }) {
  const isAwaitingEcu = refusals.some(
    ({ ecu, code }) =>
      [BUSY_CODE, RESPONSE_PENDING_CODE].includes(code) &&
      !messages.some((message) => message.ecu === ecu),
  );
  const conclusiveStatuses = [
    ReplyStatus.OK,
    ReplyStatus.NO_DATA,
    ReplyStatus.NEGATIVE_RESPONSE,
    ReplyStatus.UNKNOWN_COMMAND,
  ];
  return conclusiveStatuses.includes(status) && !isAwaitingEcu;
}

/**
 * Reads once, for identification and diagnostics, and repeats the request after a damaged, late
 * or busy reply. Adaptive timing is off so that slow ECUs are heard. Resolves with null when no
 * attempt was conclusive.
 */
export async function readWithRetry({ client, timing }, request, options = {}) {
  const settings = { ...timing, adaptiveMode: 0, ...options.settings };
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const reply = await client.read(request, {
      timeoutMs: DIAGNOSTIC_TIMEOUT_MS,
      ...options,
      settings,
    });
    if (isConclusive(reply)) return reply;
  }
  return null;
}

/** Like `readWithRetry`, but resolves with the positive responses and rejects if inconclusive. */
export async function readMessages(session, request, options) {
  const reply = await readWithRetry(session, request, options);
  if (!reply) throw new LinkError(LinkErrorCode.NO_VEHICLE_RESPONSE);
  return reply.messages;
}
