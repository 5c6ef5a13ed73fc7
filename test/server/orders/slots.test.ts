import { buildDailyHours } from '@/test/support/builders';
import { collectOutcomes, CUSTOMER, OPERATOR, toInstant } from '@/test/support/orderFlow';

import { expectRefusal, OTHER_CUSTOMERS, setUpOrderTests } from './support/setUpOrderTests';

const { server, flow, updateCafe } = setUpOrderTests();

async function getFullSlots() {
  const request = { cafeId: 'cafe-1', promoCode: null };
  return (await server.call(CUSTOMER, 'quoteCheckout', request)).fullSlots;
}

test.each([
  ['off the grid', '08:17'],
  ['within the preparation time', '08:05'],
  ['at closing time', '18:00'],
  ['tomorrow', '32:15'],
])('refuses a slot that is %s', async (_, clockTime) => {
  await expectRefusal(flow.placeOrder({ pickupAt: toInstant(clockTime) }), 'slot_invalid');
});

test.each([
  ['06:10', '07:00'],
  ['17:45', '17:55'],
])('at %s an order for %s can be paid', async (now, slot) => {
  server.setTime(toInstant(now));
  expect((await flow.createPaidOrder({ pickupAt: toInstant(slot) })).status).toBe('paid');
});

test('at 17:46 the café is closed today', async () => {
  server.setTime(toInstant('17:46'));
  await expectRefusal(flow.placeOrder({ pickupAt: toInstant('17:55') }), 'cafe_closed_today');
});

test("an order in Friday's hours after midnight belongs to Saturday", async () => {
  await updateCafe({ openingHours: buildDailyHours('18:00', '02:00', [5]) });
  server.setTime(toInstant('24:30'));
  expect((await flow.placeOrder({ pickupAt: toInstant('24:40') })).pickupDate).toBe('2027-01-09');
});

describe('a busy period', () => {
  test('blocks only the slots before its end', async () => {
    await server.call(OPERATOR, 'setBusy', { minutes: 30 });
    await expectRefusal(flow.placeOrder({ pickupAt: toInstant('08:25') }), 'slot_invalid');
    await expect(flow.placeOrder({ pickupAt: toInstant('08:30') })).resolves.toBeDefined();
  });

  test('can be ended early', async () => {
    await server.call(OPERATOR, 'setBusy', { minutes: 60 });
    const { cafe } = await server.call(OPERATOR, 'setBusy', { minutes: 0 });
    expect(cafe.busyUntil).toBeNull();
  });

  test('does not interrupt a payment in progress', async () => {
    const order = await flow.createApprovedOrder();
    await server.call(OPERATOR, 'setBusy', { minutes: 60 });
    expect((await flow.captureOrder(order)).status).toBe('paid');
  });
});

describe('slot capacity', () => {
  test('two of five concurrent checkouts get a slot for two', async () => {
    await updateCafe({ slotCapacity: 2 });
    const checkouts = OTHER_CUSTOMERS.map((customer) => flow.placeOrder({}, customer));
    expect(await collectOutcomes(checkouts)).toEqual(['ok', 'ok', ...Array(3).fill('slot_full')]);
  });

  test('the quote lists a full slot', async () => {
    await updateCafe({ slotCapacity: 1 });
    await flow.placeOrder();
    expect(await getFullSlots()).toEqual([toInstant('08:15')]);
  });

  test('an expired order frees its slot', async () => {
    await updateCafe({ slotCapacity: 1 });
    await flow.placeOrder({ pickupAt: toInstant('09:00') });
    await flow.runJobsAt('08:15');
    await expect(flow.placeOrder({ pickupAt: toInstant('09:00') })).resolves.toBeDefined();
  });

  test('counts orders from before the capacity was set', async () => {
    await flow.placeOrder();
    await updateCafe({ slotCapacity: 2 });
    const checkouts = OTHER_CUSTOMERS.slice(0, 3).map((customer) => flow.placeOrder({}, customer));
    expect(await collectOutcomes(checkouts)).toEqual(['ok', 'slot_full', 'slot_full']);
  });

  test('an order that moves to another slot frees its first one', async () => {
    await updateCafe({ slotCapacity: 1 });
    const { id: orderId } = await flow.placeOrder();
    await server.call(CUSTOMER, 'acceptPickupSlot', { orderId, pickupAt: toInstant('08:30') });
    await expect(flow.placeOrder()).resolves.toBeDefined();
  });

  test('an order cannot move to a full slot', async () => {
    await updateCafe({ slotCapacity: 1 });
    const { pickupAt } = await flow.placeOrder({ pickupAt: toInstant('08:30') });
    const { id: orderId } = await flow.placeOrder();
    await expectRefusal(
      server.call(CUSTOMER, 'acceptPickupSlot', { orderId, pickupAt }),
      'slot_full',
    );
  });
});
