import { identifyVin } from '../obd/vin';

/** Creates the stored record of a newly seen vehicle from what the connection identified. */
export function createVehicle({ id, identity, epochMs }) {
  const { profile, modelYear } = identifyVin(identity.vin, new Date(epochMs).getFullYear());
  return {
    id,
    ...identity,
    profile,
    modelYear,
    // Early Duramax modules predate both ways of reporting the fuel type.
    fuelType: profile === 'generic' ? identity.fuelType : 'diesel',
    displacementL: null,
    fuelCorrection: 1,
    duramaxItemIds: [],
  };
}

/** Vehicles without a VIN are told apart by their bus and supported PIDs. */
export function isSameVehicle(vehicle, identity) {
  if (vehicle.vin || identity.vin) return vehicle.vin === identity.vin;
  return (
    vehicle.protocol === identity.protocol &&
    vehicle.supportedPids.join() === identity.supportedPids.join()
  );
}
