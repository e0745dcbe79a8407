/** Shares one timer among the listeners of an interval, so that React renders them in one batch. */
export function createTicker({ platform }) {
  const groups = new Map();

  function subscribe(intervalMs, listener) {
    if (!groups.has(intervalMs)) {
      const listeners = new Set();
      const stop = platform.clock.startInterval(
        () => listeners.forEach((notify) => notify()),
        intervalMs,
      );
      groups.set(intervalMs, { listeners, stop });
    }
    const { listeners, stop } = groups.get(intervalMs);
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      stop();
      groups.delete(intervalMs);
    };
  }

  return { subscribe };
}
