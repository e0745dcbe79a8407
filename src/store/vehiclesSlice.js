import { createSlice } from '@reduxjs/toolkit';
import { NO_VEHICLE_ID } from '../constants/defaultSettings';
import { isDuramax } from '../constants/engineProfiles';
import { createVehicle, isSameVehicle } from '../services/connection/vehicle';

export const vehiclesSlice = createSlice({
  name: 'vehicles',
  initialState: { activeId: NO_VEHICLE_ID, byId: {} },
  reducers: {
    /** Activates the identified vehicle. A known vehicle keeps what the user chose for it. */
    activateVehicle(vehicles, { payload }) {
      const { protocol, supportedPids, standardItemIds } = payload.identity;
      const knownVehicle = Object.values(vehicles.byId).find((vehicle) =>
        isSameVehicle(vehicle, payload.identity),
      );
      if (knownVehicle) Object.assign(knownVehicle, { protocol, supportedPids, standardItemIds });
      else vehicles.byId[payload.id] = createVehicle(payload);
      vehicles.activeId = knownVehicle?.id ?? payload.id;
    },
    updateVehicle(vehicles, { payload: { vehicleId, ...changes } }) {
      Object.assign(vehicles.byId[vehicleId], changes);
    },
    setEngineProfile(vehicles, { payload: { vehicleId, profile } }) {
      vehicles.byId[vehicleId].profile = profile;
      if (profile !== 'generic') vehicles.byId[vehicleId].fuelType = 'diesel';
    },
  },
});

export const { activateVehicle, updateVehicle, setEngineProfile } = vehiclesSlice.actions;

export const selectVehicleId = (state) => state.vehicles.activeId;
/** Selects the connected or most recently connected vehicle, or null. */
export const selectVehicle = (state) => state.vehicles.byId[state.vehicles.activeId] ?? null;
export const selectIsDuramax = (state) => isDuramax(selectVehicle(state));
