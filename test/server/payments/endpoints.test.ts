import { randomUUID } from 'node:crypto';

import { handlePayPalReturn } from '@/functions/src/payments/returnPage';
import { handlePayPalWebhook } from '@/functions/src/payments/webhook';
import type { WebhookDelivery } from '@/functions/src/paypal/gateway';
import { CUSTOMER } from '@/test/support/orderFlow';

import { ADMIN, setUpOrderTests } from '../orders/support/setUpOrderTests';

jest.mock('firebase-functions/logger');

const { server, flow } = setUpOrderTests();

describe('the return page', () => {
  test('completes an approved payment', async () => {
    const order = await flow.createApprovedOrder();
    await handlePayPalReturn(server.context, { token: order.paypalOrderId });
    expect((await flow.readOrder(order)).status).toBe('paid');
  });

  test('does not take its token as proof of approval', async () => {
    const order = await flow.startPayment();
    await handlePayPalReturn(server.context, { token: order.paypalOrderId });
    expect(await flow.readOrder(order)).toEqual(order);
  });

  test.each([
    ['web', 'https://vorbohne.example/payment-return'],
    ['native', 'vorbohne://payment-return'],
    ['https://other.example', 'vorbohne://payment-return'],
  ])('redirects platform=%s to %s', async (platform, expected) => {
    expect(await handlePayPalReturn(server.context, { platform, token: ['a', 'b'] })).toBe(
      expected,
    );
  });

  test('redirects even if reconciling fails', async () => {
    const { paypalOrderId: token } = await flow.createApprovedOrder();
    flow.crashAfterPayPalCall('getOrder');
    expect(await handlePayPalReturn(server.context, { token })).toBe('vorbohne://payment-return');
  });
});

describe('the webhook', () => {
  async function createApprovalEvent() {
    const order = await flow.createApprovedOrder();
    return { order, delivery: server.paypal.takeWebhooks()[0] };
  }

  test('completes an approved payment', async () => {
    const { order, delivery } = await createApprovalEvent();
    expect(await handlePayPalWebhook(server.context, delivery)).toBe(200);
    expect((await flow.readOrder(order)).status).toBe('paid');
  });

  test.each<[string, (delivery: WebhookDelivery) => Partial<WebhookDelivery>]>([
    ['no signature', () => ({ headers: {} })],
    [
      'a wrong signature',
      ({ headers }) => ({ headers: { ...headers, 'paypal-transmission-sig': 'forged' } }),
    ],
    ['a changed body', ({ body }) => ({ body: body.replace('6.40', '0.01') })],
    ['fields appended to its body', ({ body }) => ({ body: `${body},"webhook_id":"other"` })],
  ])('refuses an event with %s', async (_, forge) => {
    const { order, delivery } = await createApprovalEvent();
    expect(await handlePayPalWebhook(server.context, { ...delivery, ...forge(delivery) })).toBe(
      400,
    );
    expect(await flow.readOrder(order)).toEqual(order);
  });

  test("updates a payout's status", async () => {
    await server.db.doc('wallets/customer-1').set({ earnedCents: 1000, availableCents: 1000 });
    const request = {
      requestId: randomUUID(),
      amountCents: 1000,
      receiverEmail: 'mia@example.org',
    };
    const { payout } = await server.call(CUSTOMER, 'requestPayout', request);
    await server.call(ADMIN, 'decidePayout', { payoutId: payout.id, status: 'approved' });
    server.paypal.setPayoutStatus(payout.id, 'SUCCESS');
    await flow.deliverWebhooks();
    expect((await server.readDocument(`payouts/${payout.id}`)).status).toBe('paid');
  });

  test('refuses an oversized body', async () => {
    const delivery = { headers: {}, body: 'x'.repeat(200_000) };
    expect(await handlePayPalWebhook(server.context, delivery)).toBe(413);
  });

  test.each(['verifyWebhook', 'getOrder'] as const)(
    'asks for another delivery if %s fails',
    async (operation) => {
      const { delivery } = await createApprovalEvent();
      server.paypal.injectFault({ operation, kind: 'server_error' });
      expect(await handlePayPalWebhook(server.context, delivery)).toBe(503);
    },
  );

  test('changes nothing when events arrive late and in reverse order', async () => {
    const order = await flow.createCollectedOrder();
    for (const delivery of server.paypal.takeWebhooks().reverse()) {
      expect(await handlePayPalWebhook(server.context, delivery)).toBe(200);
    }
    expect(await flow.readOrder(order)).toEqual(order);
  });
});
