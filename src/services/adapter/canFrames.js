import { parseHexBytes } from '../../utils/hex';

const FRAME_LENGTH = 8;
const FrameType = { SINGLE: 0, FIRST: 1, CONSECUTIVE: 2 };
const WHOLE_BYTES = /^([\dA-F]{2})+$/;
const NUMBERED_LINE = /^([\dA-F]):((?:[\dA-F]{2})+)$/;

/** A frame is printed with exactly its payload, or padded to its capacity. */
function isValidLength(data, payloadLength, capacity, allowsPadding) {
  if (payloadLength < 1 || payloadLength > capacity) return false;
  return data.length === payloadLength || (allowsPadding && data.length === capacity);
}

/** Appends a segment to a multi-frame message. Returns false if it does not continue it. */
function appendSegment(message, sequenceNumber, data, allowsPadding) {
  if (!message || sequenceNumber !== message.segmentCount % 16) return false;
  const capacity = (message.segmentCount === 0 ? 6 : 7) - (message.hasExtendedAddress ? 1 : 0);
  const payloadLength = Math.min(message.length - message.bytes.length, capacity);
  if (!isValidLength(data, payloadLength, capacity, allowsPadding)) return false;
  message.bytes.push(...data.slice(0, payloadLength));
  message.segmentCount++;
  return true;
}

/** Like `appendSegment`, for a numbered line of an adapter that prints no headers. */
function appendNumberedLine(message, sequenceNumber, bytes) {
  if (!message || bytes.length >= FRAME_LENGTH) return false;
  // Extended addressing takes one byte of every frame, which the adapter does not print.
  if (message.segmentCount === 0) message.hasExtendedAddress = bytes.length === 5;
  if (message.hasExtendedAddress) return appendSegment(message, sequenceNumber, bytes, true);
  // Some adapters print only part of the last line's padding.
  const segment = bytes.slice(0, message.length - message.bytes.length);
  return appendSegment(message, sequenceNumber, segment, false);
}

function finishMessages(messages) {
  if (messages.some(({ bytes, length }) => bytes.length !== length)) return null;
  return messages.map(({ ecu, bytes }) => ({ ecu, bytes }));
}

/** Reassembles ISO-TP frames printed with headers. Returns null if any frame is damaged. */
export function parseCanFrames(lines, { idLength }, allowsPadding) {
  const messages = [];
  const multiFrameMessages = new Map();

  function addFrame(ecu, frame) {
    const lowNibble = frame[0] & 0x0f;
    const data = frame.slice(1);
    switch (frame[0] >> 4) {
      case FrameType.SINGLE:
        messages.push({ ecu, bytes: data.slice(0, lowNibble), length: lowNibble });
        return isValidLength(data, lowNibble, FRAME_LENGTH - 1, allowsPadding);
      case FrameType.FIRST: {
        const message = { ecu, bytes: [], length: (lowNibble << 8) | data[0], segmentCount: 0 };
        messages.push(message);
        multiFrameMessages.set(ecu, message);
        return message.length >= FRAME_LENGTH && appendSegment(message, 0, data.slice(1), false);
      }
      case FrameType.CONSECUTIVE:
        // Adapters that trim single frames still print the padding of the last consecutive frame.
        return appendSegment(multiFrameMessages.get(ecu), lowNibble, data, true);
      default:
        return false;
    }
  }

  const isIntact = lines.every((line) => {
    const frameText = line.slice(idLength);
    return (
      WHOLE_BYTES.test(frameText) && addFrame(line.slice(0, idLength), parseHexBytes(frameText))
    );
  });
  return isIntact ? finishMessages(messages) : null;
}

/**
 * Reassembles frames printed without headers, where a multi-frame message is a length line and
 * numbered lines. Returns null if a frame is damaged or two messages interleave.
 */
export function parseHeaderlessCanFrames(lines) {
  const messages = [];
  let multiFrameMessage = null;

  const isIntact = lines.every((line) => {
    const numberedLine = NUMBERED_LINE.exec(line);
    if (numberedLine) {
      const [, sequenceDigit, data] = numberedLine;
      return appendNumberedLine(
        multiFrameMessage,
        parseInt(sequenceDigit, 16),
        parseHexBytes(data),
      );
    }
    if (line.length === 3) {
      multiFrameMessage = { ecu: null, bytes: [], length: parseInt(line, 16), segmentCount: 0 };
      messages.push(multiFrameMessage);
      return true;
    }
    const bytes = parseHexBytes(line);
    messages.push({ ecu: null, bytes, length: bytes.length });
    return WHOLE_BYTES.test(line) && bytes.length < FRAME_LENGTH;
  });
  return isIntact ? finishMessages(messages) : null;
}
