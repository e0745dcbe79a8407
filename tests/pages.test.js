import { screen } from '@testing-library/react-native';
import { VEHICLES } from '../dev/simulator/vehicles';
import {
  advanceTime,
  getControl,
  launchConnectedApp,
  pressControl,
  typeText,
} from './support/testApp';

async function addInjectorsPage() {
  const app = await launchConnectedApp({ isClone: true });
  await pressControl('Add a page');
  await pressControl('Injectors');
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

  await pressControl('Add a page');

  expect(screen.getByText('Towing')).toBeVisible();
  expect(screen.queryByText(/^(Turbo|Injectors)$/)).toBeNull();
});

test('renames a page', async () => {
  await addInjectorsPage();
  await pressControl('Edit page');

  await pressControl('Name');
  typeText('Page name', ' Idle ');
  await pressControl('Save');
  await pressControl('Back');

  expect(getControl('Idle', 'radio')).toBeChecked();
});

test('deleting a page returns to the first', async () => {
  await addInjectorsPage();
  await pressControl('Edit page');

  await pressControl('Delete page');
  await pressControl('Delete');

  expect(screen.getByRole('radio')).toHaveTextContent('Daily');
});
