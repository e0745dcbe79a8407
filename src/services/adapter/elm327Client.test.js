import { createFakeTransport } from '../../../dev/FakeTransport';
import { installFakeTimers } from '../../../tests/support/testPlatform';
import { advanceTime } from '../../../tests/support/testRuntime';
import { createClock } from '../../platform/createClock';
import { getDefaultSettings } from './adapterSettings';
import { createCommandChannel } from './commandChannel';
import { createElm327Client } from './elm327Client';
import { PROTOCOLS } from './protocols';

async function createClient(replies) {
  installFakeTimers();
  const clock = createClock();
  const commands = [];
  const transport = createFakeTransport({
    clock,
    replies: { ATI: 'ELM327 v2.2', '010D': '7E803410D40', ...replies },
    respond: (command) => (command.startsWith('AT') ? 'OK' : 'NO DATA'),
    onCommand: (command) => commands.push(command),
  });
  await Promise.all([transport.open(), advanceTime(100)]);
  const protocol = PROTOCOLS[6];
  const client = createElm327Client({
    channel: createCommandChannel({ transport, clock, getRequestTimeoutMs: () => 2000 }),
    format: { protocol, hasHeaders: true },
    initialSettings: getDefaultSettings(protocol),
  });
  return { client, commands };
}

async function settleRequests(...requests) {
  const [results] = await Promise.all([Promise.allSettled(requests), advanceTime(20000)]);
  return results.map(({ value, reason }) => value ?? reason);
}

test.each(['04', 'AE00', '1101', 'ATZ', '010D\r04', '010'])(
  'refuses %j as a read',
  async (request) => {
    const { client } = await createClient();

    expect(() => client.read(request)).toThrow(RangeError);
  },
);

test.each(['1101', '2701', '3400', 'ATZ'])('refuses %j as a control request', async (request) => {
  const { client } = await createClient();

  expect(() => client.sendControl(request)).toThrow(RangeError);
});

test.each([
  ['a timeout', null],
  ['a damaged reply', '7E8034105'],
  ['a reply to another request', '7E803410D40'],
])('resynchronizes before the next request after %s', async (_, reply) => {
  const { client, commands } = await createClient({ '0105': reply });

  await settleRequests(client.read('0105'), client.read('010D'));

  expect(commands).toEqual(['0105', 'ATI', '010D']);
});

test('ends the session when resynchronization fails', async () => {
  const { client, commands } = await createClient({ '0105': null, ATI: null });

  const [, error] = await settleRequests(client.read('0105'), client.read('010D'));

  expect(error.code).toBe('linkLost');
  expect(commands).not.toContain('010D');
});

test('does not repeat a control request that timed out', async () => {
  const { client, commands } = await createClient({ '04': null });

  await settleRequests(client.sendControl('04'), client.read('010D'));

  expect(commands).toEqual(['04', 'ATI', '010D']);
});

test('sends an urgent request ahead of the queue', async () => {
  const { client, commands } = await createClient();

  await settleRequests(
    client.read('010C'),
    client.read('010D'),
    client.sendControl('20', { isUrgent: true }),
  );

  expect(commands).toEqual(['010C', '20', '010D']);
});

test('sends a header only when it changes', async () => {
  const { client, commands } = await createClient();
  const options = { settings: { header: '7E0' } };

  await settleRequests(
    client.read('010D', options),
    client.read('010D', options),
    client.read('03'),
  );

  expect(commands).toEqual(['ATSH7E0', '010D', '010D', 'ATSH7DF', '03']);
});

test('withholds a request whose header the adapter rejected', async () => {
  const { client, commands } = await createClient({ ATSH241: '?' });

  await settleRequests(client.sendControl('AE01', { settings: { header: '241' } }));

  expect(commands).toEqual(['ATSH241']);
});
