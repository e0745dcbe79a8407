import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectVehicleId } from '../store/vehiclesSlice';
import { useServiceState } from './useServiceState';

/** Runs `load` whenever `key` changes. Returns `{ data, hasFailed, retry }`; `data` starts undefined. */
export function useQuery(key, load) {
  const [result, setResult] = useState({ hasFailed: false });
  const [attemptCount, setAttemptCount] = useState(1);
  const runLoad = useEffectEvent(load);

  useEffect(() => {
    let isCurrent = true;
    runLoad().then(
      (data) => isCurrent && setResult({ data, hasFailed: false }),
      () => isCurrent && setResult({ hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [key, attemptCount]);

  return { ...result, retry: () => setAttemptCount(attemptCount + 1) };
}

/** Queries a repository for the active vehicle, again after each change. `load` defaults to its list. */
export function useRecords(repository, load = repository.list) {
  const vehicleId = useSelector(selectVehicleId);
  const { revision } = useServiceState(repository);
  return useQuery(`${vehicleId}:${revision}`, () => load(vehicleId));
}
