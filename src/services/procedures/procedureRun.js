import { createEmitter } from '../../utils/observable';
import { LinkError } from '../adapter/LinkError';
import { createModuleLink } from './moduleLink';
import { createRunGuard } from './runGuard';
import { createStepExecutor } from './stepExecutor';
import { runBodyControl } from './tasks/bodyControl';
import { runCommandSteps } from './tasks/commandSteps';
import { runCylinderDrop } from './tasks/cylinderDrop';
import { runGuidedTurboLearn } from './tasks/guidedTurboLearn';
import { runInjectorBalance } from './tasks/injectorBalance';

/** A task resolves with an outcome `{ status, message, result }`, unless the guard ends the run first. */
const TASKS = {
  bodyControl: runBodyControl,
  commandSteps: runCommandSteps,
  cylinderDrop: runCylinderDrop,
  guidedTurboLearn: runGuidedTurboLearn,
  injectorBalance: runInjectorBalance,
};

function createControl({ connection, bus, platform: { clock } }, procedure, guard) {
  const { session } = connection.state.getState();
  const link = createModuleLink({ session, procedure, clock });
  guard.onEnd(
    link.onControlEnded(() =>
      guard.end({ status: 'failed', message: 'The module ended the procedure by itself.' }),
    ),
  );
  return { link, runSteps: createStepExecutor({ session, link, guard, bus, clock }) };
}

/**
 * Starts one run. However it ends, `onEnd(outcome, release)` is called once, after the stop commands
 * are queued. `release` resolves with whether control is known to have ended.
 */
export function startProcedureRun({
  services,
  procedure,
  preconditions,
  checkStatus,
  cylinder,
  onProgress,
  onEnd,
}) {
  const guard = createRunGuard({
    services,
    preconditions,
    checkStatus,
    timeLimitMs: procedure.timeLimitMs,
  });
  const control = procedure.module ? createControl(services, procedure, guard) : null;
  const actionSelections = createEmitter();
  guard.onEnd((outcome) =>
    onEnd(outcome, control ? control.link.releaseControl() : Promise.resolve(true)),
  );

  /** With `durationMs`, the progress also has the time at which this phase ends. */
  function reportProgress(progress, durationMs) {
    const countdown = durationMs && {
      durationMs,
      endMs: services.platform.clock.getMonotonicMs() + durationMs,
    };
    onProgress({ ...progress, ...countdown });
  }

  const context = {
    services,
    procedure,
    cylinder,
    guard,
    reportProgress,
    onActionSelected: actionSelections.subscribe,
    ...control,
  };
  TASKS[procedure.task](context).then(guard.end, (error) =>
    guard.abort(
      error instanceof LinkError
        ? 'The connection was lost.'
        : `The procedure could not continue: ${error.message}`,
    ),
  );

  return { end: guard.end, selectAction: actionSelections.emit };
}
