import { formatHex } from '../../utils/hex';
import { createEmitter } from '../../utils/observable';
import { createTaskQueue } from '../../utils/taskQueue';
import { listSettingChanges } from './adapterSettings';
import { LinkError, LinkErrorCode } from './LinkError';
import { createStatusReply, parseReply, parseTextStatus, parseVoltage } from './parseReply';
import { ReplyStatus } from './replyStatus';

const READ_REQUEST = /^(01|02|03|06|07|09|0A|21|22)([\dA-F]{2}){0,6}$/;
/** Clear codes, return to normal, tester present (CAN, Class 2) and device control. */
const CONTROL_REQUEST = /^(04|20|3E|3F|AE([\dA-F]{2}){1,7})$/;
const MAX_RESPONSE_COUNT = 15;

const RESET_STATUSES = [ReplyStatus.BANNER, ReplyStatus.RESET, ReplyStatus.LOW_POWER];
const UNSYNCHRONIZED_STATUSES = [ReplyStatus.MALFORMED, ReplyStatus.EMPTY, ReplyStatus.STOPPED];

export function isReadRequest(request) {
  return READ_REQUEST.test(request);
}

/**
 * The only writer to an initialized adapter. It runs one request at a time and tracks the adapter's
 * settings. Requests resolve with a reply (see parseReply) and reject with a LinkError once the
 * session has ended.
 *
 * Request options:
 * - `settings`: adapter settings (see adapterSettings.js). The default header is the broadcast.
 * - `responseCount`: lets the adapter return without waiting for further responders.
 * - `timeoutMs`: overrides the configured request timeout.
 * - `isUrgent`: runs ahead of every queued request.
 * - `canSend`: called immediately before the write; false resolves with status NOT_SENT.
 * - `onSend`: called as the request is written.
 */
export function createElm327Client({ channel, format, initialSettings }) {
  const queue = createTaskQueue();
  const unrelatedMessages = createEmitter();
  const currentSettings = { ...initialSettings };
  let endError = null;
  let resolveEnded;
  const ended = new Promise((resolve) => {
    resolveEnded = resolve;
  });

  function end(error) {
    endError ??= error;
    resolveEnded(endError);
  }

  function enqueue(task, options) {
    return queue.enqueue(async () => {
      if (endError) throw endError;
      try {
        await channel.synchronize();
        return await task();
      } catch (error) {
        if (error instanceof LinkError) end(error);
        throw error;
      }
    }, options);
  }

  function checkStatus(status) {
    if (RESET_STATUSES.includes(status)) throw new LinkError(LinkErrorCode.ADAPTER_RESET);
    if (UNSYNCHRONIZED_STATUSES.includes(status)) channel.markUnsynchronized();
  }

  /** Returns OK, UNKNOWN_COMMAND, or another status when the outcome is unknown. */
  async function sendAtCommands(commands) {
    for (const command of commands) {
      const text = await channel.exchange(command);
      if (text === null) return ReplyStatus.TIMEOUT;
      const status = parseTextStatus(text, command) ?? ReplyStatus.MALFORMED;
      checkStatus(status);
      if (status !== ReplyStatus.OK) return status;
    }
    return ReplyStatus.OK;
  }

  async function applySettings(settings) {
    const required = { header: format.protocol.broadcastHeader, receiveFilter: null, ...settings };
    for (const { name, value, commands } of listSettingChanges(currentSettings, required)) {
      const status = await sendAtCommands(commands);
      const isUnsupported = status === ReplyStatus.UNKNOWN_COMMAND;
      // Only a wrong header could deliver a request to the wrong module.
      if (isUnsupported && name === 'header') return status;
      const isKnown = status === ReplyStatus.OK || isUnsupported;
      currentSettings[name] = isKnown ? value : undefined;
      if (!isKnown) return status;
    }
    return ReplyStatus.OK;
  }

  async function sendRequest(request, { settings, responseCount, timeoutMs, canSend, onSend }) {
    if (canSend?.() === false) return createStatusReply(ReplyStatus.NOT_SENT);
    const settingsStatus = await applySettings(settings);
    if (settingsStatus !== ReplyStatus.OK) return createStatusReply(settingsStatus);
    if (canSend?.() === false) return createStatusReply(ReplyStatus.NOT_SENT);

    const hasCount = responseCount > 0 && responseCount <= MAX_RESPONSE_COUNT;
    const command = hasCount ? request + formatHex(responseCount, 1) : request;
    onSend?.();
    const text = await channel.exchange(command, timeoutMs);
    if (text === null) return createStatusReply(ReplyStatus.TIMEOUT);
    const reply = parseReply(text, command, format);
    checkStatus(reply.status);
    reply.unrelatedMessages.forEach((message) => unrelatedMessages.emit(message));
    return reply;
  }

  async function requestVoltage() {
    const text = await channel.exchange('ATRV');
    if (text === null) return null;
    const voltage = parseVoltage(text);
    if (voltage === null) checkStatus(parseTextStatus(text, 'ATRV') ?? ReplyStatus.MALFORMED);
    return voltage;
  }

  return {
    /** Sends a request that cannot change the vehicle's state. */
    read(request, options = {}) {
      if (!isReadRequest(request)) throw new RangeError(`Not a read request: ${request}`);
      const settings = { flowControlHeader: null, ...options.settings };
      return enqueue(() => sendRequest(request, { ...options, settings }), options);
    },
    /** Sends a state-changing request, once. */
    sendControl(request, options = {}) {
      if (!CONTROL_REQUEST.test(request)) throw new RangeError(`Not a control request: ${request}`);
      return enqueue(() => sendRequest(request, options), options);
    },
    /** Resolves with the voltage at the connector, or null. */
    readVoltage: () => enqueue(requestVoltage),
    /** Reports intact messages that answer no current request, such as unsolicited ones. */
    onUnrelatedMessage: unrelatedMessages.subscribe,
    /** Ends the session with a LinkError. */
    end,
    /** Resolves with the LinkError that ended the session. */
    ended,
  };
}
