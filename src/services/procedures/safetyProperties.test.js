import * as fc from 'fast-check';
import { VEHICLES } from '../../../dev/simulator/vehicles';
import { openProcedure } from '../../../tests/support/testProcedure';
import { advanceTime } from '../../../tests/support/testRuntime';

const EVENTS = {
  start: ({ startRun, log }) => startRun() && log.push('confirmed'),
  startUnconfirmed: ({ procedures }) => procedures.startRun({ isConfirmed: false, cylinder: 1 }),
  stop: ({ procedures }) => procedures.stop(),
  reopen: ({ procedures, procedure }) => procedures.open(procedure),
  hold: ({ procedures }) => procedures.selectAction('driverUp'),
  release: ({ procedures }) => procedures.selectAction(null),
  move: ({ setVehicleState }) => setVehicleState({ speedKmh: 4 }),
  shift: ({ setVehicleState }) => setVehicleState({ isInPark: false }),
  silenceSpeed: ({ replies }) => Object.assign(replies, { '010D': 'NO DATA' }),
  dropLink: ({ simulation }) => simulation.dropLink(),
  background: ({ platform }) => platform.appState.setState({ isInBackground: true }),
  restore({ setVehicleState, replies, platform }) {
    setVehicleState({});
    delete replies['010D'];
    platform.appState.setState({ isInBackground: false });
  },
};

const scenarios = fc.record({
  target: fc.constantFrom(
    ['turboLearn', VEHICLES.lmm],
    ['turboLearn', VEHICLES.lly],
    ['cylinderDrop', VEHICLES.lmm],
    ['windows', VEHICLES.lmm],
  ),
  events: fc.array(
    fc.tuple(
      fc.constantFrom(
        ...Object.keys(EVENTS),
        'start',
        'start',
        'start',
        'hold',
        'restore',
        'restore',
      ),
      fc.constantFrom(0, 0, 15, 45, 120, 1100, 3200),
    ),
    { minLength: 8, maxLength: 20 },
  ),
});

function isSafe({ bus, platform }) {
  const getValue = (itemId) => bus.getFreshSample(itemId, 1000)?.value;
  return (
    getValue('vehicleSpeed') === 0 &&
    getValue('transmissionRange') === 1 &&
    !platform.appState.getState().isInBackground
  );
}

/** Plays a scenario and returns the order of its confirmations, control requests and stop attempts. */
async function playScenario({ target: [procedureId, vehicle], events }) {
  const log = [];
  const runtime = await openProcedure(procedureId, {
    vehicle,
    isClone: true,
    onCommand: (command) =>
      /^AE(?!00)/.test(command) && log.push(isSafe(runtime) ? 'control' : 'unsafeControl'),
  });
  // A stop attempt on a lost link never reaches the adapter, so it is observed at the client.
  function observeStopAttempts({ session }) {
    if (!session) return;
    const { sendControl } = session.client;
    session.client.sendControl = (request, options) => {
      if (request === '20') log.push('stop');
      return sendControl(request, options);
    };
  }
  observeStopAttempts(runtime.getConnectionState());
  runtime.connection.state.subscribeToKeys(['session'], observeStopAttempts);
  runtime.procedures.state.subscribeToKeys(
    ['isStopping'],
    ({ isStopping }) => isStopping && log.push('ended'),
  );

  for (const [eventName, delayMs] of [...events, ['stop', 3000]]) {
    EVENTS[eventName]({ ...runtime, log });
    await advanceTime(delayMs);
  }
  jest.clearAllTimers();
  return log;
}

let logs;

beforeAll(async () => {
  logs = [];
  for (const scenario of fc.sample(scenarios, 200)) logs.push(await playScenario(scenario));
});

test('the random scenarios exercise device control', () => {
  expect(logs.filter((log) => log.includes('control')).length).toBeGreaterThan(50);
});

test('no control request is sent without fresh, passing preconditions', () => {
  expect(logs.filter((log) => log.includes('unsafeControl'))).toEqual([]);
});

test('no control request is sent outside a confirmed run', () => {
  const hasUnconfirmedControl = (log) => /(^|ended)( ?stop)* ?control/.test(log.join(' '));

  expect(logs.filter(hasUnconfirmedControl)).toEqual([]);
});

test('every control request is followed by a stop attempt before its run ends', () => {
  const hasUnreleasedControl = (log) => /control( ended|$)/.test(log.join(' '));

  expect(logs.filter(hasUnreleasedControl)).toEqual([]);
});
