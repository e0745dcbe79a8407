import { once } from 'node:events';
import net from 'node:net';
import { createClock } from '../createClock';
import { createTcpTransport } from './tcpTransport';

let server;
let transport;

async function startAdapter(onCommand) {
  server = net.createServer({ noDelay: true }, (socket) =>
    socket.on('data', (data) => onCommand(socket, String(data))),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  transport = createTcpTransport({
    net,
    clock: createClock(),
    host: '127.0.0.1',
    port: server.address().port,
  });
}

afterEach(() => {
  transport.close();
  server.close();
});

test('ends a command with a carriage return only', async () => {
  await startAdapter((socket, text) => socket.write(`${JSON.stringify(text)}>`));
  await transport.open();

  expect(await transport.send('010C')).toBe('"010C\\r">');
});

test('joins Latin-1 chunks up to the prompt', async () => {
  await startAdapter((socket) =>
    socket.write('üELM', 'latin1', () => setImmediate(() => socket.write('327\r\r>'))),
  );
  await transport.open();

  expect(await transport.send('ATZ')).toBe('üELM327\r\r>');
});

test('rejects the pending reply and reports the close once when the peer disconnects', async () => {
  await startAdapter((socket) => socket.destroy());
  const onClose = jest.fn();
  transport.onClose(onClose);
  await transport.open();

  await expect(transport.send('010C')).rejects.toThrow('closed before the reply');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('closes when a peer sends endless text without a prompt', async () => {
  await startAdapter((socket) => socket.on('error', () => {}).write('A'.repeat(70000)));
  await transport.open();

  await expect(transport.send('ATZ')).rejects.toThrow('closed before the reply');
});

test('fails to open when the connection is refused', async () => {
  await startAdapter(() => {});
  await once(server.close(), 'close');

  await expect(transport.open()).rejects.toThrow('Could not connect');
});
