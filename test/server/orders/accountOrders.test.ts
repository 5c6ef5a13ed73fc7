import { anonymizeCustomerOrders, endCustomerOrders } from '@/functions/src/orders/accountOrders';
import { CUSTOMER } from '@/test/support/orderFlow';

import { setUpOrderTests } from './support/setUpOrderTests';

const { server, flow } = setUpOrderTests();

async function removeCustomerFromOrders() {
  await endCustomerOrders(server.context, CUSTOMER.id);
  await anonymizeCustomerOrders(server.context, CUSTOMER.id);
}

test('no order or ticket names the customer afterwards', async () => {
  await flow.rejectOrder(await flow.createPaidOrder({ note: 'For Mia' }), 'Sorry, Mia');
  await removeCustomerFromOrders();
  const documents = [
    ...(await server.readCollection('orders')),
    ...(await server.readCollection('cafes/cafe-1/tickets')),
  ];
  expect(documents).toHaveLength(2);
  expect(JSON.stringify(documents)).not.toMatch(/Mia|customer-1/);
});

test('the totals do not change', async () => {
  const readTotals = () =>
    Promise.all(
      ['cafes/cafe-1/dailyTotals', 'users/customer-1/monthlyTotals'].map(server.readCollection),
    );
  await flow.createCollectedOrder();
  const totals = await readTotals();
  await removeCustomerFromOrders();
  expect(await readTotals()).toEqual(totals);
});

test('the refund of an open order arrives even if it fails at first', async () => {
  await flow.createPaidOrder();
  server.paypal.injectFault({ operation: 'refundCapture', kind: 'server_error' });
  await removeCustomerFromOrders();
  await flow.runJobsAt('08:01');
  expect(flow.getPayPalBalanceCents()).toBe(0);
});

test('a capture with an unknown outcome is refunded, and no wallet is recreated', async () => {
  const wallet = server.db.doc('wallets/customer-1');
  await wallet.set({ availableCents: 100, earnedCents: 100 });
  const order = await flow.createApprovedOrder({ creditCents: 100 });
  flow.crashAfterPayPalCall('captureOrder');
  await expect(flow.captureOrder(order)).rejects.toThrow('Simulated crash');
  await removeCustomerFromOrders();
  await wallet.delete();
  await flow.runJobsAt('08:01');
  expect(server.paypal.getPayments()).toMatchObject([{ capturedCents: 540, refundedCents: 540 }]);
  expect((await wallet.get()).exists).toBe(false);
});
