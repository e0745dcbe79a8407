import { useEffect, useState } from 'react';
import { disposeServices } from '../services/createServices';
import { startRuntime } from '../store/startRuntime';

/** Starts the runtime for the lifetime of the component. Returns `{ runtime, error, retry }`. */
export function useRuntime(platform) {
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState({});

  useEffect(() => {
    const startup = startRuntime(platform).then(
      (runtime) => ({ runtime }),
      (error) => ({ error }),
    );
    startup.then(setResult);
    return () => {
      startup.then(({ runtime }) => runtime && disposeServices(runtime.services));
    };
  }, [platform, attemptCount]);

  return { ...result, retry: () => setAttemptCount(attemptCount + 1) };
}
