import { initializeAdapter } from '../adapter/initializeAdapter';
import { probeCapabilities } from '../adapter/probeCapabilities';
import { readMessages } from '../adapter/readWithRetry';
import { findEngineEcu } from '../obd/ecus';
import { readSupportedIds } from '../obd/supportBitmaps';
import { decodeVin } from '../obd/vin';
import { discoverStandardItems, readFuelType, readScaleFactors } from './discoverItems';

/** A missed VIN would file data under another vehicle, so silence gets a second request. */
async function readVin(link) {
  return decodeVin(await readMessages(link, '0902')) ?? decodeVin(await readMessages(link, '0902'));
}

/**
 * Initializes the adapter on an open transport and identifies the vehicle. The session holds
 * `client`, `protocol`, `timing`, `pidsByEcu`, `engineEcu`, `vin`, `fuelType`, `scaleFactors`,
 * `capabilities` and `standardItemIds`.
 */
export async function openSession(options) {
  const link = await initializeAdapter(options);
  const vin = await readVin(link);
  options.onProgress({ vin });

  const pidsByEcu = await readSupportedIds(link, '01');
  const vehicleLink = { ...link, pidsByEcu, engineEcu: findEngineEcu(pidsByEcu) };
  const session = {
    ...vehicleLink,
    vin,
    fuelType: await readFuelType(vehicleLink),
    scaleFactors: await readScaleFactors(vehicleLink),
    capabilities: await probeCapabilities(vehicleLink),
  };
  return { ...session, standardItemIds: await discoverStandardItems(session) };
}
