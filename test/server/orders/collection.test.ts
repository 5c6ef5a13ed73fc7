import crypto from 'node:crypto';

import { createRange } from '@/lib/arrays';
import { MAX_WRONG_PICKUP_CODES_PER_MINUTE } from '@/lib/orderLimits';
import { encodePickupQr } from '@/lib/pickupQr';
import { buildDailyHours, buildPromotion } from '@/test/support/builders';
import { collectOutcomes, OPERATOR, toInstant } from '@/test/support/orderFlow';
import type { Order } from '@/types/order';

import { expectRefusal, OTHER_OPERATOR, setUpOrderTests } from './support/setUpOrderTests';

const { server, flow, updateCafe } = setUpOrderTests();

const collectByCode = (code: string | null, operator = OPERATOR) =>
  server.call(operator, 'collectOrder', { code, markReady: false });
const advanceOrder = ({ id: orderId }: Order, status: string) =>
  server.call(OPERATOR, 'advanceOrder', { orderId, status });
const readTicket = ({ id }: Order) => server.readDocument(`cafes/cafe-1/tickets/${id}`);
const readDailyTotals = () => server.readDocument('cafes/cafe-1/dailyTotals/2027-01-08');

function stubCodeDraws(...codes: number[]) {
  jest.spyOn(crypto, 'randomInt').mockImplementation(() => codes.shift());
}

afterEach(() => jest.restoreAllMocks());

describe('the board', () => {
  test('gets a ticket without codes, customer id or payment reference', async () => {
    const ticket = await readTicket(await flow.createPaidOrder());
    expect(ticket).toMatchObject({ status: 'paid', customerName: 'Mia' });
    expect(Object.keys(ticket).join()).not.toMatch(/code|secret|customerId|pay/i);
  });

  test('accepts the same step from two devices', async () => {
    const order = await flow.createPaidOrder();
    const firstResponse = await advanceOrder(order, 'preparing');
    expect(await advanceOrder(order, 'preparing')).toEqual(firstResponse);
  });

  test('cannot move an order backwards', async () => {
    await expectRefusal(
      advanceOrder(await flow.createReadyOrder(), 'preparing'),
      'order_state_changed',
    );
  });

  test('cannot reach an unpaid order', async () => {
    await expectRefusal(advanceOrder(await flow.placeOrder(), 'preparing'), 'order_not_found');
  });

  test.each(['advanceOrder', 'rejectOrder'] as const)(
    "%s cannot reach another café's order",
    async (name) => {
      const { id: orderId } = await flow.createPaidOrder();
      const request = { orderId, status: 'preparing', reason: 'other', message: '' };
      await expectRefusal(server.call(OTHER_OPERATOR, name, request), 'order_not_found');
    },
  );
});

describe('a pickup code', () => {
  test('collects a ready order', async () => {
    const { pickupCode } = await flow.createReadyOrder();
    expect(await collectByCode(` ${pickupCode} `)).toMatchObject({
      outcome: 'collected',
      ticket: { status: 'collected', isActive: false },
    });
  });

  test('is drawn again if the café has used it that day, and keeps its leading zeros', async () => {
    stubCodeDraws(7, 7, 42);
    const orders = [await flow.createPaidOrder(), await flow.createPaidOrder()];
    expect(orders.map(({ pickupCode }) => pickupCode)).toEqual(['0007', '0042']);
  });

  test('is not reused after midnight while its order can still be collected', async () => {
    await updateCafe({ openingHours: buildDailyHours('00:00', '24:00') });
    stubCodeDraws(7, 7, 42);
    await flow.createPaidOrder({ pickupAt: toInstant('23:55') });
    server.setTime(toInstant('24:01'));
    expect((await flow.createPaidOrder({ pickupAt: toInstant('24:15') })).pickupCode).toBe('0042');
  });

  test("finds today's order, not yesterday's with the same digits", async () => {
    stubCodeDraws(7, 7);
    await flow.createCollectedOrder();
    server.setTime(toInstant('32:00'));
    const order = await flow.createReadyOrder({ pickupAt: toInstant('32:15') });
    expect((await collectByCode('0007')).ticket.id).toBe(order.id);
  });

  test('changes nothing on an order that is not ready', async () => {
    const order = await flow.createPaidOrder();
    expect((await collectByCode(order.pickupCode)).outcome).toBe('not_ready');
    expect(await flow.readOrder(order)).toEqual(order);
  });

  test('says when it was used before', async () => {
    const { pickupCode } = await flow.createCollectedOrder();
    server.setTime(toInstant('09:00'));
    await expectRefusal(collectByCode(pickupCode), 'pickup_code_used', {
      collectedAt: toInstant('08:00'),
    });
  });

  test('collects once when two devices enter it concurrently', async () => {
    const { pickupCode } = await flow.createReadyOrder();
    const outcomes = await collectOutcomes([collectByCode(pickupCode), collectByCode(pickupCode)]);
    expect(outcomes).toEqual(['ok', 'pickup_code_used']);
    expect((await readDailyTotals()).orderCount).toBe(1);
  });

  test('is void after a rejection', async () => {
    const { pickupCode } = await flow.rejectOrder(await flow.createReadyOrder());
    await expectRefusal(collectByCode(pickupCode), 'pickup_code_void');
  });

  test('is unknown at another café', async () => {
    const { pickupCode } = await flow.createReadyOrder();
    await expectRefusal(collectByCode(pickupCode, OTHER_OPERATOR), 'pickup_code_unknown');
  });

  test('is refused after too many wrong codes in a minute', async () => {
    for (const index of createRange(MAX_WRONG_PICKUP_CODES_PER_MINUTE)) {
      await expectRefusal(collectByCode(String(1000 + index)), 'pickup_code_unknown');
    }
    await expectRefusal(collectByCode('2000'), 'rate_limited');
  });
});

