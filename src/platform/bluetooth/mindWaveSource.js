import { Buffer } from 'buffer';
import { connectBleDevice } from './connectBleDevice';

const COMMAND_UUID = '039affa0-2c94-11e3-9e06-0002a5d5c51b';
const ESENSE_UUID = '039afff8-2c94-11e3-9e06-0002a5d5c51b';
const START_ESENSE_COMMAND = [0x77, 0x01, 0x17, ...Array(16).fill(0), 0xe7];
const ESENSE_PACKET_TYPE = 0xea;
const NO_CONTACT_SIGNAL = 200;

/** Returns the reading in an eSense notification, or null for any other or invalid packet. */
export function parseEsensePacket(bytes) {
  const { 2: packetType, 6: poorSignal, 8: attention, 10: meditation } = bytes;
  if (packetType !== ESENSE_PACKET_TYPE || !(attention <= 100 && meditation <= 100)) return null;
  return {
    signalQualityPercent: Math.max(0, 100 - (100 * poorSignal) / NO_CONTACT_SIGNAL),
    attention,
    meditation,
  };
}

/**
 * An EegSource for the NeuroSky MindWave Mobile 2. `open({ onReading, onDisconnect })` starts
 * readings of `{ signalQualityPercent, attention, meditation }`, and `close()` ends them.
 */
export function createMindWaveSource({ getManager, os, deviceId }) {
  let disconnectDevice = null;

  function open({ onReading, onDisconnect }) {
    return connectBleDevice(
      { manager: getManager(), os, deviceId, onDisconnect },
      async ({ characteristics, monitor, disconnect }) => {
        const [command, esense] = [COMMAND_UUID, ESENSE_UUID].map((expectedUuid) =>
          characteristics.find(({ uuid }) => uuid.toLowerCase() === expectedUuid),
        );
        if (!command || !esense)
          throw new Error(`Device ${deviceId} lacks the MindWave characteristics`);
        disconnectDevice = disconnect;
        monitor(esense, (bytes) => {
          const reading = parseEsensePacket(bytes);
          if (reading) onReading(reading);
        });
        await command.writeWithResponse(Buffer.from(START_ESENSE_COMMAND).toString('base64'));
      },
    );
  }

  return { open, close: () => disconnectDevice?.() };
}
