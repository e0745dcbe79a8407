export function waitFor(clock, durationMs) {
  return new Promise((resolve) => clock.startTimeout(resolve, durationMs));
}

/** Settles like `promise`, or resolves with null when it is still pending after `timeoutMs`. */
export function resolveWithin(clock, promise, timeoutMs) {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.startTimeout(() => resolve(null), timeoutMs);
    promise.then(resolve, reject).then(cancelTimeout);
  });
}
