import { parseHexBytes } from '../../utils/hex';
import { parseCanFrames, parseHeaderlessCanFrames } from './canFrames';
import { parseLegacyFrames } from './legacyFrames';
import { classifyTextLine, ReplyStatus } from './replyStatus';

const IGNORED_CHARACTERS = /[\0 ]|>[\s\0]*$/g;
const PROGRESS_LINE = /^(SEARCHING\.*|BUSINIT:?\.*(OK)?)$/;
const DATA_LINE = /^([\dA-F]:)?[\dA-F]+$/;

const POSITIVE_RESPONSE_OFFSET = 0x40;
const NEGATIVE_RESPONSE_ID = 0x7f;
export const RESPONSE_PENDING_CODE = 0x78;
/** The number of request parameter bytes that a positive response repeats, by service. */
const ECHO_LENGTHS = { 0x01: 1, 0x02: 1, 0x06: 1, 0x09: 1, 0x21: 1, 0x22: 2, 0xae: 1 };

/** Splits adapter text into upper-case lines without spaces, NUL bytes or the prompt. */
export function splitLines(text) {
  return text
    .replace(IGNORED_CHARACTERS, '')
    .toUpperCase()
    .split(/[\r\n]+/)
    .filter(Boolean);
}

export function createStatusReply(status) {
  return { status, messages: [], refusals: [], unrelatedMessages: [], frameCount: 0 };
}

/** Returns the bytes of a positive response that follow its service ID and repeated parameters. */
export function getPayload({ bytes }) {
  return bytes.slice(1 + (ECHO_LENGTHS[bytes[0] - POSITIVE_RESPONSE_OFFSET] ?? 0));
}

function isPositiveResponse([service, ...parameters], { bytes }) {
  if (bytes[0] !== service + POSITIVE_RESPONSE_OFFSET) return false;
  if (service === 0x01) return parameters.includes(bytes[1]);
  const echo = parameters.slice(0, ECHO_LENGTHS[service] ?? 0);
  return echo.every((byte, index) => bytes[index + 1] === byte);
}

/** Lists the negative responses to the service of `request` (its bytes) as `{ ecu, code }`. */
export function listRefusals([service], messages, protocol) {
  return messages
    .filter(
      ({ bytes }) => bytes[0] === NEGATIVE_RESPONSE_ID && bytes[1] === service && bytes.length > 2,
    )
    .map(({ ecu, bytes }) => ({
      ecu,
      // J1850 modules repeat the request parameters, so the code comes last.
      code: protocol.framing === 'j1850' ? bytes.at(-1) : bytes[2],
    }));
}

function parseFrames(lines, { protocol, hasHeaders, allowsPadding }) {
  if (!protocol.isCan) return parseLegacyFrames(lines, protocol, hasHeaders);
  return hasHeaders
    ? parseCanFrames(lines, protocol, allowsPadding)
    : parseHeaderlessCanFrames(lines);
}

function classifyTextLines(lines) {
  const statuses = lines.map(classifyTextLine);
  return statuses.findLast((status) => status !== ReplyStatus.MALFORMED) ?? ReplyStatus.MALFORMED;
}

function listContentLines(text, command) {
  return splitLines(text).filter(
    (line, index, lines) =>
      line !== command && line !== lines[index - 1] && !PROGRESS_LINE.test(line),
  );
}

/** Returns the status of a reply that consists of text, or null if it holds only bus data. */
export function parseTextStatus(text, command) {
  return getTextStatus(listContentLines(text, command));
}

function getTextStatus(lines) {
  if (lines.length === 0) return ReplyStatus.EMPTY;
  const textLines = lines.filter((line) => !DATA_LINE.test(line));
  return textLines.length > 0 ? classifyTextLines(textLines) : null;
}

/**
 * Parses an OBD reply into `{ status, messages, refusals, unrelatedMessages, frameCount }`.
 *
 * `command` is the line that was sent, including any response count digit. `format` is
 * `{ protocol, hasHeaders, allowsPadding }`. `messages` holds the positive responses to this request
 * as `{ ecu, bytes }`, and `refusals` the negative ones as `{ ecu, code }`. One damaged line voids
 * the whole reply, because an inserted line break can leave a plausible frame beside it.
 */
export function parseReply(text, command, format) {
  const lines = listContentLines(text, command);
  const textStatus = getTextStatus(lines);
  // "OK" belongs to an earlier AT command.
  if (textStatus)
    return createStatusReply(textStatus === ReplyStatus.OK ? ReplyStatus.MALFORMED : textStatus);

  const allMessages = parseFrames(lines, format);
  const request = parseHexBytes(command.slice(0, command.length - (command.length % 2)));
  const messages = allMessages?.filter((message) => isPositiveResponse(request, message)) ?? [];
  // A refusal carries no value, so it still counts beside a damaged line.
  const intactMessages = allMessages ?? lines.flatMap((line) => parseFrames([line], format) ?? []);
  const refusals = listRefusals(request, intactMessages, format.protocol);
  const unrelatedMessages = (allMessages ?? []).filter(
    (message) =>
      !messages.includes(message) && listRefusals(request, [message], format.protocol).length === 0,
  );
  const failureStatus = refusals.length > 0 ? ReplyStatus.NEGATIVE_RESPONSE : ReplyStatus.MALFORMED;
  const status = messages.length > 0 ? ReplyStatus.OK : failureStatus;
  return { status, messages, refusals, unrelatedMessages, frameCount: lines.length };
}

/** Parses the reply to ATRV. Returns volts, or null. */
export function parseVoltage(text) {
  const match = /^(\d{1,2}(\.\d{1,2})?)V$/.exec(listContentLines(text, 'ATRV').join('\r'));
  return match ? Number(match[1]) : null;
}
