import { readFile } from 'node:fs/promises';
import http from 'node:http';
import net from 'node:net';
import path from 'node:path';
import { text as readStream } from 'node:stream/consumers';

const PAGE_DIRECTORY = path.join(__dirname, '../../src/assets/livePage');

/** Node's `net`, listening on loopback only. Port 0 selects a free port. */
export function createLoopbackNet(port = 0) {
  return {
    createServer(onConnection) {
      const server = net.createServer(onConnection).unref();
      const listen = server.listen.bind(server);
      return Object.assign(server, {
        listen: (_options, onListening) => listen(port, '127.0.0.1', onListening),
      });
    },
  };
}

export async function readLivePageHtml() {
  const readPage = (fileName) => readFile(path.join(PAGE_DIRECTORY, fileName), 'utf8');
  return { codeForm: await readPage('code-form.html'), gauges: await readPage('gauges.html') };
}

/** Resolves with the `{ status, body }` of an HTTP request on a new connection. */
export function requestPage(url, options) {
  return new Promise((resolve, reject) => {
    const handleResponse = async (response) =>
      resolve({ status: response.statusCode, body: await readStream(response) });
    http
      .request(url, { agent: false, ...options }, handleResponse)
      .on('error', reject)
      .end();
  });
}
