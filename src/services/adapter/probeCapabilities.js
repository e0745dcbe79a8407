import { computeSum } from '../../utils/math';
import { getPidLength, splitPidRecords } from '../obd/pidRecords';
import { Timing } from './adapterSettings';
import { countFrames, getPhysicalHeader } from './protocols';

/** Common PIDs of fixed length, for the multi-PID probe. */
const PROBE_PIDS = ['01', '0C', '0D', '05', '04', '0B', '0F', '10', '11', '1C', '1F', '21', '42'];
/** Six is the standard's limit. Two PIDs fit one frame, for clones that fail on long replies. */
const BATCH_SIZES = [6, 2];

/** A feature works if either of two attempts succeeds, so one link fault does not disable it. */
async function passesProbe(probe) {
  return (await probe()) || probe();
}

async function findFirstPassing(candidates, probe) {
  for (const candidate of candidates) {
    if (await passesProbe(() => probe(candidate))) return candidate;
  }
  return null;
}

/**
 * Tests which speed techniques work with this adapter and vehicle. Resolves with:
 * - `hasPhysicalAddressing`: requests can be sent to one ECU.
 * - `engineHeader`: the fastest header that reaches the engine.
 * - `timingLevels`: usable timings, fastest first.
 * - `maxPidCount`: PIDs per Mode 01 request.
 * - `responseCountUnit`: what the count digit counts (`frame` or `message`), or null.
 */
export async function probeCapabilities({ client, protocol, timing, pidsByEcu, engineEcu }) {
  const probePids = PROBE_PIDS.filter((pid) => pidsByEcu.get(engineEcu).has(pid));

  async function canRead(pids, options) {
    const { messages } = await client.read(`01${pids.join('')}`, options);
    return messages.some(
      (message) =>
        message.ecu === engineEcu && splitPidRecords(message, pids)?.size === pids.length,
    );
  }

  const physicalHeader = getPhysicalHeader(protocol, engineEcu);
  const hasPhysicalAddressing =
    physicalHeader !== null &&
    (await passesProbe(async () => {
      const { messages } = await client.read('0100', { settings: { header: physicalHeader } });
      return messages.length === 1 && messages[0].ecu === engineEcu;
    }));
  const header = hasPhysicalAddressing ? physicalHeader : protocol.broadcastHeader;

  const allLevels = [
    ...(protocol.isCan ? [Timing.FAST_CAN] : []),
    Timing.FAST,
    Timing.DEFAULT,
    Timing.SLOW,
  ];
  const fastestTiming =
    (await findFirstPassing(allLevels, (level) =>
      canRead(['00'], { settings: { header, ...level } }),
    )) ?? timing;
  const settings = { header, ...fastestTiming };

  const batchSizes = protocol.isCan && probePids.length > 1 ? BATCH_SIZES : [];
  const maxPidCount =
    (await findFirstPassing(batchSizes, (size) =>
      canRead(probePids.slice(0, size), { settings }),
    )) ?? 1;

  async function probeResponseCountUnit() {
    // Without headers the responders cannot be told apart, so they cannot be counted.
    if (engineEcu === null) return null;
    const responseCount = hasPhysicalAddressing ? 1 : pidsByEcu.size;
    if (!(await passesProbe(() => canRead(['00'], { settings, responseCount })))) return null;
    const batch = probePids.slice(0, maxPidCount);
    const isMultiFrame =
      countFrames(protocol, 1 + batch.length + computeSum(batch.map(getPidLength))) > 1;
    const countsMessages =
      responseCount === 1 && isMultiFrame && (await canRead(batch, { settings, responseCount }));
    return countsMessages ? 'message' : 'frame';
  }

  return {
    hasPhysicalAddressing,
    engineHeader: header,
    timingLevels: allLevels.slice(allLevels.indexOf(fastestTiming)),
    maxPidCount,
    responseCountUnit: await probeResponseCountUnit(),
  };
}
