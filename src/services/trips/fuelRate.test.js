import { parseFillUpForm } from './fillUpForm';
import { INSTANT_ECONOMY_METHOD, selectFuelRateMethod } from './fuelRate';

function computeFuelRate(fuelType, values, fuelCorrection = 1) {
  const method = selectFuelRateMethod(new Set(Object.keys(values)), {
    fuelType,
    displacementL: 2,
    fuelCorrection,
  });
  return (
    method && [method.compute(method.inputs.map(({ itemId }) => values[itemId])), method.isEstimate]
  );
}

test.each([
  ['diesel', { reportedFuelRate: 12.3, massAirFlow: 50, engineLoad: 20 }, 12.3, false],
  [
    'diesel',
    { injectionQuantity: 8, engineSpeed: 680, massAirFlow: 50, engineLoad: 20 },
    1.31,
    true,
  ],
  ['diesel', { massAirFlow: 50, lambdaB1S1: 2, engineLoad: 20 }, 7.46, true],
  ['diesel', { massAirFlow: 50, engineLoad: 20 }, 2.98, true],
  ['gasoline', { massAirFlow: 10 }, 3.29, true],
  ['gasoline', { manifoldPressure: 100, engineSpeed: 3000, intakeAirTemperature: 20 }, 16.61, true],
])('%s with %j burns %d L/h', (fuelType, values, rateLPerH, isEstimate) => {
  expect(computeFuelRate(fuelType, values)).toEqual([expect.closeTo(rateLPerH), isEstimate]);
});

test('never applies the gasoline formula to a diesel', () => {
  expect(computeFuelRate('diesel', { massAirFlow: 50 })).toBeNull();
});

test('applies the fill-up correction', () => {
  expect(computeFuelRate('diesel', { reportedFuelRate: 10 }, 1.1)[0]).toBeCloseTo(11);
});

test('a fill-up builds on the correction that was in use', () => {
  expect(parseFillUpForm({ counted: '20', pumped: '22' }, 1.5).values.fuelCorrection).toBeCloseTo(
    1.65,
  );
});

test.each([
  [[1.3, 0], 'Stopped'],
  [[0, 80], 'Coasting'],
])('instant economy for %j is the word %s', (values, text) => {
  expect(INSTANT_ECONOMY_METHOD.compute(values).text).toBe(text);
});
