import { buildOrderRequest, collectOutcomes } from '@/test/support/orderFlow';

import { expectRefusal, setUpOrderTests } from './support/setUpOrderTests';

const { server, flow } = setUpOrderTests();

const FULL_WALLET = { earnedCents: 1000, availableCents: 1000 };
const readWallet = () => server.readDocument('wallets/customer-1');

beforeEach(() => server.db.doc('wallets/customer-1').set(FULL_WALLET));

test('PayPal is charged only what the credit leaves', async () => {
  await flow.createPaidOrder({ creditCents: 500 });
  expect(flow.getPayPalBalanceCents()).toBe(140);
  expect(await readWallet()).toEqual({ earnedCents: 1000, availableCents: 500 });
});

test('credit that covers the total pays without PayPal', async () => {
  expect((await flow.placeOrder({ creditCents: 640 })).status).toBe('paid');
  expect(server.paypal.getOperations()).toEqual([]);
});

test('refuses more credit than the total', async () => {
  await expectRefusal(flow.placeOrder({ creditCents: 641 }), 'invalid_request');
});

test('two concurrent checkouts cannot overdraw the balance', async () => {
  const checkouts = [flow.placeOrder({ creditCents: 600 }), flow.placeOrder({ creditCents: 600 })];
  expect(await collectOutcomes(checkouts)).toEqual(['credit_insufficient', 'ok']);
  expect((await readWallet()).availableCents).toBe(400);
});

test('a replayed request spends the credit once', async () => {
  const request = buildOrderRequest({ creditCents: 300 });
  await flow.placeOrder(request);
  await flow.placeOrder(request);
  expect((await readWallet()).availableCents).toBe(700);
});

test('an expired order returns its credit', async () => {
  await flow.startPayment({ creditCents: 500 });
  await flow.runJobsAt('08:15');
  expect(await readWallet()).toEqual(FULL_WALLET);
});

test('an order rejected twice returns its credit once', async () => {
  const order = await flow.createPaidOrder({ creditCents: 500 });
  await flow.rejectOrder(order);
  await flow.rejectOrder(order);
  expect(await server.readCollection('users/customer-1/creditEntries')).toMatchObject([
    { kind: 'order', amountCents: -500, cafeName: 'Röstwerk' },
    { kind: 'order_return', amountCents: 500 },
  ]);
});

test('reversing the PayPal part of a collected order does not return its credit', async () => {
  const order = await flow.createCollectedOrder({ creditCents: 639 });
  server.paypal.refundInDashboard(order.id);
  await flow.deliverWebhooks();
  expect((await flow.readOrder(order)).refundedCents).toBe(1);
  expect((await readWallet()).availableCents).toBe(361);
});
