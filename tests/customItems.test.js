import { screen } from '@testing-library/react-native';
import {
  addGauge,
  advanceTime,
  launchConnectedApp,
  openFromMore,
  pressControl,
  typeText,
} from './support/testApp';

async function fillNewItem(request = '22 19 40') {
  const { setVehicleState } = await launchConnectedApp();
  setVehicleState({ transmissionDegC: 80 });
  await openFromMore('Custom items');
  await pressControl('Add an item');
  const texts = {
    Label: 'Pan',
    'Module header': '7e2',
    Request: request,
    Formula: 'a-40',
    Unit: 'C',
  };
  Object.entries(texts).forEach(([label, text]) => typeText(label, text));
}

test('the live test shows the reply bytes and the result', async () => {
  await fillNewItem();

  await pressControl('Test now');
  await advanceTime(500);

  expect(screen.getByText('78')).toBeVisible();
  expect(screen.getByText('176 °F')).toBeVisible();
});

test('a saved item works as a gauge', async () => {
  await fillNewItem();
  await pressControl('Save');
  await pressControl('Back');
  await pressControl('Dashboard', 'tab');

  await addGauge('Pan');
  await advanceTime(500);

  expect(screen.getAllByTestId(/^gauge-/).at(-1)).toHaveTextContent(/Pan176 °F/);
});

test('a request outside the read services is not saved', async () => {
  await fillNewItem('2E1940');

  await pressControl('Save');

  expect(screen.getByText(/^Service 2E is not allowed/)).toBeVisible();
});

test('the import preview explains a skipped row and imports the rest', async () => {
  const { setPickedFile } = await launchConnectedApp();
  setPickedFile('Good,G,221940,A,0,1,,\nBad,B,2.23E+11,A,0,1,,');
  await openFromMore('Custom items');

  await pressControl('Import Torque CSV');
  expect(screen.getByText(/^Line 2: A spreadsheet turned the request/)).toBeVisible();
  await pressControl('Import 1 item');

  expect(screen.getByText('Good')).toBeVisible();
});
