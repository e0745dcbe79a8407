import { createObdTransport } from './createObdTransport';

// An empty delimiter delivers data as it arrives. The default, a line feed, never follows ATL0.
const STREAM_OPTIONS = { delimiter: '', charset: 'ISO-8859-1' };

/** Bluetooth Classic (SPP) on Android. `classic` is react-native-bluetooth-classic. */
export function createClassicTransport({ classic, address }) {
  async function connectStream({ onText, onDisconnect }) {
    const device = await classic
      .connectToDevice(address, STREAM_OPTIONS)
      .catch(() => classic.connectToDevice(address, { ...STREAM_OPTIONS, secure: false }));
    // Subscribing after a disconnect crashes the process, so nothing is awaited before this call.
    const dataSubscription = device.onDataReceived(({ data }) => onText(data));
    const disconnectSubscription = classic.onDeviceDisconnected((event) => {
      if (event.device.address === address) onDisconnect();
    });

    return {
      write: (text) => device.write(text, 'latin1'),
      disconnect() {
        dataSubscription.remove();
        disconnectSubscription.remove();
        // Rejects when the device has already disconnected.
        device.disconnect().catch(() => {});
      },
    };
  }

  return createObdTransport(connectStream);
}
