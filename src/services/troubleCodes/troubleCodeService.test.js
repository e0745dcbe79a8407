import { VEHICLES } from '../../../dev/simulator/vehicles';
import { advanceUntilSettled, startConnectedRuntime } from '../../../tests/support/testRuntime';
import descriptions from '../../constants/troubleCodes.json';
import { describeCode } from './describeCode';
import { describeMechanicReport } from './mechanicReport';

function startTruckWithCodes({ protocolId = '6', ...options } = {}) {
  return startConnectedRuntime({
    vehicle: { ...VEHICLES.lbz, protocolId },
    mode: 'engineOff',
    ...options,
  });
}

describe.each([
  ['CAN', '6'],
  ['J1850 VPW', '2'],
  ['KWP', '5'],
])('on %s', (_, protocolId) => {
  test('scans the codes of every module', async () => {
    const { troubleCodes } = await startTruckWithCodes({ protocolId });

    const { codes } = await advanceUntilSettled(troubleCodes.refresh());

    expect(codes.map(({ code, kinds }) => `${code} ${kinds}`)).toEqual([
      'P0087 stored',
      'P0675 stored',
      'P0711 stored',
      'P0401 pending',
    ]);
  });

  test('reads the freeze frame', async () => {
    const { troubleCodes } = await startTruckWithCodes({ protocolId });

    const { freezeFrames } = await advanceUntilSettled(troubleCodes.refresh());

    expect(freezeFrames).toMatchObject([
      { code: 'P0087', values: expect.arrayContaining([{ itemId: 'engineSpeed', value: 2140 }]) },
    ]);
  });

  test('clears the codes and scans again', async () => {
    const { troubleCodes } = await startTruckWithCodes({ protocolId });

    const { outcome } = await advanceUntilSettled(troubleCodes.clearCodes());

    expect([outcome, troubleCodes.state.getState().result.codes]).toEqual(['cleared', []]);
  });
});

test('keeps the cleared scan in the history', async () => {
  const { troubleCodes, configuration } = await startTruckWithCodes();

  await advanceUntilSettled(troubleCodes.clearCodes());

  const [scan] = await troubleCodes.history.list(configuration.getState().vehicleId);
  expect(scan.codes).toHaveLength(4);
});

test.each([
  ['the engine runs', ({ setVehicleState }) => setVehicleState({ engineRpm: 680 })],
  ['the vehicle rolls', ({ setVehicleState }) => setVehicleState({ speedKmh: 3 })],
  ['the speed is unknown', ({ replies }) => Object.assign(replies, { '010D': 'NO DATA' })],
  [
    'the scan cannot be saved',
    ({ simulation }) => simulation.state.setState({ isStorageFull: true }),
  ],
])('sends no clear request when %s', async (_, arrange) => {
  const runtime = await startTruckWithCodes();
  arrange(runtime);

  const { outcome } = await advanceUntilSettled(runtime.troubleCodes.clearCodes());

  expect(outcome).toBe('blocked');
  expect(runtime.commands).not.toContain('04');
});

test('explains a refusal', async () => {
  const { troubleCodes } = await startTruckWithCodes({ replies: { '04': '7E8037F0422' } });

  expect(await advanceUntilSettled(troubleCodes.clearCodes())).toEqual({
    outcome: 'refused',
    message: 'The module refused: its own conditions are not met.',
  });
});

test('fails a scan with a damaged reply instead of reporting no codes', async () => {
  const { troubleCodes } = await startTruckWithCodes({ replies: { '03': '7E80643020087' } });

  await advanceUntilSettled(troubleCodes.refresh());

  expect(troubleCodes.state.getState()).toMatchObject({ status: 'failed', result: null });
});

test('the report holds the vehicle, codes, freeze frame, readiness and failing tests', async () => {
  const runtime = await startTruckWithCodes();
  await advanceUntilSettled(runtime.troubleCodes.refresh());

  const report = await advanceUntilSettled(describeMechanicReport(runtime).getChunk());

  [
    'Vehicle: 2006 LBZ',
    'P0711 (Transmission; stored) Transmission temperature sensor: implausible reading',
    'Engine speed: 2140 rpm',
    'EGR or VVT: not complete',
    'Fuel system, bank 1 (Manufacturer test $80): 3350 psi · limits 0 to 2901',
  ].forEach((line) => expect(report).toContain(line));
});

test('describes at least 400 codes', () => {
  expect(Object.keys(descriptions).length).toBeGreaterThanOrEqual(400);
});

test('names only the system of a code without a description', () => {
  expect(describeCode('C1234')).toBe('Chassis code. Glowplug has no description for it.');
});
