import { screen } from '@testing-library/react-native';
import { VEHICLES } from '../dev/simulator/vehicles';
import { advanceTime, launchConnectedApp, pressControl, typeText } from './support/testApp';

test('saves a trip to the history with its estimate flag', async () => {
  const { setVehicleState } = await launchConnectedApp();
  setVehicleState({ speedKmh: 96, engineRpm: 2000, injectionMm3: 25 });
  await pressControl('Trip', 'tab');

  await pressControl('Start trip');
  await advanceTime(30000);
  await pressControl('Stop and save');

  expect(screen.getByText(/^0\.5 mi · 1[89]\.\d mpg$/)).toBeVisible();
  expect(screen.getByText(/gal, estimated/)).toBeVisible();
});

test('estimates fuel without an air flow sensor once the engine size is entered', async () => {
  await launchConnectedApp({
    vehicle: { ...VEHICLES.sedan, ecus: [{ name: 'engine', pids: [0x0b, 0x0c, 0x0d, 0x0f] }] },
  });
  await pressControl('Trip', 'tab');

  await pressControl('Open fuel setup');
  await pressControl('Engine size');
  typeText('Engine size', '2,4');
  await pressControl('Save');
  await pressControl('Back');
  await advanceTime(1500);

  expect(screen.getByTestId('tile-fuelRate')).toHaveTextContent(/0\.39 gal\/h/);
});
