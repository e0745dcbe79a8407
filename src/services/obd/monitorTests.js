import monitorScalings from '../../constants/monitorScalings.json';
import { splitIntoChunks } from '../../utils/collections';
import { formatHex } from '../../utils/hex';
import { removeRoundingError, toSigned } from '../../utils/math';

const CAN_RECORD_LENGTH = 9;
const LEGACY_MESSAGE_LENGTH = 7;
const FIRST_SIGNED_SCALING_ID = 0x80;
const RAW_SCALING = { unitId: 'count', scale: 1, offset: 0 };

const SCALINGS_BY_ID = new Map(
  monitorScalings.flatMap(({ unitId, offset = 0, scales }) =>
    Object.entries(scales).map(([scalingId, scale]) => [scalingId, { unitId, scale, offset }]),
  ),
);

function readWords(bytes) {
  return splitIntoChunks(bytes, 2).map(([highByte, lowByte]) => (highByte << 8) | lowByte);
}

function decodeCanRecord([monitorId, testId, scalingId, ...numberBytes]) {
  const isSigned = scalingId >= FIRST_SIGNED_SCALING_ID;
  const [value, min, max] = readWords(numberBytes).map((word) =>
    isSigned ? toSigned(word, 16) : word,
  );
  const { unitId, scale, offset } = SCALINGS_BY_ID.get(formatHex(scalingId)) ?? RAW_SCALING;
  const applyScaling = (number) => removeRoundingError(number * scale + offset);
  const verdict = value >= min && value <= max ? 'pass' : 'fail';
  return {
    monitorId: formatHex(monitorId),
    testId: formatHex(testId),
    componentId: null,
    scalingId: formatHex(scalingId),
    unitId,
    value: applyScaling(value),
    min: applyScaling(min),
    max: applyScaling(max),
    hasMin: min < max && min > (isSigned ? -0x8000 : 0),
    hasMax: min < max && max < (isSigned ? 0x7fff : 0xffff),
    result: value === 0 && min === 0 && max === 0 ? 'not_run' : verdict,
  };
}

function decodeLegacyMessage([, testId, limitTypeAndComponent, ...numberBytes]) {
  const [value, limit] = readWords(numberBytes);
  const isMinimum = (limitTypeAndComponent & 0x80) !== 0;
  return {
    monitorId: null,
    testId: formatHex(testId),
    componentId: formatHex(limitTypeAndComponent & 0x7f),
    scalingId: null,
    unitId: RAW_SCALING.unitId,
    value,
    min: isMinimum ? limit : null,
    max: isMinimum ? null : limit,
    hasMin: isMinimum && limit > 0,
    hasMax: !isMinimum && limit < 0xffff,
    result: (isMinimum ? value >= limit : value <= limit) ? 'pass' : 'fail',
  };
}

/**
 * Decodes one Mode 06 response into its tests. `hasMin` and `hasMax` are false for a limit that no
 * value can cross: one at the end of the numeric range, or that of a constant. `id` identifies a
 * test across snapshots.
 */
export function decodeMonitorTests({ ecu, bytes }, { isCan }) {
  const records = isCan ? splitIntoChunks(bytes.slice(1), CAN_RECORD_LENGTH) : [bytes];
  return records
    .filter(({ length }) => length === (isCan ? CAN_RECORD_LENGTH : LEGACY_MESSAGE_LENGTH))
    .map(isCan ? decodeCanRecord : decodeLegacyMessage)
    .map((test) => {
      const limitType = test.max === null ? 'min' : 'max';
      const id = [
        ecu,
        test.monitorId,
        test.testId,
        test.componentId,
        test.scalingId ?? limitType,
      ].join(':');
      return { id, ecu, ...test };
    });
}
