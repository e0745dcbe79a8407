const { expect } = require('@playwright/test');

/** Presses the visible control whose accessible name starts with `name`. */
async function press(page, name, role = 'button') {
  const pattern = new RegExp(`^${name.replace(/[()?+.]/g, '\\$&')}`);
  await page.getByRole(role, { name: pattern }).filter({ visible: true }).last().click();
}

async function expectText(page, text, options) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(options);
}

async function fillField(page, label, text) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

async function openConnectScreen(page) {
  await page.goto('/');
  await press(page, 'Get started');
}

async function connectVehicle(page, vehicleName = '2008 Silverado LMM') {
  await openConnectScreen(page);
  await press(page, 'Scan for adapters');
  await press(page, vehicleName);
  await press(page, 'Open Dashboard');
}

/** Presses one control of the simulator's sheet. */
async function controlSimulator(page, name, role = 'radio') {
  await press(page, 'Simulator');
  await press(page, name, role);
  await press(page, 'Close');
}

module.exports = {
  connectVehicle,
  controlSimulator,
  expectText,
  fillField,
  openConnectScreen,
  press,
};
