import { fireEvent, screen } from '@testing-library/react-native';
import { createTableAdapter } from './support/tableAdapter';
import {
  addGauge,
  advanceTime,
  getControl,
  getGauge,
  launchConnectedApp,
  openFromMore,
  openItemSettings,
  pressControl,
  renderApp,
  typeText,
} from './support/testApp';

async function saveItemField(itemId, label, text) {
  await openItemSettings(itemId);
  typeText(label, text);
  await pressControl('Save');
}

async function readMeasuredRate(itemId) {
  await openItemSettings(itemId);
  const [rateText] = /[\d.]+/.exec(screen.getByText(/^Measured/).props.children);
  await pressControl('Cancel');
  return Number(rateText);
}

test('check 2: the reply "41 0C 1A F8" shows 1726 rpm', async () => {
  await launchConnectedApp(createTableAdapter());
  await pressControl('Edit page');
  await pressControl('Remove Engine speed');
  await pressControl('Back');

  await addGauge('Engine speed');
  await advanceTime(500);

  expect(getGauge('engineSpeed')).toHaveTextContent(/1726 rpm/);
});

test('check 3: demand above 40 requests/s shows a notice and scales all rates evenly', async () => {
  await launchConnectedApp({ ...createTableAdapter(), maxRequestsPerSecond: 40 });
  const otherItemIds = ['vehicleSpeed', 'engineLoad', 'coolantTemperature'];

  await saveItemField('engineSpeed', 'Rate', '50');
  for (const itemId of otherItemIds) await saveItemField(itemId, 'Rate', '20');
  await advanceTime(12000);

  expect(screen.getByText('Rates limited to 40 Hz total')).toBeVisible();
  expect(await readMeasuredRate('engineSpeed')).toBeCloseTo(18.2, 0);
  for (const itemId of otherItemIds) expect(await readMeasuredRate(itemId)).toBeCloseTo(7.3, 0);
});

test('check 4: coolant at 90 °C shows 194 °F after its unit is changed', async () => {
  await launchConnectedApp(createTableAdapter());
  await openFromMore('Settings');
  await pressControl('Metric', 'radio');
  await pressControl('Back');
  await pressControl('Dashboard', 'tab');
  expect(getGauge('coolantTemperature')).toHaveTextContent(/90 °C/);

  await openItemSettings('coolantTemperature');
  await pressControl('Unit');
  await pressControl('°F', 'radio');
  await pressControl('Save');

  expect(getGauge('coolantTemperature')).toHaveTextContent(/194 °F/);
});

test('check 6: a 25 psi boost alarm sounds once, and again only after dropping below 23.75', async () => {
  const { platform, setVehicleState } = await launchConnectedApp();
  await saveItemField('boost', 'Above', '25');

  const soundCounts = [];
  for (const boostPsi of [26, 24, 26, 23.5, 26]) {
    setVehicleState({ barometricKpa: 100, manifoldKpa: 100 + boostPsi * 6.894757 });
    await advanceTime(500);
    soundCounts.push(platform.alarmOutput.playSound.mock.calls.length);
  }

  expect(soundCounts).toEqual([1, 1, 1, 1, 2]);
  expect(getGauge('boost')).toHaveTextContent(/HIGH/);
});

test('shows "n/a" for NO DATA', async () => {
  await launchConnectedApp(createTableAdapter({ '0105': 'NO DATA' }));

  expect(getGauge('coolantTemperature')).toHaveTextContent(/n\/a/);
});

test('resumes a paused gauge when it is tapped', async () => {
  const { replies } = await launchConnectedApp(createTableAdapter({ '010C': '?' }));
  expect(getGauge('engineSpeed')).toHaveTextContent(/Paused/);
  replies['010C'] = '41 0C 1A F8';

  fireEvent.press(getGauge('engineSpeed'));
  await advanceTime(500);

  expect(getGauge('engineSpeed')).toHaveTextContent(/1726 rpm/);
});

test('makes the scaled value the large figure of a digital gauge with a manual scale', async () => {
  await launchConnectedApp(createTableAdapter());
  await openItemSettings('engineSpeed');

  await pressControl('Digital', 'radio');
  await pressControl('Automatic scale', 'switch');

  expect(screen.getByText('17.26 ×100 rpm')).toBeVisible();
});

test('does not save a rate that is out of range', async () => {
  await launchConnectedApp();
  await openItemSettings('boost');

  typeText('Rate', '60');

  expect(screen.getByText('Enter a number from 0.1 to 50.')).toBeVisible();
  expect(getControl('Save')).toBeDisabled();
});

test('asks before discarding changed item settings', async () => {
  await launchConnectedApp();
  await openItemSettings('boost');
  typeText('Above', '25');

  await pressControl('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('keeps the order of gauges across launches', async () => {
  const { platform } = await launchConnectedApp();
  await pressControl('Edit page');
  await pressControl('Move Speed up');
  screen.unmount();

  await renderApp(platform);

  expect(screen.getAllByTestId(/^gauge-/)[0]).toBe(getGauge('vehicleSpeed'));
});

test('the gauge picker closes after its exit animation', async () => {
  await launchConnectedApp();
  await pressControl('Add gauge');

  await pressControl('Close');
  await advanceTime(300);

  expect(screen.queryByLabelText('Search')).toBeNull();
});
