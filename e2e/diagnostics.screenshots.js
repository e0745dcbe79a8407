const { captureState } = require('./captureState');
const {
  addSampleHistory,
  chooseFile,
  confirmProcedureStart,
  connectVehicle,
  controlSimulator,
  expectText,
  pressControls,
  test,
} = require('./previewActions');

const COMMAND_FILE = {
  format: 'glowplug-commands',
  version: 1,
  source: 'The Glowplug simulator',
  vins: ['1GCHK23658F100001'],
  procedures: [
    {
      id: 'turboLearn',
      profile: 'LMM',
      protocol: 'can',
      steps: [{ send: 'AE 71 01', expect: 'EE 71', timeoutMs: 3000 }, { waitMs: 6000 }],
    },
  ],
};

async function openService(page, vehicleName) {
  await connectVehicle(page, vehicleName);
  await controlSimulator(page, 'Park');
  await pressControls(page, ['Service', 'tab']);
}

async function startProcedure(page) {
  await pressControls(page, 'Start');
  await confirmProcedureStart(page);
}

test('emissions and trips', async ({ page }) => {
  await connectVehicle(page);
  await addSampleHistory(page);
  await pressControls(page, ['Trip', 'tab'], 'Start trip', ['Emissions', 'tab']);
  await expectText(page, 'Read: Today');
  await captureState(page, 'emissions');
  await page.getByText('Predicted fail date').last().scrollIntoViewIfNeeded();
  await captureState(page, 'emissions-tests');
  await pressControls(page, 'Snapshots');
  await captureState(page, 'emissions-snapshots');
  await pressControls(page, 'Back', 'Trouble codes');
  await expectText(page, 'No trouble codes');
  await captureState(page, 'codes-none');
  await pressControls(page, 'Back', ['Trip', 'tab']);
  await captureState(page, 'trip');
  await page
    .getByText(/ mi · /)
    .last()
    .scrollIntoViewIfNeeded();
  await captureState(page, 'trip-history');
  await pressControls(page, 'Fuel setup');
  await captureState(page, 'trip-fuel-setup');
});

test('trouble codes', async ({ page }) => {
  await connectVehicle(page, '2006 Sierra LBZ');
  await captureState(page, 'dashboard-check-engine');
  await controlSimulator(page, 'Slow the adapter', 'switch');
  await pressControls(page, ['Emissions', 'tab']);
  await captureState(page, 'emissions-reading');
  await controlSimulator(page, 'Slow the adapter', 'switch');
  await expectText(page, 'Needs attention');
  await captureState(page, 'emissions-failing');
  await pressControls(page, 'Trouble codes');
  await expectText(page, 'P0087');
  await captureState(page, 'codes');
  await pressControls(page, 'Clear codes');
  await captureState(page, 'codes-clear');
  await pressControls(page, 'Cancel');
  await controlSimulator(page, 'Engine off');
  await pressControls(page, 'Clear codes', 'Clear now');
  await expectText(page, 'Codes cleared');
  await captureState(page, 'codes-cleared');
  await pressControls(page, 'History');
  await captureState(page, 'codes-history');
});

test('service procedures', async ({ page }) => {
  await openService(page);
  await captureState(page, 'service');
  await pressControls(page, 'Cylinder drop');
  for (const cylinder of [3, 4, 5]) {
    await pressControls(page, [`Cylinder ${cylinder}`, 'radio']);
    await startProcedure(page);
    await expectText(page, `Cylinder ${cylinder} was tested`);
  }
  await pressControls(page, ['Cylinder 6', 'radio'], 'Start');
  await captureState(page, 'service-confirmation');
  await confirmProcedureStart(page);
  await expectText(page, 'is off');
  await captureState(page, 'service-cylinder-drop');
  await expectText(page, 'was tested');
  await pressControls(page, 'Back', 'DPF regeneration');
  await captureState(page, 'service-regeneration');
  await pressControls(page, 'Back');
  for (const title of ['Windows', 'Lights', 'Wipers']) {
    await pressControls(page, title);
    await startProcedure(page);
    await captureState(page, `service-${title.toLowerCase()}`);
    await pressControls(page, 'Finish');
    await expectText(page, 'back with the truck');
    await pressControls(page, 'Back');
  }
  for (const title of ['Nozzle learn', 'EGR learn', 'Transmission adapt reset']) {
    await pressControls(page, title);
    await captureState(page, `service-${title.toLowerCase().replaceAll(' ', '-')}`);
    await pressControls(page, 'Back');
  }
  await pressControls(page, 'Turbo learn');
  await startProcedure(page);
  await controlSimulator(page, 'Unplug the adapter', 'switch');
  await captureState(page, 'service-stop-unconfirmed');
});

test('guided procedures and command files', async ({ page }) => {
  await openService(page);
  await pressControls(page, 'Injector balance', ['A/C is off', 'checkbox']);
  await startProcedure(page);
  await expectText(page, 'Outside', { timeout: 45_000 });
  await captureState(page, 'service-injector-balance');
  await pressControls(page, 'Back', 'Guided turbo learn', ['A/C is off', 'checkbox']);
  await startProcedure(page);
  await captureState(page, 'service-guided-turbo-learn');
  await pressControls(page, 'Back', 'Stop and leave', 'Command file');
  await captureState(page, 'command-file-empty');
  await chooseFile(
    page,
    'Choose a file',
    'truck.json',
    JSON.stringify({ ...COMMAND_FILE, source: '' }),
  );
  await captureState(page, 'command-file-error');
  await chooseFile(page, 'Choose a file', 'truck.json', JSON.stringify(COMMAND_FILE));
  await captureState(page, 'command-file-preview');
  await pressControls(page, 'Back');
  await page.getByText('Outside ±4').scrollIntoViewIfNeeded();
  await captureState(page, 'service-history');
});

test('service without commands', async ({ page }) => {
  await connectVehicle(page);
  await page.goto('/?withoutCommands');
  await pressControls(page, ['Service', 'tab']);
  await captureState(page, 'service-without-commands');
  await pressControls(page, 'Turbo learn');
  await captureState(page, 'service-needs-command-file');
});
