import { Timing } from '../adapter/adapterSettings';
import { describeRefusal } from '../adapter/describeRefusal';
import { ignoreLinkError } from '../adapter/LinkError';
import { RESPONSE_PENDING_CODE } from '../adapter/parseReply';
import { DIAGNOSTIC_TIMEOUT_MS } from '../adapter/readWithRetry';
import { readItemValue } from '../connection/discoverItems';
import { createVehicleReader } from '../emissions/createVehicleReader';
import { createRecordRepository } from '../storage/recordRepository';
import { scanTroubleCodes } from './scanTroubleCodes';

const CHECK_ENGINE_LIGHT_RATE_HZ = 0.1;

const createBlockedResult = (reason) => ({
  outcome: 'blocked',
  message: `Nothing was cleared. ${reason}`,
});
const UNCONFIRMED_RESULT = {
  outcome: 'unconfirmed',
  message: 'The vehicle did not confirm that it cleared the codes.',
};

async function findClearBlocker(session) {
  if ((await readItemValue(session, 'vehicleSpeed')) !== 0) return 'The vehicle must be stopped.';
  if ((await readItemValue(session, 'engineSpeed')) !== 0)
    return 'Switch the engine off and leave the key in Run.';
  return null;
}

function interpretClearReply({ messages, refusals }) {
  const refusal = refusals.find(({ code }) => code !== RESPONSE_PENDING_CODE);
  if (!refusal)
    return messages.length > 0
      ? { outcome: 'cleared', message: 'Codes cleared.' }
      : UNCONFIRMED_RESULT;
  const reason = describeRefusal(refusal.code);
  return messages.length > 0
    ? { outcome: 'partial', message: `Not every module cleared its codes. ${reason}` }
    : { outcome: 'refused', message: reason };
}

/** Trouble code scans (see createVehicleReader), clearing, and the history of cleared scans. */
export function createTroubleCodeService(services) {
  const { connection, emissions, bus, platform } = services;
  const reader = createVehicleReader(services, scanTroubleCodes);
  const history = createRecordRepository(services, 'code_scans');
  bus.subscribe('checkEngineLight', { rateHz: CHECK_ENGINE_LIGHT_RATE_HZ });

  async function runClear(session) {
    const scan = await reader.refresh();
    if (!scan) return createBlockedResult('The codes could not be read first.');
    const blocker = await findClearBlocker(session);
    if (blocker) return createBlockedResult(blocker);
    const record = {
      id: platform.random.createUuid(),
      ...scan,
      outcome: UNCONFIRMED_RESULT.outcome,
    };
    if (!(await history.save(record))) {
      await history.remove(record.id);
      return createBlockedResult(
        'The scan could not be saved first. Check your phone’s free space.',
      );
    }

    const options = { settings: Timing.MAXIMUM, timeoutMs: DIAGNOSTIC_TIMEOUT_MS };
    const reply = await session.client.sendControl('04', options).catch(ignoreLinkError);
    const result = reply ? interpretClearReply(reply) : UNCONFIRMED_RESULT;
    await history.save({ ...record, outcome: result.outcome });
    emissions.discardResult();
    await reader.refresh();
    return result;
  }

  /** Resolves with `{ outcome, message }`: `cleared`, `partial`, `unconfirmed`, `refused` or `blocked`. */
  async function clearCodes() {
    const { session } = connection.state.getState();
    return (
      (session && (await runClear(session).catch(ignoreLinkError))) ??
      createBlockedResult('The vehicle is not answering.')
    );
  }

  async function getLastClearTime(vehicleId) {
    return (
      (await history.list(vehicleId)).find(({ outcome }) => outcome !== 'refused')?.createdAt ?? 0
    );
  }

  return { ...reader, history, clearCodes, getLastClearTime };
}
