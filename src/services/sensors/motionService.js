import { createEmitter, createObservable } from '../../utils/observable';
import { createCalibrator, resolveAcceleration } from './motionCalibration';

const MOTION_ITEM_IDS = ['longitudinalAcceleration', 'lateralAcceleration'];
/** The time constant of the low-pass filter that removes engine and road vibration. */
const SMOOTHING_MS = 150;
const NOT_CALIBRATED = { state: 'inactive', text: 'Calibrate' };
const NO_PEAKS = { forwardG: 0, brakingG: 0, leftG: 0, rightG: 0 };

/** Publishes the acceleration items while they are in demand. `calibrationStage` is null unless calibrating. */
export function createMotionService({ platform: { motion, clock, appState }, configuration, bus }) {
  const state = createObservable({ calibrationStage: null });
  const calibrations = createEmitter();
  let calibrator = null;
  let stopSensor = null;
  let smoothed = null;
  let nextPublishMs = 0;
  let peaks = NO_PEAKS;

  const getCalibration = () => configuration.getState().settings.motionCalibration;
  const getDemandHz = () => Math.max(...MOTION_ITEM_IDS.map(bus.getDemandHz));

  function smoothReading(acceleration, timestampMs) {
    const previous = smoothed ?? { acceleration, timestampMs };
    const weight = 1 - Math.exp((previous.timestampMs - timestampMs) / SMOOTHING_MS);
    smoothed = {
      timestampMs,
      acceleration: previous.acceleration.map(
        (value, axis) => value + weight * (acceleration[axis] - value),
      ),
    };
    return smoothed.acceleration;
  }

  function publishAcceleration(acceleration, nowMs) {
    const { longitudinalG, lateralG } = resolveAcceleration(acceleration, getCalibration());
    peaks = {
      forwardG: Math.max(peaks.forwardG, longitudinalG),
      brakingG: Math.max(peaks.brakingG, -longitudinalG),
      leftG: Math.max(peaks.leftG, -lateralG),
      rightG: Math.max(peaks.rightG, lateralG),
    };
    if (nowMs < nextPublishMs) return;
    nextPublishMs = Math.max(nextPublishMs + 1000 / getDemandHz(), nowMs);
    bus.publish('longitudinalAcceleration', nowMs, longitudinalG);
    bus.publish('lateralAcceleration', nowMs, lateralG);
  }

  function handleReading(rawAcceleration) {
    const nowMs = clock.getMonotonicMs();
    const acceleration = smoothReading(rawAcceleration, nowMs);
    if (!calibrator) return publishAcceleration(acceleration, nowMs);
    const calibration = calibrator.addReading(acceleration, nowMs);
    state.setState({ calibrationStage: calibrator.getStage() });
    if (!calibration) return;
    resetPeaks();
    calibrations.emit(calibration);
    setCalibrator(null);
  }

  function stopReading() {
    stopSensor?.();
    stopSensor = null;
    smoothed = null;
  }

  function applyDemand() {
    const isNeeded =
      !appState.getState().isInBackground &&
      Boolean(calibrator || (getCalibration() && getDemandHz() > 0));
    nextPublishMs = 0;
    if (isNeeded) {
      stopSensor ??= motion.watchAcceleration(handleReading);
    } else {
      stopReading();
      MOTION_ITEM_IDS.forEach(bus.interrupt);
    }
    if (!getCalibration())
      MOTION_ITEM_IDS.forEach((itemId) => bus.setCondition(itemId, NOT_CALIBRATED));
  }

  function setCalibrator(nextCalibrator) {
    calibrator = nextCalibrator;
    state.setState({ calibrationStage: calibrator?.getStage() ?? null });
    applyDemand();
  }

  function resetPeaks() {
    peaks = NO_PEAKS;
  }

  bus.onDemandChange((itemId) => MOTION_ITEM_IDS.includes(itemId) && applyDemand());
  const unsubscribe = appState.subscribe(applyDemand);

  return {
    state,
    getPeaks: () => peaks,
    resetPeaks,
    startCalibration: () => setCalibrator(createCalibrator()),
    cancelCalibration: () => setCalibrator(null),
    onCalibrated: calibrations.subscribe,
    dispose() {
      unsubscribe();
      stopReading();
    },
  };
}
