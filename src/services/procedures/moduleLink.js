import { formatHexBytes } from '../../utils/hex';
import { Timing } from '../adapter/adapterSettings';
import { ignoreLinkError } from '../adapter/LinkError';
import { listRefusals, RESPONSE_PENDING_CODE } from '../adapter/parseReply';
import { ReplyStatus } from '../adapter/replyStatus';

const MS_PER_TIMEOUT_UNIT = 4;
const DEVICE_CONTROL_SERVICE = 0xae;
/** GM asks a tester to wait at least 150 ms. */
const FIXED_TIMING = { ...Timing.DEFAULT, adaptiveMode: 0 };
/** A module ends control by itself with "limit exceeded" or "returned to normal". */
const CONTROL_ENDED_MESSAGE = /^(7FAEE3|60$)/;

/**
 * Device control of one module: requests, keep-alive and release. An answer is `{ text }` for a
 * positive response, `{ refusalCode }` for a negative one, and `{}` for none.
 */
export function createModuleLink({
  session: { client, protocol, capabilities },
  procedure,
  clock,
}) {
  const { header, ecu, receiveFilter } = procedure.address;
  const { allowsLongMessages, keepAlive, stopRequests } = procedure.bus;
  const address = { header, receiveFilter };
  const singleResponse = { responseCount: capabilities.responseCountUnit ? 1 : 0 };
  let stopKeepAlive = null;
  /** True from a control request until a stop is acknowledged. */
  let mayBeInControl = false;

  const isFromModule = (message) => message.ecu === ecu || message.ecu === null;

  function findAnswer({ messages, refusals }) {
    const message = messages.find(isFromModule);
    return message
      ? { text: formatHexBytes(message.bytes) }
      : { refusalCode: refusals.findLast(isFromModule)?.code };
  }

  function sendKeepAlive(options, timing) {
    const settings = { ...address, header: keepAlive.header ?? header, ...timing };
    return client.sendControl(keepAlive.send, {
      settings,
      canSend: () => stopKeepAlive !== null,
      ...options,
    });
  }

  /**
   * Sends a device control request if `canSend()` holds at the moment of writing, and resolves with
   * null if it does not. Without a response count the adapter waits through "response pending".
   */
  async function sendControl({ send, timeoutMs }, canSend) {
    const longTiming = {
      adaptiveMode: 0,
      timeoutUnits: Math.min(
        Timing.MAXIMUM.timeoutUnits,
        Math.floor(timeoutMs / 2 / MS_PER_TIMEOUT_UNIT),
      ),
    };
    // A held control must be releasable at once, which a long wait would prevent.
    const reply = await client.sendControl(send, {
      ...(procedure.isHeld && singleResponse),
      settings: {
        ...address,
        allowsLongMessages,
        ...(procedure.isHeld ? FIXED_TIMING : longTiming),
      },
      timeoutMs,
      isUrgent: true,
      canSend,
      onSend() {
        mayBeInControl = true;
        stopKeepAlive ??= clock.startInterval(
          () => sendKeepAlive(singleResponse).catch(ignoreLinkError),
          keepAlive.intervalMs,
        );
      },
    });
    return reply.status === ReplyStatus.NOT_SENT ? null : findAnswer(reply);
  }

  /** An adapter hears the bus only during a request, so a keep-alive listens for the final answer. */
  async function listenForAnswer() {
    const { unrelatedMessages } = await sendKeepAlive({ isUrgent: true }, Timing.MAXIMUM);
    const messages = unrelatedMessages.filter(
      ({ bytes }) => bytes[0] === DEVICE_CONTROL_SERVICE + 0x40,
    );
    const stillPending = { ecu, code: RESPONSE_PENDING_CODE };
    return findAnswer({
      messages,
      refusals: [
        stillPending,
        ...listRefusals([DEVICE_CONTROL_SERVICE], unrelatedMessages, protocol),
      ],
    });
  }

  async function sendStopRequests(timing) {
    const options = { ...singleResponse, settings: { ...address, ...timing }, isUrgent: true };
    const replies = await Promise.all(
      stopRequests.map((request) => client.sendControl(request, options).catch(ignoreLinkError)),
    );
    // The last request, "return to normal", ends control even if an earlier one was lost.
    return replies.at(-1)?.messages.some(isFromModule) === true;
  }

  /** Queues the stop commands at once, and repeats them once. Resolves with whether control has ended. */
  async function releaseControl() {
    stopKeepAlive?.();
    stopKeepAlive = null;
    const isAcknowledged = (await sendStopRequests()) || (await sendStopRequests(FIXED_TIMING));
    if (isAcknowledged) mayBeInControl = stopKeepAlive !== null;
    return isAcknowledged || !mayBeInControl;
  }

  return {
    sendControl,
    listenForAnswer,
    releaseControl,
    read: async ({ send, timeoutMs }) =>
      findAnswer(await client.read(send, { settings: { ...address, ...FIXED_TIMING }, timeoutMs })),
    onControlEnded: (listener) =>
      client.onUnrelatedMessage((message) => {
        if (
          stopKeepAlive &&
          isFromModule(message) &&
          CONTROL_ENDED_MESSAGE.test(formatHexBytes(message.bytes))
        )
          listener();
      }),
  };
}
