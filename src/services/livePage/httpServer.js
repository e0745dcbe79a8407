import { Buffer } from 'buffer';
import { HTTPParser } from 'http-parser-js';
import ipAddresses from 'ipaddr.js';
import { guardSocket } from '../../utils/guardSocket';

export const SERVER_LIMITS = {
  requestByteCount: 8192,
  idleTimeMs: 10000,
  connectionCount: 64,
  peerConnectionCount: 32,
  requestsPerSecond: 25,
  unsentResponseCount: 4,
};
const SWEEP_INTERVAL_MS = 1000;
const LOCAL_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal'];
const STATUS_TEXTS = { 200: 'OK', 403: 'Forbidden', 404: 'Not Found', 405: 'Method Not Allowed' };
const COMMON_HEADERS = [
  'Cache-Control: no-store',
  'Referrer-Policy: no-referrer',
  'X-Content-Type-Options: nosniff',
  "Content-Security-Policy: default-src 'none'; style-src 'unsafe-inline'; script-src 'unsafe-inline'; connect-src 'self'; img-src data:",
].join('\r\n');

/** Returns the normalized address of a peer on the local network, or null for any other. */
export function getLocalPeerAddress(remoteAddress = '') {
  const [addressText] = remoteAddress.split('%');
  if (!ipAddresses.isValid(addressText)) return null;
  const address = ipAddresses.process(addressText);
  return LOCAL_RANGES.includes(address.range()) ? address.toString() : null;
}

function formatResponse({ status, contentType = 'text/plain', body = '' }, isKeepAlive) {
  return [
    `HTTP/1.1 ${status} ${STATUS_TEXTS[status]}`,
    `Content-Type: ${contentType}; charset=utf-8`,
    `Content-Length: ${Buffer.byteLength(body)}`,
    `Connection: ${isKeepAlive ? 'keep-alive' : 'close'}`,
    COMMON_HEADERS,
    '',
    body,
  ].join('\r\n');
}

/** Serves one connection, and closes it on malformed input or past any limit. */
function serveClient(client, clock, handleRequest) {
  const { socket } = client;
  const parser = new HTTPParser(HTTPParser.REQUEST);
  let requestByteCount = 0;
  let unsentResponseCount = 0;

  parser[HTTPParser.kOnHeadersComplete] = ({ method: methodIndex, url, shouldKeepAlive }) => {
    requestByteCount = 0;
    client.lastRequestMs = clock.getMonotonicMs();
    client.recentRequestCount++;
    if (
      client.recentRequestCount > SERVER_LIMITS.requestsPerSecond ||
      unsentResponseCount >= SERVER_LIMITS.unsentResponseCount
    ) {
      socket.destroy();
      return;
    }
    const method = HTTPParser.methods[methodIndex];
    const isKeepAlive = shouldKeepAlive && method === 'GET';
    const response = formatResponse(handleRequest({ method, url, client }), isKeepAlive);
    unsentResponseCount++;
    if (isKeepAlive) socket.write(response, () => unsentResponseCount--);
    else socket.end(response);
  };

  socket.onData((data) => {
    requestByteCount += data.length;
    if (requestByteCount > SERVER_LIMITS.requestByteCount || parser.execute(data) instanceof Error)
      socket.destroy();
  });
}

/**
 * Starts an HTTP server for the local network and resolves with `{ port, close }`.
 * `handleRequest({ method, url, client })` returns `{ status, contentType, body }`. `onFailure` is
 * called if the server fails after it has started.
 */
export function startHttpServer({ net, clock, port, handleRequest, onFailure }) {
  const clients = new Set();
  let stopSweep = null;
  let isClosed = false;

  function acceptConnection(rawSocket) {
    const socket = guardSocket(rawSocket);
    const address = getLocalPeerAddress(socket.remoteAddress);
    const peerConnectionCount = [...clients].filter((client) => client.address === address).length;
    const isFull =
      clients.size >= SERVER_LIMITS.connectionCount ||
      peerConnectionCount >= SERVER_LIMITS.peerConnectionCount;
    if (isClosed || !address || isFull) return socket.destroy();

    const client = {
      socket,
      address,
      lastRequestMs: clock.getMonotonicMs(),
      recentRequestCount: 0,
    };
    clients.add(client);
    socket.onClose(() => clients.delete(client));
    serveClient(client, clock, handleRequest);
  }

  function sweepClients() {
    for (const client of clients) {
      client.recentRequestCount = 0;
      if (clock.getMonotonicMs() - client.lastRequestMs > SERVER_LIMITS.idleTimeMs)
        client.socket.destroy();
    }
  }

  function releaseClients() {
    isClosed = true;
    stopSweep?.();
    clients.forEach(({ socket }) => socket.destroy());
  }

  return new Promise((resolve, reject) => {
    const server = net.createServer(acceptConnection);

    // On Android a second close crashes the process, and an error has already closed the server.
    function close() {
      if (isClosed) return;
      releaseClients();
      server.close();
    }

    server.on('error', (error) => {
      const wasListening = stopSweep !== null && !isClosed;
      releaseClients();
      if (wasListening) onFailure(error);
      else reject(error);
    });
    server.listen({ port, host: '0.0.0.0' }, () => {
      stopSweep = clock.startInterval(sweepClients, SWEEP_INTERVAL_MS);
      resolve({ port: server.address().port, close });
    });
  });
}
