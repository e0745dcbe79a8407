import { formatHex, parseHexBytes } from '../../utils/hex';
import { computeSum } from '../../utils/math';

const HEADER_LENGTH = 3;
const SENDER_INDEX = 2;
const WHOLE_BYTES = /^([\dA-F]{2})+$/;

/** CRC-8 with polynomial 0x1D, initial value 0xFF and final XOR 0xFF. */
function computeJ1850Crc(bytes) {
  let crc = 0xff;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      crc = crc & 0x80 ? ((crc << 1) ^ 0x1d) & 0xff : crc << 1;
    }
  }
  return crc ^ 0xff;
}

export function computeCheckByte(bytes, { framing }) {
  return framing === 'j1850' ? computeJ1850Crc(bytes) : computeSum(bytes) % 256;
}

/** KWP headers state the data length, which matters because some adapters omit the checksum. */
function locateData(frame, { framing }) {
  if (framing !== 'kwp') return { start: HEADER_LENGTH, end: frame.length - 1 };
  const shortLength = frame[0] & 0x3f;
  const start = shortLength > 0 ? HEADER_LENGTH : HEADER_LENGTH + 1;
  return { start, end: start + (shortLength || frame[HEADER_LENGTH]) };
}

function parseFrame(frame, protocol) {
  const { start, end } = locateData(frame, protocol);
  const hasNoCheckByte = frame.length === end;
  const hasValidCheckByte =
    frame.length === end + 1 && frame[end] === computeCheckByte(frame.slice(0, end), protocol);
  if (end <= start || !(hasNoCheckByte || hasValidCheckByte)) return null;
  return { ecu: formatHex(frame[SENDER_INDEX]), bytes: frame.slice(start, end) };
}

/** Parses J1850, ISO 9141-2 or KWP lines, one message each. Returns null if any is damaged. */
export function parseLegacyFrames(lines, protocol, hasHeaders) {
  if (!lines.every((line) => WHOLE_BYTES.test(line))) return null;
  const messages = lines
    .map(parseHexBytes)
    .map((bytes) => (hasHeaders ? parseFrame(bytes, protocol) : { ecu: null, bytes }));
  return messages.includes(null) ? null : messages;
}
