import { MAX_ORDER_LINES, MAX_ORDER_NOTE_LENGTH, MAX_UNPAID_ORDERS } from '@/lib/orderLimits';
import { buildOrderLines } from '@/test/support/builders';
import { buildOrderRequest, collectOutcomes, CUSTOMER, toInstant } from '@/test/support/orderFlow';
import { orderSchema } from '@/types/order';

import { expectRefusal, OTHER_CUSTOMERS, setUpOrderTests } from './support/setUpOrderTests';

const { server, flow, updateCafe } = setUpOrderTests();

const buildLine = (itemId: string, optionIds: string[] = [], quantity = 1) => ({
  itemId,
  optionIds,
  quantity,
});
const updateCroissant = (changes: object) =>
  server.db.doc('cafes/cafe-1/menuItems/croissant').update(changes);

test('stores an unpaid order with snapshots of the menu, the café and the customer', async () => {
  const order = await flow.placeOrder({ note: ' Extra  hot\n' });
  expect(orderSchema.parse(await flow.readOrder(order))).toMatchObject({
    status: 'pending_payment',
    pickupCode: null,
    lines: buildOrderLines(),
    totalCents: 640,
    note: 'Extra hot',
    customerName: 'Mia',
    cafe: { name: 'Röstwerk', city: 'Leipzig' },
  });
});

test('an unpaid order has no ticket on the board', async () => {
  await flow.startPayment();
  expect(await server.readCollection('cafes/cafe-1/tickets')).toEqual([]);
});

describe('the request id', () => {
  test('gives one order for a double tap', async () => {
    const request = buildOrderRequest();
    const [first, second] = await Promise.all([flow.placeOrder(request), flow.placeOrder(request)]);
    expect(second).toEqual(first);
    expect(await server.readCollection('orders')).toHaveLength(1);
  });

  test('returns the order on a replay that would no longer be valid', async () => {
    const request = buildOrderRequest();
    const order = await flow.createPaidOrder(request);
    server.setTime(toInstant('08:14'));
    expect(await flow.placeOrder(request)).toEqual(order);
  });

  test("does not return another customer's order", async () => {
    const request = buildOrderRequest();
    const order = await flow.placeOrder(request);
    expect((await flow.placeOrder(request, OTHER_CUSTOMERS[0])).id).not.toBe(order.id);
  });
});

describe('bad input', () => {
  test.each([
    ["another café's item", [buildLine('pretzel')], 'item_not_found'],
    ["another item's option", [buildLine('croissant', ['oat'])], 'option_not_found'],
    ['two sizes', [buildLine('flat-white', ['small', 'large', 'oat'])], 'option_count_invalid'],
    ['quantity 0', [buildLine('croissant', [], 0)], 'quantity_invalid'],
    ['quantity 21', [buildLine('croissant', [], 21)], 'quantity_invalid'],
    ['quantity 1.5', [buildLine('croissant', [], 1.5)], 'quantity_invalid'],
    ['no lines', [], 'line_count_invalid'],
    [
      'too many lines',
      Array(MAX_ORDER_LINES + 1).fill(buildLine('croissant')),
      'line_count_invalid',
    ],
    ['a total of €504', Array(12).fill(buildLine('croissant', [], 20)), 'order_total_too_high'],
    ['a path as item id', [buildLine('../../cafe-2/menuItems/pretzel')], 'invalid_request'],
  ])('refuses %s', async (_, lines, reason) => {
    await expectRefusal(flow.placeOrder({ lines }), reason);
  });

  test('refuses an overlong note', async () => {
    await expectRefusal(
      flow.placeOrder({ note: 'x'.repeat(MAX_ORDER_NOTE_LENGTH + 1) }),
      'note_too_long',
    );
  });

  test('names a sold-out item', async () => {
    await updateCroissant({ soldOutOn: '2027-01-08' });
    await expectRefusal(flow.placeOrder(), 'item_sold_out', { itemName: 'Croissant' });
  });

  test('gives the new total after a price change', async () => {
    await updateCroissant({ priceCents: 230 });
    await expectRefusal(flow.placeOrder(), 'price_changed', { totalCents: 660 });
  });

  test('never prices a malformed menu item', async () => {
    await updateCroissant({ optionGroups: [{ options: 'free' }] });
    await expectRefusal(flow.placeOrder(), 'item_not_found');
  });

  test.each([{ acceptingOrders: false }, { suspended: true }, { ownerId: null }])(
    'refuses a café with %j',
    async (changes) => {
      await updateCafe(changes);
      await expectRefusal(flow.placeOrder(), 'cafe_not_accepting');
    },
  );

  test('refuses an unknown café', async () => {
    await expectRefusal(flow.placeOrder({ cafeId: 'cafe-9' }), 'cafe_not_found');
  });
});

test('concurrent checkouts cannot exceed the limit of unpaid orders', async () => {
  for (let count = 1; count < MAX_UNPAID_ORDERS; count++) await flow.placeOrder();
  expect(await collectOutcomes([flow.placeOrder(), flow.placeOrder()])).toEqual([
    'ok',
    'too_many_unpaid_orders',
  ]);
});

test('paid and cancelled orders do not count as unpaid', async () => {
  await flow.createPaidOrder();
  await flow.cancelOrder(await flow.placeOrder());
  for (let count = 1; count < MAX_UNPAID_ORDERS; count++) await flow.placeOrder();
  await expect(flow.placeOrder()).resolves.toBeDefined();
});

test.each(['createPayPalOrder', 'capturePayPalOrder', 'acceptPickupSlot', 'cancelOrder'] as const)(
  "%s does not reach another customer's order",
  async (name) => {
    const { id: orderId } = await flow.placeOrder({}, OTHER_CUSTOMERS[0]);
    const request = { orderId, platform: 'web', pickupAt: toInstant('09:00') };
    await expectRefusal(server.call(CUSTOMER, name, request), 'order_not_found');
  },
);
