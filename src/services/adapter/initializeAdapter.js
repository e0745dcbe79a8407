import { waitFor } from '../../utils/timing';
import { getDefaultSettings, listSettingChanges, Timing } from './adapterSettings';
import { createCommandChannel } from './commandChannel';
import { createElm327Client } from './elm327Client';
import { LinkError, LinkErrorCode } from './LinkError';
import { parseReply, parseTextStatus, parseVoltage, splitLines } from './parseReply';
import { PROTOCOLS } from './protocols';
import { ReplyStatus } from './replyStatus';

const SETUP_COMMANDS = ['ATE0', 'ATL0', 'ATS0', 'ATH1', 'ATSP0'];
const RESET_TIMEOUT_MS = 3000;
const RETRY_DELAY_MS = 200;
const MAX_ATTEMPTS = 3;

/** Reply formats from the strictest to the most lenient. Some adapters ignore ATH1. */
const FORMAT_CANDIDATES = [
  { hasHeaders: true, allowsPadding: false },
  { hasHeaders: true, allowsPadding: true },
  { hasHeaders: false, allowsPadding: true },
];

async function requestText(channel, command, timeoutMs) {
  await channel.synchronize();
  return (await channel.exchange(command, timeoutMs)) ?? '';
}

/** Resolves with the version banner. A device that prints none is not an adapter. */
async function resetAdapter(channel, clock) {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const text = (await channel.exchange('ATZ', RESET_TIMEOUT_MS)) ?? '';
    if (parseTextStatus(text, 'ATZ') === ReplyStatus.BANNER) {
      return /(ELM|OBD)[^\r\n>]*/i.exec(text.replace(/\0/g, ''))?.[0].trim() ?? 'ELM327';
    }
    await waitFor(clock, RETRY_DELAY_MS);
  }
  throw new LinkError(LinkErrorCode.ADAPTER_NOT_FOUND);
}

async function detectFormat(channel, searchReply) {
  const protocolLine = splitLines(await requestText(channel, 'ATDPN')).at(-1);
  const protocol = PROTOCOLS[/^A?([1-9])$/.exec(protocolLine)?.[1]];
  if (!protocol) return undefined;
  return FORMAT_CANDIDATES.map((candidate) => ({ protocol, ...candidate })).find(
    (format) => parseReply(searchReply, '0100', format).status === ReplyStatus.OK,
  );
}

/** Starts the protocol search. Resolves with the reply format and the timing that it needed. */
async function findVehicle(channel, searchTimeoutMs) {
  let timing = Timing.DEFAULT;
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const text = await requestText(channel, '0100', searchTimeoutMs);
    const status = parseTextStatus(text, '0100');
    if (status === null) {
      const format = await detectFormat(channel, text);
      if (format) return { format, timing };
    } else if (status === ReplyStatus.NO_DATA && timing !== Timing.SLOW) {
      const commands = listSettingChanges(timing, Timing.SLOW).flatMap((change) => change.commands);
      for (const command of commands) await requestText(channel, command);
      timing = Timing.SLOW;
    } else if (status !== ReplyStatus.MALFORMED) {
      break;
    }
  }
  throw new LinkError(LinkErrorCode.NO_VEHICLE_RESPONSE);
}

/**
 * Resets the adapter and finds the vehicle's bus. Resolves with `{ client, protocol, timing }`.
 * `onProgress` receives `{ version }`, `{ voltage }` and `{ protocolName }` in turn.
 */
export async function initializeAdapter({
  transport,
  clock,
  getTimeouts,
  followsReset,
  onProgress,
}) {
  const channel = createCommandChannel({
    transport,
    clock,
    getRequestTimeoutMs: () => getTimeouts().requestTimeoutMs,
  });
  onProgress({ version: await resetAdapter(channel, clock) });
  // ERR94 and LV RESET block the CAN search until the adapter is told to forget the event.
  for (const command of followsReset ? ['ATFE', ...SETUP_COMMANDS] : SETUP_COMMANDS) {
    await requestText(channel, command);
  }

  const voltageReply = await requestText(channel, 'ATRV');
  const voltage = parseVoltage(voltageReply);
  if (voltage !== null && !splitLines(voltageReply).includes('ATRV')) channel.markEchoDisabled();
  onProgress({ voltage });

  const { format, timing } = await findVehicle(channel, getTimeouts().searchTimeoutMs);
  const { protocol } = format;
  onProgress({ protocolName: protocol.name });
  const initialSettings = { ...getDefaultSettings(protocol), ...timing };
  return { client: createElm327Client({ channel, format, initialSettings }), protocol, timing };
}
