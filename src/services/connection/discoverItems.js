import { groupBy } from '../../utils/collections';
import { getPayload } from '../adapter/parseReply';
import { readMessages, readWithRetry } from '../adapter/readWithRetry';
import { findEcuForPid } from '../obd/ecus';
import { splitPidRecords } from '../obd/pidRecords';
import { decodeReadiness } from '../obd/readiness';
import { listDuramaxItems } from '../telemetry/duramaxItems';
import { isSignalPresent, STANDARD_ITEMS } from '../telemetry/standardItems';

const DIESEL_FUEL_TYPE = 0x04;

/** Resolves with the data bytes of a Mode 01 PID from the ECU that provides it, or with null. */
async function readPidData(session, pid, options) {
  const ecu = findEcuForPid(session, pid);
  if (ecu === undefined) return null;
  const messages = await readMessages(session, `01${pid}`, options);
  const message = messages.find((candidate) => candidate.ecu === ecu);
  return (message && splitPidRecords(message, [pid])?.get(pid)) ?? null;
}

/** Reads one standard item outside the scheduler. Resolves with null if it is not reported. */
export async function readItemValue(session, itemId) {
  const { pid, decode } = STANDARD_ITEMS.find(({ id }) => id === itemId);
  const data = await readPidData(session, pid);
  return data && decode(data);
}

export async function readFuelType(session) {
  const [fuelType] = (await readPidData(session, '51')) ?? [];
  const readiness = decodeReadiness(await readMessages(session, '0101'));
  return fuelType === DIESEL_FUEL_TYPE || readiness?.ignition === 'compression'
    ? 'diesel'
    : 'gasoline';
}

/** PIDs 4F and 50 replace the full-scale value of some signals. Zero keeps the default. */
export async function readScaleFactors(session) {
  const [lambda, voltage, current, pressure] = (await readPidData(session, '4F')) ?? [];
  const [airFlow] = (await readPidData(session, '50')) ?? [];
  return {
    lambda: lambda ? lambda / 2 : 1,
    oxygenVoltage: voltage ? voltage / 8 : 1,
    oxygenCurrent: current ? current / 128 : 1,
    manifoldPressure: pressure ? (pressure * 10) / 255 : 1,
    massAirFlow: airFlow ? (airFlow * 10) / 655.35 : 1,
  };
}

/** Lists the supported standard items. PIDs with optional signals are read once to find them. */
export async function discoverStandardItems(session) {
  const [settings] = session.capabilities.timingLevels;
  const itemIds = [];
  for (const [pid, items] of groupBy(STANDARD_ITEMS, (item) => item.pid)) {
    if (findEcuForPid(session, pid) === undefined) continue;
    const hasOptionalSignals = items.some((item) => !isSignalPresent(item, []));
    const data = hasOptionalSignals ? await readPidData(session, pid, { settings }) : null;
    itemIds.push(...items.filter((item) => isSignalPresent(item, data ?? [])).map(({ id }) => id));
  }
  return itemIds;
}

/** Lists the Duramax items that the truck answers. Mode 22 has no support bitmap. */
export async function discoverDuramaxItems(session) {
  const responseCount = session.capabilities.responseCountUnit ? 1 : 0;
  const itemIds = [];
  for (const { id, request, header, decode, validValues } of listDuramaxItems(
    session.protocol.id,
  )) {
    const reply = await readWithRetry(session, request, { settings: { header }, responseCount });
    const values = reply?.messages.map((message) => decode(getPayload(message))) ?? [];
    if (values.some((value) => validValues?.includes(value) ?? Number.isFinite(value)))
      itemIds.push(id);
  }
  return itemIds;
}
