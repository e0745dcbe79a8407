import { useSyncExternalStore } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useIsVisible } from '../contexts/VisibilityContext';

const skipSubscription = () => () => {};

/** Returns the state of a service. `select` must return a primitive or a part of the state. */
export function useServiceState({ state }, select = (whole) => whole) {
  const subscribe = useIsVisible() ? state.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => select(state.getState()));
}

export function useIsConnected() {
  return useServiceState(useServices().connection, ({ status }) => status === 'connected');
}
