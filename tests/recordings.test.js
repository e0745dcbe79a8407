import { screen } from '@testing-library/react-native';
import { createTableAdapter } from './support/tableAdapter';
import { advanceTime, launchConnectedApp, openFromMore, press } from './support/testApp';

async function openNewRecording() {
  const app = await launchConnectedApp(createTableAdapter());
  await press('Record');
  await advanceTime(3000);
  await press(/^Stop recording/);
  await openFromMore('Recordings');
  await press(/^Today/);
  return app;
}

test('check 12: deleting a recording removes it from the list and removes its samples', async () => {
  const { database } = await openNewRecording();
  const countSamples = async () =>
    (await database.getFirstAsync('SELECT count(*) AS count FROM samples')).count;
  expect(await countSamples()).toBeGreaterThan(50);

  await press('Delete recording');
  await press('Delete');

  expect(screen.getByText('No recordings yet')).toBeVisible();
  expect(await countSamples()).toBe(0);
});

test('replays the recorded values', async () => {
  await openNewRecording();
  await press('Replay in Plot');

  await press('Play');
  await advanceTime(1500);

  expect(screen.getByText('1726 rpm')).toBeVisible();
  expect(screen.getByRole('slider').props['aria-valuenow']).toBeCloseTo(50, -1);
});

test('exports CSV in the display units', async () => {
  const { platform } = await openNewRecording();

  await press('Export CSV');

  const [text] = platform.files.exportedFiles.values();
  expect(text).toMatch(/^\uFEFFTime \(s\),.*Coolant \(°F\)/);
  expect(text).toMatch(/,194\b/);
});

test('shows an error and keeps no file when the export fails', async () => {
  const { platform, simulation } = await openNewRecording();
  simulation.state.setState({ isStorageFull: true });

  await press('Export CSV');

  expect(screen.getByText(/The file could not be exported/)).toBeOnTheScreen();
  expect(platform.files.exportedFiles.size).toBe(0);
});
