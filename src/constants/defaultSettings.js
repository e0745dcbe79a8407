export const DEFAULT_SETTINGS = {
  unitSystem: 'us',
  requestTimeoutMs: 2000,
  searchTimeoutMs: 20000,
  isLivePageOnAtLaunch: false,
  rollingWindowSize: 20,
  motionCalibration: null,
  headset: null,
  hasSeenWelcome: false,
  hasSeenForegroundAdvice: false,
};

/** Owns the dashboard and the saved data from before the first vehicle is connected. */
export const NO_VEHICLE_ID = 'none';
