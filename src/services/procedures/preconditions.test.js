import { checkPrecondition, listExhaustItemIds, listPreconditions } from './preconditions';

test.each([
  ['equals', 0, 0, 'passed'],
  ['equals', 0, 1, 'failed'],
  ['above', 72, 72, 'failed'],
  ['atLeast', 70, 70, 'passed'],
  ['below', 700, 700, 'failed'],
  ['between', [500, 900], 499, 'failed'],
  ['between', [500, 900], 900, 'passed'],
  ['oneOf', [1, 4], 5, 'failed'],
  ['equals', 0, null, 'unknown'],
])('%s %j with the input %s is %s', (operator, value, input, expected) => {
  const bus = { getFreshSample: () => (input === null ? null : { value: input }) };

  expect(checkPrecondition({ itemId: 'item', operator, value }, { bus })).toBe(expected);
});

test.each([
  [['isInDriveGear', 'transmissionRange'], 'isInDriveGear'],
  [['transmissionRange'], 'transmissionRange'],
  [[], undefined],
])('with the signals %j, park/neutral is read from %s', (availableIds, expectedItemId) => {
  const [, range] = listPreconditions({ preconditions: [] }, (itemId) =>
    availableIds.includes(itemId),
  );

  expect(range.itemId).toBe(expectedItemId);
});

test('a truck without an exhaust temperature still gets an exhaust precondition', () => {
  expect(listExhaustItemIds(() => false)).toEqual(['exhaustTempB1S1']);
});
