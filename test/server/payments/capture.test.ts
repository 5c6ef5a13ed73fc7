import { handlePayPalReturn } from '@/functions/src/payments/returnPage';
import { CUSTOMER, toInstant } from '@/test/support/orderFlow';
import type { Order } from '@/types/order';

import { expectRefusal, setUpOrderTests } from '../orders/support/setUpOrderTests';

jest.mock('firebase-functions/logger');

const { server, flow, updateCafe } = setUpOrderTests();

const createPayPalOrder = ({ id: orderId }: Order) =>
  server.call(CUSTOMER, 'createPayPalOrder', { orderId, platform: 'web' });

describe('creating the PayPal order', () => {
  test('returns the same approval URL when repeated', async () => {
    const order = await flow.placeOrder();
    const { approvalUrl } = await createPayPalOrder(order);
    expect(approvalUrl).toContain('/checkoutnow?token=');
    expect(await createPayPalOrder(order)).toMatchObject({ approvalUrl });
  });

  test('creates one PayPal order when the first reply is lost', async () => {
    const order = await flow.placeOrder();
    server.paypal.injectFault({ operation: 'createOrder', kind: 'lost_reply' });
    await expectRefusal(createPayPalOrder(order), 'payment_unavailable');
    await createPayPalOrder(order);
    expect(server.paypal.getPayments()).toHaveLength(1);
  });

  test('completes an approved payment instead of asking for approval again', async () => {
    expect(await createPayPalOrder(await flow.createApprovedOrder())).toMatchObject({
      order: { status: 'paid' },
      approvalUrl: null,
    });
  });

  test('returns no approval URL for a cancelled order', async () => {
    const order = await flow.cancelOrder(await flow.startPayment());
    expect((await createPayPalOrder(order)).approvalUrl).toBeNull();
  });
});

describe('capturing', () => {
  test('marks an approved order as paid', async () => {
    expect(await flow.createPaidOrder()).toMatchObject({
      status: 'paid',
      paymentRef: expect.any(String),
      pickupCode: expect.stringMatching(/^\d{4}$/),
    });
    expect(flow.getPayPalBalanceCents()).toBe(640);
  });

  test('leaves an order that is not approved unchanged', async () => {
    const order = await flow.startPayment();
    expect(await flow.captureOrder(order)).toEqual(order);
  });

  test('charges and confirms once when the app, the return page and the webhook race', async () => {
    const order = await flow.createApprovedOrder();
    const [paidOrder] = await Promise.all([
      flow.captureOrder(order),
      handlePayPalReturn(server.context, { token: order.paypalOrderId }),
      flow.deliverWebhooks(),
    ]);
    expect(await flow.readOrder(order)).toMatchObject({
      status: 'paid',
      pickupCode: paidOrder.pickupCode,
    });
    expect(flow.getPayPalBalanceCents()).toBe(640);
    expect(server.mails).toHaveLength(1);
  });

  test.each(['INSTRUMENT_DECLINED', 'DECLINED'] as const)(
    'cancels the order on %s',
    async (outcome) => {
      expect(await flow.captureOrder(await flow.createApprovedOrder({}, outcome))).toMatchObject({
        status: 'cancelled',
        cancelReason: 'payment_declined',
        paymentState: 'not_charged',
        pickupCode: null,
      });
    },
  );

  test('asks for approval again if PayPal requires another payer action', async () => {
    server.paypal.injectFault({ operation: 'captureOrder', kind: 'payer_action_required' });
    const order = await flow.captureOrder(await flow.createApprovedOrder());
    expect(order).toMatchObject({ status: 'pending_payment', paymentState: 'awaiting_approval' });
  });

  test('refunds a capture of the wrong amount', async () => {
    server.paypal.injectFault({ operation: 'captureOrder', kind: 'wrong_amount' });
    expect((await flow.captureOrder(await flow.createApprovedOrder())).status).toBe('cancelled');
    expect(server.paypal.getPayments()).toMatchObject([{ capturedCents: 641, refundedCents: 641 }]);
  });

  test('is done by the job if the app dies after the approval and no webhook arrives', async () => {
    const order = await flow.createApprovedOrder();
    await flow.runJobsAt('08:01');
    expect((await flow.readOrder(order)).status).toBe('paid');
  });

  test('reports that PayPal is unavailable instead of "not approved"', async () => {
    const order = await flow.createApprovedOrder();
    server.paypal.injectFault({ operation: 'getOrder', kind: 'html_response' });
    await expectRefusal(flow.captureOrder(order), 'payment_unavailable');
  });
});

