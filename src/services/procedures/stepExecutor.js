import { describeRefusal } from '../adapter/describeRefusal';
import { isReadRequest } from '../adapter/elm327Client';
import { RESPONSE_PENDING_CODE } from '../adapter/parseReply';
import { splitPidRecords } from '../obd/pidRecords';
import { MAX_INPUT_AGE_MS } from './preconditions';

const RETRY_INTERVAL_MS = 20;
const SPEED_PID = '0D';

function describeFailure({ text, refusalCode }) {
  if (text) return `The module gave an unexpected answer: ${text}.`;
  if (refusalCode === RESPONSE_PENDING_CODE)
    return 'The module was still working when its time ran out.';
  return refusalCode === undefined ? 'The module did not answer.' : describeRefusal(refusalCode);
}

/** Executes the steps of a command file under a run guard. */
export function createStepExecutor({ session, link, guard, bus, clock }) {
  const { client, engineEcu, capabilities, timing } = session;

  async function verifySpeed() {
    const options = {
      settings: { header: capabilities.engineHeader, ...timing },
      timeoutMs: MAX_INPUT_AGE_MS,
      isUrgent: true,
      canSend: guard.isRunning,
    };
    const { messages } = await client.read(`01${SPEED_PID}`, options);
    const message = messages.find(({ ecu }) => ecu === engineEcu);
    const records = message && splitPidRecords(message, [SPEED_PID]);
    if (records) bus.publish('vehicleSpeed', clock.getMonotonicMs(), records.get(SPEED_PID)[0]);
    else guard.abort('Speed stopped updating.');
  }

  /** Queues a speed read directly behind `request`, so that nothing else comes between them. */
  async function awaitThenVerifySpeed(request) {
    const [answer] = await guard.suspendStaleCheck(Promise.all([request, verifySpeed()]));
    guard.assertRunning();
    return answer;
  }

  async function sendControl(step, isRequested) {
    let answer = null;
    let deadlineMs;
    while (answer === null && isRequested()) {
      deadlineMs = clock.getMonotonicMs() + step.timeoutMs;
      const canSend = () => isRequested() && guard.allowsControl();
      if (canSend()) answer = await awaitThenVerifySpeed(link.sendControl(step, canSend));
      else await guard.wait(RETRY_INTERVAL_MS);
    }
    while (
      answer?.refusalCode === RESPONSE_PENDING_CODE &&
      isRequested() &&
      clock.getMonotonicMs() < deadlineMs
    ) {
      answer = await awaitThenVerifySpeed(link.listenForAnswer());
    }
    return answer;
  }

  async function read(step, isRequested) {
    let answer = await link.read(step);
    while (step.repeatEveryMs && isRequested() && !answer.text?.startsWith(step.expect)) {
      await guard.wait(step.repeatEveryMs);
      answer = await link.read(step);
    }
    return answer;
  }

  async function runStep(step, isRequested) {
    if (step.waitMs) return guard.wait(step.waitMs);
    const answer = await (isReadRequest(step.send)
      ? read(step, isRequested)
      : sendControl(step, isRequested));
    if (isRequested() && !answer.text?.startsWith(step.expect))
      guard.end({ status: 'failed', message: describeFailure(answer) });
  }

  /** Runs `steps` in order, and skips the rest once `isRequested()` is false. */
  return async function runSteps(steps, { isRequested = () => true, onStep } = {}) {
    for (const [stepIndex, step] of steps.entries()) {
      if (!isRequested()) return;
      onStep?.(stepIndex);
      await runStep(step, isRequested);
      guard.assertRunning();
    }
  };
}
