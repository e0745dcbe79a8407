import { VEHICLES } from '../../../dev/simulator/vehicles';
import { advanceTime, startConnectedRuntime } from '../../../tests/support/testRuntime';

const TEN_MINUTES_MS = 600000;

/** Starts a trip at 72 km/h, which is 20 m per second. */
async function startSteadyTrip() {
  const runtime = await startConnectedRuntime();
  runtime.setVehicleState({ speedKmh: 72 });
  runtime.trips.startTrip();
  await advanceTime(50200);
  return runtime;
}

test.each([
  ['CAN', VEHICLES.lmm],
  ['J1850 VPW', VEHICLES.lly],
])('measures a drive of 10 km and 2 L within one percent on %s', async (_, vehicle) => {
  const { trips, setVehicleState, platform } = await startConnectedRuntime({ vehicle });
  const startMs = platform.clock.getMonotonicMs();
  setVehicleState(() => {
    const load = 1 - Math.cos((2 * Math.PI * (platform.clock.getMonotonicMs() - startMs)) / 60000);
    return { speedKmh: 60 * load, engineRpm: 2000, injectionMm3: 25 * load };
  });

  trips.startTrip();
  await advanceTime(TEN_MINUTES_MS);

  const { distanceKm, fuelL } = trips.getRunningTrip();
  expect(Math.abs(distanceKm / 10 - 1)).toBeLessThan(0.01);
  expect(Math.abs(fuelL / 2 - 1)).toBeLessThan(0.01);
});

test('continues after a lost link without counting the gap', async () => {
  const { trips, simulation, waitForStatus } = await startSteadyTrip();

  simulation.dropLink();
  await waitForStatus('reconnecting');
  await waitForStatus('connected');
  await advanceTime(50200);

  expect(trips.getRunningTrip().distanceKm).toBeCloseTo(2, 1);
});

test('resumes the running trip after a restart', async () => {
  const { trips } = await (await startSteadyTrip()).relaunch();

  expect(trips.getRunningTrip().distanceKm).toBeCloseTo(1, 1);
});

test('publishes its distance as an item', async () => {
  const { bus } = await startSteadyTrip();

  expect(bus.getReading('tripDistance')).toEqual({ state: 'live', value: expect.closeTo(1, 1) });
});
