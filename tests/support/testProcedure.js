import { SIMULATOR_COMMAND_FILE } from '../../dev/simulator/commandFile';
import { listProcedures } from '../../src/services/procedures/procedureCatalog';
import { advanceTime, advanceUntil, startConnectedRuntime } from './testRuntime';

/**
 * Connects, opens a procedure with the simulator's commands and confirms its manual conditions.
 * `commandChanges` override those commands. The other options are startConnectedRuntime's.
 */
export async function openProcedure(procedureId, { commandChanges, ...options } = {}) {
  const runtime = await startConnectedRuntime(options);
  const { procedures, configuration, commands } = runtime;
  const commandFile = {
    procedures: SIMULATOR_COMMAND_FILE.procedures.map((entry) => ({ ...entry, ...commandChanges })),
  };
  const procedure = listProcedures(configuration.getState().vehicle, [commandFile]).find(
    ({ id }) => id === procedureId,
  );
  const getRun = procedures.state.getState;
  procedures.open(procedure);
  getRun()
    .preconditions.filter(({ itemId }) => !itemId)
    .forEach(({ label }) => procedures.toggleConfirmation(label));
  await advanceTime(1000);
  commands.length = 0;

  return {
    ...runtime,
    procedure,
    getRun,
    controls: runtime.simulation.getModel().controls,
    startRun: (cylinder = 3) => procedures.startRun({ isConfirmed: true, cylinder }),
    /** Lists the device control and stop requests that were sent, without response count digits. */
    listControlRequests: () =>
      commands
        .filter((command) => /^(AE|20)/.test(command))
        .map((command) => command.match(/^(..)+/)[0]),
    async waitForOutcome() {
      await advanceUntil(() => getRun().outcome, { timeoutMs: 200000, stepMs: 50 });
      return getRun().outcome;
    },
  };
}

/** Like `openProcedure`, and runs it until the simulated module is under control. */
export async function startControlling(procedureId, options) {
  const runtime = await openProcedure(procedureId, options);
  runtime.startRun();
  await advanceUntil(() => runtime.controls.activeControlId);
  await advanceTime(500);
  return runtime;
}
