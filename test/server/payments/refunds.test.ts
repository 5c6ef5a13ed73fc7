import { DAY_MS, MINUTE_MS } from '@/lib/berlinTime';
import { CUSTOMER } from '@/test/support/orderFlow';

import { ADMIN, expectRefusal, setUpOrderTests } from '../orders/support/setUpOrderTests';

const { server, flow } = setUpOrderTests();

const createRejectedOrder = async () =>
  flow.rejectOrder(await flow.createPaidOrder(), 'No oat milk');
const readDailyTotals = () => server.readDocument('cafes/cafe-1/dailyTotals/2027-01-08');

describe('a rejection', () => {
  test('refunds the payment and records its reason', async () => {
    expect(await createRejectedOrder()).toMatchObject({
      status: 'refunded',
      refundedCents: 640,
      refund: { reason: 'sold_out', message: 'No oat milk', state: 'completed' },
      nextCheckAt: null,
    });
    expect(flow.getPayPalBalanceCents()).toBe(0);
  });

  test.each(['server_error', 'lost_reply', 'insufficient_funds', 'refund_failed'] as const)(
    'stays owed after %s, until the retry succeeds',
    async (kind) => {
      server.paypal.injectFault({ operation: 'refundCapture', kind });
      const order = await createRejectedOrder();
      expect(order).toMatchObject({
        status: 'refunded',
        refund: { state: 'owed', failureCount: 1 },
      });
      await flow.runJobsAt('08:01');
      expect((await flow.readOrder(order)).refund?.state).toBe('completed');
      expect(flow.getPayPalBalanceCents()).toBe(0);
    },
  );

  test("survives a crash between PayPal's answer and our write", async () => {
    const order = await flow.createPaidOrder();
    flow.crashAfterPayPalCall('refundCapture');
    await expect(flow.rejectOrder(order)).rejects.toThrow('Simulated crash');
    await flow.runJobsAt('08:01');
    expect((await flow.readOrder(order)).refund?.state).toBe('completed');
  });
});

describe('a pending refund', () => {
  beforeEach(() =>
    server.paypal.injectFault({ operation: 'refundCapture', kind: 'refund_pending' }),
  );

  test('stays owed and is no failure', async () => {
    const order = await createRejectedOrder();
    await flow.runJobsAt('08:01');
    expect((await flow.readOrder(order)).refund).toMatchObject({ state: 'owed', failureCount: 0 });
  });

  test.each(['COMPLETED', 'FAILED'] as const)(
    'arrives after PayPal sets it to %s',
    async (status) => {
      const order = await createRejectedOrder();
      server.paypal.settlePendingRefund(order.id, status);
      await flow.runJobsAt('08:01');
      await flow.runJobsAt('08:02');
      expect((await flow.readOrder(order)).refund?.state).toBe('completed');
      expect(flow.getPayPalBalanceCents()).toBe(0);
    },
  );

  test('from another request does not count as "fully refunded"', async () => {
    const order = await flow.createPaidOrder();
    await server.context.paypal.refundCapture(order.paymentRef!, 99);
    expect((await flow.rejectOrder(order)).refund).toMatchObject({
      state: 'owed',
      pendingRefundId: expect.any(String),
    });
  });
});

describe('a refund that keeps failing', () => {
  beforeEach(() =>
    server.paypal.injectFault({
      operation: 'refundCapture',
      kind: 'refund_failed',
      count: Infinity,
    }),
  );

  test('backs off to one attempt an hour', async () => {
    const order = await createRejectedOrder();
    const delayMinutes = [];
    while (delayMinutes.length < 8) {
      const nextCheckAt = (await flow.readOrder(order)).nextCheckAt!;
      delayMinutes.push((nextCheckAt - server.context.now()) / MINUTE_MS);
      server.setTime(nextCheckAt);
      await server.runJobs();
    }
    expect(delayMinutes).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
  });

  test('is not retried by the webhook of its own failure', async () => {
    const order = await createRejectedOrder();
    await flow.deliverWebhooks();
    expect((await flow.readOrder(order)).refund).toMatchObject({
      failureCount: 1,
      lastError: 'REFUND_FAILED',
    });
  });

  test('can be retried at once by an admin, which is audited', async () => {
    const { id: orderId } = await createRejectedOrder();
    server.paypal.clearFaults();
    const { order } = await server.call(ADMIN, 'retryRefund', { orderId });
    expect(order.refund?.state).toBe('completed');
    expect(await server.readCollection('auditEntries')).toMatchObject([
      { recordPath: `orders/${orderId}`, action: 'refund_retried' },
    ]);
  });
});

