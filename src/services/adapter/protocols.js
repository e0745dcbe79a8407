const CAN_11 = { framing: 'can', isCan: true, idLength: 3, broadcastHeader: '7DF' };
const CAN_29 = { framing: 'can', isCan: true, idLength: 8, broadcastHeader: 'DB33F1' };
const KWP = { framing: 'kwp', isCan: false, broadcastHeader: 'C233F1' };

/** The OBD-II buses, by ELM327 protocol number. */
export const PROTOCOLS = {
  1: { id: '1', name: 'J1850 PWM', framing: 'j1850', isCan: false, broadcastHeader: '616AF1' },
  2: { id: '2', name: 'J1850 VPW', framing: 'j1850', isCan: false, broadcastHeader: '686AF1' },
  3: { id: '3', name: 'ISO 9141-2', framing: 'iso9141', isCan: false, broadcastHeader: '686AF1' },
  4: { id: '4', name: 'KWP2000, slow init', ...KWP },
  5: { id: '5', name: 'KWP2000, fast init', ...KWP },
  6: { id: '6', name: 'CAN 11-bit, 500 kbit/s', ...CAN_11 },
  7: { id: '7', name: 'CAN 29-bit, 500 kbit/s', ...CAN_29 },
  8: { id: '8', name: 'CAN 11-bit, 250 kbit/s', ...CAN_11 },
  9: { id: '9', name: 'CAN 29-bit, 250 kbit/s', ...CAN_29 },
};

const VPW_PROTOCOL_ID = '2';

/** Returns the ATSH header that reaches only the ECU that replies as `ecu`, or null. */
export function getPhysicalHeader(protocol, ecu) {
  if (ecu === null) return null;
  if (protocol.idLength === 3)
    return /^7E[89A-F]$/.test(ecu) ? `7E${parseInt(ecu[2], 16) - 8}` : null;
  if (protocol.idLength === 8) return `DA${ecu.slice(-2)}F1`;
  return protocol.id === VPW_PROTOCOL_ID ? `6C${ecu}F1` : null;
}

/** Returns the number of bus frames that carry a message of `byteCount` bytes. */
export function countFrames(protocol, byteCount) {
  return protocol.isCan && byteCount > 7 ? 1 + Math.ceil((byteCount - 6) / 7) : 1;
}
