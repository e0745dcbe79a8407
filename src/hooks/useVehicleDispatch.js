import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectVehicleId } from '../store/vehiclesSlice';

/** Returns `dispatchForVehicle(actionCreator, payload)`, which adds the active `vehicleId`. */
export function useVehicleDispatch() {
  const dispatch = useDispatch();
  const vehicleId = useSelector(selectVehicleId);
  return useCallback(
    (createAction, payload) => dispatch(createAction({ vehicleId, ...payload })),
    [dispatch, vehicleId],
  );
}
