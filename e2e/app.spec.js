const {
  addSampleHistory,
  confirmProcedureStart,
  connectVehicle,
  controlSimulator,
  dragFingers,
  expect,
  expectText,
  fillFields,
  getControl,
  holdGauges,
  pressControls,
  test,
} = require('./previewActions');

async function openPlot(page) {
  await connectVehicle(page);
  await holdGauges(page, 'engineSpeed');
  await pressControls(page, 'Plot');
  return page.getByRole('img', { name: 'Line plot' });
}

test('settings and the adapter survive a reload', async ({ page }) => {
  await connectVehicle(page, '2005 Silverado LLY');
  const gauge = page.getByTestId('gauge-coolantTemperature');
  await gauge.click();
  await pressControls(page, 'Unit', ['°C', 'radio'], 'Save');
  // The list is read through the same queue, so it appears only after the write.
  await pressControls(page, 'Timers');
  await expectText(page, 'No runs yet');

  await page.reload();

  await expect(gauge).toContainText(/\d\d °C/);
});

test('an alarm marks its gauge', async ({ page }) => {
  await connectVehicle(page);
  const gauge = page.getByTestId('gauge-coolantTemperature');
  await gauge.click();

  await fillFields(page, { Above: '100' });
  await pressControls(page, 'Save');

  await expect(gauge).toContainText('HIGH');
});

test('a long press adds a gauge to the plot', async ({ page }) => {
  await openPlot(page);

  await expect(getControl(page, 'Remove Engine speed')).toBeVisible();
});

test('a pinch zooms the plot', async ({ page }) => {
  const plot = await openPlot(page);
  await expectText(page, '−15 s');

  await dragFingers(plot, [0.45, 0.1], [0.55, 0.9]);

  await expect(page.getByText(/^−[\d.]+ s$/).first()).toHaveText(/^−[1-7](\.\d)? s$/);
});

test('dragging the plot into the past pauses it', async ({ page }) => {
  await dragFingers(await openPlot(page), [0.1, 0.9]);

  await expect(getControl(page, 'Play')).toBeVisible();
});

test('a tap places the cursor', async ({ page }) => {
  await (await openPlot(page)).tap();

  await expect(page.getByTestId('cursor-time')).toHaveText('−7.5 s');
});

test('a swipe changes the Dashboard page', async ({ page }) => {
  await connectVehicle(page);
  await pressControls(page, 'Add a page', 'Turbo');

  await dragFingers(page.getByTestId('gauge-boost'), [0.1, 0.8]);

  await expect(getControl(page, 'Daily', 'radio')).toBeChecked();
});

test('a stored recording replays', async ({ page }) => {
  await connectVehicle(page);
  await addSampleHistory(page);

  await pressControls(page, ['More', 'tab'], 'Recordings', 'Yesterday', 'Replay in Plot');

  await expectText(page, /^7\d\d – \d{4}$/);
});

test('a cylinder drop runs with the simulator’s commands', async ({ page }) => {
  await connectVehicle(page);
  await controlSimulator(page, 'Park');
  await pressControls(page, ['Service', 'tab'], 'Cylinder drop', ['Cylinder 5', 'radio'], 'Start');

  await confirmProcedureStart(page);

  await expectText(page, 'Cylinder 5 was tested.', { timeout: 30_000 });
});

test('check 11: a second tab is refused with the wrong code and shows live values with the right one', async ({
  page,
  context,
}) => {
  await connectVehicle(page);
  await pressControls(page, 'Web View', ['Serve the live page', 'switch']);
  const accessCode = await page.getByTestId('access-code').innerText();
  const url = await page.getByTestId('live-page-url').innerText();
  const viewer = await context.newPage();

  const refusal = await viewer.goto(
    `${url}/?code=${accessCode === '111111' ? '222222' : '111111'}`,
  );
  expect(refusal.status()).toBe(403);
  await viewer.getByRole('textbox').fill(accessCode);
  await viewer.getByRole('button').click();

  await expect(viewer.getByRole('article').first()).toContainText(/Engine speed\s+\d+ rpm/);
});

test('a gauge animates only while it is scrolled into the window', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await connectVehicle(page);
  const gauge = page.getByTestId('gauge-engineSpeed');
  const getNeedleStyle = () => gauge.getByTestId('needle').getAttribute('style');
  await getControl(page, 'Add gauge').evaluate((element) => element.scrollIntoView());
  await page.waitForTimeout(2000);
  const pausedStyle = await getNeedleStyle();
  await page.waitForTimeout(1000);
  expect(await getNeedleStyle()).toBe(pausedStyle);

  await gauge.scrollIntoViewIfNeeded();

  await expect.poll(getNeedleStyle).not.toBe(pausedStyle);
});
