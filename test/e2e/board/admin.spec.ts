import { getPayPalStandInUrl } from '@/dev/functions/paypalSettings';
import { callPayPalControl } from '@/dev/standIns/paypal/remoteControls';
import { OPERATOR } from '@/test/support/orderFlow';
import type { TestUser } from '@/test/support/seeder';

import { expect, test } from '../support/fixtures';
import { createCollectedOrder, createPaidOrder } from '../support/orders';
import { pressButton } from '../support/locators';
import { getRefundedCents } from './boardSteps';

const FEBRUARY_THIRD = Date.parse('2027-02-03T10:00:00+01:00');

let admin: TestUser;

test.beforeEach(async ({ server }) => {
  await Promise.all([server.createCafe(), server.createCustomer()]);
  admin = await server.createAdmin();
});

test('a café is found by the start of its name, a later word or its postcode', async ({
  server,
  openApp,
}) => {
  await server.createCafe({ name: 'Café Müller', postcode: '04103' });
  const page = await openApp(admin, '/admin/cafes');
  const results = page.getByRole('button', { name: /Leipzig/ });
  await expect(results).toHaveCount(2);
  for (const [text, name] of [
    ['MUELLER', 'Café Müller'],
    [' röst', 'Röstwerk'],
    ['04103', 'Café Müller'],
  ]) {
    await page.getByLabel('Search cafés').fill(text);
    await expect(results).toHaveText([new RegExp(name)]);
  }
});

test('suspending a café refunds its open orders and names the admin', async ({
  server,
  openApp,
}) => {
  const order = await createPaidOrder(server);
  const page = await openApp(admin, '/admin/cafe/cafe-1');
  await pressButton(page, 'Suspend café');
  await page.getByRole('dialog').getByRole('button', { name: 'Suspend café' }).click();
  await expect(page.getByText(/^Alex · 8 Jan 2027/)).toBeVisible();
  await expect.poll(() => getRefundedCents(order)).toBe(640);
});

test('a refund after a month was settled appears on the next statement', async ({
  server,
  openApp,
  setTime,
}) => {
  const order = await createCollectedOrder(server);
  await setTime(FEBRUARY_THIRD);
  const page = await openApp(admin, '/admin/cafe/cafe-1');
  await pressButton(page, 'January 2027, €6.40');
  await pressButton(page, 'Mark as settled');
  await page.getByRole('dialog').getByRole('button', { name: 'Mark as settled' }).click();
  const payout = page.getByRole('group', { name: 'Payout' });
  await expect(payout).toHaveText(/Paid out€6\.40Settled/);

  await server.call(admin, 'refundOrder', { orderId: order.id, message: '' });
  await pressButton(page, 'Next month');

  await expect(page.getByText('Correction for January 2027')).toBeVisible();
  await expect(payout).toContainText('−€6.40');
});

test('a collected order is found by its PayPal transaction and refunded', async ({
  server,
  openApp,
}) => {
  const order = await createCollectedOrder(server);
  const page = await openApp(admin, '/admin/refunds');
  await page.getByLabel('Find an order').fill(order.paymentRef ?? '');
  await page.getByRole('button', { name: /^Mia · Röstwerk/ }).click();
  await pressButton(page, 'Refund order');
  await pressButton(page, 'Refund');
  await expect.poll(() => getRefundedCents(order)).toBe(640);
  await expect(page.getByText(/^Alex · 8 Jan 2027/)).toBeVisible();
});

test('a failing refund shows its error and can be retried', async ({ server, openApp }) => {
  const order = await createPaidOrder(server);
  const orderId = order.id;
  await callPayPalControl(getPayPalStandInUrl(), 'injectFault', {
    operation: 'refundCapture',
    kind: 'insufficient_funds',
    count: 100,
    orderId,
  });
  await server.call(OPERATOR, 'rejectOrder', { orderId, reason: 'sold_out', message: '' });
  const page = await openApp(admin, '/admin/refunds');
  await page.getByText('REFUND_FAILED_INSUFFICIENT_FUNDS').click();

  await callPayPalControl(getPayPalStandInUrl(), 'clearFaults', orderId);
  await pressButton(page, 'Retry refund now');

  await expect(page.getByText('No refund is outstanding')).toBeVisible();
  expect(await getRefundedCents(order)).toBe(640);
});
