/** A list of listeners. Subscribing or unsubscribing during `emit` takes effect on the next one. */
export function createEmitter() {
  let listeners = [];
  return {
    emit(...payload) {
      for (const listener of listeners) listener(...payload);
    },
    subscribe(listener) {
      listeners = [...listeners, listener];
      return () => {
        listeners = listeners.filter((other) => other !== listener);
      };
    },
  };
}

/** The state of a service. Listeners receive `(state, previousState)` after each change. */
export function createObservable(initialState) {
  const changes = createEmitter();
  let state = initialState;
  return {
    getState: () => state,
    subscribe: changes.subscribe,
    /** Subscribes to changes of the named properties only. */
    subscribeToKeys: (keys, listener) =>
      changes.subscribe((next, previous) => {
        if (keys.some((key) => next[key] !== previous[key])) listener(next, previous);
      }),
    /** Merges `properties` into the state. */
    setState(properties) {
      if (Object.keys(properties).every((key) => properties[key] === state[key])) return;
      const previousState = state;
      state = { ...state, ...properties };
      changes.emit(state, previousState);
    },
  };
}

/** Combines unsubscribe functions into one. */
export function combineSubscriptions(unsubscribeFunctions) {
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

/** Holds a set of subscriptions that is replaced as a whole. */
export function createSubscriptionGroup() {
  let unsubscribeAll = () => {};
  function replace(unsubscribeFunctions) {
    const unsubscribePrevious = unsubscribeAll;
    unsubscribeAll = combineSubscriptions(unsubscribeFunctions);
    unsubscribePrevious();
  }
  return { replace, clear: () => replace([]) };
}
