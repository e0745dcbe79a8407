import { Timing } from '../adapter/adapterSettings';
import { getPayload } from '../adapter/parseReply';
import { countFrames } from '../adapter/protocols';
import { getPidLength, splitPidRecords } from '../obd/pidRecords';
import { getTechnique, isFallbackAttempt, Technique } from './pollTarget';

function isBatchable(target) {
  return (
    target.pid !== undefined &&
    getTechnique(target) === Technique.BATCHED &&
    target.replyShape.dataLength === getPidLength(target.pid)
  );
}

/** Returns the first claim's target and as many other due targets as fit into its request. */
export function selectTargets(dueClaims, { maxPidCount }) {
  const leadTarget = dueClaims[0].target;
  const targets = [leadTarget];
  if (!isBatchable(leadTarget)) return targets;
  for (const { target } of dueClaims) {
    if (targets.length === maxPidCount) break;
    const hasSameAddress = target.ecu === leadTarget.ecu && target.header === leadTarget.header;
    if (hasSameAddress && isBatchable(target) && !targets.includes(target)) targets.push(target);
  }
  return targets;
}

function countResponses(targets, { protocol, pidsByEcu, capabilities }) {
  const [leadTarget] = targets;
  const unit = capabilities.responseCountUnit;
  if (!unit || getTechnique(leadTarget) < Technique.COUNTED) return 0;
  if (leadTarget.pid === undefined) {
    return unit === 'frame' ? leadTarget.replyShape.frameCount : leadTarget.replyShape.messageCount;
  }
  // Every ECU that supports one of the PIDs answers a broadcast.
  const isBroadcast = leadTarget.header === protocol.broadcastHeader;
  let responseCount = 0;
  for (const [ecu, pids] of pidsByEcu) {
    const answered = targets.filter(
      (target) => ecu === target.ecu || (isBroadcast && pids.has(target.pid)),
    );
    if (answered.length === 0) continue;
    const byteCount = answered.reduce((sum, { replyShape }) => sum + 1 + replyShape.dataLength, 1);
    responseCount += unit === 'frame' ? countFrames(protocol, byteCount) : 1;
  }
  return responseCount;
}

/** Returns the `{ request, options }` for `client.read` that polls `targets`. */
export function buildRequest(targets, session, timing) {
  const [leadTarget] = targets;
  const { pid, receiveFilter } = leadTarget;
  const isBroadcast = pid !== undefined && getTechnique(leadTarget) === Technique.BROADCAST;
  const header = isBroadcast ? session.protocol.broadcastHeader : leadTarget.header;
  return {
    request:
      targets.length === 1
        ? leadTarget.request
        : `01${targets.map((target) => target.pid).join('')}`,
    options: {
      responseCount: countResponses(targets, session),
      settings: {
        header,
        receiveFilter,
        flowControlHeader: receiveFilter ? header : null,
        ...(isFallbackAttempt(leadTarget) ? Timing.SLOW : timing),
      },
    },
  };
}

/** Returns the message of the ECU that a target reads from. Without headers, `ecu` is null. */
export function selectMessage(messages, { ecu }, engineEcu) {
  if (ecu === undefined)
    return messages.find((message) => message.ecu === engineEcu) ?? messages[0];
  return messages.find((message) => message.ecu === ecu || message.ecu === null);
}

/** Returns the data bytes for each target (undefined if omitted), or null if `message` is damaged. */
export function extractData(message, targets) {
  if (targets[0].pid === undefined) return [getPayload(message)];
  const pids = targets.map(({ pid }) => pid);
  const records = splitPidRecords(message, pids);
  return records && pids.map((pid) => records.get(pid));
}
