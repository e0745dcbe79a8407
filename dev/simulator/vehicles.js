const COMMON_PIDS = [0x04, 0x05, 0x0b, 0x0c, 0x0d, 0x0f, 0x10, 0x11];
const DURAMAX_PIDS = [...COMMON_PIDS, 0x1f, 0x23, 0x2c, 0x2f, 0x31, 0x33, 0x42, 0x46, 0x49];

const DIESEL_TESTS = [
  { groupId: 0x31, testId: 0x81, scalingId: 0x27, value: 71, min: 0, max: 90 },
  { groupId: 0x81, testId: 0x80, scalingId: 0x1b, value: 240, min: 0, max: 2000 },
  { groupId: 0x85, testId: 0x80, scalingId: 0xfc, value: 600, min: -3000, max: 3000 },
];

function defineTruckEcus(engine, transmission = {}) {
  return [
    { name: 'engine', ...engine },
    { name: 'transmission', pids: [0x0c, 0x0d, 0x42], ...transmission },
    { name: 'body' },
  ];
}

/** The simulated vehicles. The VINs have synthetic serial numbers. */
export const VEHICLES = {
  lmm: {
    name: '2008 Silverado LMM',
    vin: '1GCHK23658F100001',
    protocolId: '6',
    isDiesel: true,
    idleRpm: 720,
    weakCylinder: 5,
    hasRangeSignal: true,
    ecus: defineTruckEcus({
      pids: [...DURAMAX_PIDS, 0x3c, 0x3e, 0x4f, 0x51, 0x78],
      monitors: { supported: 0xc0, incomplete: 0 },
      tests: [
        ...DIESEL_TESTS,
        { groupId: 0xb0, testId: 0x80, scalingId: 0x17, value: 0, min: 0, max: 0 },
      ],
    }),
  },
  lbz: {
    name: '2006 Sierra LBZ',
    vin: '1GTHK23D56F100001',
    protocolId: '6',
    isDiesel: true,
    idleRpm: 680,
    ecus: defineTruckEcus(
      {
        pids: [...DURAMAX_PIDS, 0x4f],
        monitors: { supported: 0x88, incomplete: 0x80 },
        codes: { stored: ['P0087', 'P0675'], pending: ['P0401'] },
        tests: DIESEL_TESTS.map((test) =>
          test.groupId === 0x81 ? { ...test, value: 2310 } : test,
        ),
      },
      { codes: { stored: ['P0711'] } },
    ),
  },
  lly: {
    name: '2005 Silverado LLY',
    vin: '1GCHK29285E100001',
    protocolId: '2',
    isDiesel: true,
    idleRpm: 680,
    weakCylinder: 2,
    hasRangeSignal: true,
    ecus: defineTruckEcus({
      pids: DURAMAX_PIDS,
      monitors: { supported: 0x80, incomplete: 0 },
      tests: [{ groupId: 0x07, testId: 0x0c, value: 410, max: 900 }],
    }),
  },
  sedan: {
    name: '2004 gasoline sedan',
    vin: '4T1BE32K24U100001',
    protocolId: '3',
    isDiesel: false,
    idleRpm: 750,
    ecus: [
      {
        name: 'engine',
        pids: [...COMMON_PIDS, 0x06, 0x07, 0x0e, 0x14],
        monitors: { supported: 0x65, incomplete: 0 },
        tests: [
          { groupId: 0x01, testId: 0x01, value: 52, max: 128 },
          { groupId: 0x02, testId: 0x03, value: 1800, max: 4096 },
        ],
      },
    ],
  },
};
