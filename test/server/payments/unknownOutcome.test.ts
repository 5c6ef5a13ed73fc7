import { toInstant } from '@/test/support/orderFlow';

import { expectRefusal, setUpOrderTests } from '../orders/support/setUpOrderTests';

jest.mock('firebase-functions/logger');

const { server, flow } = setUpOrderTests();

/** PayPal captures, its reply is lost, and it stays unreachable until the faults are cleared. */
async function createUnknownCapture(pickupAt = toInstant('09:00')) {
  const order = await flow.createApprovedOrder({ pickupAt });
  flow.interceptPayPalCall('captureOrder', (send) => {
    server.paypal.injectFault({ operation: 'captureOrder', kind: 'lost_reply' });
    server.paypal.injectFault({ operation: 'getOrder', kind: 'server_error', count: Infinity });
    return send();
  });
  return flow.captureOrder(order);
}

test.each(['lost_reply', 'server_error_after_commit'] as const)(
  'after %s the re-check shows paid, with no second capture request',
  async (kind) => {
    server.paypal.injectFault({ operation: 'captureOrder', kind });
    expect((await flow.createPaidOrder()).status).toBe('paid');
    expect(server.paypal.getOperations()).toEqual([
      'createOrder',
      'getOrder',
      'captureOrder',
      'getOrder',
    ]);
  },
);

test('a capture request that never reached PayPal is repeated by the job', async () => {
  server.paypal.injectFault({ operation: 'captureOrder', kind: 'server_error' });
  const order = await flow.captureOrder(await flow.createApprovedOrder());
  expect(order.paymentState).toBe('capture_unknown');
  await flow.runJobsAt('08:01');
  expect((await flow.readOrder(order)).status).toBe('paid');
});

test("a crash between PayPal's answer and our write does not lose the payment", async () => {
  const order = await flow.createApprovedOrder();
  flow.crashAfterPayPalCall('captureOrder');
  await expect(flow.captureOrder(order)).rejects.toThrow('Simulated crash');
  await flow.runJobsAt('08:01');
  expect((await flow.readOrder(order)).status).toBe('paid');
});

describe('while the outcome is unknown', () => {
  test('the order does not expire', async () => {
    const order = await createUnknownCapture();
    await flow.runJobsAt('08:20');
    expect(await flow.readOrder(order)).toMatchObject({
      status: 'pending_payment',
      paymentState: 'capture_unknown',
    });
  });

  test('the customer cannot cancel', async () => {
    await expectRefusal(flow.cancelOrder(await createUnknownCapture()), 'payment_in_progress');
  });
});

describe('when PayPal answers again', () => {
  test('cancelling returns the order as paid', async () => {
    const order = await createUnknownCapture();
    server.paypal.clearFaults();
    expect((await flow.cancelOrder(order)).status).toBe('paid');
  });

  test('a capture that is confirmed after the pickup time is refunded', async () => {
    const order = await createUnknownCapture();
    server.paypal.clearFaults();
    await flow.runJobsAt('09:06');
    expect((await flow.readOrder(order)).refund).toMatchObject({
      reason: 'late_capture',
      state: 'completed',
    });
    expect(flow.getPayPalBalanceCents()).toBe(0);
  });
});

describe('a capture request that is delayed until after the expiry', () => {
  test('is refunded', async () => {
    const order = await flow.createApprovedOrder();
    flow.interceptPayPalCall('captureOrder', (send) => flow.runJobsAt('08:15').then(send));
    expect((await flow.captureOrder(order)).status).toBe('cancelled');
    expect(server.paypal.getPayments()).toMatchObject([{ capturedCents: 640, refundedCents: 640 }]);
  });

  test('is refunded even if the server crashes and no webhook arrives', async () => {
    const order = await flow.createApprovedOrder({ pickupAt: toInstant('08:20') });
    server.setTime(toInstant('08:12'));
    flow.interceptPayPalCall('captureOrder', async (send) => {
      await flow.runJobsAt('08:15');
      await send();
      throw new Error('Simulated crash');
    });
    await expect(flow.captureOrder(order)).rejects.toThrow('Simulated crash');
    await flow.runJobsAt('08:27');
    expect(server.paypal.getPayments()).toMatchObject([{ capturedCents: 640, refundedCents: 640 }]);
  });
});

test('a declined order needs no check once its capture request can no longer take effect', async () => {
  const order = await flow.captureOrder(await flow.createApprovedOrder({}, 'INSTRUMENT_DECLINED'));
  expect(order.nextCheckAt).toBe(toInstant('08:15'));
  await flow.runJobsAt('08:15');
  expect((await flow.readOrder(order)).nextCheckAt).toBeNull();
});
