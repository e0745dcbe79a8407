import { screen } from '@testing-library/react-native';
import { launchApp, openFromMore, pressControl, renderApp } from './support/testApp';
import { createTestPlatform } from './support/testPlatform';

test('recovers when the database opens on a second attempt', async () => {
  const { platform } = await createTestPlatform();
  const openDatabase = jest.fn(platform.openDatabase).mockRejectedValueOnce(new Error('locked'));
  await renderApp({ ...platform, openDatabase });
  expect(screen.getByText('Your saved data did not open')).toBeVisible();

  await pressControl('Try again');

  expect(screen.getByText('Welcome to Glowplug')).toBeVisible();
});

test('does not overwrite stored settings that cannot be parsed', async () => {
  const { platform, database } = await launchApp();
  screen.unmount();
  await database.runAsync("UPDATE settings SET value = '{damaged'");

  await renderApp(platform);

  expect(screen.getByText('Your saved data did not open')).toBeVisible();
  expect(await database.getAllAsync('SELECT value FROM settings')).toEqual([{ value: '{damaged' }]);
});

test('reports a failed settings write until a retry succeeds', async () => {
  const { simulation, database } = await launchApp();
  await pressControl('Back');
  await openFromMore('Settings');
  simulation.state.setState({ isStorageFull: true });
  await pressControl('Metric', 'radio');
  expect(screen.getByText('Your latest changes are not saved')).toBeVisible();

  simulation.state.setState({ isStorageFull: false });
  await pressControl('Try again');

  expect(screen.queryByText('Your latest changes are not saved')).toBeNull();
  expect((await database.getFirstAsync('SELECT value FROM settings')).value).toContain('metric');
});

test('shows a recovery screen after a render error', async () => {
  const server = {
    on: () => {},
    listen: (_options, onListening) => onListening(),
    address: () => ({ port: 1 }),
    close: () => {},
  };
  const LivePageView = () => {
    throw new Error('Render failure');
  };
  await launchApp({
    platformOverrides: {
      LivePageView,
      net: { createServer: () => server },
      loadLivePageHtml: () => ({}),
    },
  });
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await pressControl('Back');
  await pressControl('Web View');

  await pressControl('Serve the live page', 'switch');

  expect(screen.getByText('This screen ran into a problem')).toBeVisible();
  consoleError.mockRestore();
});
