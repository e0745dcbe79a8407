import { listIndexes } from '../../src/utils/collections';
import { clamp } from '../../src/utils/math';

/** The manifold pressure at which PID 0B reads 0xFF, on vehicles that report it in PID 4F. */
const WIDE_MANIFOLD_KPA = 370;

const encodeByte = (value) => [clamp(Math.round(value), 0, 0xff)];
const encodePercent = (percent) => encodeByte(percent * 2.55);

export function encodeWord(value) {
  const word = clamp(Math.round(value), 0, 0xffff);
  return [word >> 8, word & 0xff];
}

/** Returns the four bitmap bytes for the IDs above `rangeStart`, or undefined if there is none. */
export function encodeSupportBitmap(ids, rangeStart) {
  const higherIds = ids.filter((id) => id > rangeStart);
  if (higherIds.length === 0) return undefined;
  const bits = higherIds.reduce(
    (bitmap, id) => bitmap | (1 << Math.max(0, rangeStart + 0x20 - id)),
    0,
  );
  return listIndexes(4).map((index) => (bits >>> (24 - 8 * index)) & 0xff);
}

/** Mode 01 encoders by PID: `(state, supportedPids) => bytes`. */
export const PID_ENCODERS = {
  0x04: (state) => encodePercent(state.loadPercent),
  0x05: (state) => encodeByte(state.coolantDegC + 40),
  0x06: (state) => encodeByte(128 + 4 * Math.sin(state.elapsedSeconds * 2)),
  0x07: () => encodeByte(131),
  0x0b: (state, pids) =>
    encodeByte(state.manifoldKpa * (pids.includes(0x4f) ? 255 / WIDE_MANIFOLD_KPA : 1)),
  0x0c: (state) => encodeWord(state.engineRpm * 4),
  0x0d: (state) => encodeByte(Math.floor(state.speedKmh)),
  0x0e: (state) => encodeByte((76 + state.engineRpm / 200 - 10 * state.throttle) * 2),
  0x0f: (state) => encodeByte(state.intakeDegC + 40),
  0x10: (state) => encodeWord(state.airFlowGPerS * 100),
  0x11: (state) => encodePercent(state.throttle * 100),
  0x14: (state) => [...encodeByte(90 + 70 * Math.sin(state.elapsedSeconds * Math.PI)), 0xff],
  0x1f: (state) => encodeWord(state.elapsedSeconds),
  0x23: (state) => encodeWord(state.railKpa / 10),
  0x2c: (state) => encodePercent(35 - 60 * state.throttle),
  0x2f: (state) => encodePercent(state.fuelLevelPercent),
  0x31: (state) => encodeWord(state.distanceSinceClearKm),
  0x33: (state) => encodeByte(state.barometricKpa),
  0x3c: (state) => encodeWord((state.exhaustDegC + 40) * 10),
  0x3e: (state) => encodeWord((state.exhaustDegC * 0.93 + 40) * 10),
  0x42: (state) => encodeWord(state.voltage * 1000),
  0x46: () => encodeByte(17 + 40),
  0x49: (state) => encodePercent(state.throttle * 100),
  0x4f: () => [0, 0, 0, WIDE_MANIFOLD_KPA / 10],
  0x51: () => [0x04],
  0x5e: (state) =>
    encodeWord((state.fuelRateLPerH ?? state.injectionMm3 * state.engineRpm * 0.00024) * 20),
  0x65: (state) => [0x02, state.isInPark ? 0 : 0x02],
  0x78: (state) => [0x03, ...PID_ENCODERS[0x3c](state), ...PID_ENCODERS[0x3e](state), 0, 0, 0, 0],
  0x87: (state) => [0x01, ...encodeWord(state.manifoldKpa * 32), 0, 0],
};

const BALANCE_RATES_MM3 = [-0.9, 0.6, -1.3, 0.4, 0.8, -0.7, 1.2, -0.1];
const WEAK_BALANCE_RATE_MM3 = 4.9;

function createBalanceEncoder(cylinder) {
  return (state, { weakCylinder }) => {
    const rateMm3 =
      cylinder === weakCylinder ? WEAK_BALANCE_RATE_MM3 : BALANCE_RATES_MM3[cylinder - 1];
    return encodeWord(32768 + 64 * (rateMm3 + 0.2 * Math.sin(state.elapsedSeconds + cylinder)));
  };
}

/** Mode 22 encoders by module and PID: `(state, definition) => bytes`. */
export const DURAMAX_ENCODERS = {
  engine: {
    ...Object.fromEntries(
      listIndexes(8).map((index) => [0x162f + index, createBalanceEncoder(index + 1)]),
    ),
    0x114b: (state) => encodeByte((0.98 + Math.max(0, 1 - 2 * state.throttle)) * 51),
    0x1470: (state) => encodeByte(Math.min(state.engineRpm * 0.28, 460) / 4),
    0x1540: (state) => encodePercent(state.vanePercent + 1),
    0x1542: (state) => encodeByte(state.manifoldKpa + 2),
    0x1543: (state) => encodePercent(state.vanePercent),
    0x163a: (state) => encodeWord(((state.injectionMm3 + 512) * 65535) / 1024),
    0x164a: (state) => encodeByte((state.injectionMm3 - 1.5) / 0.3125),
    0x1689: () => encodeWord(182),
    0x168a: () => encodeWord(806),
  },
  transmission: {
    0x1940: (state) => encodeByte(state.transmissionDegC + 40),
    0x194f: (state, { hasRangeSignal }) =>
      hasRangeSignal ? [state.isInPark ? 0x01 : 0x08] : undefined,
    0x1991: (state) => encodeWord(state.slipRpm * 8),
    0x199a: (state) => [state.gear],
  },
};
