import fc from 'fast-check';

import { RequestError } from '@/lib/api/requestError';
import { groupBy, sumBy } from '@/lib/arrays';
import { MINUTE_MS } from '@/lib/berlinTime';
import { buildDailyHours, buildPromotion } from '@/test/support/builders';
import { createOrderFlow, CUSTOMER } from '@/test/support/orderFlow';
import { setUpTestServer } from '@/test/support/testServer';
import type { Order } from '@/types/order';
import type { MonthlyTotals } from '@/types/spending';

jest.mock('firebase-functions/logger', () => ({ warn: jest.fn(), error: jest.fn() }));

const server = setUpTestServer();
const flow = createOrderFlow(server);

const ADMIN = { id: 'admin-1', isAdmin: true };
/** Only `cafe-2` has a promotion. */
const TOTAL_CENTS: Record<string, number> = { 'cafe-1': 640, 'cafe-2': 576 };
/** All are in January in UTC; the last two are in February in Berlin. */
const ORDER_TIMES = ['22:20', '22:30', '23:05', '23:10'].map((time) =>
  Date.parse(`2027-01-31T${time}:00Z`),
);

const getOperator = (order: Order) => ({ id: order.cafeId.replace('cafe', 'operator') });

const ACTIONS = {
  collect: (order: Order) =>
    server.call(getOperator(order), 'collectOrder', { code: order.pickupCode, markReady: true }),
  reject: (order: Order) =>
    server.call(getOperator(order), 'rejectOrder', {
      orderId: order.id,
      reason: 'sold_out',
      message: '',
    }),
  refundAsAdmin: (order: Order) =>
    server.call(ADMIN, 'refundOrder', { orderId: order.id, message: '' }),
  refundPartInPayPal: async (order: Order) => {
    server.paypal.injectFault({ operation: 'sendWebhook', kind: 'duplicated' });
    server.paypal.refundInDashboard(order.id, 210);
    await flow.deliverWebhooks();
  },
  loseNextRefundReply: async () =>
    server.paypal.injectFault({ operation: 'refundCapture', kind: 'lost_reply' }),
  rate: (order: Order) =>
    server.call(CUSTOMER, 'submitReview', { orderId: order.id, stars: 5, text: '' }),
  runJobs: async () => {
    server.advanceTime(5 * MINUTE_MS);
    await server.runJobs();
  },
};
type ActionName = keyof typeof ACTIONS;

const stepArbitrary = fc.record({
  name: fc.constantFrom(...(Object.keys(ACTIONS) as ActionName[])),
  orderIndex: fc.nat(ORDER_TIMES.length - 1),
  isRetried: fc.boolean(),
});
const orderPlanArbitrary = fc.record({
  cafeId: fc.constantFrom(...Object.keys(TOTAL_CENTS)),
  isCollected: fc.constantFrom(true, true, false),
});

/** An action that does not fit the order's state is refused, which is part of the mix. */
async function runAction(name: ActionName, order: Order) {
  try {
    await ACTIONS[name](order);
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
  }
}

async function resetProject() {
  const openingHours = buildDailyHours('00:00', '24:00');
  await server.reset();
  await Promise.all([
    server.createCustomer(),
    server.createAdmin(),
    server.createCafe({ openingHours }),
    server.createCafe({ openingHours }),
    server.seed('promotions', [buildPromotion({ cafeId: 'cafe-2', code: null })]),
  ]);
}

/** Flat counters without zeros, so that a refunded order and no order compare as equal. */
function omitZeros(counters: [string, number][]) {
  return Object.fromEntries(counters.filter(([, value]) => value !== 0));
}

async function readStoredCounters() {
  const months = await server.readCollection<MonthlyTotals>(`users/${CUSTOMER.id}/monthlyTotals`);
  const counters: [string, number][] = [];
  for (const totals of months) {
    counters.push([`${totals.month} savedCents`, totals.savedCents]);
    for (const [scope, figures] of Object.entries({ all: totals, ...totals.cafes })) {
      counters.push([`${totals.month} ${scope} orderCount`, figures.orderCount]);
      counters.push([`${totals.month} ${scope} spentCents`, figures.spentCents]);
    }
  }
  return omitZeros(counters);
}

async function recountOrders() {
  const collectedOrders = (await server.readCollection<Order>('orders')).filter(
    ({ status }) => status === 'collected',
  );
  const counters: [string, number][] = [];
  for (const [month, monthOrders] of groupBy(collectedOrders, (order) =>
    order.pickupDate.slice(0, 7),
  )) {
    counters.push([`${month} savedCents`, sumBy(monthOrders, (order) => order.discountCents)]);
    for (const [scope, orders] of groupBy(monthOrders, (order) => order.cafeId).set(
      'all',
      monthOrders,
    )) {
      counters.push([`${month} ${scope} orderCount`, orders.length]);
      counters.push([
        `${month} ${scope} spentCents`,
        sumBy(orders, (order) => order.totalCents - order.refundedCents),
      ]);
    }
  }
  return omitZeros(counters);
}

const scenarioArbitrary = fc.tuple(
  fc.tuple(...ORDER_TIMES.map(() => orderPlanArbitrary)),
  fc.array(stepArbitrary, { minLength: 6, maxLength: 12 }),
);

test.each(fc.sample(scenarioArbitrary, { seed: 1, numRuns: 6 }))(
  'the stored totals equal a recount after random mix %# of collections, refunds and retries',
  async (orderPlans, steps) => {
    await resetProject();
    const orders: Order[] = [];
    for (const [index, { cafeId, isCollected }] of orderPlans.entries()) {
      server.setTime(ORDER_TIMES[index]);
      const pickupAt = ORDER_TIMES[index] + 15 * MINUTE_MS;
      const order = await flow.createPaidOrder({
        cafeId,
        pickupAt,
        expectedTotalCents: TOTAL_CENTS[cafeId],
      });
      if (isCollected) await ACTIONS.collect(order);
      orders.push(order);
    }
    for (const { name, orderIndex, isRetried } of steps) {
      await runAction(name, orders[orderIndex]);
      if (isRetried) await runAction(name, orders[orderIndex]);
      expect(await readStoredCounters()).toEqual(await recountOrders());
    }
  },
);
