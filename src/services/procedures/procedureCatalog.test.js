import { SIMULATOR_COMMAND_FILE } from '../../../dev/simulator/commandFile';
import { VEHICLES } from '../../../dev/simulator/vehicles';
import { listProcedures } from './procedureCatalog';

const TRUCK = { vin: VEHICLES.lmm.vin, profile: 'LLM', modelYear: 2008, protocol: '6' };

function findProcedure(procedureId, vehicleChanges, commandFiles = [SIMULATOR_COMMAND_FILE]) {
  return listProcedures({ ...TRUCK, ...vehicleChanges }, commandFiles).find(
    ({ id }) => id === procedureId,
  );
}

test.each([
  ['dpfRegeneration', { profile: 'LBZ' }, false],
  ['windows', { modelYear: 2006 }, false],
  ['windows', { modelYear: null }, false],
  ['windows', { profile: 'LBZ', modelYear: 2007 }, true],
  ['turboLearn', { modelYear: null }, true],
  ['turboLearn', { profile: 'generic' }, false],
])('%s for %j is listed: %s', (procedureId, vehicleChanges, isListed) => {
  expect(Boolean(findProcedure(procedureId, vehicleChanges))).toBe(isListed);
});

test('only the two guided procedures run without a command file', () => {
  const runnable = listProcedures(TRUCK, []).filter(({ blocker }) => blocker === null);

  expect(runnable.map(({ id }) => id)).toEqual(['injectorBalance', 'guidedTurboLearn']);
});

test.each([
  ['an unlisted VIN', { vin: '1GCHK23677F100001' }, 'noCommands'],
  ['no VIN', { vin: null }, 'noCommands'],
  ['another protocol', { protocol: '2' }, 'noCommands'],
  ['a profile that the VIN contradicts', { profile: 'LBZ' }, 'profileMismatch'],
])('commands are blocked for %s', (_, vehicleChanges, blocker) => {
  expect(findProcedure('turboLearn', vehicleChanges).blocker).toBe(blocker);
});
