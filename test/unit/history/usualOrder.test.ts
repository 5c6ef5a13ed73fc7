import { findUsualOrder } from '@/lib/history/usualOrder';
import { buildOrderLines } from '@/test/support/builders';
import { buildCollectedOrder } from '@/test/support/pastOrders';
import type { Order } from '@/types/order';

const [coffee, croissant] = buildOrderLines();

/** Each order's id is its index. */
function findUsualId(overrides: Partial<Order>[]) {
  const orders = overrides.map((fields, index) =>
    buildCollectedOrder({ id: String(index), lines: [coffee], ...fields }),
  );
  return findUsualOrder(orders)?.id;
}

test('selects the latest instance of the most frequent order', () => {
  expect(findUsualId([{ lines: [croissant] }, { lines: [croissant] }, {}, {}, {}])).toBe('2');
});

test('the more recent order wins a tie', () => {
  expect(findUsualId([{ lines: [croissant] }, {}, {}, { lines: [croissant] }])).toBe('0');
});

test('the order of the lines does not matter', () => {
  expect(findUsualId([{ lines: [coffee, croissant] }, { lines: [croissant, coffee] }])).toBe('0');
});

test('a price change does not matter', () => {
  expect(findUsualId([{ lines: [{ ...coffee, unitPriceCents: 410 }] }, {}])).toBe('0');
});

test.each<[string, Partial<Order>]>([
  ['another café', { cafeId: 'cafe-2' }],
  ['other options', { lines: [{ ...coffee, optionIds: ['regular', 'soy'] }] }],
  ['another quantity', { lines: [{ ...coffee, quantity: 2 }] }],
  ['the status refunded', { status: 'refunded' }],
])('an order with %s is no repetition', (_description, overrides) => {
  expect(findUsualId([{}, overrides])).toBeUndefined();
});
