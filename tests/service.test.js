import { screen } from '@testing-library/react-native';
import { SIMULATOR_COMMAND_FILE_TEXT } from '../dev/simulator/commandFile';
import { VEHICLES } from '../dev/simulator/vehicles';
import { advanceTime, getControl, launchConnectedApp, pressControl } from './support/testApp';

async function openProcedure(title, options) {
  const app = await launchConnectedApp(options);
  await pressControl('Service', 'tab');
  await pressControl(title);
  await advanceTime(500);
  return app;
}

async function answerStartDialog() {
  await pressControl('Start');
  await pressControl('The lever is in Park or Neutral', 'checkbox');
  await pressControl('The parking brake is set', 'checkbox');
}

async function startProcedure(title) {
  const app = await openProcedure(title);
  await answerStartDialog();
  await pressControl('Confirm and start');
  return app;
}

test('check 8: at 5 km/h, DPF regeneration has Start disabled and the speed condition unchecked', async () => {
  const { setVehicleState } = await openProcedure('DPF regeneration');
  for (const name of [/^Outdoors/, /^No grass/, /^Tailpipe/, /^People/])
    await pressControl(name, 'checkbox');
  expect(getControl('Start')).toBeEnabled();

  setVehicleState({ speedKmh: 5 });
  await advanceTime(500);

  expect(getControl('Start')).toBeDisabled();
  expect(getControl(/^Truck is stopped/, 'checkbox')).not.toBeChecked();
});

test('check 9: movement during a cylinder drop aborts it and sends a stop command', async () => {
  const { setVehicleState, commands } = await startProcedure('Cylinder drop');
  await advanceTime(4000);
  expect(screen.getByText('Cylinder 1 is off')).toBeVisible();

  setVehicleState({ speedKmh: 1 });
  await advanceTime(500);

  expect(screen.getByText('Aborted')).toBeVisible();
  expect(commands).toContainEqual(expect.stringMatching(/^AE00/));
});

test('check 10: a generic 2004 vehicle has no Service tab', async () => {
  await launchConnectedApp({ vehicle: VEHICLES.sedan });

  expect(screen.getByText(/^2004 OBD-II/)).toBeVisible();
  expect(screen.queryByLabelText('Service')).toBeNull();
});

test('checks the conditions again after the confirmation', async () => {
  const { setVehicleState } = await openProcedure('Turbo learn');
  await answerStartDialog();
  setVehicleState({ speedKmh: 5 });
  await advanceTime(300);

  await pressControl('Confirm and start');

  expect(screen.getByText('Not started: a condition is no longer met.')).toBeOnTheScreen();
});

test('asks before leaving a running procedure, and lists the stopped run', async () => {
  await startProcedure('Turbo learn');

  await pressControl('Back');
  await pressControl('Stop and leave');
  await advanceTime(500);

  expect(screen.getByText(/You stopped it/)).toBeVisible();
});

test('finishing the light controls releases the body module', async () => {
  const { simulation } = await startProcedure('Lights');
  await pressControl('High beam', 'switch');
  await advanceTime(500);
  expect(simulation.getModel().controls.activeControlId).toBe(0x78);

  await pressControl('Finish');
  await advanceTime(500);

  expect(simulation.getModel().controls.activeControlId).toBeNull();
});

describe('without a command file', () => {
  async function chooseFile(text) {
    const { setPickedFile } = await openProcedure('Turbo learn', {
      platformOverrides: { presetCommandFile: null },
    });
    expect(getControl('Start')).toBeDisabled();
    setPickedFile(text);
    await pressControl('Import a command file');
    await pressControl('Choose a file');
  }

  test('a procedure can start once a previewed file is imported', async () => {
    await chooseFile(SIMULATOR_COMMAND_FILE_TEXT);
    expect(screen.getByText(/^Send AE 71 01 00 00 00 00 00, expect EE 71/)).toBeVisible();

    await pressControl('Import these commands');
    await pressControl('Back');
    await advanceTime(500);

    expect(getControl('Start')).toBeEnabled();
  });

  test('a file over 256 KB is refused', async () => {
    await chooseFile(' '.repeat(300000));

    expect(screen.getByText('The file is larger than 256 KB.')).toBeVisible();
  });
});
