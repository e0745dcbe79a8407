import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { VEHICLES } from '../dev/simulator/vehicles';
import { advanceTime, openItemSettings, pressControl, renderApp } from './support/testApp';
import { createTestPlatform } from './support/testPlatform';

describe.each(['1.0.0'])('a database of release %s', (release) => {
  beforeEach(async () => {
    const { platform, database } = await createTestPlatform({ vehicle: VEHICLES.lbz });
    await database.execAsync(
      readFileSync(`${__dirname}/../dev/fixtures/release-${release}.sql`, 'utf8'),
    );
    await renderApp(platform);
  });

  test('keeps its alarm limits', async () => {
    await openItemSettings('boost');

    expect(screen.getByLabelText('Above')).toHaveDisplayValue('25');
  });

  test.each([
    ['pages', 'Dashboard', [], 'Towing'],
    ['timer runs', 'Dashboard', ['Timers'], /\d s · 0–60 mph$/],
    ['trips', 'Trip', [], '0.5 mi · 18.8 mpg'],
    ['snapshots', 'Emissions', ['Snapshots'], '3 tests · 1 failing'],
    ['procedure runs', 'Service', [], /The module answered every step/],
    ['command file', 'Service', ['Command file'], /^The Glowplug simulator/],
    ['code history', 'More', ['Trouble codes', 'History'], 'P0087, P0675, P0711, P0401'],
    ['custom items', 'More', ['Custom items'], 'Pan temperature'],
    ['recorded samples', 'More', ['Recordings', /^Today/, 'Replay in Plot'], '676 rpm'],
  ])('keeps its %s', async (_, tabName, buttonNames, expectedText) => {
    await pressControl(tabName, 'tab');
    for (const name of buttonNames) await pressControl(name);
    await advanceTime(500);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
