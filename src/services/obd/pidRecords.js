import pidLengths from '../../constants/pidLengths.json';
import { formatHex } from '../../utils/hex';

const LENGTHS_BY_PID = new Map(
  pidLengths.flatMap(({ byteCount, pids }) => pids.map((pid) => [pid, byteCount])),
);
/** Fuel trim PIDs carry a second byte on engines with more than two banks. */
const OPTIONAL_BYTE_PIDS = ['06', '07', '08', '09', '55', '56', '57', '58'];
const PADDING_BYTES = [0x00, 0x55, 0xaa, 0xcc, 0xff];
const PADDED_MESSAGE_LENGTH = 7;

/** Returns the standard number of data bytes of a Mode 01 PID, or undefined. */
export function getPidLength(pid) {
  return LENGTHS_BY_PID.get(pid);
}

/** Without headers there is no length field, so padding stays at the end of the message. */
function isPadding({ ecu, bytes }, offset) {
  return (
    ecu === null &&
    bytes.length === PADDED_MESSAGE_LENGTH &&
    PADDING_BYTES.includes(bytes[offset]) &&
    bytes.slice(offset).every((byte) => byte === bytes[offset])
  );
}

function hasNonStandardLength({ ecu, bytes }, pid) {
  const dataLength = bytes.length - 2;
  if (OPTIONAL_BYTE_PIDS.includes(pid)) return dataLength === 2;
  // Multi-value PIDs grew between revisions of J1979. With headers, the frame proves the length.
  return !LENGTHS_BY_PID.has(pid) || (ecu !== null && getPidLength(pid) > 4);
}

/**
 * Splits a Mode 01 response into a Map from PID to data bytes. ECUs may omit or reorder PIDs.
 * Returns null unless the message consists entirely of `requestedPids` with their lengths.
 */
export function splitPidRecords(message, requestedPids) {
  const { bytes } = message;
  const [firstPid] = requestedPids;
  if (requestedPids.length === 1 && hasNonStandardLength(message, firstPid)) {
    return new Map([[firstPid, bytes.slice(2)]]);
  }
  const records = new Map();
  let offset = 1;
  while (offset < bytes.length && !(records.size > 0 && isPadding(message, offset))) {
    const pid = formatHex(bytes[offset]);
    const endOffset = offset + 1 + getPidLength(pid);
    if (!requestedPids.includes(pid) || records.has(pid) || !(endOffset <= bytes.length))
      return null;
    records.set(pid, bytes.slice(offset + 1, endOffset));
    offset = endOffset;
  }
  return records;
}
