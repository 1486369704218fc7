import { buildRecord } from '../../test/factories';
import { getOrdersAfterMove, sortByPlanOrder } from './planOrder';

function buildPart(partNumber: number, order: number, floor = '1F', room = 'Office') {
  return buildRecord('part', { partNumber, order, floor, room });
}

test('a part that was added later sorts into its floor and room', () => {
  const parts = [
    buildPart(1, 10),
    buildPart(2, 20, '2F'),
    buildPart(3, 30, '1F', 'Hall'),
    buildPart(4, 40),
  ];

  expect(sortByPlanOrder(parts).map((part) => part.partNumber)).toEqual([1, 4, 3, 2]);
});

test('moving a part changes only that part', () => {
  const [first, second, third] = [buildPart(1, 100), buildPart(2, 200), buildPart(3, 300)];

  expect(getOrdersAfterMove([first, second, third], [third], second)).toEqual(
    new Map([[third.id, 150]]),
  );
});

test('a move still takes effect when the gap is used up', () => {
  const [first, second, third] = [buildPart(1, 1), buildPart(2, 2), buildPart(3, 3)];

  const orders = getOrdersAfterMove([first, second, third], [third], second);

  const moved = [first, second, third].map((part) => ({ ...part, order: orders.get(part.id) }));
  expect(sortByPlanOrder(moved).map((part) => part.partNumber)).toEqual([1, 3, 2]);
});
