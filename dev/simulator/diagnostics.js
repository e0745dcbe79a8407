import { splitIntoChunks } from '../../src/utils/collections';
import { padBytes } from './busFrames';
import { encodeSupportBitmap, encodeWord, PID_ENCODERS } from './liveData';

const CONDITIONS_NOT_CORRECT = 0x22;
const FREEZE_FRAME_PIDS = [0x04, 0x05, 0x0b, 0x0c, 0x0d];
const FREEZE_FRAME_STATE = {
  loadPercent: 62,
  coolantDegC: 91,
  manifoldKpa: 168,
  engineRpm: 2140,
  speedKmh: 97,
};

function encodeTroubleCode(code) {
  return encodeWord(('PCBU'.indexOf(code[0]) << 14) | parseInt(code.slice(1), 16));
}

/** Answers the standard OBD-II services for one ECU. Each handler returns a list of messages. */
export function createObdHandlers({ ecuDefinition, vehicleDefinition, model, isCan }) {
  const {
    pids,
    monitors = { supported: 0, incomplete: 0 },
    tests = [],
    codes = {},
    name,
  } = ecuDefinition;
  const memory = {
    stored: [],
    pending: [],
    permanent: [],
    ...codes,
    incompleteBits: monitors.incomplete,
    isCleared: false,
  };

  function encodeMonitorStatus() {
    const engineFlags = vehicleDefinition.isDiesel ? 0x0f : 0x07;
    const milBit = memory.stored.length > 0 ? 0x80 : 0;
    return [
      milBit | memory.stored.length,
      name === 'engine' ? engineFlags : 0x04,
      monitors.supported,
      memory.incompleteBits,
    ];
  }

  function readLiveData(requestedPids) {
    const state = { distanceSinceClearKm: memory.isCleared ? 0 : 4120, ...model.getState() };
    const records = requestedPids.flatMap((pid) => {
      if (pid === 0x01) return [pid, ...encodeMonitorStatus()];
      const data =
        pid % 0x20 === 0
          ? encodeSupportBitmap([0x01, ...pids], pid)
          : pids.includes(pid) && PID_ENCODERS[pid](state, pids);
      return data ? [pid, ...data] : [];
    });
    return records.length > 0 && (isCan || requestedPids.length === 1) ? [[0x41, ...records]] : [];
  }

  function readFreezeFrame([pid]) {
    const [code] = memory.stored;
    if (name !== 'engine') return [];
    if (pid === 0x02) return [[0x42, pid, 0, ...(code ? encodeTroubleCode(code) : [0, 0])]];
    if (pid === 0x00)
      return [[0x42, pid, 0, ...encodeSupportBitmap([0x02, ...FREEZE_FRAME_PIDS], 0)]];
    return code && FREEZE_FRAME_PIDS.includes(pid)
      ? [[0x42, pid, 0, ...PID_ENCODERS[pid](FREEZE_FRAME_STATE, pids)]]
      : [];
  }

  function listCodes(responseId, troubleCodes) {
    const bytes = troubleCodes.flatMap(encodeTroubleCode);
    if (isCan) return [[responseId, troubleCodes.length, ...bytes]];
    return splitIntoChunks(bytes.length > 0 ? bytes : [0], 6).map((chunk) => [
      responseId,
      ...padBytes(chunk, 6),
    ]);
  }

  function clearCodes() {
    if (model.getState().engineRpm > 0) return [[0x7f, 0x04, CONDITIONS_NOT_CORRECT]];
    Object.assign(memory, {
      stored: [],
      pending: [],
      incompleteBits: monitors.supported,
      isCleared: true,
    });
    return [[0x44]];
  }

  function readTestResults([groupId]) {
    if (groupId % 0x20 === 0) {
      const bitmap = encodeSupportBitmap(
        tests.map((test) => test.groupId),
        groupId,
      );
      return bitmap ? [[0x46, groupId, ...(isCan ? [] : [0xff]), ...bitmap]] : [];
    }
    const groupTests = tests.filter((test) => test.groupId === groupId);
    if (!isCan)
      return groupTests.map(({ testId, value, max }) => [
        0x46,
        groupId,
        testId,
        ...encodeWord(value),
        ...encodeWord(max),
      ]);
    const records = groupTests.flatMap(({ testId, scalingId, value, min, max }) => [
      groupId,
      testId,
      scalingId,
      ...[value, min, max].flatMap((number) => encodeWord(memory.isCleared ? 0 : number & 0xffff)),
    ]);
    return records.length > 0 ? [[0x46, ...records]] : [];
  }

  function readVin([infoType]) {
    const { vin } = vehicleDefinition;
    if (infoType !== 0x02 || name !== 'engine' || !vin) return [];
    const bytes = [...vin].map((character) => character.charCodeAt(0));
    const chunks = isCan ? [bytes] : splitIntoChunks([0, 0, 0, ...bytes], 4);
    return chunks.map((chunk, index) => [0x49, 0x02, index + 1, ...chunk]);
  }

  return {
    0x01: readLiveData,
    0x02: readFreezeFrame,
    0x03: () => listCodes(0x43, memory.stored),
    0x04: clearCodes,
    0x06: readTestResults,
    0x07: () => listCodes(0x47, memory.pending),
    0x09: readVin,
    0x0a: () => (isCan ? listCodes(0x4a, memory.permanent) : []),
  };
}
