const POSITION_INTERVAL_MS = 1000;
const ACCELERATION_INTERVAL_MS = 20;
const MOUNT_TILT_RADIANS = 0.35;

/** A GPS receiver in the simulated vehicle, on a winding road. */
export function createFakeLocation({ clock, simulation }) {
  function readPosition() {
    const { speedKmh, elapsedSeconds } = simulation.getModel().getState();
    return {
      speed: speedKmh / 3.6,
      heading: 60 - 40 * Math.cos(elapsedSeconds / 5),
      altitude: 412 + 20 * Math.sin(elapsedSeconds / 40),
    };
  }

  return {
    hasPermission: async () => simulation.state.getState().isLocationAllowed,
    watchPosition: async (listener) =>
      clock.startInterval(() => listener(readPosition()), POSITION_INTERVAL_MS),
  };
}

/** The accelerometer of a phone that leans back in a dash mount. */
export function createFakeMotion({ clock, simulation }) {
  function readAcceleration() {
    const { speedKmh, accelerationG, elapsedSeconds } = simulation.getModel().getState();
    const lateralG = (speedKmh / 250) * Math.sin(elapsedSeconds / 5);
    const [sine, cosine] = [Math.sin(MOUNT_TILT_RADIANS), Math.cos(MOUNT_TILT_RADIANS)];
    return [lateralG, cosine + accelerationG * sine, sine - accelerationG * cosine];
  }

  return {
    watchAcceleration: (listener) =>
      clock.startInterval(() => listener(readAcceleration()), ACCELERATION_INTERVAL_MS),
  };
}
