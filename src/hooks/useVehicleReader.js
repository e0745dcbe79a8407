import { useEffect } from 'react';
import { useIsVisible } from '../contexts/VisibilityContext';
import { useIsConnected, useServiceState } from './useServiceState';

/** Returns the result of a vehicle reader, and reads when the screen appears without a recent one. */
export function useVehicleReader(reader) {
  const status = useServiceState(reader, (state) => state.status);
  const result = useServiceState(reader, (state) => state.result);
  const isConnected = useIsConnected();
  const isActive = useIsVisible() && isConnected;
  useEffect(() => {
    if (isActive) reader.refreshIfOutdated();
  }, [isActive, reader]);
  return { result, canRead: isConnected && status !== 'reading' };
}
