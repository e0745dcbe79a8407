import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  getGauge,
  launchConnectedApp,
  pressControl,
  typeText,
} from './support/testApp';

async function openPlotOfEngineSpeed() {
  const app = await launchConnectedApp();
  app.setVehicleState({ engineRpm: 1000 });
  fireEvent(getGauge('engineSpeed'), 'longPress');
  await pressControl('Plot');
  await advanceTime(500);
  return app;
}

test('asks which trace to replace when a fifth gauge is held', async () => {
  await launchConnectedApp();
  ['engineSpeed', 'vehicleSpeed', 'boost', 'fuelLevel', 'coolantTemperature'].forEach((itemId) =>
    fireEvent(getGauge(itemId), 'longPress'),
  );

  await pressControl('Speed', 'radio');
  await pressControl('Plot');

  const labels = screen.getAllByLabelText(/^Remove/).map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual([
    'Remove Engine speed',
    'Remove Coolant',
    'Remove Boost',
    'Remove Fuel level',
  ]);
});

test('holds its values while paused', async () => {
  const { setVehicleState } = await openPlotOfEngineSpeed();

  await pressControl('Pause');
  setVehicleState({ engineRpm: 2000 });
  await advanceTime(5000);

  expect(screen.getByText('1000 rpm')).toBeVisible();
});

test('waits in scope mode until the level is crossed', async () => {
  const { setVehicleState } = await openPlotOfEngineSpeed();
  await pressControl('Scope', 'radio');
  typeText('Trigger level', '1500');
  expect(screen.getByText('Waiting for trigger')).toBeVisible();

  setVehicleState({ engineRpm: 2000 });
  await advanceTime(500);

  expect(screen.getByText('Triggered')).toBeVisible();
});

test('exports only the visible window', async () => {
  const { platform } = await openPlotOfEngineSpeed();
  await advanceTime(20000);

  await pressControl('Export the visible window');

  const [text] = platform.files.exportedFiles.values();
  expect(text.match(/,1000\r\n/g).length).toBeCloseTo(150, -1);
});

test('statistics cover the samples since the reset', async () => {
  const { setVehicleState } = await launchConnectedApp();
  setVehicleState({ engineRpm: 1000 });
  await pressControl('Stats');
  await pressControl('Reset');
  await pressControl('Reset');
  await advanceTime(500);

  setVehicleState({ engineRpm: 3000 });
  await advanceTime(3000);

  ['Min: 1000 rpm', 'Average of 20: 3000 rpm', 'Max: 3000 rpm'].forEach((label) =>
    expect(screen.getByLabelText(label)).toBeVisible(),
  );
});
