import { advanceTime, startTestRuntime } from '../../../tests/support/testRuntime';
import { createMotion } from '../../platform/createMotion';

/** Rotates components `first` and `second` of a vector. */
function rotateVector(vector, first, second, degrees) {
  const [sine, cosine] = [Math.sin, Math.cos].map((evaluate) =>
    evaluate((degrees * Math.PI) / 180),
  );
  return vector
    .with(first, vector[first] * cosine - vector[second] * sine)
    .with(second, vector[first] * sine + vector[second] * cosine);
}

describe.each([
  ['android', 1],
  ['ios', -1],
])('motion on %s', (os, sensorSign) => {
  test.each([
    ['flat', 0, 0, 0],
    ['upright', 0, 90, 0],
    ['tilted toward the driver', 25, 70, 0],
    ['landscape', -15, 80, 90],
    ['face down and backward', 180, 170, 40],
  ])('resolves braking in a right turn with the phone %s', async (_, yaw, pitch, roll) => {
    let vehicleAcceleration = [0, 0, 1];
    const accelerometer = {
      setUpdateInterval: () => {},
      addListener(listener) {
        const timerId = setInterval(() => {
          const vibrationG = 0.1 * Math.sin(performance.now());
          const inPhoneFrame = rotateVector(
            rotateVector(rotateVector(vehicleAcceleration, 0, 1, yaw), 1, 2, pitch),
            0,
            1,
            roll,
          );
          const [x, y, z] = inPhoneFrame.map((component) => sensorSign * (component + vibrationG));
          listener({ x, y, z });
        }, 20);
        return { remove: () => clearInterval(timerId) };
      },
    };
    const { motion, collectSamples } = await startTestRuntime({
      platformOverrides: { motion: createMotion({ accelerometer, os }) },
    });
    const sampleLists = ['longitudinalAcceleration', 'lateralAcceleration'].map((itemId) =>
      collectSamples(itemId),
    );

    motion.startCalibration();
    for (const [rightG, forwardG] of [
      [0, 0],
      [0, 0.2],
      [0.3, -0.5],
    ]) {
      vehicleAcceleration = [rightG, forwardG, 1];
      await advanceTime(4000);
    }

    expect(sampleLists.map((samples) => samples.at(-1).value)).toEqual([
      expect.closeTo(-0.5, 1),
      expect.closeTo(0.3, 1),
    ]);
  });
});

test.each([
  ['unknown on iOS', { speed: -1, heading: -1, altitude: 300 }, ['—', '—', 0.3]],
  ['missing', { speed: null, heading: null, altitude: null }, ['—', '—', '—']],
  ['stationary', { speed: 0, heading: 0, altitude: 300 }, [0, '—', 0.3]],
  ['moving', { speed: 10, heading: 270, altitude: 300 }, [36, 270, 0.3]],
])('publishes only the known parts of a position that is %s', async (_, position, expected) => {
  const location = {
    hasPermission: async () => true,
    watchPosition: async (listener) => listener(position),
  };
  const { bus, collectSamples } = await startTestRuntime({ platformOverrides: { location } });

  collectSamples('gpsSpeed');
  await advanceTime(10);

  const readings = ['gpsSpeed', 'gpsHeading', 'gpsAltitude'].map(bus.getReading);
  expect(readings.map(({ text, value }) => text ?? value)).toEqual(expected);
});

test('GPS resumes with a gap after the background', async () => {
  const { platform, collectSamples } = await startTestRuntime();
  const samples = collectSamples('gpsSpeed');
  await advanceTime(2500);

  platform.appState.setState({ isInBackground: true });
  await advanceTime(5000);
  platform.appState.setState({ isInBackground: false });
  await advanceTime(1500);

  expect(samples.map(({ followsGap }) => followsGap)).toEqual([true, false, true]);
});
