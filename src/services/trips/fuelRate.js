const SECONDS_PER_HOUR = 3600;
/** Grams of air that burn one liter of fuel: stoichiometric ratio times density. */
const GASOLINE_AIR_G_PER_L = 14.7 * 745;
const DIESEL_AIR_G_PER_L = 14.5 * 832;
/** Converts mm³ per stroke times rpm to L/h for four injections per revolution. */
const V8_INJECTION_FACTOR = 0.00024;
const AIR_MOLAR_MASS_G = 28.97;
const GAS_CONSTANT = 8.314;
/** A typical value. The fill-up correction absorbs the difference from the real engine's. */
const VOLUMETRIC_EFFICIENCY = 0.85;
/** Below this rate the injectors are off. */
const MIN_FUEL_RATE_L_PER_H = 0.05;

const convertAirFlow = (airFlowGPerS, airGPerL) => (airFlowGPerS * SECONDS_PER_HOUR) / airGPerL;

function computeSpeedDensityAirFlow([manifoldKpa, engineRpm, intakeDegC], displacementL) {
  const densityGPerL = (manifoldKpa * AIR_MOLAR_MASS_G) / (GAS_CONSTANT * (intakeDegC + 273.15));
  const intakeCyclesPerS = engineRpm / 120;
  return densityGPerL * displacementL * VOLUMETRIC_EFFICIENCY * intakeCyclesPerS;
}

const defineLambdaMethod = (lambdaId) => ({
  id: 'airFlowAndLambda',
  fuelType: 'diesel',
  inputIds: ['massAirFlow', lambdaId],
  compute: ([airFlow, lambda]) => convertAirFlow(airFlow / lambda, DIESEL_AIR_G_PER_L),
});

/** In order of preference. `compute(values, displacementL)` returns L/h. */
const METHODS = [
  { id: 'reported', inputIds: ['reportedFuelRate'], compute: ([rate]) => rate },
  {
    id: 'injectionQuantity',
    fuelType: 'diesel',
    inputIds: ['injectionQuantity', 'engineSpeed'],
    compute: ([quantityMm3, engineRpm]) =>
      Math.max(0, quantityMm3) * engineRpm * V8_INJECTION_FACTOR,
  },
  ...['lambdaB1S1', 'wideband1LambdaVoltageType', 'wideband1LambdaCurrentType'].map(
    defineLambdaMethod,
  ),
  {
    id: 'airFlowAndLoad',
    fuelType: 'diesel',
    inputIds: ['massAirFlow', 'engineLoad'],
    compute: ([airFlow, loadPercent]) =>
      convertAirFlow((airFlow * loadPercent) / 100, DIESEL_AIR_G_PER_L),
  },
  {
    id: 'airFlow',
    fuelType: 'gasoline',
    inputIds: ['massAirFlow'],
    compute: ([airFlow]) => convertAirFlow(airFlow, GASOLINE_AIR_G_PER_L),
  },
  {
    id: 'speedDensity',
    fuelType: 'gasoline',
    needsDisplacement: true,
    inputIds: ['manifoldPressure', 'engineSpeed', 'intakeAirTemperature'],
    compute: (values, displacementL) =>
      convertAirFlow(computeSpeedDensityAirFlow(values, displacementL), GASOLINE_AIR_G_PER_L),
  },
];

/** Returns the best method for a fuel type among those whose inputs are available, or undefined. */
export function findFuelMethod(availableIds, fuelType) {
  return METHODS.find(
    (method) =>
      (method.fuelType ?? fuelType) === fuelType &&
      method.inputIds.every((id) => availableIds.has(id)),
  );
}

/** Returns the `{ inputs, compute, methodId, isEstimate }` of the fuel rate, or null. */
export function selectFuelRateMethod(availableIds, { fuelType, displacementL, fuelCorrection }) {
  const method = findFuelMethod(availableIds, fuelType);
  if (!method || (method.needsDisplacement && !displacementL)) return null;
  return {
    methodId: method.id,
    isEstimate: method.id !== 'reported',
    inputs: method.inputIds.map((itemId) => ({ itemId })),
    compute: (values) => method.compute(values, displacementL) * fuelCorrection,
  };
}

const STOPPED = { state: 'inactive', text: 'Stopped' };
const COASTING = { state: 'inactive', text: 'Coasting' };

export const INSTANT_ECONOMY_METHOD = {
  inputs: [{ itemId: 'fuelRate' }, { itemId: 'vehicleSpeed' }],
  compute([fuelRateLPerH, speedKmh]) {
    if (speedKmh === 0) return STOPPED;
    return fuelRateLPerH < MIN_FUEL_RATE_L_PER_H ? COASTING : speedKmh / fuelRateLPerH;
  },
};
