const CODE_COUNT = 1000000;
/** The largest multiple of CODE_COUNT below 2³², so that every code is equally likely. */
const UNBIASED_LIMIT = 4294000000;
const MAX_WRONG_CODE_COUNT = 5;
const ATTEMPT_WINDOW_MS = 60000;

export function createAccessCode(random) {
  let number;
  do {
    [number] = random.getRandomValues(new Uint32Array(1));
  } while (number >= UNBIASED_LIMIT);
  return String(number % CODE_COUNT).padStart(6, '0');
}

/**
 * Returns `checkAccess(client, submittedCode)`, which gives `granted`, `missing`, `wrong` or
 * `locked`. A locked peer is refused even with the right code, so guessing reveals nothing, but its
 * connections that were already granted stay so.
 */
export function createAccessControl(accessCode, clock) {
  const attemptsByAddress = new Map();
  const grantedClients = new WeakSet();

  function discardExpiredAttempts() {
    for (const [address, { startMs }] of attemptsByAddress) {
      if (clock.getMonotonicMs() - startMs >= ATTEMPT_WINDOW_MS) attemptsByAddress.delete(address);
    }
  }

  return function checkAccess(client, submittedCode) {
    if (submittedCode === '') return 'missing';
    if (submittedCode === accessCode && grantedClients.has(client)) return 'granted';
    discardExpiredAttempts();
    const attempts = attemptsByAddress.get(client.address) ?? {
      startMs: clock.getMonotonicMs(),
      wrongCodes: new Set(),
    };
    if (attempts.wrongCodes.size >= MAX_WRONG_CODE_COUNT) return 'locked';
    if (submittedCode === accessCode) {
      grantedClients.add(client);
      return 'granted';
    }
    attempts.wrongCodes.add(submittedCode);
    attemptsByAddress.set(client.address, attempts);
    return 'wrong';
  };
}
