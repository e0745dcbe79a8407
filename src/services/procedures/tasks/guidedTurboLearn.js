import { MAX_INPUT_AGE_MS } from '../preconditions';

const IDLE_DURATION_MS = 60000;
const IGNITION_OFF_DURATION_MS = 30000;
const CHECK_INTERVAL_MS = 250;
const LEARN_FAILURE_CODES = ['P2563', 'P0046', 'P003A'];

async function waitUntil(guard, isSatisfied) {
  while (!isSatisfied()) await guard.wait(CHECK_INTERVAL_MS);
}

/** Waits until the engine module has been silent for the whole duration. An answer restarts it. */
async function waitForIgnitionOff({ services: { bus, platform }, guard, reportProgress }) {
  const isSilent = () => !bus.getFreshSample('engineSpeed', MAX_INPUT_AGE_MS);
  do {
    reportProgress({ stage: 'ignitionOff' });
    await waitUntil(guard, isSilent);
    reportProgress({ stage: 'ignitionOff' }, IGNITION_OFF_DURATION_MS);
    const endMs = platform.clock.getMonotonicMs() + IGNITION_OFF_DURATION_MS;
    await waitUntil(guard, () => !isSilent() || platform.clock.getMonotonicMs() >= endMs);
  } while (!isSilent());
}

/** GM's turbo learn without a scan tool: idle, switch off, then check for learn failure codes. */
export async function runGuidedTurboLearn(context) {
  const { services, guard, reportProgress } = context;
  reportProgress({ stage: 'idle' }, IDLE_DURATION_MS);
  await guard.wait(IDLE_DURATION_MS);

  guard.expectIgnitionOff();
  await waitForIgnitionOff(context);
  reportProgress({ stage: 'ignitionOn' });
  await waitUntil(guard, () => services.connection.state.getState().session !== null);

  reportProgress({ stage: 'codeCheck' });
  const scan = await services.troubleCodes.refresh();
  if (!scan)
    return {
      status: 'failed',
      message: 'The steps are done, but the trouble codes could not be read.',
    };
  const failureCodes = scan.codes
    .map(({ code }) => code)
    .filter((code) => LEARN_FAILURE_CODES.includes(code));
  return failureCodes.length === 0
    ? { status: 'success', message: 'The steps are done, and no turbo learn code is set.' }
    : {
        status: 'failed',
        message: `The truck reports ${failureCodes.join(', ')}. If it is from before the repair, clear it and try again.`,
      };
}
