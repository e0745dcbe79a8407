import { computeCheckByte } from '../../src/services/adapter/legacyFrames';
import { splitIntoChunks } from '../../src/utils/collections';
import { formatHexBytes } from '../../src/utils/hex';

const PADDING_BYTE = 0xaa;

export function padBytes(bytes, length, paddingByte = 0) {
  return [...bytes, ...Array(length - bytes.length).fill(paddingByte)];
}

function segmentCanMessage(message) {
  if (message.length <= 7) return [[message.length, ...message]];
  const consecutiveFrames = splitIntoChunks(message.slice(6), 7).map((segment, index) => [
    0x20 + ((index + 1) % 16),
    ...padBytes(segment, 7, PADDING_BYTE),
  ]);
  return [[0x10, message.length, ...message.slice(0, 6)], ...consecutiveFrames];
}

/** Returns the lines that an adapter prints for one message, with headers on. */
export function formatMessage({ protocol, ecu, message, isPhysical, separator }) {
  if (protocol.isCan) {
    return segmentCanMessage(message).map(
      (frame) => ecu + separator + formatHexBytes(frame, separator),
    );
  }
  const j1850Prefix = isPhysical ? [0x6c, 0xf1] : [0x48, 0x6b];
  const prefix = protocol.framing === 'kwp' ? [0x80 + message.length, 0xf1] : j1850Prefix;
  const frame = [...prefix, parseInt(ecu, 16), ...message];
  return [formatHexBytes([...frame, computeCheckByte(frame, protocol)], separator)];
}
