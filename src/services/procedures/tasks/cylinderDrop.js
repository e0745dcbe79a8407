import { resolveCylinderSteps } from '../procedureCatalog';
import { measureMeans } from './measureMeans';

const SETTLING_MS = 2000;
const MEASUREMENT = { itemIds: ['engineSpeed', 'injectionQuantity'], durationMs: 3000 };

/** Compares idle speed and fuel quantity before and while one cylinder is cut. */
export async function runCylinderDrop(context) {
  const { procedure, cylinder, guard, runSteps, reportProgress } = context;
  reportProgress({ cylinder }, MEASUREMENT.durationMs);
  const [beforeRpm, beforeFuelMm3] = await measureMeans(context, MEASUREMENT);

  reportProgress({ cylinder, beforeRpm });
  await runSteps(resolveCylinderSteps(procedure.commands, cylinder));
  reportProgress({ cylinder, beforeRpm, isCut: true }, SETTLING_MS + MEASUREMENT.durationMs);
  await guard.wait(SETTLING_MS);
  const [afterRpm, afterFuelMm3] = await measureMeans(context, MEASUREMENT);

  const fuelChangeMm3 = [beforeFuelMm3, afterFuelMm3].includes(null)
    ? null
    : afterFuelMm3 - beforeFuelMm3;
  return {
    status: 'success',
    message: `Cylinder ${cylinder} was tested.`,
    result: { cylinder, beforeRpm, afterRpm, fuelChangeMm3 },
  };
}
