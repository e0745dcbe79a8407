import { createObservable, createSubscriptionGroup } from '../../utils/observable';
import { createRecordRepository } from '../storage/recordRepository';

const SAMPLE_RATE_HZ = 2;
const SAVE_INTERVAL_MS = 5000;
const MS_PER_HOUR = 3600000;
const TRIP_ITEM_IDS = ['tripDistance', 'tripTime', 'tripFuel', 'tripEconomy'];
const NO_TRIP = { state: 'inactive', text: 'No trip' };
const NO_VALUE_YET = { state: 'inactive', text: '—' };

/** Returns km/L, or null until the trip has both distance and fuel. */
export function computeTripEconomy({ distanceKm, fuelL }) {
  return distanceKm > 0 && fuelL > 0 ? distanceKm / fuelL : null;
}

/** Integrates an hourly rate by trapezoids, never across a gap. Calls `onStep(amount, intervalMs, timestampMs)`. */
function createIntegrator(onStep) {
  let previous = null;
  return (sample) => {
    const start = previous && !sample.followsGap ? previous : sample;
    const intervalMs = sample.timestampMs - start.timestampMs;
    previous = sample;
    onStep(
      (((start.value + sample.value) / 2) * intervalMs) / MS_PER_HOUR,
      intervalMs,
      sample.timestampMs,
    );
  };
}

/**
 * Accumulates the running trip and publishes its items. A trip record has `endedAt`, `distanceKm`,
 * `durationMs` (time with data), `fuelL` (null without a fuel rate) and `isEstimate`.
 */
export function createTripService(services) {
  const { platform, configuration, catalog, bus } = services;
  const records = createRecordRepository(services, 'trips');
  const state = createObservable({ isRunning: false });
  const subscriptions = createSubscriptionGroup();
  let trip = null;

  const saveTrip = () => records.save(trip);

  function addDistance(distanceKm, intervalMs, timestampMs) {
    trip.distanceKm += distanceKm;
    trip.durationMs += intervalMs;
    bus.publish('tripDistance', timestampMs, trip.distanceKm);
    bus.publish('tripTime', timestampMs, trip.durationMs / 1000);
  }

  function addFuel(fuelL, _intervalMs, timestampMs) {
    trip.fuelL = (trip.fuelL ?? 0) + fuelL;
    trip.isEstimate ||= catalog.getItem('fuelRate').isEstimate;
    bus.publish('tripFuel', timestampMs, trip.fuelL);
    const economy = computeTripEconomy(trip);
    if (economy === null) bus.setCondition('tripEconomy', NO_VALUE_YET);
    else bus.publish('tripEconomy', timestampMs, economy);
  }

  function subscribeToInputs() {
    // The floor of the alarm priority keeps the integration accurate on a saturated adapter.
    const demand = { rateHz: SAMPLE_RATE_HZ, priority: 'alarm' };
    return [
      bus.subscribe('vehicleSpeed', { ...demand, onSample: createIntegrator(addDistance) }),
      bus.subscribe('fuelRate', { ...demand, onSample: createIntegrator(addFuel) }),
      platform.clock.startInterval(saveTrip, SAVE_INTERVAL_MS),
      platform.appState.subscribe(saveTrip),
    ];
  }

  function setRunningTrip(nextTrip) {
    trip = nextTrip;
    subscriptions.replace(trip ? subscribeToInputs() : []);
    TRIP_ITEM_IDS.forEach((itemId) => {
      bus.interrupt(itemId);
      bus.setCondition(itemId, trip ? NO_VALUE_YET : NO_TRIP);
    });
    state.setState({ isRunning: trip !== null });
  }

  function startTrip() {
    if (trip) return;
    setRunningTrip({
      id: platform.random.createUuid(),
      vehicleId: configuration.getState().vehicleId,
      createdAt: platform.clock.getEpochMs(),
      endedAt: null,
      distanceKm: 0,
      durationMs: 0,
      fuelL: null,
      isEstimate: false,
    });
    saveTrip();
  }

  function stopTrip() {
    if (trip) records.save({ ...trip, endedAt: platform.clock.getEpochMs() });
    setRunningTrip(null);
  }

  configuration.subscribeToKeys(['vehicleId'], stopTrip);

  return {
    state,
    records,
    startTrip,
    stopTrip,
    getRunningTrip: () => trip && { ...trip },
    /** Resumes the trip that was running when the app was closed. */
    async start() {
      const [latestTrip] = await records.list(configuration.getState().vehicleId, { limit: 1 });
      setRunningTrip(latestTrip?.endedAt === null ? latestTrip : null);
    },
    dispose: subscriptions.clear,
  };
}
