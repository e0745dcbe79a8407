import { DURAMAX_ENCODERS } from './liveData';

/** These control ids and this PID exist only in the simulator. Never send them to a vehicle. */
export const SIMULATOR_CONTROL_IDS = {
  turboLearn: 0x71,
  nozzleLearn: 0x72,
  egrLearn: 0x73,
  cylinderDrop: 0x74,
  dpfRegeneration: 0x75,
  transmissionAdaptReset: 0x76,
  windows: 0x77,
  lights: 0x78,
  wipers: 0x79,
};
export const SIMULATOR_REGENERATION_PID = 0xfff0;

const CONTROL_TIMEOUT_MS = 5000;
const REGENERATION_DURATION_MS = 45000;
const CLASS_2_CONTROL_LENGTH = 6;
const WRONG_LENGTH = 0x12;
const OUT_OF_RANGE = 0x31;

/** Answers GM's manufacturer services for one module. Each handler returns a list of messages. */
export function createGmHandlers({ ecuDefinition, vehicleDefinition, model, isCan, clock }) {
  const { controls } = model;
  let regenerationStartMs = Infinity;
  let cancelControlTimeout = null;

  const refuse = (service, parameters, code) => [
    [0x7f, service, ...(isCan ? [] : parameters.slice(0, 3)), code],
  ];

  function releaseControl() {
    cancelControlTimeout?.();
    cancelControlTimeout = null;
    Object.assign(controls, {
      activeControlId: null,
      cutCylinder: null,
      isRegenerating: false,
      isLearningVanes: false,
    });
  }

  /** Control lapses unless the tester keeps announcing its presence. */
  function extendControl() {
    cancelControlTimeout?.();
    cancelControlTimeout = clock.startTimeout(releaseControl, CONTROL_TIMEOUT_MS);
  }

  function readPid(parameters) {
    const [highByte, lowByte] = parameters;
    if (parameters.length !== (isCan ? 2 : 3)) return refuse(0x22, parameters, WRONG_LENGTH);
    const pid = (highByte << 8) | lowByte;
    const isRegenerated =
      controls.isRegenerating &&
      clock.getMonotonicMs() - regenerationStartMs > REGENERATION_DURATION_MS;
    const data =
      pid === SIMULATOR_REGENERATION_PID
        ? [isRegenerated ? 1 : 0]
        : DURAMAX_ENCODERS[ecuDefinition.name]?.[pid]?.(model.getState(), vehicleDefinition);
    return data ? [[0x62, highByte, lowByte, ...data]] : refuse(0x22, parameters, OUT_OF_RANGE);
  }

  function controlDevice(parameters) {
    const [controlId, ...controlBytes] = parameters;
    if (isCan && controlId === 0) {
      releaseControl();
      return [[0xee, 0]];
    }
    if (!isCan && controlBytes.length !== CLASS_2_CONTROL_LENGTH)
      return refuse(0xae, parameters, WRONG_LENGTH);
    if (!Object.values(SIMULATOR_CONTROL_IDS).includes(controlId))
      return refuse(0xae, parameters, OUT_OF_RANGE);

    regenerationStartMs = clock.getMonotonicMs();
    Object.assign(controls, {
      activeControlId: controlId,
      cutCylinder: controlId === SIMULATOR_CONTROL_IDS.cylinderDrop ? controlBytes[0] : null,
      isRegenerating: controlId === SIMULATOR_CONTROL_IDS.dpfRegeneration,
      isLearningVanes: controlId === SIMULATOR_CONTROL_IDS.turboLearn,
    });
    extendControl();
    return [[0xee, controlId, ...(isCan ? [] : [0xe1])]];
  }

  const testerPresentService = isCan ? 0x3e : 0x3f;
  return {
    0x20() {
      releaseControl();
      return [[0x60]];
    },
    0x22: readPid,
    0xae: controlDevice,
    [testerPresentService]() {
      if (cancelControlTimeout) extendControl();
      return [[testerPresentService + 0x40]];
    },
  };
}
