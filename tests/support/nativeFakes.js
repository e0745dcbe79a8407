// Strict fakes of the native transport libraries. A call that would crash or silently fail on a
// phone is added to `misuses` and throws.
import { EventEmitter } from 'node:events';
import { createElm327Simulator } from '../../dev/simulator/elm327Simulator';
import { createSimulatedVehicle } from '../../dev/simulator/simulatedVehicle';
import { VEHICLES } from '../../dev/simulator/vehicles';
import { createClock } from '../../src/platform/createClock';
import { splitIntoChunks } from '../../src/utils/collections';

const REPLY_DELAY_MS = 15;
const BLE_PAYLOAD_LENGTH = 20;

export const nativeState = { misuses: [], tcpOptions: null, dropLink: null };

function requireUsage(isCorrect, description) {
  if (isCorrect) return;
  nativeState.misuses.push(description);
  throw new Error(description);
}

/** Returns a function that feeds text to a simulated adapter, which replies to `onChunk` in pieces. */
function createAdapterInput(onChunk) {
  const vehicle = createSimulatedVehicle(VEHICLES.lmm, createClock());
  vehicle.model.setOverrides({ engineRpm: 1726 });
  const adapter = createElm327Simulator(vehicle);
  let input = '';
  return (text) => {
    input += text;
    if (!input.endsWith('\r')) return;
    const reply = `${adapter.respond(input.trim())}\r\r>`;
    input = '';
    setTimeout(
      () => splitIntoChunks(reply, BLE_PAYLOAD_LENGTH).forEach((chunk) => onChunk(chunk)),
      REPLY_DELAY_MS,
    );
  };
}

function addListener(events, eventName, listener) {
  events.on(eventName, listener);
  return { remove: () => events.off(eventName, listener) };
}

export const tcpSocketFake = {
  createConnection(options, onConnect) {
    const socket = new EventEmitter();
    const writeText = createAdapterInput((chunk) =>
      socket.emit('data', Buffer.from(chunk, 'latin1')),
    );
    let isOpen = false;
    setTimeout(() => {
      isOpen = true;
      onConnect();
    });
    socket.destroy = () => {
      isOpen = false;
    };
    socket.setNoDelay = () => requireUsage(isOpen, 'setNoDelay on a closed socket');
    socket.write = (text) => {
      requireUsage(isOpen, 'write on a closed socket');
      writeText(text);
    };
    nativeState.tcpOptions = options;
    nativeState.dropLink = () => {
      isOpen = false;
      socket.emit('error', new Error('Connection reset'));
    };
    return socket;
  },
};

const classicEvents = new EventEmitter();

export const bluetoothClassicFake = {
  getBondedDevices: async () => [{ address: '00:11', name: 'Classic adapter', type: 'CLASSIC' }],
  onDeviceDisconnected: (listener) => addListener(classicEvents, 'disconnected', listener),
  async connectToDevice(address, { delimiter }) {
    requireUsage(delimiter === '', 'connect with a delimiter');
    const writeText = createAdapterInput((data) => classicEvents.emit('data', { data }));
    let isConnected = true;
    nativeState.dropLink = () => {
      isConnected = false;
      classicEvents.emit('disconnected', { device: { address } });
    };
    return {
      onDataReceived(listener) {
        requireUsage(isConnected, 'onDataReceived on a disconnected device');
        return addListener(classicEvents, 'data', listener);
      },
      write: async (text) => writeText(text),
      disconnect: async () => isConnected || Promise.reject(new Error('Not connected')),
    };
  },
};

function createBleDevice() {
  const events = new EventEmitter();
  const writeText = createAdapterInput((chunk) =>
    events.emit('notification', null, { value: btoa(chunk) }),
  );
  const serviceUUID = '0000fff0-0000-1000-8000-00805f9b34fb';
  const characteristics = [
    {
      serviceUUID,
      isNotifiable: true,
      monitor: (listener) => addListener(events, 'notification', listener),
    },
    {
      serviceUUID,
      isWritableWithResponse: true,
      async writeWithResponse(value) {
        requireUsage(
          events.listenerCount('notification') === 1,
          'write without exactly one monitor',
        );
        requireUsage(atob(value).length <= BLE_PAYLOAD_LENGTH, 'write beyond the MTU');
        writeText(atob(value));
      },
    },
  ];
  let isDiscovered = false;
  nativeState.dropLink = () => {
    events.emit('notification', new Error('Disconnected'), null);
    events.emit('disconnected');
  };
  return {
    onDisconnected: (listener) => addListener(events, 'disconnected', listener),
    requestConnectionPriority: async () => {},
    async discoverAllServicesAndCharacteristics() {
      isDiscovered = true;
    },
    async services() {
      requireUsage(isDiscovered, 'services before discovery');
      return [{ characteristics: async () => characteristics }];
    },
    cancelConnection: () => Promise.reject(new Error('Not connected')),
  };
}

export class BleManagerFake {
  isScanning = false;

  onStateChange(listener) {
    ['Unknown', 'PoweredOn'].forEach((state) => setTimeout(() => listener(state)));
    return { remove: () => {} };
  }

  async startDeviceScan(_uuids, _options, listener) {
    requireUsage(!this.isScanning, 'a second scan without stopDeviceScan');
    this.isScanning = true;
    listener(null, { id: 'ble-id', name: 'BLE adapter', localName: null });
  }

  async stopDeviceScan() {
    this.isScanning = false;
  }

  async connectToDevice(_deviceId, { timeout }) {
    requireUsage(timeout > 0, 'connect without a timeout');
    return createBleDevice();
  }
}
