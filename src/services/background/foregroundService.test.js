import { advanceTime, startConnectedRuntime } from '../../../tests/support/testRuntime';

async function startWithService() {
  const calls = [];
  const foregroundService = {
    show: async (description) => calls.push(description),
    stop: async () => calls.push('stop'),
  };
  return {
    calls,
    ...(await startConnectedRuntime({ hasGauges: true, platformOverrides: { foregroundService } })),
  };
}

test('runs while any feature is active and stops when none is', async () => {
  const { calls, trips, recorder } = await startWithService();

  for (const changeFeature of [
    trips.startTrip,
    recorder.startRecording,
    trips.stopTrip,
    recorder.stopRecording,
  ]) {
    await changeFeature();
    await advanceTime(100);
  }

  expect(calls).toEqual(['Trip', 'Trip · Recording', 'Recording', 'stop']);
});

test('waits for the foreground before it starts', async () => {
  const { calls, trips, platform } = await startWithService();
  platform.appState.setState({ isInBackground: true });
  trips.startTrip();
  await advanceTime(100);
  expect(calls).toEqual([]);

  platform.appState.setState({ isInBackground: false });
  await advanceTime(100);

  expect(calls).toEqual(['Trip']);
});