describe('a pending capture', () => {
  const createPendingCapture = async () =>
    flow.captureOrder(await flow.createApprovedOrder({}, 'PENDING'));

  test('gives no pickup code and is not requested again', async () => {
    const order = await flow.captureOrder(await createPendingCapture());
    expect(order).toMatchObject({ paymentState: 'capture_pending', pickupCode: null });
    expect(server.paypal.getOperations().filter((name) => name === 'captureOrder')).toHaveLength(1);
  });

  test.each([
    ['COMPLETED', 'paid'],
    ['DECLINED', 'cancelled'],
  ] as const)('that becomes %s in time leaves the order %s', async (captureStatus, status) => {
    const order = await createPendingCapture();
    server.paypal.settlePendingCapture(order.id, captureStatus);
    await flow.runJobsAt('08:02');
    expect((await flow.readOrder(order)).status).toBe(status);
  });

  test('that completes after the order expired is refunded', async () => {
    const order = await createPendingCapture();
    await flow.runJobsAt('08:15');
    await flow.runJobsAt('20:00');
    server.paypal.settlePendingCapture(order.id, 'COMPLETED');
    await flow.runJobsAt('21:00');
    expect(await flow.readOrder(order)).toMatchObject({
      status: 'cancelled',
      refund: { reason: 'late_capture', state: 'completed' },
      nextCheckAt: null,
    });
    expect(flow.getPayPalBalanceCents()).toBe(0);
  });
});

describe('an order for 08:10', () => {
  async function captureAt(clockTime: string) {
    const order = await flow.createApprovedOrder({ pickupAt: toInstant('08:10') });
    server.setTime(toInstant(clockTime));
    return flow.captureOrder(order);
  }

  test('is charged if approved by 08:02', async () => {
    expect((await captureAt('08:02')).status).toBe('paid');
  });

  test.each(['08:03', '08:12'])('is not charged if approved at %s', async (clockTime) => {
    expect((await captureAt(clockTime)).paymentState).toBe('slot_expired');
    await flow.deliverWebhooks();
    expect(server.paypal.getOperations()).not.toContain('captureOrder');
  });

  test('is charged once a new slot is accepted', async () => {
    const { id: orderId } = await captureAt('08:12');
    const pickupAt = toInstant('08:25');
    const { order } = await server.call(CUSTOMER, 'acceptPickupSlot', { orderId, pickupAt });
    expect(order).toMatchObject({ status: 'paid', pickupAt });
  });

  test('expires uncharged if no new slot is accepted', async () => {
    const order = await captureAt('08:12');
    await flow.runJobsAt('08:15');
    expect(await flow.readOrder(order)).toMatchObject({
      cancelReason: 'payment_expired',
      paymentState: 'not_charged',
    });
  });
});

test("an order is cancelled uncharged if the day's last slot passes while paying", async () => {
  server.setTime(toInstant('17:45'));
  const order = await flow.createApprovedOrder({ pickupAt: toInstant('17:55') });
  server.setTime(toInstant('17:48'));
  expect((await flow.captureOrder(order)).cancelReason).toBe('no_slot_left');
  expect(server.paypal.getOperations()).not.toContain('captureOrder');
});

test('an order is not charged if its slot leaves the opening hours while paying', async () => {
  const order = await flow.createApprovedOrder({ pickupAt: toInstant('15:00') });
  await updateCafe({
    hoursExceptions: [{ date: '2027-01-08', windows: [{ opens: '07:00', closes: '12:00' }] }],
  });
  expect((await flow.captureOrder(order)).paymentState).toBe('slot_expired');
});
