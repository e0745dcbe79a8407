import * as fc from 'fast-check';
import units from '../constants/units.json';
import { convertFromBase, convertToBase, getUnit } from './units';

test('there are 159 distinct conversions', () => {
  const ids = new Set(units.map(({ id }) => id));
  const conversions = new Set(
    units.map(({ quantity, factor, offset, isReciprocal }) =>
      [quantity, factor, offset, isReciprocal].join(),
    ),
  );

  expect([units.length, ids.size, conversions.size]).toEqual([159, 159, 159]);
});

test.each([
  [90, 'degF', 194],
  [0, 'degR', 491.67],
  [101.325, 'psi', 14.696],
  [101.325, 'inHg', 29.921],
  [101.325, 'mmHg', 760],
  [1, 'inH2O', 4.015],
  [100, 'mph', 62.137],
  [1.609344, 'ft', 5280],
  [100, 'lbPerMin', 13.228],
  [100, 'usGal', 26.417],
  [100, 'ukGal', 21.997],
  [6.6, 'in3', 402.757],
  [10, 'usMpg', 23.521],
  [10, 'ukMpg', 28.248],
  [8, 'LPer100Km', 12.5],
  [1000, 'lbFt', 737.562],
  [100, 'hp', 134.102],
  [100, 'PS', 135.962],
  [1, 'btu', 3412.142],
  [1, 'ftPerS2', 32.174],
])('converts the base value %d to %s as %d', (baseValue, unitId, expected) => {
  expect(convertFromBase(baseValue, getUnit(unitId))).toBeCloseTo(expected, 3);
});

test('converts any value back to its base value', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...units),
      fc.integer({ min: 1, max: 100000 }),
      (unit, baseValue) => {
        expect(convertToBase(convertFromBase(baseValue, unit), unit)).toBeCloseTo(baseValue, 6);
      },
    ),
  );
});
