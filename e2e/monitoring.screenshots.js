const { ALL_SIZES, captureState } = require('./captureState');
const {
  addSampleHistory,
  connectVehicle,
  controlSimulator,
  expectText,
  fillFields,
  holdGauges,
  pressControls,
  test,
} = require('./previewActions');

test('first run', async ({ page }) => {
  await page.goto('/');
  await expectText(page, 'Welcome');
  await captureState(page, 'welcome');
  await pressControls(page, 'Get started');
  await captureState(page, 'connect-empty');
  await pressControls(page, 'Back');
  await captureState(page, 'dashboard-empty');
  for (const tool of ['Plot', 'Timers', 'Stats']) {
    await pressControls(page, tool);
    await captureState(page, `${tool.toLowerCase()}-empty`);
    await pressControls(page, 'Back');
  }
  for (const tab of ['Trip', 'Emissions', 'More']) {
    await pressControls(page, [tab, 'tab']);
    await captureState(page, `${tab.toLowerCase()}-not-connected`);
  }
  await pressControls(page, 'Recordings');
  await captureState(page, 'recordings-empty');
  await pressControls(page, 'Back', 'Trouble codes');
  await captureState(page, 'codes-not-connected');
  await pressControls(page, 'Back', 'Settings');
  await captureState(page, 'settings');
});

test('connecting', async ({ page }) => {
  await page.goto('/');
  await pressControls(page, 'Get started');
  await controlSimulator(page, 'Deny Bluetooth', 'switch');
  await pressControls(page, 'Scan for adapters');
  await captureState(page, 'connect-permission-denied');
  await pressControls(page, 'Add a Wi-Fi adapter');
  await fillFields(page, { Name: 'Shop adapter', Address: '127.0.0' });
  await pressControls(page, 'Save');
  await captureState(page, 'connect-wifi-form');
  await fillFields(page, { Address: '127.0.0.1' });
  await pressControls(page, 'Save', 'Open settings', 'Try again');
  await expectText(page, '2004 gasoline');
  await captureState(page, 'connect-scanning');
  await controlSimulator(page, 'Unplug the adapter', 'switch');
  await pressControls(page, '2008');
  await captureState(page, 'connect-adapter-not-found');
  await controlSimulator(page, 'Unplug the adapter', 'switch');
  await controlSimulator(page, 'Ignition off');
  await pressControls(page, 'Try again');
  await expectText(page, 'No response');
  await captureState(page, 'connect-no-response');
  await controlSimulator(page, 'Park');
  await controlSimulator(page, 'Slow the adapter', 'switch');
  await pressControls(page, 'Try again');
  await captureState(page, 'connect-in-progress');
  await controlSimulator(page, 'Slow the adapter', 'switch');
  await expectText(page, 'Open Dashboard');
  await captureState(page, 'connect-connected');
  await pressControls(page, 'Engine');
  await captureState(page, 'connect-engine-picker');
});

test('dashboard', async ({ page }) => {
  await connectVehicle(page);
  await page.getByTestId('gauge-boost').click();
  await fillFields(page, { Above: '25' });
  await captureState(page, 'item-settings');
  await fillFields(page, { Rate: '80' });
  await pressControls(page, ['Digital', 'radio'], ['Automatic scale', 'switch']);
  await captureState(page, 'item-settings-error');
  await pressControls(page, 'Cancel');
  await captureState(page, 'item-settings-discard');
  await pressControls(page, 'Keep editing', ['Analog', 'radio'], ['Automatic scale', 'switch']);
  await fillFields(page, { Rate: '10' });
  await pressControls(page, 'Save', 'Add a page');
  await captureState(page, 'dashboard-add-page');
  await pressControls(page, 'Towing', 'Add a page', 'Injectors');
  await captureState(page, 'dashboard-injectors');
  await pressControls(page, 'Edit page');
  await captureState(page, 'dashboard-edit-page');
  await pressControls(page, 'Add a gauge');
  await captureState(page, 'dashboard-item-picker');
  await pressControls(page, 'Close', 'Back', ['Daily', 'radio']);
  await page.mouse.wheel(0, -2000);
  await captureState(page, 'dashboard', ALL_SIZES);
  await pressControls(page, ['Towing', 'radio']);
  await page.getByTestId('gauge-coolantTemperature').click();
  await fillFields(page, { Above: '180' });
  await pressControls(page, 'Save');
  await captureState(page, 'dashboard-alarm');
  await controlSimulator(page, 'Slow the adapter', 'switch');
  await expectText(page, 'Rates limited');
  await captureState(page, 'dashboard-rates-limited');
  await controlSimulator(page, 'Slow the adapter', 'switch');
  await controlSimulator(page, 'Break two gauges', 'switch');
  await expectText(page, 'Paused');
  await captureState(page, 'dashboard-paused-and-unavailable');
  await controlSimulator(page, 'Ignition off');
  await expectText(page, 'No response');
  await captureState(page, 'dashboard-reconnecting');
  await controlSimulator(page, 'Fill the storage', 'switch');
  await pressControls(page, ['Daily', 'radio']);
  await captureState(page, 'storage-full');
});

test('storage recovery', async ({ page, context }) => {
  await page.goto('/');
  await expectText(page, 'Welcome');
  // A second tab cannot open the database that the first one holds.
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expectText(secondPage, 'did not open');
  await captureState(secondPage, 'storage-recovery');
});

test('plot and statistics', async ({ page }) => {
  await connectVehicle(page);
  await holdGauges(
    page,
    'engineSpeed',
    'boost',
    'vehicleSpeed',
    'coolantTemperature',
    'transmissionTemperature',
  );
  await captureState(page, 'plot-replace-trace');
  await pressControls(page, 'Close', 'Plot', 'Remove Coolant');
  await controlSimulator(page, 'Full throttle');
  await page.waitForTimeout(16_000);
  await pressControls(page, 'Pause');
  await page.getByRole('img', { name: 'Line plot' }).tap();
  await captureState(page, 'plot-line', ALL_SIZES);
  await pressControls(page, ['Bar', 'radio']);
  await captureState(page, 'plot-bar', ALL_SIZES);
  await pressControls(page, ['Scope', 'radio']);
  await captureState(page, 'plot-scope', ALL_SIZES);
  await fillFields(page, { 'Trigger level': '4500' });
  await captureState(page, 'plot-scope-waiting');
  await pressControls(page, 'Back', 'Stats');
  await captureState(page, 'statistics');
});

test('timers and recordings', async ({ page }) => {
  await connectVehicle(page);
  await addSampleHistory(page);
  await pressControls(page, 'Record', 'Timers', 'Set up timer');
  await captureState(page, 'timers-setup');
  await pressControls(page, 'Back', 'Arm timer');
  await captureState(page, 'timers-armed');
  await controlSimulator(page, 'Full throttle');
  await expectText(page, 'Running');
  await captureState(page, 'timers-running');
  await expectText(page, 'Done');
  await captureState(page, 'timers-done');
  await pressControls(page, 'Arm timer');
  await controlSimulator(page, 'Unplug the adapter', 'switch');
  await captureState(page, 'timers-aborted');
  await pressControls(page, 'Back');
  await captureState(page, 'dashboard-recording');
  await pressControls(page, 'Stop recording', ['More', 'tab'], 'Recordings');
  await captureState(page, 'recordings');
  await pressControls(page, 'Yesterday');
  await captureState(page, 'recording');
  await pressControls(page, 'Replay in Plot');
  await captureState(page, 'recording-replay', ALL_SIZES);
});
