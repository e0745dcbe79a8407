import { Buffer } from 'buffer';
import { groupBy, splitIntoChunks } from '../../utils/collections';
import { connectBleDevice } from '../bluetooth/connectBleDevice';
import { createObdTransport } from './createObdTransport';

/** The payload of the default 23-byte MTU. */
const MAX_WRITE_LENGTH = 20;
/** Serial services of known adapters, in order of preference. */
const ADAPTER_SERVICE_PREFIXES = ['0000fff0', '000018f0', '0000ffe0', 'e7810a71'];

const isWritable = ({ isWritableWithResponse, isWritableWithoutResponse }) =>
  isWritableWithResponse || isWritableWithoutResponse;

function findSerialPair(characteristics) {
  const input = characteristics.find(
    ({ isNotifiable, isIndicatable }) => isNotifiable || isIndicatable,
  );
  const writable = characteristics.filter(isWritable);
  const output = writable.find((characteristic) => characteristic !== input) ?? writable[0];
  return input && output ? { input, output } : null;
}

function selectSerialPair(characteristics) {
  const services = groupBy(characteristics, ({ serviceUUID }) => serviceUUID);
  const pairs = [...services.values()].map(findSerialPair).filter(Boolean);
  const knownPairs = ADAPTER_SERVICE_PREFIXES.flatMap((prefix) =>
    pairs.filter(({ input }) => input.serviceUUID.toLowerCase().startsWith(prefix)),
  );
  if (pairs.length === 0) throw new Error('No service has notify and write characteristics');
  return knownPairs[0] ?? pairs[0];
}

async function writeText(characteristic, text) {
  for (const chunk of splitIntoChunks(text, MAX_WRITE_LENGTH)) {
    const value = Buffer.from(chunk, 'latin1').toString('base64');
    if (characteristic.isWritableWithoutResponse) await characteristic.writeWithoutResponse(value);
    else await characteristic.writeWithResponse(value);
  }
}

/** `manager` is a react-native-ble-plx BleManager. */
export function createBleTransport({ manager, os, deviceId }) {
  return createObdTransport(({ onText, onDisconnect }) =>
    connectBleDevice(
      { manager, os, deviceId, onDisconnect },
      ({ characteristics, monitor, disconnect }) => {
        const { input, output } = selectSerialPair(characteristics);
        monitor(input, (bytes) => onText(bytes.toString('latin1')));
        return { write: (text) => writeText(output, text), disconnect };
      },
    ),
  );
}
