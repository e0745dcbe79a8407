const READING_INTERVAL_MS = 1000;

/** An EegSource that emits scripted values. The simulation decides whether the sensor has contact. */
export function createFakeEegSource({ clock, simulation }) {
  let stopReadings = null;

  function createReading() {
    const seconds = clock.getMonotonicMs() / 1000;
    return {
      signalQualityPercent: simulation.state.getState().hasHeadsetContact ? 100 : 0,
      attention: Math.round(60 + 22 * Math.sin(seconds / 5)),
      meditation: Math.round(45 + 18 * Math.cos(seconds / 8)),
    };
  }

  return {
    async open({ onReading }) {
      stopReadings = clock.startInterval(() => onReading(createReading()), READING_INTERVAL_MS);
    },
    close: () => stopReadings?.(),
  };
}
