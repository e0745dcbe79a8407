import { LinkError, LinkErrorCode } from '../adapter/LinkError';

const ENGINE_SPEED_PID = '0C';
const TRANSMISSION_ECUS = ['7E9', '18', '18DAF118'];
const GM_TRANSMISSION_ECU = '7EA';

/** The engine's address varies, so it is the ECU with engine speed and the most PIDs. */
export function findEngineEcu(pidsByEcu) {
  if (pidsByEcu.size === 0) throw new LinkError(LinkErrorCode.NO_VEHICLE_RESPONSE);
  const computeScore = (pids) => pids.size + (pids.has(ENGINE_SPEED_PID) ? 256 : 0);
  const [[engineEcu]] = [...pidsByEcu].sort(
    ([firstEcu, firstPids], [secondEcu, secondPids]) =>
      computeScore(secondPids) - computeScore(firstPids) || (firstEcu < secondEcu ? -1 : 1),
  );
  return engineEcu;
}

/** Returns the one ECU that a PID is read from, or undefined if none supports it. */
export function findEcuForPid({ pidsByEcu, engineEcu }, pid) {
  return [engineEcu, ...[...pidsByEcu.keys()].sort()].find((ecu) => pidsByEcu.get(ecu).has(pid));
}

export function getModuleName(ecu, { engineEcu, isGmTruck }) {
  if (ecu === null) return 'Vehicle';
  if (ecu === engineEcu) return 'Engine';
  const isTransmission =
    TRANSMISSION_ECUS.includes(ecu) || (isGmTruck && ecu === GM_TRANSMISSION_ECU);
  return isTransmission ? 'Transmission' : `Module ${ecu}`;
}
