/**
 * Keeps the body controls open until the run is ended from outside. Selecting an action, or null,
 * first releases the previous one.
 */
export function runBodyControl({
  procedure,
  guard,
  link,
  runSteps,
  reportProgress,
  onActionSelected,
}) {
  let selection = { actionId: null };

  async function selectAction(actionId) {
    const ownSelection = { actionId };
    const needsRelease = selection.actionId !== null;
    selection = ownSelection;
    reportProgress({ actionId });
    if (needsRelease && !(await link.releaseControl())) {
      guard.end({ status: 'failed', message: 'The module did not confirm the stop.' });
    } else if (actionId !== null) {
      await runSteps(procedure.commands.actions[actionId], {
        isRequested: () => selection === ownSelection,
      });
    }
  }

  return new Promise((_resolve, reject) => {
    guard.onEnd(onActionSelected((actionId) => selectAction(actionId).catch(reject)));
  });
}
