import { removeDuplicates } from '../../utils/collections';
import { readMessages } from '../adapter/readWithRetry';
import { readItemValue } from '../connection/discoverItems';
import { decodeMonitorTests } from '../obd/monitorTests';
import { decodeReadiness } from '../obd/readiness';
import { isRangeId, readSupportedIds } from '../obd/supportBitmaps';

/** Reads `{ readiness, distanceSinceClearKm, odometerKm, tests }` from every ECU. */
export async function readEmissions(session, onProgress) {
  const readiness = decodeReadiness(await readMessages(session, '0101'));
  if (!readiness) return null;
  const distanceSinceClearKm = await readItemValue(session, 'distanceSinceCodesCleared');
  const odometerKm = await readItemValue(session, 'odometer');

  const idsByEcu = await readSupportedIds(session, '06');
  const groupIds = removeDuplicates([...idsByEcu.values()].flatMap((ids) => [...ids])).filter(
    (id) => !isRangeId(id),
  );
  const testsById = new Map();
  for (const [index, groupId] of groupIds.entries()) {
    onProgress((index + 1) / (groupIds.length + 1));
    for (const message of await readMessages(session, `06${groupId}`)) {
      for (const test of decodeMonitorTests(message, session.protocol)) {
        // An ECU may repeat a test's identifiers within one reply.
        let { id } = test;
        while (testsById.has(id)) id += '+';
        testsById.set(id, { ...test, id });
      }
    }
  }
  return { readiness, distanceSinceClearKm, odometerKm, tests: [...testsById.values()] };
}
