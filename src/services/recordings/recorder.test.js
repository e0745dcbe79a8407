import { advanceTime, startConnectedRuntime } from '../../../tests/support/testRuntime';
import { createReplaySource } from '../plots/replaySource';

async function startRecording() {
  const runtime = await startConnectedRuntime({ hasGauges: true });
  await runtime.recorder.startRecording();
  await advanceTime(5500);
  return runtime;
}

async function loadEngineSpeedSeries(runtime) {
  await runtime.recorder.stopRecording();
  const recording = await runtime.recordings.get(1);
  const source = createReplaySource(runtime, recording);
  await source.setItems(recording.items);
  return source.getSeries('engineSpeed');
}

test('continues through a lost link with a gap', async () => {
  const runtime = await startRecording();

  runtime.simulation.dropLink();
  await advanceTime(10000);

  const { gapFlags, timestampsMs } = await loadEngineSpeedSeries(runtime);
  const gapIndex = gapFlags.lastIndexOf(1);
  expect(timestampsMs[gapIndex] - timestampsMs[gapIndex - 1]).toBeGreaterThan(5000);
});

test.each([3, 20])('keeps a brief peak in the overview of %d minutes', async (minutes) => {
  const runtime = await startRecording();
  runtime.setVehicleState({ engineRpm: 4000 });
  await advanceTime(150);
  runtime.setVehicleState({});
  await advanceTime(10000);
  runtime.connection.disconnect();
  await advanceTime(minutes * 60000);

  const { values } = await loadEngineSpeedSeries(runtime);

  expect(Math.max(...values)).toBe(4000);
});

test('closes the recording of a killed app at the next launch, less its last second', async () => {
  const { recordings } = await (await startRecording()).relaunch();

  expect(await recordings.list()).toMatchObject([{ durationMs: 5000 }]);
});

test('stops with a message and keeps what was saved when the disk is full', async () => {
  const { simulation, recordings, recorder, noticeMessages } = await startRecording();

  simulation.state.setState({ isStorageFull: true });
  await advanceTime(3000);

  expect(recorder.state.getState().startMs).toBeNull();
  expect(noticeMessages).toEqual([expect.stringContaining('storage is full')]);
  expect(await recordings.list()).toMatchObject([{ durationMs: 5000 }]);
});
