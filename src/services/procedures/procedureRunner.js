import { createObservable, createSubscriptionGroup } from '../../utils/observable';
import { createRecordRepository } from '../storage/recordRepository';
import { checkPrecondition, listPreconditions, subscribeToInputs } from './preconditions';
import { startProcedureRun } from './procedureRun';

const CHECK_INTERVAL_MS = 100;
const STOPPED_BY_USER = { status: 'aborted', message: 'You stopped it.' };
/** Saved at the start, and replaced at the end, so that a run survives a killed app. */
const INTERRUPTED = { status: 'aborted', message: 'Glowplug closed before the run ended.' };

const IDLE_STATE = {
  status: 'idle',
  procedure: null,
  preconditions: [],
  confirmedLabels: [],
  canStart: false,
  startMs: null,
  progress: {},
  outcome: null,
  isStopping: false,
};

/**
 * Runs one procedure at a time. `status` goes from `idle` to `checking` and `ready` while a
 * procedure is open, then to `running`, and to `success`, `failed` or `aborted`.
 */
export function createProcedureRunner(services) {
  const { platform, configuration, connection, catalog, bus, notices } = services;
  const state = createObservable(IDLE_STATE);
  const runs = createRecordRepository(services, 'procedure_runs');
  const subscriptions = createSubscriptionGroup();
  /** Set from the start of a run until its control has been released. */
  let activeRun = null;

  function checkStatus(precondition) {
    return checkPrecondition(precondition, {
      bus,
      confirmedLabels: state.getState().confirmedLabels,
    });
  }

  function updateReadiness() {
    const { status, procedure, preconditions } = state.getState();
    const canStart =
      procedure?.blocker === null &&
      activeRun === null &&
      connection.state.getState().session !== null &&
      !platform.appState.getState().isInBackground &&
      preconditions.every((precondition) => checkStatus(precondition) === 'passed');
    const readiness = canStart ? 'ready' : 'checking';
    state.setState({
      canStart,
      status: ['checking', 'ready'].includes(status) ? readiness : status,
    });
  }

  const stop = () => activeRun?.end(STOPPED_BY_USER);

  function close() {
    stop();
    subscriptions.clear();
    state.setState(IDLE_STATE);
  }

  function open(procedure) {
    close();
    const preconditions = listPreconditions(procedure, catalog.getAvailableItem);
    state.setState({ status: 'checking', procedure, preconditions });
    subscriptions.replace([
      ...subscribeToInputs(preconditions, bus, updateReadiness),
      platform.clock.startInterval(updateReadiness, CHECK_INTERVAL_MS),
    ]);
  }

  async function finishRun(record, outcome, release) {
    const { startMs } = state.getState();
    state.setState({ isStopping: true });
    const finalOutcome = { ...outcome, needsIgnitionOff: !(await release) };
    activeRun = null;
    runs.save({ ...record, ...finalOutcome });
    if (finalOutcome.needsIgnitionOff) {
      platform.alarmOutput.playSound();
      notices.emit({
        tone: 'error',
        message: 'The truck did not confirm the stop. Switch the ignition off.',
      });
    }
    // The user may have closed this procedure while its control was being released.
    if (state.getState().startMs === startMs)
      state.setState({ status: outcome.status, outcome: finalOutcome, isStopping: false });
  }

  /** Starts the open procedure after the user's confirmation. Returns whether it started. */
  function startRun({ isConfirmed, cylinder }) {
    updateReadiness();
    const { canStart, procedure, preconditions } = state.getState();
    if (!isConfirmed || !canStart) return false;

    const { vehicleId } = configuration.getState();
    const record = {
      id: platform.random.createUuid(),
      vehicleId,
      createdAt: platform.clock.getEpochMs(),
      procedureId: procedure.id,
    };
    runs.save({ ...record, ...INTERRUPTED });
    state.setState({
      status: 'running',
      canStart: false,
      startMs: platform.clock.getMonotonicMs(),
      progress: {},
      outcome: null,
    });
    activeRun = startProcedureRun({
      services,
      procedure,
      preconditions,
      checkStatus,
      cylinder,
      onProgress: (progress) => state.setState({ progress }),
      onEnd: (outcome, release) => finishRun(record, outcome, release),
    });
    return true;
  }

  function toggleConfirmation(label) {
    if (activeRun) return;
    const { confirmedLabels } = state.getState();
    const otherLabels = confirmedLabels.filter((other) => other !== label);
    state.setState({
      confirmedLabels: confirmedLabels.includes(label) ? otherLabels : [...otherLabels, label],
    });
    updateReadiness();
  }

  // Commands and preconditions were resolved for the vehicle that was active at `open`.
  configuration.subscribeToKeys(['vehicleId'], close);

  return {
    state,
    runs,
    checkStatus,
    open,
    close,
    toggleConfirmation,
    startRun,
    stop,
    /** Operates one action of a running body control; null releases it. */
    selectAction: (actionId) => activeRun?.selectAction(actionId),
    finishBodyControl: () =>
      activeRun?.end({ status: 'success', message: 'The controls are back with the truck.' }),
    dispose: close,
  };
}
