import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { listTreeProblems } from './auditTree';
import { createTestPlatform } from './testPlatform';

/** React renders only when an `act` ends, so long waits are split into steps. */
const STEP_MS = 500;

export async function advanceTime(durationMs) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, STEP_MS)));
  }
}

/** Advances time until `text` disappears, for at most `timeoutMs`. */
async function advanceWhileShown(text, timeoutMs) {
  for (let elapsedMs = 0; elapsedMs < timeoutMs && screen.queryByText(text); elapsedMs += STEP_MS) {
    await advanceTime(STEP_MS);
  }
}

/** Returns the topmost control with an accessible name. */
export function getControl(name, role = 'button') {
  return screen.getAllByRole(role, { name }).at(-1);
}

/** Presses a control, then audits the resulting screen. */
export async function pressControl(name, role = 'button') {
  await act(async () => {
    fireEvent.press(getControl(name, role));
  });
  await advanceTime(100);
  expect(listTreeProblems(screen.toJSON())).toEqual([]);
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function getGauge(itemId) {
  return screen.getByTestId(`gauge-${itemId}`);
}

export async function renderApp(platform) {
  render(<App platform={platform} />);
  await advanceTime(STEP_MS);
}

/** Renders a fresh install, up to the Connect screen. Options: see createTestPlatform. */
export async function launchApp(options) {
  const testPlatform = await createTestPlatform(options);
  await renderApp(testPlatform.platform);
  await pressControl('Get started');
  return testPlatform;
}

export async function selectScannedAdapter({ simulation }) {
  await pressControl('Scan for adapters');
  await advanceTime(STEP_MS);
  await pressControl(simulation.vehicles.vehicle.name);
  await advanceWhileShown('Connecting to your vehicle…', 15000);
}

/** Renders a fresh install, connects it and opens the Dashboard. */
export async function launchConnectedApp(options) {
  const testPlatform = await launchApp(options);
  await selectScannedAdapter(testPlatform);
  await pressControl('Open Dashboard');
  await advanceTime(1000);
  return testPlatform;
}

export async function openItemSettings(itemId) {
  fireEvent.press(getGauge(itemId));
  await advanceTime(100);
}

export async function openFromMore(title) {
  await pressControl('More', 'tab');
  await pressControl(title);
}

export async function addGauge(label) {
  await pressControl('Add gauge');
  typeText('Search', label);
  await pressControl(label);
}
