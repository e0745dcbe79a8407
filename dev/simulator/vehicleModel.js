import { DRIVER_FACTORIES } from './driver';

const STEP_SECONDS = 0.02;
const MAX_CATCH_UP_MS = 600000;
const RPM_PER_KMH_BY_GEAR = [77, 45, 35, 25, 17.7, 15.2];
const BAROMETRIC_KPA = 99;
const KMH_PER_S_PER_G = 35.3;

/** Moves `value` toward `target` with a first-order lag. */
function applyLag(value, target, timeConstantSeconds) {
  return value + ((target - value) * STEP_SECONDS) / timeConstantSeconds;
}

function stepDrivetrain(state, { throttle, brake }, { idleRpm, shiftRpm }) {
  const driveKmhPerS = throttle * Math.min(15, 980 / Math.max(state.speedKmh, 1));
  const dragKmhPerS = 0.4 + 0.00013 * state.speedKmh ** 2 + brake * 25;
  const speedKmh = Math.max(0, state.speedKmh + (driveKmhPerS - dragKmhPerS) * STEP_SECONDS);
  state.accelerationG = (speedKmh - state.speedKmh) / STEP_SECONDS / KMH_PER_S_PER_G;
  state.speedKmh = speedKmh;

  const gearRpm = state.speedKmh * RPM_PER_KMH_BY_GEAR[state.gear - 1];
  if (gearRpm > 1900 + throttle * (shiftRpm - 1900) && state.gear < RPM_PER_KMH_BY_GEAR.length)
    state.gear++;
  if (gearRpm < 1050 && state.gear > 1) state.gear--;
  state.slipRpm = state.gear < 3 ? throttle * Math.max(150, 1800 - gearRpm) : 0;
  state.engineRpm = applyLag(state.engineRpm, Math.max(idleRpm, gearRpm + state.slipRpm), 0.18);
}

/**
 * The physics of a simulated vehicle, advanced to the current time whenever it is read.
 * `controls` holds what device control has commanded: `cutCylinder`, `isRegenerating`, `isLearningVanes`.
 */
export function createVehicleModel({ isDiesel, idleRpm, weakCylinder }, clock) {
  const state = {
    elapsedSeconds: 0,
    isIgnitionOn: true,
    isEngineRunning: true,
    isInPark: true,
    speedKmh: 0,
    accelerationG: 0,
    gear: 1,
    engineRpm: idleRpm,
    slipRpm: 0,
    throttle: 0,
    boostKpa: 0,
    exhaustDegC: 190,
    coolantDegC: 86,
    transmissionDegC: 74,
    fuelLevelPercent: 68,
  };
  const controls = {};
  let overrides = {};
  let driver = DRIVER_FACTORIES.park();
  let modeStartSeconds = 0;
  let steppedUntilMs = clock.getMonotonicMs();

  function step() {
    state.elapsedSeconds += STEP_SECONDS;
    const input = driver({
      speedKmh: state.speedKmh,
      elapsedSeconds: state.elapsedSeconds - modeStartSeconds,
    });
    stepDrivetrain(state, input, {
      idleRpm: controls.isRegenerating ? 1800 : idleRpm,
      shiftRpm: isDiesel ? 3200 : 5600,
    });
    state.isInPark = input.isInPark && state.speedKmh === 0;
    state.throttle = applyLag(state.throttle, input.throttle, 0.15);
    state.boostKpa = applyLag(
      state.boostKpa,
      195 * state.throttle * Math.min(1, state.engineRpm / 2100),
      0.7,
    );
    state.exhaustDegC = applyLag(
      state.exhaustDegC,
      controls.isRegenerating ? 600 : 185 + 500 * state.throttle,
      4,
    );
    state.coolantDegC = applyLag(state.coolantDegC, 86 + 16 * state.throttle, 20);
    state.transmissionDegC = applyLag(state.transmissionDegC, 74 + 25 * state.throttle, 60);
  }

  /** The other cylinders take over the fuel of the one that is cut; a weak one leaves little. */
  function getCutCompensationMm3() {
    if (!controls.cutCylinder) return 0;
    return controls.cutCylinder === weakCylinder
      ? 0.2
      : 1.2 + 0.1 * Math.sin(controls.cutCylinder * 2.4);
  }

  function computeSignals() {
    const { throttle, elapsedSeconds, isEngineRunning } = state;
    const ripple = Math.sin(elapsedSeconds * 5.1) * Math.sin(elapsedSeconds * 1.3);
    const engineRpm = isEngineRunning
      ? state.engineRpm + 5 * ripple - 7 * getCutCompensationMm3()
      : 0;
    const manifoldKpa = isDiesel ? BAROMETRIC_KPA + 1 + state.boostKpa : 30 + 68 * throttle;
    const sweptVanePercent = 50 + 50 * Math.sin(elapsedSeconds * 1.5);
    return {
      engineRpm,
      manifoldKpa,
      barometricKpa: BAROMETRIC_KPA,
      loadPercent: 14 + 86 * throttle,
      intakeDegC: 24 + state.boostKpa / 12,
      airFlowGPerS: (manifoldKpa * engineRpm * (isDiesel ? 6.6 : 2.4)) / 13500,
      railKpa: 32000 + 140000 * throttle + 300 * ripple,
      injectionMm3: isEngineRunning
        ? 8.4 + 100 * throttle + getCutCompensationMm3() + 0.08 * ripple
        : 0,
      vanePercent: controls.isLearningVanes ? sweptVanePercent : 78 - 45 * throttle,
      voltage: isEngineRunning ? 14.1 + 0.06 * Math.sin(elapsedSeconds / 4) : 12.5,
    };
  }

  function advanceToNow() {
    const nowMs = clock.getMonotonicMs();
    steppedUntilMs = Math.max(steppedUntilMs, nowMs - MAX_CATCH_UP_MS);
    for (; steppedUntilMs + STEP_SECONDS * 1000 <= nowMs; steppedUntilMs += STEP_SECONDS * 1000)
      step();
  }

  function getState() {
    advanceToNow();
    return {
      ...state,
      ...computeSignals(),
      ...(typeof overrides === 'function' ? overrides() : overrides),
    };
  }

  /** `mode` is `park`, `drive`, `fullThrottle`, `engineOff` or `ignitionOff`. */
  function setMode(mode) {
    advanceToNow();
    driver = (DRIVER_FACTORIES[mode] ?? DRIVER_FACTORIES.park)();
    modeStartSeconds = state.elapsedSeconds;
    state.isEngineRunning = mode in DRIVER_FACTORIES;
    state.isIgnitionOn = mode !== 'ignitionOff';
  }

  return {
    controls,
    getState,
    setMode,
    /** Replaces values of the state with those of an object, or of a function that returns one. */
    setOverrides(values) {
      overrides = values;
    },
  };
}
