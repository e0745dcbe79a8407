const playwright = require('@playwright/test');

const { expect } = playwright;
const TOUCH_STEP_COUNT = 18;
const SCROLL_END_DELAY_MS = 400;

/** A test that fails on any console error or warning of the app. */
const test = playwright.test.extend({
  page: async ({ page }, runTest) => {
    const messages = [];
    page.on(
      'console',
      (message) => ['error', 'warning'].includes(message.type()) && messages.push(message.text()),
    );
    page.on('pageerror', (error) => messages.push(error.stack));
    await runTest(page);
    expect(messages).toEqual([]);
  },
});

/** Finds the topmost visible control whose accessible name starts with `name`. */
function getControl(page, name, role = 'button') {
  const pattern = new RegExp(`^${name.replace(/[()?+.]/g, '\\$&')}`);
  return page.getByRole(role, { name: pattern }).filter({ visible: true }).last();
}

/** Presses each control in turn. A control is a button's name, or `[name, role]`. */
async function pressControls(page, ...controls) {
  for (const control of controls) await getControl(page, ...[control].flat()).click();
}

async function expectText(page, text, options) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(options);
}

async function fillFields(page, textsByLabel) {
  for (const [name, text] of Object.entries(textsByLabel))
    await page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function holdGauges(page, ...itemIds) {
  for (const itemId of itemIds) {
    const gauge = page.getByTestId(`gauge-${itemId}`);
    // A scroll event cancels a long press, so the scrolling must be over first.
    await gauge.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await page.waitForTimeout(SCROLL_END_DELAY_MS);
    await gauge.click({ delay: 900 });
  }
}

async function chooseFile(page, buttonName, name, text) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControls(page, buttonName),
  ]);
  await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

/** Drags fingers horizontally across the middle of `locator`. Each is `[fromFraction, toFraction]`. */
async function dragFingers(locator, ...fingers) {
  const { x, y, width, height } = await locator.boundingBox();
  const session = await locator.page().context().newCDPSession(locator.page());
  for (let step = 0; step <= TOUCH_STEP_COUNT; step++) {
    const touchPoints = fingers.map(([from, to], id) => ({
      id,
      x: x + width * (from + ((to - from) * step) / TOUCH_STEP_COUNT),
      y: y + height / 2,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function connectVehicle(page, vehicleName = '2008 Silverado LMM') {
  await page.goto('/');
  await pressControls(page, 'Get started', 'Scan for adapters', vehicleName, 'Open Dashboard');
}

async function controlSimulator(page, name, role = 'radio') {
  await pressControls(page, 'Simulator', [name, role], 'Close');
}

async function addSampleHistory(page) {
  await pressControls(page, 'Simulator', 'Add sample history');
  await expect(page.getByTestId('gauge-engineSpeed')).toContainText(/\d rpm/, {
    timeout: 40_000,
  });
  await pressControls(page, 'Close');
}

async function confirmProcedureStart(page) {
  await pressControls(
    page,
    ['The lever', 'checkbox'],
    ['The parking brake', 'checkbox'],
    'Confirm and start',
  );
}

module.exports = {
  addSampleHistory,
  chooseFile,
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
};
