import { screen } from '@testing-library/react-native';
import { createTableAdapter } from './support/tableAdapter';
import { advanceTime, launchConnectedApp, openFromMore, pressControl } from './support/testApp';

async function openNewRecording() {
  const app = await launchConnectedApp(createTableAdapter());
  await pressControl('Record');
  await advanceTime(3000);
  await pressControl(/^Stop recording/);
  await openFromMore('Recordings');
  await pressControl(/^Today/);
  return app;
}

test('check 12: deleting a recording removes it from the list and removes its samples', async () => {
  const { database } = await openNewRecording();
  const countSamples = async () =>
    (await database.getFirstAsync('SELECT count(*) AS count FROM samples')).count;
  expect(await countSamples()).toBeGreaterThan(50);

  await pressControl('Delete recording');
  await pressControl('Delete');

  expect(screen.getByText('No recordings yet')).toBeVisible();
  expect(await countSamples()).toBe(0);
});

test('replays the recorded values', async () => {
  await openNewRecording();
  await pressControl('Replay in Plot');

  await pressControl('Play');
  await advanceTime(1500);

  expect(screen.getByText('1726 rpm')).toBeVisible();
  expect(screen.getByRole('slider').props['aria-valuenow']).toBeCloseTo(50, -1);
});

test('exports CSV in the display units', async () => {
  const { platform } = await openNewRecording();

  await pressControl('Export CSV');

  const [text] = platform.files.exportedFiles.values();
  expect(text).toMatch(/^\uFEFFTime \(s\),.*Coolant \(°F\)/);
  expect(text).toMatch(/,194\b/);
});

test('shows an error and keeps no file when the export fails', async () => {
  const { platform, simulation } = await openNewRecording();
  simulation.state.setState({ isStorageFull: true });

  await pressControl('Export CSV');

  expect(screen.getByText(/The file could not be exported/)).toBeOnTheScreen();
  expect(platform.files.exportedFiles.size).toBe(0);
});
