const { ALL_SIZES, captureState } = require('./captureState');
const {
  chooseFile,
  connectVehicle,
  controlSimulator,
  expectText,
  fillFields,
  pressControls,
  test,
} = require('./previewActions');

const TORQUE_FILE = `Transmission fluid temperature,Trans,221940,A-40,0,150,C,TCM
Oil pressure,Oil,221470,A*4,0,700,kPa,ECM
Damaged by a spreadsheet,Bad,2.23E+11,A,0,100,,
Gear name,Gear,22199A,LOOKUP(A::1='1st'),0,6,,TCM`;

test('web view', async ({ page, context }) => {
  await connectVehicle(page);
  await pressControls(page, 'Web View');
  await captureState(page, 'web-view-off');
  await pressControls(page, ['Serve the live page', 'switch']);
  await captureState(page, 'web-view');
  const url = await page.getByTestId('live-page-url').innerText();
  const accessCode = await page.getByTestId('access-code').innerText();
  await controlSimulator(page, 'Leave Wi-Fi', 'switch');
  await expectText(page, 'no Wi-Fi address');
  await captureState(page, 'web-view-no-network');
  await pressControls(page, 'Back');

  const viewer = await context.newPage();
  await viewer.goto(`${url}/?code=0`);
  await captureState(viewer, 'live-page-refused', ALL_SIZES, 0);
  await viewer.goto(`${url}/?code=${accessCode}`);
  await captureState(viewer, 'live-page', ALL_SIZES, 0);
  await page.goto('about:blank');
  await expectText(viewer, 'Offline');
  await captureState(viewer, 'live-page-offline', ALL_SIZES, 0);
});

test('sensors and headset', async ({ page }) => {
  await connectVehicle(page);
  await controlSimulator(page, 'Deny location', 'switch');
  await controlSimulator(page, 'Park');
  await pressControls(page, ['More', 'tab'], 'GPS & Motion');
  await captureState(page, 'sensors-permission-denied');
  await pressControls(page, 'Open settings', 'Try again', 'Calibrate');
  await expectText(page, 'Now pull away');
  await captureState(page, 'sensors-calibrating');
  await controlSimulator(page, 'Drive');
  await expectText(page, 'Reset peaks');
  await captureState(page, 'sensors');
  await pressControls(page, 'Back', 'Headset', 'Scan');
  await captureState(page, 'headset-pairing');
  await pressControls(page, 'MindWave');
  await expectText(page, 'fits well');
  await captureState(page, 'headset');
  await controlSimulator(page, 'Lift the headset', 'switch');
  await expectText(page, 'No contact');
  await captureState(page, 'headset-no-contact');
});

test('custom items', async ({ page }) => {
  await connectVehicle(page);
  await pressControls(page, ['More', 'tab'], 'Custom items');
  await captureState(page, 'custom-items-empty');
  await chooseFile(page, 'Import Torque CSV', 'duramax.csv', TORQUE_FILE);
  await captureState(page, 'custom-items-import');
  await pressControls(page, 'Import 2 items');
  await captureState(page, 'custom-items');
  await pressControls(page, 'Transmission fluid', 'Test now');
  await captureState(page, 'custom-item-test');
  await fillFields(page, { Formula: '(A-40' });
  await pressControls(page, 'Save');
  await captureState(page, 'custom-item-error');
});
