import { getUnit, listUnits } from '../../utils/units';
import { getPidLength } from '../obd/pidRecords';
import { STANDARD_ITEMS } from './standardItems';

const listIds = (items) => items.map(({ id }) => id);

test('every item has a distinct id', () => {
  expect(new Set(listIds(STANDARD_ITEMS)).size).toBe(STANDARD_ITEMS.length);
});

test('every mandatory item decodes from a reply of its standard length', () => {
  const undecodable = STANDARD_ITEMS.filter(({ pid, decode, isOptional }) => {
    const data = [0xff, ...Array(getPidLength(pid) - 1).fill(1)];
    return !isOptional && !Number.isFinite(decode(data));
  });

  expect(listIds(undecodable)).toEqual([]);
});

test('every item uses the base unit of its quantity', () => {
  const mismatched = STANDARD_ITEMS.filter(
    ({ baseUnit }) => listUnits(getUnit(baseUnit).quantity)[0].id !== baseUnit,
  );

  expect(listIds(mismatched)).toEqual([]);
});
