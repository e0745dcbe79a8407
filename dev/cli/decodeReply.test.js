import * as fc from 'fast-check';
import { formatHexBytes } from '../../src/utils/hex';
import { decodeReply } from './decodeReply';

function decodeExchange(request, reply, options) {
  return decodeReply({ protocol: '6', headers: true, request, reply: `${reply}\r\r>`, ...options });
}

function decodeValues(...exchange) {
  return Object.fromEntries(
    decodeExchange(...exchange).readings.map(({ itemId, value }) => [itemId, value]),
  );
}

const WITHOUT_HEADERS = { headers: false };
const LEGACY = { protocol: '3', headers: false };

describe('live data', () => {
  test.each([
    ['010C', '7E804410C1AF8', { engineSpeed: 1726 }],
    ['0132', '7E8044132FF38', { evapPressure: -0.05 }],
    ['0114', '7E80441145AFF', { o2Sensor1Voltage: 0.45 }],
    ['0106', '7E80441068090', { shortFuelTrimBank1: 0, shortFuelTrimBank3: 12.5 }],
    ['01A6', '7E80641A6000186A0', { odometer: 10000 }],
    [
      '0178',
      '7E8100B41780513880F\r7E821FF0FA00000AAAA',
      { exhaustTempB1S1: 460, exhaustTempB1S3: 360 },
    ],
    ['010C0D05', '7E8064105820C1AF8', { coolantTemperature: 90, engineSpeed: 1726 }],
    ['010D', '7E804410D4000', {}],
    ['010C0D', '7E805410D400C1A', {}],
  ])('decodes %s from %j', (request, reply, expected) => {
    expect(decodeValues(request, reply)).toEqual(expected);
  });

  test('ignores padding without headers', () => {
    expect(decodeValues('010D', '410D4055555555', WITHOUT_HEADERS)).toEqual({ vehicleSpeed: 64 });
  });
});

describe('support bitmaps', () => {
  test('lists the PIDs of each ECU', () => {
    expect(decodeExchange('0120', '7E806412080000001\r7EA06412000018000').supported).toEqual([
      { ecu: '7E8', ids: ['21', '40'] },
      { ecu: '7EA', ids: ['30', '31'] },
    ]);
  });

  test('skips the filler byte of legacy Mode 06', () => {
    expect(decodeExchange('0600', '46 00 FF 40 00 00 00', LEGACY).supported[0].ids).toEqual(['02']);
  });
});

describe('trouble codes', () => {
  test.each([
    ['with a count byte on CAN', '43 02 00 87 D0 16', WITHOUT_HEADERS, ['P0087', 'U1016']],
    ['without one on a legacy bus', '43 41 04 A1 AB 00 00', LEGACY, ['C0104', 'B21AB']],
    ['up to the count when padded', '43 01 04 01 AA AA AA', WITHOUT_HEADERS, ['P0401']],
    ['as null when truncated', '43 02 04 01', WITHOUT_HEADERS, null],
  ])('decodes codes %s', (_, reply, options, codes) => {
    expect(decodeExchange('03', reply, options).modules[0].codes).toEqual(codes);
  });
});

describe('readiness', () => {
  test('decodes the monitors of a gasoline engine', () => {
    expect(decodeExchange('0101', '7E806410181010504').readiness).toEqual({
      isMilOn: true,
      codeCount: 1,
      ignition: 'spark',
      monitors: [
        { id: 'misfire', isComplete: true },
        { id: 'catalyst', isComplete: true },
        { id: 'evaporative_system', isComplete: false },
      ],
    });
  });

  test('merges ECUs of which only one reports a diesel', () => {
    expect(decodeExchange('0101', '7E906410101440000\r7E8064101020C4840').readiness).toEqual({
      isMilOn: false,
      codeCount: 3,
      ignition: 'compression',
      monitors: [
        { id: 'components', isComplete: false },
        { id: 'boost_pressure', isComplete: true },
        { id: 'pm_filter', isComplete: false },
      ],
    });
  });
});

describe('Mode 06', () => {
  test.each([
    [
      'a signed passing test',
      '85 80 FC FF 9C\r7E8 21 F4 48 0B B8',
      { value: -1, min: -30, max: 30, unitId: 'kPa', result: 'pass' },
    ],
    [
      'a failing test',
      '85 80 27 00 5B\r7E8 21 00 00 00 5A',
      { value: 0.91, hasMin: false, hasMax: true, result: 'fail' },
    ],
    ['a test that has not run', '85 80 16 00 00\r7E8 21 00 00 00 00', { result: 'not_run' }],
    [
      'an unknown scaling as raw',
      '85 80 7E 00 05\r7E8 21 00 01 FF FF',
      { value: 5, unitId: 'count', hasMax: false },
    ],
  ])('decodes %s on CAN', (_, record, expected) => {
    expect(decodeExchange('0685', `7E8 10 0A 46 ${record}`).tests).toMatchObject([expected]);
  });

  test('decodes the limit type on a legacy bus', () => {
    expect(decodeExchange('0602', '46 02 85 00 0A 00 14', LEGACY).tests).toMatchObject([
      { componentId: '05', value: 10, min: 20, max: null, result: 'fail' },
    ]);
  });
});

test('decodes any positive response without a non-finite number', () => {
  const requests = fc.constantFrom('0101', '010C', '0170', '0100', '03', '0631', '0902');
  fc.assert(
    fc.property(
      requests,
      fc.uint8Array({ maxLength: 5 }),
      fc.constantFrom(WITHOUT_HEADERS, LEGACY),
      (request, data, options) => {
        const decoded = decodeExchange(
          request,
          `4${request.slice(1)}${formatHexBytes([...data])}`,
          options,
        );
        expect(JSON.parse(JSON.stringify(decoded))).toEqual(decoded);
      },
    ),
  );
});
