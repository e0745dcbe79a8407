import { once } from 'node:events';
import net from 'node:net';
import * as fc from 'fast-check';
import { VEHICLES } from '../../../dev/simulator/vehicles';
import { createLoopbackNet, requestPage } from '../../../tests/support/loopback';
import { advanceTime, startConnectedRuntime } from '../../../tests/support/testRuntime';
import { createAccessCode, createAccessControl } from './accessControl';
import { getLocalPeerAddress, SERVER_LIMITS } from './httpServer';

describe('on a loopback socket', () => {
  let runtime;
  const getServer = () => runtime.livePage.state.getState();
  const buildUrl = (path, code = getServer().accessCode) =>
    `http://127.0.0.1:${getServer().port}${path}?code=${code}`;

  async function openSocket() {
    const socket = net
      .connect(getServer().port, '127.0.0.1')
      .on('error', () => {})
      .resume();
    const closed = new Promise((resolve) => socket.on('close', () => resolve(true)));
    await once(socket, 'connect');
    return { socket, closed };
  }

  /** A complete request proves that the server has accepted all earlier connections. */
  const expectStillServing = async () =>
    expect((await requestPage(buildUrl('/data'))).status).toBe(200);

  beforeEach(async () => {
    runtime = await startConnectedRuntime({ hasGauges: true });
    await runtime.livePage.setEnabled(true);
  });

  afterEach(() => runtime.livePage.setEnabled(false));

  test.each([
    ['GET', '/'],
    ['GET', '/data'],
    ['GET', '/other'],
    ['POST', '/data'],
  ])('%s %s without the code gets 403', async (method, path) => {
    expect((await requestPage(buildUrl(path, ''), { method })).status).toBe(403);
  });

  test('the data holds no VIN', async () => {
    expect((await requestPage(buildUrl('/data'))).body).not.toContain(VEHICLES.lmm.vin);
  });

  test('counts the viewers', async () => {
    await Promise.all([requestPage(buildUrl('/data')), requestPage(buildUrl('/data'))]);

    await advanceTime(2000);

    expect(getServer().viewerCount).toBe(2);
  });

  test('each start draws a new code', async () => {
    runtime.platform.random.getRandomValues = () => [42];

    await runtime.livePage.setEnabled(true);

    expect(getServer().accessCode).toBe('000042');
  });

  test('fails to start on a port that is in use', async () => {
    const other = await startConnectedRuntime({
      platformOverrides: { net: createLoopbackNet(getServer().port) },
    });

    await other.livePage.setEnabled(true);

    expect(other.livePage.state.getState()).toMatchObject({ isOn: false, hasFailed: true });
  });

  test('switching off closes open connections', async () => {
    const { closed } = await openSocket();
    await expectStillServing();

    await runtime.livePage.setEnabled(false);

    expect(await closed).toBe(true);
  });

  test.each([
    ['malformed text', 'not http\r\n\r\n'],
    ['an oversized request', `GET /${'a'.repeat(9000)}`],
    ['too many requests at once', 'GET / HTTP/1.1\r\n\r\n'.repeat(100)],
  ])('closes a connection that sends %s', async (_, text) => {
    const { socket, closed } = await openSocket();

    socket.write(text);

    expect(await closed).toBe(true);
  });

  test('closes a connection that never completes its request', async () => {
    const { socket, closed } = await openSocket();
    socket.write('GET / HT');
    await expectStillServing();

    await advanceTime(SERVER_LIMITS.idleTimeMs + 1000);

    expect(await closed).toBe(true);
  });

  test('refuses connections beyond the limit of one peer', async () => {
    for (let index = 0; index < SERVER_LIMITS.peerConnectionCount; index++) await openSocket();

    const { closed } = await openSocket();

    expect(await closed).toBe(true);
  });

  test('keeps serving after arbitrary request targets', async () => {
    for (const target of fc.sample(
      fc.string({ unit: fc.constantFrom(...'/?%&=#a0\u00ff', 'code') }),
      40,
    )) {
      const { socket, closed } = await openSocket();
      socket.end(`GET ${target} HTTP/1.0\r\n\r\n`);
      await closed;
    }

    await expectStillServing();
  });
});

describe('access control', () => {
  function lockPeer() {
    const clock = { nowMs: 0, getMonotonicMs: () => clock.nowMs };
    const checkAccess = createAccessControl('123456', clock);
    const viewer = { address: '10.0.0.2' };
    checkAccess(viewer, '123456');
    [...'12345'].forEach((wrongCode) => checkAccess({ address: '10.0.0.2' }, wrongCode));
    return { clock, checkAccess, viewer };
  }

  test('locks a peer after five wrong codes', () => {
    expect(lockPeer().checkAccess({ address: '10.0.0.2' }, '123456')).toBe('locked');
  });

  test('does not lock another peer', () => {
    expect(lockPeer().checkAccess({ address: '10.0.0.3' }, '123456')).toBe('granted');
  });

  test('does not lock a viewer that is already watching', () => {
    const { checkAccess, viewer } = lockPeer();

    expect(checkAccess(viewer, '123456')).toBe('granted');
  });

  test('unlocks after a minute', () => {
    const { clock, checkAccess } = lockPeer();

    clock.nowMs = 60000;

    expect(checkAccess({ address: '10.0.0.2' }, '123456')).toBe('granted');
  });

  test('discards random numbers that would bias the code', () => {
    const getRandomValues = jest
      .fn()
      .mockReturnValueOnce([4294967295])
      .mockReturnValueOnce([7123456]);

    expect(createAccessCode({ getRandomValues })).toBe('123456');
  });
});

test.each([
  ['::ffff:192.168.1.7', '192.168.1.7'],
  ['172.20.10.2', '172.20.10.2'],
  ['fe80::1%wlan0', 'fe80::1'],
  ['172.32.0.1', null],
  ['203.0.113.5', null],
  ['2001:db8::1', null],
  ['0.0.0.0', null],
  [undefined, null],
])('the local address of peer %s is %s', (remoteAddress, expected) => {
  expect(getLocalPeerAddress(remoteAddress)).toBe(expected);
});
