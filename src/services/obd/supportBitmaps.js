import { listIndexes } from '../../utils/collections';
import { formatHex } from '../../utils/hex';
import { readMessages } from '../adapter/readWithRetry';

const RANGE_SIZE = 0x20;
const MODE_02_RESPONSE = 0x42;
const MODE_06_RESPONSE = 0x46;

export function isRangeId(id) {
  return parseInt(id, 16) % RANGE_SIZE === 0;
}

/** Lists the IDs that a support bitmap message announces, including the next range's ID. */
export function decodeSupportBitmap({ bytes }, protocol) {
  const [service, rangeStart] = bytes;
  // The bitmap follows a frame number in Mode 02, and a filler byte in legacy Mode 06.
  const hasExtraByte =
    service === MODE_02_RESPONSE || (service === MODE_06_RESPONSE && !protocol.isCan);
  const offset = hasExtraByte ? 3 : 2;
  if (bytes.length < offset + 4) return [];
  return listIndexes(RANGE_SIZE)
    .filter(
      (index) => bytes[offset + (index >> 3)] & (0x80 >> (index % 8)) && rangeStart + index < 0xff,
    )
    .map((index) => formatHex(rangeStart + index + 1));
}

/** Reads every support bitmap of a service. Resolves with a Map from ECU to a Set of IDs. */
export async function readSupportedIds(session, service) {
  const idsByEcu = new Map();
  for (let rangeStart = 0; rangeStart <= 0xff; rangeStart += RANGE_SIZE) {
    const rangeId = formatHex(rangeStart);
    if (rangeStart > 0 && ![...idsByEcu.values()].some((ids) => ids.has(rangeId))) break;
    for (const message of await readMessages(session, service + rangeId)) {
      const knownIds = idsByEcu.get(message.ecu) ?? [];
      idsByEcu.set(
        message.ecu,
        new Set([...knownIds, ...decodeSupportBitmap(message, session.protocol)]),
      );
    }
  }
  return idsByEcu;
}
