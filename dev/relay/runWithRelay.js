// Runs the preview's server command beside a relay that lends the browser a TCP listener.
// Usage: runWithRelay.js COMMAND... --port PREVIEW_PORT
import { spawn } from 'node:child_process';
import net from 'node:net';
import { WebSocketServer } from 'ws';
import { getRelayPort } from './relayPort';

const LOOPBACK_HOST = '127.0.0.1';

const [command, ...commandArguments] = process.argv.slice(2);
const previewPort = commandArguments[commandArguments.lastIndexOf('--port') + 1];
const previewOrigins = ['localhost', LOOPBACK_HOST].map((host) => `http://${host}:${previewPort}`);

/** Each WebSocket owns one TCP listener, on the port in its path. */
function relayListener(webSocket, request) {
  const sockets = new Map();
  const sendEvent = (event) => webSocket.send(JSON.stringify(event));
  let nextSocketId = 0;

  const server = net.createServer((socket) => {
    const socketId = nextSocketId++;
    sockets.set(socketId, socket);
    sendEvent({ type: 'connection', socketId });
    socket.on('data', (data) =>
      sendEvent({ type: 'data', socketId, text: data.toString('latin1') }),
    );
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      sockets.delete(socketId);
      sendEvent({ type: 'close', socketId });
    });
  });
  server.on('error', () => webSocket.close());
  server.listen(Number(request.url.slice(1)), LOOPBACK_HOST, () =>
    sendEvent({ type: 'listening' }),
  );

  webSocket.on('message', (message) => {
    const { type, socketId, text } = JSON.parse(message);
    const socket = sockets.get(socketId);
    if (type === 'write') socket?.write(text);
    else if (type === 'end') socket?.end(text);
    else socket?.destroy();
  });
  webSocket.on('close', () => {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  });
}

new WebSocketServer({
  host: LOOPBACK_HOST,
  port: getRelayPort(previewPort),
  verifyClient: ({ origin }) => previewOrigins.includes(origin),
}).on('connection', relayListener);

const child = spawn(command, commandArguments, { stdio: 'inherit' });
child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
process.on('exit', () => child.kill());
['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, () => child.kill(signal)));
