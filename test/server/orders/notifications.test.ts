import { OPERATOR } from '@/test/support/orderFlow';

import { setUpOrderTests } from './support/setUpOrderTests';

jest.mock('firebase-functions/logger');

const { server, flow } = setUpOrderTests();

afterEach(() => jest.restoreAllMocks());

test('each state change sends one push that opens the order', async () => {
  const order = await flow.createReadyOrder();
  await server.call(OPERATOR, 'collectOrder', { code: order.pickupCode, markReady: false });
  await flow.deliverWebhooks();
  const titles = [
    'Order confirmed',
    'Your order is being prepared',
    'Your order is ready',
    'Order collected',
  ];
  expect(server.pushes).toMatchObject(
    titles.map((title) => ({ title, userId: 'customer-1', path: `/order/${order.id}` })),
  );
});

test("a refund's push gives the reason and the amount in the customer's language", async () => {
  await server.db.doc('users/customer-1').update({ language: 'de' });
  await flow.rejectOrder(await flow.createPaidOrder());
  expect(server.pushes[1].body).toMatch(/ausverkauft\. Du bekommst 6,40\s€ zurück\.$/);
});

test('a paid order is confirmed by one mail with its short code', async () => {
  const { pickupCode } = await flow.createCollectedOrder();
  expect(server.mails).toEqual([
    {
      to: 'mia@example.org',
      subject: `Your order at Röstwerk: pickup code ${pickupCode}`,
      text: `Hello Mia,

Your order is paid. Collect it on 8 Jan at 08:15 from:
Röstwerk, Grimmaische Straße 14, 04109 Leipzig

Pickup code: ${pickupCode}

1 × Flat White, Regular, Oat milk: €4.30
1 × Croissant: €2.10

Total including VAT: €6.40
Paid with PayPal: €6.40

Enjoy!
Vorbohne`,
    },
  ]);
});

test.each(['push', 'mail'] as const)(
  'a failing %s provider does not fail the payment',
  async (provider) => {
    const send = jest
      .spyOn(server.context[provider]!, 'send')
      .mockRejectedValue(new Error('Provider unavailable'));
    expect((await flow.createPaidOrder()).status).toBe('paid');
    expect(send).toHaveBeenCalledTimes(1);
  },
);
