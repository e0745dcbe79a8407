import { createEmitter, createSubscriptionGroup } from '../../utils/observable';
import { MAX_INPUT_AGE_MS, STOPPED, subscribeToInputs } from './preconditions';

const CHECK_INTERVAL_MS = 50;

/** Unwinds a task whose run has ended. */
class RunEndedError extends Error {
  name = 'RunEndedError';
}

/**
 * Enforces the safety rules of one run. It ends the run, once, with `{ status, message }` when a
 * precondition fails or goes stale, the link is lost, the app is backgrounded or time runs out.
 */
export function createRunGuard({
  services: { platform, bus, catalog, connection },
  preconditions,
  checkStatus,
  timeLimitMs,
}) {
  const { clock, appState } = platform;
  const endEvents = createEmitter();
  const subscriptions = createSubscriptionGroup();
  let hasEnded = false;
  let expectsIgnitionOff = false;
  let staleCheckResumeMs = 0;

  function end(outcome) {
    if (hasEnded) return;
    hasEnded = true;
    subscriptions.clear();
    endEvents.emit(outcome);
  }

  const abort = (message) => end({ status: 'aborted', message });

  function enforcePreconditions() {
    const toleratesUnknown = expectsIgnitionOff || clock.getMonotonicMs() < staleCheckResumeMs;
    for (const precondition of expectsIgnitionOff ? [STOPPED] : preconditions) {
      const status = checkStatus(precondition);
      const getLabel = () => catalog.getItem(precondition.itemId).label;
      if (status === 'failed')
        abort(precondition.abortMessage ?? `${getLabel()} left its allowed range.`);
      if (status === 'unknown' && !toleratesUnknown) abort(`${getLabel()} stopped updating.`);
    }
  }

  subscriptions.replace([
    ...subscribeToInputs(preconditions, bus, enforcePreconditions),
    clock.startInterval(enforcePreconditions, CHECK_INTERVAL_MS),
    clock.startTimeout(() => abort('The time limit was reached.'), timeLimitMs),
    appState.subscribe(() => abort('Glowplug left the screen.')),
    connection.state.subscribeToKeys(['session'], () => {
      if (!expectsIgnitionOff) abort('The connection was lost.');
    }),
  ]);

  function assertRunning() {
    if (hasEnded) throw new RunEndedError();
  }

  /** Resolves after `durationMs`, or rejects as soon as the run ends. */
  function wait(durationMs) {
    assertRunning();
    return new Promise((resolve, reject) => {
      const cancelTimeout = clock.startTimeout(() => {
        unsubscribe();
        resolve();
      }, durationMs);
      const unsubscribe = endEvents.subscribe(() => {
        cancelTimeout();
        reject(new RunEndedError());
      });
    });
  }

  return {
    end,
    abort,
    wait,
    assertRunning,
    isRunning: () => !hasEnded,
    onEnd: endEvents.subscribe,
    /** True only while the run continues and every precondition passes on fresh data. */
    allowsControl: () =>
      !hasEnded && preconditions.every((precondition) => checkStatus(precondition) === 'passed'),
    /** No input can be read during a control request, so staleness is not checked until after it. */
    async suspendStaleCheck(request) {
      staleCheckResumeMs = Infinity;
      const result = await request;
      staleCheckResumeMs = clock.getMonotonicMs() + MAX_INPUT_AGE_MS;
      return result;
    },
    /** From here on, silence and reconnection are expected. Only movement still aborts. */
    expectIgnitionOff() {
      expectsIgnitionOff = true;
    },
  };
}
