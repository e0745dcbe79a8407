import { act, screen } from '@testing-library/react-native';
import { advanceTime, launchConnectedApp, pressControl } from './support/testApp';

const SIXTY_MPH_IN_KMH = 96.56064;

/** Accelerates evenly from rest, starting after `delayMs`, and passes 60 mph after `durationMs`. */
async function driveRamp({ setVehicleState, platform: { clock } }, durationMs, delayMs = 1000) {
  const startMs = clock.getMonotonicMs() + delayMs;
  setVehicleState(() => ({
    speedKmh: (SIXTY_MPH_IN_KMH * Math.max(0, clock.getMonotonicMs() - startMs)) / durationMs,
  }));
  await advanceTime(delayMs + durationMs + 1000);
}

function readRecordSeconds(label) {
  return parseFloat(
    screen.getByLabelText(new RegExp(`^${label}:`)).props['aria-label'].split(' ')[1],
  );
}

async function launchArmedTimer(options) {
  const app = await launchConnectedApp(options);
  await pressControl('Timers');
  await pressControl('Arm timer');
  return app;
}

test.each([
  [50, 0],
  [40, 13],
  [15, 37],
  [8, 0],
  [8, 90],
  [8, 170],
])(
  'check 5: a 7.2 s ramp is saved within 0.1 s at %d requests/s and a phase of %d ms',
  async (maxRequestsPerSecond, phaseMs) => {
    const app = await launchArmedTimer({ maxRequestsPerSecond, isClone: true });

    await driveRamp(app, 7200, 1000 + phaseMs);

    expect(Math.abs(readRecordSeconds('Average') - 7.2)).toBeLessThanOrEqual(0.1);
    expect(await app.database.getAllAsync('SELECT id FROM timer_runs')).toHaveLength(1);
  },
);

test('check 5: the average updates after a second run', async () => {
  const app = await launchArmedTimer();
  await driveRamp(app, 7200);

  await pressControl('Arm timer');
  await driveRamp(app, 8200);

  expect(readRecordSeconds('Average')).toBeCloseTo(7.7, 1);
});

test('keeps timing on another screen', async () => {
  const app = await launchArmedTimer();
  await pressControl('Back');

  await driveRamp(app, 7200);
  await pressControl('Timers');

  expect(readRecordSeconds('Last')).toBeCloseTo(7.2, 1);
});

test('aborts without saving when the link drops', async () => {
  const { simulation } = await launchArmedTimer();

  await act(async () => simulation.dropLink());

  expect(screen.getByText('Aborted')).toBeVisible();
  expect(screen.getByText('No runs yet')).toBeVisible();
});

test('aborts after 10 s without data', async () => {
  const { replies } = await launchArmedTimer({ isClone: true });

  replies['010D'] = 'NO DATA';
  await advanceTime(10500);

  expect(screen.getByText('The data stopped, so this run was not saved.')).toBeVisible();
});

test('deletes a saved run', async () => {
  await driveRamp(await launchArmedTimer(), 3000);

  await pressControl('Delete run');
  await pressControl('Delete');

  expect(screen.getByText('No runs yet')).toBeVisible();
});
