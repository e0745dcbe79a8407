import { splitIntoChunks } from '../../utils/collections';
import { formatHex } from '../../utils/hex';

const SYSTEM_LETTERS = 'PCBU';

/** Formats two bytes as a code such as P0087. Returns null for the filler 0000. */
export function formatTroubleCode([highByte, lowByte]) {
  const word = (highByte << 8) | lowByte;
  return word === 0 ? null : SYSTEM_LETTERS[word >> 14] + formatHex(word & 0x3fff, 4);
}

/** Lists the codes in one response to service 03, 07 or 0A. Returns null if it is truncated. */
export function decodeTroubleCodes({ bytes }, { isCan }) {
  // Only CAN responses have a count byte.
  const codeBytes = isCan ? bytes.slice(2, 2 + 2 * bytes[1]) : bytes.slice(1);
  const isComplete = isCan ? codeBytes.length === 2 * (bytes[1] ?? 0) : codeBytes.length % 2 === 0;
  return isComplete ? splitIntoChunks(codeBytes, 2).map(formatTroubleCode).filter(Boolean) : null;
}
