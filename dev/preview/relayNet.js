import { Buffer } from 'buffer';
import { getRelayPort } from '../relay/relayPort';

function createServer(onConnection) {
  const listenersBySocketId = new Map();
  const serverListeners = {};
  let webSocket;
  let listeningPort;

  function createSocket(socketId) {
    const listeners = {};
    listenersBySocketId.set(socketId, listeners);
    const sendCommand = (type, text) => webSocket.send(JSON.stringify({ type, socketId, text }));
    return {
      remoteAddress: '127.0.0.1',
      on: (eventName, listener) => Object.assign(listeners, { [eventName]: listener }),
      write(text, _encoding, onWritten) {
        sendCommand('write', text);
        onWritten?.();
      },
      end: (text) => sendCommand('end', text),
      destroy: () => sendCommand('destroy'),
    };
  }

  function listen({ port }, onListening) {
    listeningPort = port;
    webSocket = new WebSocket(`ws://127.0.0.1:${getRelayPort(window.location.port)}/${port}`);
    webSocket.onclose = () => serverListeners.error(new Error('The relay closed the listener'));
    webSocket.onmessage = ({ data }) => {
      const { type, socketId, text = '' } = JSON.parse(data);
      if (type === 'listening') onListening();
      else if (type === 'connection') onConnection(createSocket(socketId));
      else listenersBySocketId.get(socketId)[type]?.(Buffer.from(text, 'latin1'));
      if (type === 'close') listenersBySocketId.delete(socketId);
    };
  }

  return {
    listen,
    on: (eventName, listener) => Object.assign(serverListeners, { [eventName]: listener }),
    address: () => ({ port: listeningPort }),
    close: () => webSocket.close(),
  };
}

/** The server half of react-native-tcp-socket, served by dev/relay on loopback. */
export const relayNet = { createServer };
