import { clamp, fitLine } from '../../utils/math';
import { interpolateCrossingTime } from '../../utils/series';

const MS_PER_HOUR = 3600000;
/** Samples within this time of a standstill are used to extrapolate to it. */
const EXTRAPOLATION_WINDOW_MS = 700;
/** Drag strips report the average speed over the last 66 feet. */
const TRAP_LENGTH_KM = 0.0201168;

/** Returns the time at which a line through `samples` reaches zero, and its slope per millisecond. */
function extrapolateToZero(samples) {
  const { slope, meanX, meanY } = fitLine(
    samples.map(({ timestampMs, value }) => ({ x: timestampMs, y: value })),
  );
  return { zeroMs: meanX - meanY / slope, slope };
}

/**
 * Measures one run from samples. `config` is `{ startValue, direction, stopValue }` in base units,
 * or has `stopDistanceKm` in place of `stopValue` for a speed item. `addSample` returns
 * `{ elapsedMs, trapSpeedKmh }` for the sample that completes the run, and null before.
 */
export function createTimer({ startValue, direction, stopValue, stopDistanceKm }, resolution) {
  const startSign = direction === 'rising' ? 1 : -1;
  const stopSign = stopDistanceKm ? 1 : Math.sign(stopValue - startValue) || -startSign;
  const isPastStart = ({ value }) => startSign * (value - startValue) > 0;
  let previous = null;
  let run = null;

  /** Speed is a whole number that never crosses 0, so a standing start is extrapolated backward. */
  function refineStandingStart(sample) {
    const { firstSample, restingSample, recentSamples } = run;
    const isLaunching =
      run.sampleCount === 2 ||
      sample.timestampMs - firstSample.timestampMs <= EXTRAPOLATION_WINDOW_MS;
    if (!isLaunching || startValue !== 0 || restingSample.value !== 0) return;
    const { zeroMs, slope } = extrapolateToZero(recentSamples);
    if (!(slope > 0)) return;
    const unreportedMs = Math.min(resolution / slope, EXTRAPOLATION_WINDOW_MS);
    run.startMs = clamp(zeroMs, restingSample.timestampMs - unreportedMs, firstSample.timestampMs);
  }

  function finishAtValue(sample) {
    if (stopSign * (sample.value - stopValue) < 0) return null;
    const { zeroMs, slope } = extrapolateToZero(run.recentSamples.slice(0, -1));
    const isStandstill = stopValue === 0 && sample.value === 0 && slope < 0;
    const stopMs = isStandstill
      ? clamp(zeroMs, previous.timestampMs, sample.timestampMs)
      : interpolateCrossingTime(previous, sample, stopValue);
    return { elapsedMs: Math.round(stopMs - run.startMs) };
  }

  function finishAtDistance(sample) {
    const { firstSample, startMs, position: previousPosition } = run;
    if (sample !== firstSample) {
      run.rollingKm +=
        (((previous.value + sample.value) / 2) * (sample.timestampMs - previous.timestampMs)) /
        MS_PER_HOUR;
    }
    const launchKm = ((firstSample.value / 2) * (firstSample.timestampMs - startMs)) / MS_PER_HOUR;
    run.position = { timestampMs: sample.timestampMs, value: launchKm + run.rollingKm };

    const trapStartKm = stopDistanceKm - TRAP_LENGTH_KM;
    if (run.position.value >= trapStartKm)
      run.trapStartMs ??= interpolateCrossingTime(previousPosition, run.position, trapStartKm);
    if (run.position.value < stopDistanceKm) return null;
    const stopMs = interpolateCrossingTime(previousPosition, run.position, stopDistanceKm);
    return {
      elapsedMs: Math.round(stopMs - startMs),
      trapSpeedKmh: (TRAP_LENGTH_KM * MS_PER_HOUR) / (stopMs - run.trapStartMs),
    };
  }

  function startRun(sample) {
    return {
      startMs: interpolateCrossingTime(previous, sample, startValue),
      restingSample: previous,
      firstSample: sample,
      sampleCount: 0,
      recentSamples: [],
      rollingKm: 0,
      position: { timestampMs: previous.timestampMs, value: 0 },
    };
  }

  function advanceRun(sample) {
    const { recentSamples } = run;
    run.sampleCount++;
    recentSamples.push(sample);
    while (
      recentSamples.length > 3 &&
      sample.timestampMs - recentSamples[0].timestampMs > EXTRAPOLATION_WINDOW_MS
    ) {
      recentSamples.shift();
    }
    refineStandingStart(sample);
    return stopDistanceKm ? finishAtDistance(sample) : finishAtValue(sample);
  }

  function addSample(sample) {
    if (!run && previous && !sample.followsGap && !isPastStart(previous) && isPastStart(sample))
      run = startRun(sample);
    // Falling back behind the start is a false start, unless the stop value lies on that side.
    if (stopSign === startSign && !isPastStart(sample)) run = null;
    const result = run && advanceRun(sample);
    previous = sample;
    return result;
  }

  return {
    addSample,
    getStartMs: () => run?.startMs ?? null,
    /** Returns the completed share of the run. */
    getProgress() {
      if (!run) return 0;
      const fraction = stopDistanceKm
        ? run.position.value / stopDistanceKm
        : (previous.value - startValue) / (stopValue - startValue);
      return clamp(fraction || 0, 0, 1);
    },
  };
}