describe('a QR code', () => {
  test('collects a ready order', async () => {
    const code = encodePickupQr(await flow.createReadyOrder());
    expect((await collectByCode(code)).outcome).toBe('collected');
  });

  test('is unknown with a wrong secret', async () => {
    const code = encodePickupQr({ ...(await flow.createReadyOrder()), pickupSecret: 'guess' });
    await expectRefusal(collectByCode(code), 'pickup_code_unknown');
  });

  test('is unknown at another café', async () => {
    const code = encodePickupQr(await flow.createReadyOrder());
    await expectRefusal(collectByCode(code, OTHER_OPERATOR), 'pickup_code_unknown');
  });

  test('is unknown until the order is paid', async () => {
    await expectRefusal(
      collectByCode(encodePickupQr(await flow.placeOrder())),
      'pickup_code_unknown',
    );
  });
});

test('640 − 64 is 576 in the order, the ticket, both totals and at PayPal', async () => {
  await server.seed('promotions', [buildPromotion()]);
  const order = await flow.createCollectedOrder({ promoCode: 'MORGEN10', expectedTotalCents: 576 });
  expect([
    order.totalCents,
    (await readTicket(order)).totalCents,
    (await readDailyTotals()).revenueCents,
    (await server.readDocument('users/customer-1/monthlyTotals/2027-01')).spentCents,
    flow.getPayPalBalanceCents(),
  ]).toEqual(Array(5).fill(576));
});

describe('at the end of the day', () => {
  test('a ready order is marked as not collected and counts as revenue', async () => {
    const order = await flow.createReadyOrder();
    await flow.runJobsAt('23:59');
    await flow.runJobsAt('24:00');
    expect(await readTicket(order)).toMatchObject({
      status: 'ready',
      isActive: false,
      notCollectedAt: toInstant('24:00'),
    });
    expect(await readDailyTotals()).toMatchObject({ revenueCents: 640, notCollectedCount: 1 });
  });

  test('the QR code of an uncollected order expires', async () => {
    const order = await flow.createReadyOrder();
    await flow.runJobsAt('24:00');
    await expectRefusal(collectByCode(encodePickupQr(order)), 'pickup_code_expired');
  });

  test('an order that never became ready is refunded', async () => {
    const order = await flow.createPaidOrder();
    await flow.runJobsAt('24:00');
    expect((await flow.readOrder(order)).refund).toMatchObject({
      reason: 'never_ready',
      state: 'completed',
    });
    expect(flow.getPayPalBalanceCents()).toBe(0);
  });

  test('an order for 23:55 can be collected for another hour', async () => {
    await updateCafe({ openingHours: buildDailyHours('00:00', '24:00') });
    const { pickupCode } = await flow.createReadyOrder({ pickupAt: toInstant('23:55') });
    await flow.runJobsAt('24:54');
    expect((await collectByCode(pickupCode)).outcome).toBe('collected');
  });
});
