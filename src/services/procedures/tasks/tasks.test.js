import { VEHICLES } from '../../../../dev/simulator/vehicles';
import { openProcedure, startControlling } from '../../../../tests/support/testProcedure';
import { advanceTime, advanceUntil } from '../../../../tests/support/testRuntime';

test.each([
  ['a healthy cylinder', 4, 1.2],
  ['the weak cylinder', 5, 0.2],
])('cylinder drop measures the fuel change of %s', async (_, cylinder, fuelChangeMm3) => {
  const { startRun, waitForOutcome } = await openProcedure('cylinderDrop');

  startRun(cylinder);

  expect((await waitForOutcome()).result).toMatchObject({
    cylinder,
    fuelChangeMm3: expect.closeTo(fuelChangeMm3, 1),
  });
});

test('cylinder drop reports no fuel change on a truck without that item', async () => {
  const { startRun, waitForOutcome } = await openProcedure('cylinderDrop', {
    replies: { '22163A': 'NO DATA' },
  });

  startRun();

  expect((await waitForOutcome()).result).toMatchObject({
    afterRpm: expect.closeTo(711, -1),
    fuelChangeMm3: null,
  });
});

describe('injector balance', () => {
  test('reports a healthy engine', async () => {
    const { startRun, waitForOutcome } = await openProcedure('injectorBalance', {
      vehicle: VEHICLES.lbz,
    });

    startRun();

    expect((await waitForOutcome()).message).toBe('All eight are within ±4 mm³.');
  });

  test.each([
    ['a fast adapter', { vehicle: VEHICLES.lmm }, 5],
    ['a slow adapter on Class 2', { vehicle: VEHICLES.lly, maxRequestsPerSecond: 12 }, 2],
  ])('names the injector outside the limit with %s', async (_, options, cylinder) => {
    const { startRun, waitForOutcome } = await openProcedure('injectorBalance', options);

    startRun();

    expect((await waitForOutcome()).message).toBe(`Outside ±4 mm³: cylinder ${cylinder}.`);
  });

  test('fails when a balance rate is not reported', async () => {
    const { startRun, waitForOutcome } = await openProcedure('injectorBalance', {
      replies: { 221630: 'NO DATA' },
    });

    startRun();

    expect((await waitForOutcome()).status).toBe('failed');
  });
});

describe('regeneration', () => {
  test('runs until the module reports completion', async () => {
    expect((await (await startControlling('dpfRegeneration')).waitForOutcome()).status).toBe(
      'success',
    );
  });

  test('aborts at the exhaust temperature ceiling', async () => {
    const { waitForOutcome } = await startControlling('dpfRegeneration', {
      commandChanges: { maxExhaustTempC: 500 },
    });

    expect(await waitForOutcome()).toMatchObject({
      status: 'aborted',
      message: 'The exhaust reached its temperature limit.',
    });
  });
});

describe('guided turbo learn', () => {
  async function runUntilIgnitionOff(options) {
    const runtime = await openProcedure('guidedTurboLearn', options);
    runtime.startRun();
    await advanceTime(61000);
    runtime.simulation.state.setState({ mode: 'ignitionOff' });
    return runtime;
  }

  test.each([
    ['succeeds without a learn code', {}, 'success'],
    ['fails with P2563', { '03': '7E80443012563' }, 'failed'],
    ['fails when the codes cannot be read', { '03': 'BUS ERROR' }, 'failed'],
  ])('%s after the ignition cycle', async (_, replies, status) => {
    const { simulation, getRun, waitForOutcome, listControlRequests } = await runUntilIgnitionOff({
      replies,
    });
    await advanceUntil(() => getRun().progress.stage === 'ignitionOn');

    simulation.state.setState({ mode: 'engineOff' });

    expect((await waitForOutcome()).status).toBe(status);
    expect(listControlRequests()).toEqual([]);
  });

  test('asks for ignition off again when it comes on too early', async () => {
    const { simulation, getRun } = await runUntilIgnitionOff();
    await advanceTime(10000);

    simulation.state.setState({ mode: 'park' });
    await advanceTime(40000);

    expect(getRun().progress).toEqual({ stage: 'ignitionOff' });
  });
});

describe('windows', () => {
  async function holdDriverUp(options) {
    const runtime = await openProcedure('windows', options);
    runtime.startRun();
    runtime.procedures.selectAction('driverUp');
    return runtime;
  }

  test('move only while the button is held', async () => {
    const { procedures, listControlRequests, getRun } = await holdDriverUp();
    await advanceTime(1000);
    expect(listControlRequests()).toEqual(['AE7701']);

    procedures.selectAction(null);
    await advanceTime(200);

    expect(listControlRequests()).toEqual(['AE7701', 'AE00', '20']);
    expect(getRun().status).toBe('running');
  });

  test('do not move when the button is released before the request is written', async () => {
    const { procedures, listControlRequests } = await holdDriverUp();

    procedures.selectAction(null);
    await advanceTime(1000);

    expect(listControlRequests()).not.toContain('AE7701');
  });

  test('end the run when a release is not acknowledged', async () => {
    const { procedures, waitForOutcome } = await holdDriverUp({ replies: { 20: 'NO DATA' } });
    await advanceTime(1000);

    procedures.selectAction(null);

    expect(await waitForOutcome()).toMatchObject({ status: 'failed', needsIgnitionOff: true });
  });
});
