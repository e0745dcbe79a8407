import { VEHICLES } from '../../../dev/simulator/vehicles';
import { openProcedure, startControlling } from '../../../tests/support/testProcedure';
import { advanceTime, advanceUntil } from '../../../tests/support/testRuntime';

const BUSES = [
  ['CAN', { vehicle: VEHICLES.lmm, controlRequest: 'AE7101', stopRequests: ['AE00', '20'] }],
  ['Class 2', { vehicle: VEHICLES.lly, controlRequest: 'AE71010000000000', stopRequests: ['20'] }],
];

describe.each(BUSES)('on %s', (_, { vehicle, controlRequest, stopRequests }) => {
  test('releases control after success', async () => {
    const { waitForOutcome, listControlRequests } = await startControlling('turboLearn', {
      vehicle,
    });

    expect(await waitForOutcome()).toMatchObject({ status: 'success', needsIgnitionOff: false });
    expect(listControlRequests()).toEqual([controlRequest, ...stopRequests]);
  });

  test('keeps control alive beyond the module’s 5 s timeout', async () => {
    const { controls } = await startControlling('turboLearn', { vehicle });

    await advanceTime(5200);

    expect(controls.isLearningVanes).toBe(true);
  });

  test.each([
    ['The truck moved.', ({ setVehicleState }) => setVehicleState({ speedKmh: 1 })],
    [
      'The lever left Park or Neutral.',
      ({ setVehicleState }) => setVehicleState({ isInPark: false }),
    ],
    [
      'Engine speed left its allowed range.',
      ({ setVehicleState }) => setVehicleState({ engineRpm: 1500 }),
    ],
    ['Speed stopped updating.', ({ replies }) => Object.assign(replies, { '010D': 'NO DATA' })],
    [
      'Glowplug left the screen.',
      ({ platform }) => platform.appState.setState({ isInBackground: true }),
    ],
    ['The time limit was reached.', () => {}],
    ['You stopped it.', ({ procedures }) => procedures.stop()],
  ])('aborts and sends the stop commands: %s', async (message, causeAbort) => {
    const runtime = await startControlling('turboLearn', {
      vehicle,
      isClone: true,
      commandChanges: { timeLimitMs: 4000 },
    });

    causeAbort(runtime);

    expect(await runtime.waitForOutcome()).toEqual({
      status: 'aborted',
      message,
      needsIgnitionOff: false,
    });
    expect(runtime.listControlRequests()).toEqual([controlRequest, ...stopRequests]);
  });

  test('aborts and asks for ignition off when the link is lost', async () => {
    const { simulation, waitForOutcome } = await startControlling('turboLearn', { vehicle });

    simulation.dropLink();

    expect(await waitForOutcome()).toEqual({
      status: 'aborted',
      message: 'The connection was lost.',
      needsIgnitionOff: true,
    });
  });

  test('asks for ignition off when the stop is not acknowledged', async () => {
    const { waitForOutcome } = await startControlling('turboLearn', {
      vehicle,
      replies: { 20: 'NO DATA' },
    });

    expect((await waitForOutcome()).needsIgnitionOff).toBe(true);
  });

  test('does not resume after a reconnection', async () => {
    const { simulation, listControlRequests } = await startControlling('turboLearn', { vehicle });

    simulation.dropLink();
    await advanceTime(20000);

    expect(listControlRequests()).toEqual([controlRequest]);
  });
});

describe('before a run', () => {
  test('is ready once the preconditions pass', async () => {
    expect((await openProcedure('turboLearn')).getRun().status).toBe('ready');
  });

  test('does not start without a confirmation', async () => {
    const { procedures } = await openProcedure('turboLearn');

    expect(procedures.startRun({ isConfirmed: false })).toBe(false);
  });

  test('needs the user’s confirmation of the lever on a truck without a range signal', async () => {
    const { procedures, getRun } = await openProcedure('turboLearn', { vehicle: VEHICLES.lbz });

    procedures.toggleConfirmation('In Park or Neutral');

    expect(getRun().status).toBe('checking');
  });

  test('does not accept a manual confirmation of speed', async () => {
    const { procedures, setVehicleState, startRun } = await openProcedure('turboLearn');
    setVehicleState({ speedKmh: 5 });
    await advanceTime(300);

    procedures.toggleConfirmation('Truck is stopped');

    expect(startRun()).toBe(false);
  });
});

describe('during a run', () => {
  test('refuses a second start', async () => {
    expect((await startControlling('turboLearn')).startRun()).toBe(false);
  });

  test('keeps the confirmations as they were at the start', async () => {
    const { procedures, getRun } = await startControlling('turboLearn', { vehicle: VEHICLES.lbz });

    procedures.toggleConfirmation('In Park or Neutral');

    expect(getRun().confirmedLabels).toEqual(['In Park or Neutral']);
  });

  test('closing the procedure releases control', async () => {
    const { procedures, controls, getRun } = await startControlling('turboLearn');

    procedures.close();
    await advanceTime(500);

    expect([controls.activeControlId, getRun().status]).toEqual([null, 'idle']);
  });

  test('saves the run before it ends', async () => {
    const { procedures, configuration } = await startControlling('turboLearn');

    expect(await procedures.runs.list(configuration.getState().vehicleId)).toMatchObject([
      { procedureId: 'turboLearn', status: 'aborted' },
    ]);
  });

  test('fails when the module reports an exceeded limit on its own', async () => {
    const { waitForOutcome } = await startControlling('turboLearn', {
      replies: { '3E': '7E8057FAEE30001' },
    });

    expect(await waitForOutcome()).toMatchObject({
      status: 'failed',
      message: 'The module ended the procedure by itself.',
    });
  });

  test('sends no keep-alive after the stop', async () => {
    const { waitForOutcome, commands } = await startControlling('turboLearn');
    await waitForOutcome();

    await advanceTime(6000);

    expect(commands.slice(commands.indexOf('AE001'))).not.toContain('3E1');
  });
});

describe.each([
  ['cylinderDrop', VEHICLES.lmm],
  ['dpfRegeneration', VEHICLES.lmm],
  ['transmissionAdaptReset', VEHICLES.lmm],
  ['turboLearn', VEHICLES.lly],
])('%s under a saturated Dashboard at 40 requests/s', (procedureId, vehicle) => {
  test('sends the stop command within 300 ms of movement at any moment', async () => {
    const latenciesMs = [];
    for (let delayMs = 0; delayMs < 2400; delayMs += 55) {
      const runtime = await startControlling(procedureId, {
        vehicle,
        isClone: true,
        maxRequestsPerSecond: 40,
        hasGauges: true,
      });
      ['engineSpeed', 'boost', 'currentGear', 'railPressure'].forEach((itemId) =>
        runtime.collectSamples(itemId, 50),
      );
      await advanceTime(delayMs);

      runtime.setVehicleState({ speedKmh: 2 });

      latenciesMs.push(await advanceUntil(() => runtime.listControlRequests().length > 1));
      jest.clearAllTimers();
    }
    expect(Math.max(...latenciesMs)).toBeLessThanOrEqual(300);
  });
});
