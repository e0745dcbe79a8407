import { guardSocket } from '../../utils/guardSocket';
import { createObdTransport } from './createObdTransport';

const CONNECT_TIMEOUT_MS = 5000;
/** Android first waits up to 5 s for the Wi-Fi network, and a socket destroyed then would leak. */
const OPEN_TIMEOUT_MS = 11000;
const LOOPBACK_HOST = /^(localhost$|127\.)/;

/** `net` is react-native-tcp-socket or Node's `net` module. */
export function createTcpTransport({ net, clock, os, host, port }) {
  // Android routes over cellular when Wi-Fi has no internet, as on an adapter's network.
  const routing = os === 'android' && !LOOPBACK_HOST.test(host) ? { interface: 'wifi' } : {};
  const options = { host, port, connectTimeout: CONNECT_TIMEOUT_MS, ...routing };

  function connectStream({ onText, onDisconnect }) {
    return new Promise((resolve, reject) => {
      const socket = guardSocket(net.createConnection(options, handleConnect));
      const cancelTimeout = clock.startTimeout(socket.destroy, OPEN_TIMEOUT_MS);

      function handleConnect() {
        cancelTimeout();
        socket.disableDelay();
        resolve({ write: async (text) => socket.write(text), disconnect: socket.destroy });
      }

      socket.onData((data) => onText(data.toString('latin1')));
      socket.onClose(() => {
        cancelTimeout();
        reject(new Error(`Could not connect to ${host}:${port}`));
        onDisconnect();
      });
    });
  }

  return createObdTransport(connectStream);
}
