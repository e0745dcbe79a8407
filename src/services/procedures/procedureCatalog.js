import { GM_BUS_BY_PROTOCOL, GM_MODULES } from '../../constants/gmModules';
import buses from '../../constants/procedures/buses.json';
import definitions from '../../constants/procedures/definitions.json';
import { decodeProfile } from '../obd/vin';

export const CYLINDER_PLACEHOLDER = '{cylinder}';

export function getDefinition(procedureId) {
  return definitions.find(({ id }) => id === procedureId);
}

function findCommands(definition, vehicle, commandFiles) {
  const bus = GM_BUS_BY_PROTOCOL[vehicle.protocol];
  const entries = commandFiles
    .filter(({ vins }) => !vins || vins.includes(vehicle.vin))
    .flatMap(({ source, procedures }) => procedures.map((entry) => ({ ...entry, source })));
  return entries.find(
    ({ id, profile, protocol }) =>
      id === definition.id && profile === vehicle.profile && protocol === bus,
  );
}

function findBlocker(vehicle, commands) {
  if (vehicle.vin && decodeProfile(vehicle.vin) !== vehicle.profile) return 'profileMismatch';
  return commands ? null : 'noCommands';
}

/** Adds what a procedure that sends commands needs: its addresses, bus rules and imported steps. */
function resolveControl(definition, vehicle, commandFiles) {
  const bus = GM_BUS_BY_PROTOCOL[vehicle.protocol];
  const commands = findCommands(definition, vehicle, commandFiles);
  return {
    commands,
    address: GM_MODULES[definition.module][bus],
    bus: buses[bus],
    timeLimitMs: Math.min(definition.timeLimitMs, commands?.timeLimitMs ?? Infinity),
    blocker: findBlocker(vehicle, commands),
  };
}

/**
 * Lists the procedures that apply to a vehicle. `blocker` is `noCommands`, `profileMismatch` or
 * null. A procedure without a `module` only reads data.
 */
export function listProcedures(vehicle, commandFiles) {
  return definitions
    .filter(
      ({ profiles, modelYearMin = 0 }) =>
        profiles.includes(vehicle.profile) && vehicle.modelYear >= modelYearMin,
    )
    .map((definition) => ({
      ...definition,
      blocker: null,
      ...(definition.module && resolveControl(definition, vehicle, commandFiles)),
    }));
}

/** Returns the steps with the bytes of `cylinder` in place of the placeholder. */
export function resolveCylinderSteps({ steps, cylinderBytes }, cylinder) {
  const substitute = (bytes) => bytes.replaceAll(CYLINDER_PLACEHOLDER, cylinderBytes[cylinder - 1]);
  return steps.map((step) =>
    step.send ? { ...step, send: substitute(step.send), expect: substitute(step.expect) } : step,
  );
}
