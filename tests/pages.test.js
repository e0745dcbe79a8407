import { screen } from '@testing-library/react-native';
import { VEHICLES } from '../dev/simulator/vehicles';
import { advanceTime, getControl, launchConnectedApp, press, typeText } from './support/testApp';

async function addInjectorsPage() {
  const app = await launchConnectedApp({ isClone: true });
  await press('Add a page');
  await press('Injectors');
  return app;
}

test('polls only the gauges of the selected page', async () => {
  const { commands } = await addInjectorsPage();

  commands.length = 0;
  await advanceTime(3000);

  expect(commands).toContain('22162F');
  expect(commands).not.toContain('010C');
});

test('offers no truck pages for a gasoline car', async () => {
  await launchConnectedApp({ vehicle: VEHICLES.sedan });

  await press('Add a page');

  expect(screen.getByText('Towing')).toBeVisible();
  expect(screen.queryByText(/^(Turbo|Injectors)$/)).toBeNull();
});

test('renames a page', async () => {
  await addInjectorsPage();
  await press('Edit page');

  await press('Name');
  typeText('Page name', ' Idle ');
  await press('Save');
  await press('Back');

  expect(getControl('Idle', 'radio')).toBeChecked();
});

test('deleting a page returns to the first', async () => {
  await addInjectorsPage();
  await press('Edit page');

  await press('Delete page');
  await press('Delete');

  expect(screen.getByRole('radio')).toHaveTextContent('Daily');
});
