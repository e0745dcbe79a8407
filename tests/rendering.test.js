import { screen } from '@testing-library/react-native';
import { View } from 'react-native';
import * as PaletteContext from '../src/contexts/PaletteContext';
import { createTableAdapter } from './support/tableAdapter';
import {
  advanceTime,
  getGauge,
  launchConnectedApp,
  openFromMore,
  pressControl,
} from './support/testApp';

jest.mock('../src/contexts/PaletteContext', () => {
  const actual = jest.requireActual('../src/contexts/PaletteContext');
  return { ...actual, usePalette: jest.fn(actual.usePalette) };
});

/** A host element gets a new props object whenever the component that owns it renders. */
function listStableProps() {
  return [
    screen.getByText('Add gauge'),
    getGauge('engineSpeed'),
    getGauge('vehicleSpeed'),
    screen.getByText('194 °F'),
  ].map(({ props }) => props);
}

test('a sample renders neither the Dashboard, its own card nor another gauge', async () => {
  const { replies } = await launchConnectedApp(createTableAdapter());
  const propsBefore = listStableProps();

  replies['010C'] = '41 0C 20 00';
  await advanceTime(2000);

  expect(getGauge('engineSpeed')).toHaveTextContent(/2048 rpm/);
  expect(listStableProps().map((props, index) => props === propsBefore[index])).toEqual([
    true,
    true,
    true,
    true,
  ]);
});

describe('a gauge that is scrolled out of the window', () => {
  const { getBoundingClientRect } = View.prototype;

  async function launchWithGaugesOutsideWindow() {
    const testPlatform = await launchConnectedApp(createTableAdapter());
    getBoundingClientRect.mockReturnValue({ top: -500, bottom: -300 });
    await advanceTime(200);
    return testPlatform;
  }

  afterEach(() => getBoundingClientRect.mockReturnValue({ top: 0, bottom: 0 }));

  test('does not follow its samples', async () => {
    const { replies } = await launchWithGaugesOutsideWindow();

    replies['010C'] = '41 0C 20 00';
    await advanceTime(500);

    expect(getGauge('engineSpeed')).toHaveTextContent(/1726 rpm/);
  });

  test('updates its text once a second, for a screen reader', async () => {
    const { replies } = await launchWithGaugesOutsideWindow();

    replies['010C'] = '41 0C 20 00';
    await advanceTime(1000);

    expect(getGauge('engineSpeed')).toHaveTextContent(/2048 rpm/);
  });

  test('is current as soon as it scrolls, before it enters the window', async () => {
    const { replies } = await launchWithGaugesOutsideWindow();
    replies['010C'] = '41 0C 20 00';
    await advanceTime(300);

    getBoundingClientRect.mockReturnValue({ top: -490, bottom: -290 });
    await advanceTime(100);

    expect(getGauge('engineSpeed')).toHaveTextContent(/2048 rpm/);
  });
});

test('hidden screens do not render', async () => {
  await launchConnectedApp({ mode: 'drive' });
  await pressControl('Trip', 'tab');
  await pressControl('Start trip');
  await openFromMore('Settings');
  await advanceTime(1000);

  // Every component that draws text or color calls this hook.
  PaletteContext.usePalette.mockClear();
  await advanceTime(12000);

  expect(PaletteContext.usePalette).not.toHaveBeenCalled();
});
