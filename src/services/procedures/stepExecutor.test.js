import { openProcedure } from '../../../tests/support/testProcedure';
import { advanceUntil } from '../../../tests/support/testRuntime';

const PENDING = '7E8037FAE78';
const ACCEPTED = '7E802EE71';

async function runTurboLearn(options) {
  const runtime = await openProcedure('turboLearn', options);
  runtime.startRun();
  return { ...runtime, outcome: await runtime.waitForOutcome() };
}

test.each([
  ['a refusal', '7E8037FAE22', 'The module refused: its own conditions are not met.'],
  ['an unknown refusal', '7E8037FAE99', 'The module refused: its reason code is 99.'],
  ['NO DATA', 'NO DATA', 'The module did not answer.'],
  ['a timeout', null, 'The module did not answer.'],
  ['an answer from another module', '7EA02EE71', 'The module did not answer.'],
  ['an endless "response pending"', PENDING, 'The module was still working when its time ran out.'],
])(
  'fails after %s, without repeating the request, and releases control',
  async (_, reply, message) => {
    const { outcome, listControlRequests } = await runTurboLearn({ replies: { AE7101: reply } });

    expect(outcome).toMatchObject({ status: 'failed', message });
    expect(listControlRequests()).toEqual(['AE7101', 'AE00', '20']);
  },
);

test('fails when a read step has an unexpected answer', async () => {
  const { outcome } = await runTurboLearn({
    commandChanges: { steps: [{ send: '221689', expect: '621689FF', timeoutMs: 1000 }] },
  });

  expect(outcome.message).toBe('The module gave an unexpected answer: 62168900B6.');
});

test.each([
  ['within the same reply', { AE7101: `${PENDING}\r${ACCEPTED}` }],
  ['after the adapter has stopped waiting', { AE7101: PENDING, '3E': `7E8017E\r${ACCEPTED}` }],
])('accepts the answer that follows "response pending" %s', async (_, replies) => {
  expect((await runTurboLearn({ replies })).outcome.status).toBe('success');
});

test('reads speed before any other request after a control request', async () => {
  const { commands } = await runTurboLearn({ hasGauges: true });

  const requests = commands.filter((command) => !command.startsWith('AT'));
  expect(requests[requests.indexOf('AE7101') + 1]).toBe('010D');
});

test('aborts when speed cannot be read after a control request', async () => {
  const { startRun, replies, waitForOutcome } = await openProcedure('turboLearn');
  replies['010D'] = 'NO DATA';

  startRun();

  expect(await waitForOutcome()).toMatchObject({
    status: 'aborted',
    message: 'Speed stopped updating.',
  });
});

test('waits for fresh inputs after a slow request before it sends the next', async () => {
  const step = { send: 'AE7101', expect: 'EE71', timeoutMs: 3000 };
  const runtime = await openProcedure('turboLearn', {
    replies: { AE7101: PENDING },
    commandChanges: { steps: [step, { ...step, send: 'AE7102' }] },
  });
  runtime.startRun();
  await advanceUntil(() => runtime.commands.filter((command) => command === '3E').length === 2);
  jest.spyOn(runtime.bus, 'getFreshSample').mockReturnValue(null);

  runtime.replies['3E'] = `7E8017E\r${ACCEPTED}`;

  expect((await runtime.waitForOutcome()).status).toBe('aborted');
  expect(runtime.listControlRequests()).not.toContain('AE7102');
});

test('withholds a queued control request when the run is stopped first', async () => {
  const { startRun, procedures, waitForOutcome, listControlRequests } =
    await openProcedure('turboLearn');

  startRun();
  procedures.stop();
  await waitForOutcome();

  expect(listControlRequests()).toEqual(['AE00', '20']);
});

test('does not ask for ignition off when the link is lost before any control request', async () => {
  const { startRun, simulation, waitForOutcome } = await openProcedure('turboLearn');

  startRun();
  simulation.dropLink();

  expect(await waitForOutcome()).toEqual({
    status: 'aborted',
    message: 'The connection was lost.',
    needsIgnitionOff: false,
  });
});
