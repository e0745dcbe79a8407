import { act, screen } from '@testing-library/react-native';
import { VEHICLES } from '../dev/simulator/vehicles';
import { advanceTime, getControl, launchConnectedApp, pressControl } from './support/testApp';

/** Saves a snapshot on a day of January 2027, with an EGR test whose maximum is 0x5A. */
async function saveSnapshot({ replies }, dayOfMonth, valueByte) {
  jest.setSystemTime(new Date(2027, 0, dayOfMonth, 12));
  replies['0631'] = `7E8100A4631812700${valueByte}\r7E8210000005A`;
  await pressControl('Save snapshot');
  await advanceTime(2000);
}

async function openEmissions(options) {
  const app = await launchConnectedApp(options);
  await pressControl('Emissions', 'tab');
  await advanceTime(2000);
  return app;
}

async function openTroubleCodes() {
  const app = await launchConnectedApp({ vehicle: VEHICLES.lbz });
  await pressControl('Check-engine light is on');
  await advanceTime(3000);
  return app;
}

test('check 7: three rising snapshots predict a fail date, and deleting one gives "No trend"', async () => {
  const app = await openEmissions({ replies: { '0620': '7E806462000008000' } });
  await saveSnapshot(app, 10, '32');
  await saveSnapshot(app, 12, '3C');
  await saveSnapshot(app, 14, '46');
  expect(screen.getByText('Jan 18, 2027')).toBeVisible();
  expect(screen.queryByText('No trend')).toBeNull();

  await pressControl('Snapshots');
  await pressControl('Delete snapshot');
  await pressControl('Delete');
  await pressControl('Back');

  expect(screen.getByText('No trend')).toBeVisible();
});

test('invites the first snapshot', async () => {
  await openEmissions();

  expect(screen.getByText('Take a snapshot on each drive to build a trend.')).toBeVisible();
});

test.each([
  ['a diesel on CAN', VEHICLES.lbz, 'EGR or VVT: not complete'],
  ['a gasoline car on ISO 9141-2', VEHICLES.sedan, 'Evap system: complete'],
])('shows the monitors of %s', async (_, vehicle, label) => {
  await openEmissions({ vehicle });

  expect(screen.getByLabelText(label)).toBeVisible();
});

test('opens the described codes from the Dashboard indicator', async () => {
  await openTroubleCodes();

  ['Not enough fuel pressure in the rail', 'P0711', 'When P0087 was set'].forEach((text) =>
    expect(screen.getByText(text)).toBeVisible(),
  );
});

test('enables clearing only once the engine is off', async () => {
  const { simulation } = await openTroubleCodes();
  await pressControl('Clear codes');
  expect(getControl('Clear now')).toBeDisabled();

  act(() => simulation.state.setState({ mode: 'engineOff' }));
  await advanceTime(500);
  await pressControl('Clear now');
  await advanceTime(5000);

  expect(screen.getByText('No trouble codes')).toBeVisible();
});
