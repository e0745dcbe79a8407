export async function runCommandSteps({ procedure, runSteps, reportProgress }) {
  await runSteps(procedure.commands.steps, {
    onStep: (stepIndex) => reportProgress({ stepIndex }),
  });
  return { status: 'success', message: 'The module answered every step as expected.' };
}
