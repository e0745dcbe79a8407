import { groupBy, removeDuplicates } from '../../utils/collections';
import { readMessages, readWithRetry } from '../adapter/readWithRetry';
import { getPidLength } from '../obd/pidRecords';
import { decodeReadiness } from '../obd/readiness';
import { decodeSupportBitmap, isRangeId } from '../obd/supportBitmaps';
import { decodeTroubleCodes, formatTroubleCode } from '../obd/troubleCodes';
import { decodePid, STANDARD_ITEMS } from '../telemetry/standardItems';

const SERVICES_BY_KIND = { stored: '03', pending: '07', permanent: '0A' };
const TRIGGER_CODE_PID = '02';
const FRAME_NUMBER = '00';
const FRAME_DATA_OFFSET = 3;
const NUMERIC_PIDS = new Set(STANDARD_ITEMS.map(({ pid }) => pid).filter((pid) => pid !== '01'));

/** Some clones cannot send Mode 02 at all, which must not fail the scan. */
async function readFrameMessages(session, pid) {
  return (await readWithRetry(session, `02${pid}${FRAME_NUMBER}`))?.messages ?? [];
}

async function readFrameValues(session, ecu, onProgress) {
  const values = [];
  // Each support bitmap appends the PIDs that it announces.
  const pids = ['00'];
  for (let index = 0; index < pids.length; index++) {
    const pid = pids[index];
    onProgress(index / pids.length);
    const message = (await readFrameMessages(session, pid)).find(
      (candidate) => candidate.ecu === ecu,
    );
    if (!message) continue;
    if (isRangeId(pid)) {
      pids.push(
        ...decodeSupportBitmap(message, session.protocol).filter(
          (id) => isRangeId(id) || NUMERIC_PIDS.has(id),
        ),
      );
    } else {
      const data = message.bytes.slice(FRAME_DATA_OFFSET, FRAME_DATA_OFFSET + getPidLength(pid));
      values.push(...decodePid(pid, data, session.scaleFactors));
    }
  }
  return values;
}

async function readFreezeFrames(session, onProgress) {
  const freezeFrames = [];
  for (const { ecu, bytes } of await readFrameMessages(session, TRIGGER_CODE_PID)) {
    const codeBytes = bytes.slice(FRAME_DATA_OFFSET);
    const code = codeBytes.length >= 2 && formatTroubleCode(codeBytes);
    if (code)
      freezeFrames.push({ ecu, code, values: await readFrameValues(session, ecu, onProgress) });
  }
  return freezeFrames;
}

/**
 * Reads `{ readiness, codes, unlistedCount, freezeFrames }` from every ECU. A code is
 * `{ ecu, code, kinds }`. `unlistedCount` counts stored codes that were announced but not sent.
 */
export async function scanTroubleCodes(session, onProgress) {
  const entries = [];
  for (const [index, [kind, service]] of Object.entries(SERVICES_BY_KIND).entries()) {
    onProgress((index + 1) / 8);
    for (const message of await readMessages(session, service)) {
      const codes = decodeTroubleCodes(message, session.protocol);
      if (!codes) return null;
      entries.push(...codes.map((code) => ({ ecu: message.ecu, code, kind })));
    }
  }
  // NO DATA means "no codes" only if the vehicle still answers afterwards.
  const readiness = decodeReadiness(await readMessages(session, '0101'));
  if (!readiness) return null;

  const groups = [...groupBy(entries, ({ ecu, code }) => `${ecu}:${code}`).values()];
  return {
    readiness,
    codes: groups.map((group) => ({
      ecu: group[0].ecu,
      code: group[0].code,
      kinds: removeDuplicates(group.map(({ kind }) => kind)),
    })),
    unlistedCount: Math.max(
      0,
      readiness.codeCount - entries.filter(({ kind }) => kind === 'stored').length,
    ),
    freezeFrames:
      entries.length > 0
        ? await readFreezeFrames(session, (fraction) => onProgress(0.5 + fraction / 2))
        : [],
  };
}
