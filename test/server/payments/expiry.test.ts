import { toInstant } from '@/test/support/orderFlow';

import { setUpOrderTests } from '../orders/support/setUpOrderTests';

jest.mock('firebase-functions/logger');

const { server, flow } = setUpOrderTests();

test('an unpaid order expires after 15 minutes, not before', async () => {
  const order = await flow.startPayment();
  await flow.runJobsAt('08:14');
  await flow.runJobsAt('08:15');
  expect(await flow.readOrder(order)).toMatchObject({
    cancelReason: 'payment_expired',
    statusTimes: { cancelled: toInstant('08:15') },
    nextCheckAt: null,
  });
});

test('an order that is found approved at its expiry is paid', async () => {
  const order = await flow.createApprovedOrder({ pickupAt: toInstant('09:00') });
  await flow.runJobsAt('08:15');
  expect((await flow.readOrder(order)).status).toBe('paid');
});

test('an order does not expire before PayPal has answered', async () => {
  const order = await flow.startPayment();
  server.paypal.injectFault({ operation: 'getOrder', kind: 'server_error' });
  await flow.runJobsAt('08:15');
  expect((await flow.readOrder(order)).status).toBe('pending_payment');
});

test('an order that PayPal no longer knows expires', async () => {
  const order = await flow.startPayment();
  await flow.runJobsAt('12:00');
  expect((await flow.readOrder(order)).cancelReason).toBe('payment_expired');
});

test('the expiry ignores a "not approved" answer that a capture has overtaken', async () => {
  const order = await flow.startPayment({ pickupAt: toInstant('09:00') });
  flow.interceptPayPalCall('getOrder', async (send) => {
    const staleAnswer = await send();
    server.paypal.approveOrder(order.id);
    flow.crashAfterPayPalCall('captureOrder');
    await expect(flow.captureOrder(order)).rejects.toThrow('Simulated crash');
    return staleAnswer;
  });
  await flow.runJobsAt('08:15');
  await flow.runJobsAt('08:16');
  expect((await flow.readOrder(order)).status).toBe('paid');
});

test('an order that is approved after it expired is never captured', async () => {
  const order = await flow.startPayment({ pickupAt: toInstant('09:00') });
  await flow.runJobsAt('08:15');
  server.paypal.approveOrder(order.id);
  await flow.deliverWebhooks();
  expect((await flow.captureOrder(order)).status).toBe('cancelled');
  expect(server.paypal.getOperations()).not.toContain('captureOrder');
});

test('an order that is cancelled while PayPal reports its approval is never captured', async () => {
  const order = await flow.createApprovedOrder();
  flow.interceptPayPalCall('getOrder', (send) => flow.cancelOrder(order).then(send));
  expect((await flow.captureOrder(order)).cancelReason).toBe('customer_cancelled');
  expect(server.paypal.getOperations()).not.toContain('captureOrder');
});

test('the customer cannot cancel a paid order', async () => {
  const order = await flow.createPaidOrder();
  expect(await flow.cancelOrder(order)).toEqual(order);
});
