import { LinkError, LinkErrorCode } from '../adapter/LinkError';
import { ReplyStatus } from '../adapter/replyStatus';
import { buildRequest, extractData, selectMessage } from './pollRequest';
import {
  MAX_FAILURE_COUNT,
  recordBatchError,
  recordError,
  recordSuccess,
  recordUnavailable,
} from './pollTarget';
import { createTimingController } from './timingController';

const MAX_VEHICLE_SILENCE_MS = 5000;
const LIVENESS_ATTEMPT_COUNT = 2;
const UNAVAILABLE_STATUSES = [ReplyStatus.OK, ReplyStatus.NO_DATA, ReplyStatus.NEGATIVE_RESPONSE];

/** Sends the polls of one session and publishes their samples and failures. */
export function createPoller({ session, bus, clock }) {
  const { client, engineEcu, scaleFactors } = session;
  const timingController = createTimingController(session.capabilities.timingLevels);
  let lastVehicleReplyMs = clock.getMonotonicMs();
  let failedPollCount = 0;

  /** Ends the session if the vehicle is silent, so that ignition off is not shown per item. */
  async function checkVehicleLiveness() {
    const silenceMs = clock.getMonotonicMs() - lastVehicleReplyMs;
    if (failedPollCount < MAX_FAILURE_COUNT && silenceMs < MAX_VEHICLE_SILENCE_MS) return;
    for (let attempt = 0; attempt < LIVENESS_ATTEMPT_COUNT; attempt++) {
      const { status } = await client.read('0100', { settings: session.timing });
      if (status === ReplyStatus.OK) return recordVehicleReply(clock.getMonotonicMs());
    }
    const error = new LinkError(LinkErrorCode.NO_VEHICLE_RESPONSE);
    client.end(error);
    throw error;
  }

  function recordVehicleReply(nowMs) {
    lastVehicleReplyMs = nowMs;
    failedPollCount = 0;
  }

  function publishFailure(target, recordFailure) {
    const condition = recordFailure(target, clock.getMonotonicMs());
    if (condition) target.items.forEach(({ id }) => bus.setCondition(id, condition));
  }

  function publishData(target, data, nowMs) {
    const hasMissedReply = target.failureCount > 0 && target.errorCount === 0;
    if (hasMissedReply) timingController.recordMissedReply(nowMs);
    recordSuccess(target);
    for (const { id, decode, inputs, rescale } of target.items) {
      const inputValues = inputs?.map(({ itemId }) => bus.getFreshSample(itemId)?.value);
      bus.publish(id, nowMs, decode(data, inputValues) * (rescale ? scaleFactors[rescale] : 1));
    }
  }

  async function pollVehicle(targets) {
    const timing = timingController.getTiming(clock.getMonotonicMs());
    const { request, options } = buildRequest(targets, session, timing);
    const { status, messages, frameCount } = await client.read(request, options);
    const nowMs = clock.getMonotonicMs();
    const message = selectMessage(messages, targets[0], engineEcu);
    const dataByTarget = message && extractData(message, targets);

    if (!dataByTarget) {
      failedPollCount++;
      await checkVehicleLiveness();
      const isUnavailable = !message && UNAVAILABLE_STATUSES.includes(status);
      if (isUnavailable) targets.forEach((target) => publishFailure(target, recordUnavailable));
      else if (targets.length > 1) targets.forEach(recordBatchError);
      else publishFailure(targets[0], recordError);
      return 0;
    }

    recordVehicleReply(nowMs);
    targets.forEach((target, index) => {
      const data = dataByTarget[index];
      if (!data) return publishFailure(target, recordUnavailable);
      target.ecu = message.ecu;
      target.replyShape ??= { dataLength: data.length, frameCount, messageCount: messages.length };
      publishData(target, data, nowMs);
    });
    return dataByTarget.filter(Boolean).length;
  }

  async function pollVoltage(target) {
    const voltage = await client.readVoltage();
    if (voltage === null) {
      publishFailure(target, recordError);
    } else {
      recordSuccess(target);
      target.items.forEach(({ id }) => bus.publish(id, clock.getMonotonicMs(), voltage));
    }
    await checkVehicleLiveness();
    return voltage === null ? 0 : 1;
  }

  return {
    /** Polls `targets` with one request. Resolves with the number that were answered. */
    poll: (targets) =>
      targets[0].request === 'ATRV' ? pollVoltage(targets[0]) : pollVehicle(targets),
  };
}
