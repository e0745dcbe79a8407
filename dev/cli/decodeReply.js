import { parseReply, parseTextStatus, parseVoltage } from '../../src/services/adapter/parseReply';
import { PROTOCOLS } from '../../src/services/adapter/protocols';
import { ReplyStatus } from '../../src/services/adapter/replyStatus';
import { decodeMonitorTests } from '../../src/services/obd/monitorTests';
import { splitPidRecords } from '../../src/services/obd/pidRecords';
import { decodeReadiness } from '../../src/services/obd/readiness';
import { decodeSupportBitmap, isRangeId } from '../../src/services/obd/supportBitmaps';
import { decodeTroubleCodes } from '../../src/services/obd/troubleCodes';
import { decodeVin } from '../../src/services/obd/vin';
import { decodePid } from '../../src/services/telemetry/standardItems';

function decodeReadings(message, pids) {
  return [...(splitPidRecords(message, pids) ?? [])].flatMap(([pid, data]) =>
    decodePid(pid, data).map((reading) => ({ ecu: message.ecu, pid, ...reading })),
  );
}

function decodeMessages(messages, command, protocol) {
  const [service, ...parameters] = command.match(/../g);
  if (['01', '06'].includes(service) && isRangeId(parameters[0])) {
    return {
      supported: messages.map((message) => ({
        ecu: message.ecu,
        ids: decodeSupportBitmap(message, protocol),
      })),
    };
  }
  if (service === '01') {
    return {
      readings: messages.flatMap((message) => decodeReadings(message, parameters)),
      readiness: decodeReadiness(messages.filter(({ bytes }) => bytes[1] === 0x01)) ?? undefined,
    };
  }
  if (['03', '07', '0A'].includes(service)) {
    return {
      modules: messages.map((message) => ({
        ecu: message.ecu,
        codes: decodeTroubleCodes(message, protocol),
      })),
    };
  }
  if (service === '06')
    return { tests: messages.flatMap((message) => decodeMonitorTests(message, protocol)) };
  return command.startsWith('0902') ? { vin: decodeVin(messages) } : { messages };
}

/** Decodes one recorded exchange with the app's parsers. Protocol 0, still searching, is read as CAN. */
export function decodeReply({ protocol: protocolId, headers, request, reply }) {
  const command = request.replace(/\s/g, '').toUpperCase();
  if (command.startsWith('AT')) {
    const volts = command === 'ATRV' ? parseVoltage(reply) : null;
    return volts === null
      ? { status: parseTextStatus(reply, command) }
      : { status: ReplyStatus.OK, volts };
  }
  const protocol = PROTOCOLS[protocolId] ?? PROTOCOLS[6];
  const { status, messages, refusals } = parseReply(reply, command, {
    protocol,
    hasHeaders: headers,
    allowsPadding: true,
  });
  return {
    status,
    refusals,
    ...(status === ReplyStatus.OK && decodeMessages(messages, command, protocol)),
  };
}