describe("an admin's refund", () => {
  const refundOrder = (orderId: string) =>
    server.call(ADMIN, 'refundOrder', { orderId, message: 'Cold coffee' });

  test('removes a collected order from the totals', async () => {
    await refundOrder((await flow.createCollectedOrder()).id);
    expect(await readDailyTotals()).toMatchObject({ orderCount: 0, revenueCents: 0 });
    expect(flow.getPayPalBalanceCents()).toBe(0);
  });

  test('is audited once when requested twice', async () => {
    const order = await flow.createPaidOrder();
    await refundOrder(order.id);
    await refundOrder(order.id);
    expect(await server.readCollection('auditEntries')).toMatchObject([
      { action: 'order_refunded', detail: 'Cold coffee', adminId: ADMIN.id },
    ]);
  });

  test("is refused for the admin's own order", async () => {
    const request = { orderId: (await flow.createCollectedOrder()).id, message: 'Cold coffee' };
    const refund = server.call({ ...CUSTOMER, isAdmin: true }, 'refundOrder', request);
    await expectRefusal(refund, 'admin_own_record');
  });

  test('is refused for an unpaid order', async () => {
    await expectRefusal(refundOrder((await flow.placeOrder()).id), 'order_state_changed');
  });
});

describe('a refund made inside PayPal', () => {
  test('ends an open order if it is complete', async () => {
    const order = await flow.createPaidOrder();
    server.paypal.takeWebhooks();
    server.paypal.refundInDashboard(order.id);
    await flow.deliverWebhooks();
    expect(await flow.readOrder(order)).toMatchObject({
      status: 'refunded',
      refund: { reason: 'paypal', state: 'completed' },
    });
  });

  test('reduces the totals once if it is partial', async () => {
    const order = await flow.createCollectedOrder();
    server.paypal.injectFault({ operation: 'sendWebhook', kind: 'duplicated' });
    server.paypal.refundInDashboard(order.id, 210);
    await flow.deliverWebhooks();
    expect(await flow.readOrder(order)).toMatchObject({ status: 'collected', refundedCents: 210 });
    expect(await readDailyTotals()).toMatchObject({ revenueCents: 430, refundedCents: 210 });
  });

  test('shows a day after the pickup if its webhook is lost', async () => {
    const order = await flow.createCollectedOrder();
    server.paypal.refundInDashboard(order.id, 210);
    server.setTime(order.pickupAt + DAY_MS);
    await server.runJobs();
    expect((await flow.readOrder(order)).refundedCents).toBe(210);
  });

  test('shows after 30 days if it follows the first check and its webhook is lost', async () => {
    const order = await flow.createCollectedOrder();
    server.setTime(order.pickupAt + DAY_MS);
    await server.runJobs();
    server.paypal.refundInDashboard(order.id, 210);
    server.setTime(order.pickupAt + 30 * DAY_MS);
    await server.runJobs();
    expect(await flow.readOrder(order)).toMatchObject({ refundedCents: 210, nextCheckAt: null });
  });

  test.each([210, 640])('of %i cents lets a later rejection complete', async (amountCents) => {
    const order = await flow.createPaidOrder();
    server.paypal.refundInDashboard(order.id, amountCents);
    expect(await flow.rejectOrder(order)).toMatchObject({
      refundedCents: 640,
      refund: { state: 'completed' },
    });
    expect(flow.getPayPalBalanceCents()).toBe(0);
  });
});
