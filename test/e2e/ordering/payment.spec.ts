import { toInstant } from '@/test/support/orderFlow';

import { getButton, getVisibleText } from '../support/locators';
import { controlPayPal } from '../support/orders';
import {
  answerPayPal,
  expect,
  expectCartIntact,
  getOrderButton,
  getPickupCode,
  openPayPal,
  test,
} from './orderingSteps';

test('acceptance 6: an approved payment shows the QR code and the short code', async ({
  server,
  checkoutPage: page,
}) => {
  await answerPayPal(await openPayPal(page), 'approve');

  await expect(page.getByRole('img', { name: 'QR code for pickup' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Step 1 of 4: Paid' })).toBeVisible();
  const [order] = await server.readCollection('orders');
  expect(order).toMatchObject({ status: 'paid', totalCents: 640 });
  await expect(getPickupCode(page)).toHaveText(order.pickupCode);
  await expect(page).toHaveURL(`/order/${order.id}`);
});

test('acceptance 7: a declined payment cancels the order and keeps the cart', async ({
  server,
  checkoutPage: page,
}) => {
  await answerPayPal(await openPayPal(page), 'decline');

  await expect(
    page.getByRole('alert').filter({ hasText: 'Your cart is still here.' }),
  ).toContainText('PayPal declined the payment');
  await expectCartIntact(page);
  await expect(getOrderButton(page)).toBeEnabled();
  expect(await server.readCollection('orders')).toMatchObject([{ status: 'cancelled' }]);
});

test('a double tap gives one order and one capture', async ({ server, checkoutPage: page }) => {
  const [payPalPage] = await Promise.all([
    page.waitForEvent('popup'),
    getOrderButton(page).dblclick(),
  ]);
  await answerPayPal(payPalPage, 'approve');
  await expect(getPickupCode(page)).toBeVisible();

  const orders = await server.readCollection('orders');
  expect(orders).toHaveLength(1);
  expect(await controlPayPal('getPayments', orders[0].id)).toMatchObject([{ capturedCents: 640 }]);
});

test('an order whose reply is lost is continued, not placed again', async ({
  server,
  checkoutPage: page,
}) => {
  await page.route('**/placeOrder', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await getOrderButton(page).click();
  await answerPayPal(await openPayPal(page, getButton(page, 'Continue to PayPal')), 'approve');

  await expect(getPickupCode(page)).toBeVisible();
  expect(await server.readCollection('orders')).toHaveLength(1);
});

test('a window dismissed after approval is paid once, even if the capture reply is lost', async ({
  server,
  checkoutPage: page,
}) => {
  await page.route('**/capturePayPalOrder', async (route) => {
    await route.fetch();
    await route.abort();
  });
  const payPalPage = await openPayPal(page);
  const [order] = await server.readCollection('orders');
  await controlPayPal('injectFault', {
    operation: 'sendWebhook',
    kind: 'dropped',
    orderId: order.id,
  });
  await controlPayPal('approveOrder', order.id);
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith('/capturePayPalOrder')),
    payPalPage.close(),
  ]);

  await expect(getPickupCode(page)).toBeVisible();
  const operations = await controlPayPal('getOperations', order.id);
  expect(operations.filter((operation) => operation === 'captureOrder')).toHaveLength(1);
});

test('a closed window can be cancelled, which returns to the cart', async ({
  server,
  checkoutPage: page,
}) => {
  await (await openPayPal(page)).close();
  await expect(getButton(page, 'Continue to PayPal')).toBeVisible();
  await getButton(page, 'Cancel').click();

  await expectCartIntact(page);
  expect(await server.readCollection('orders')).toMatchObject([
    { cancelReason: 'customer_cancelled' },
  ]);
});

test('a blocked window is offered again', async ({ checkoutPage: page }) => {
  await page.evaluate(() => {
    const openWindow = window.open;
    window.open = () => {
      window.open = openWindow;
      return null;
    };
  });
  await getOrderButton(page).click();
  await answerPayPal(await openPayPal(page, getButton(page, 'Continue to PayPal')), 'approve');
  await expect(getPickupCode(page)).toBeVisible();
});

test('a pending capture shows no code until PayPal completes it', async ({
  server,
  checkoutPage: page,
}) => {
  const payPalPage = await openPayPal(page);
  const [order] = await server.readCollection('orders');
  await controlPayPal('approveOrder', order.id, 'PENDING');
  await Promise.all([page.waitForResponse('**/capturePayPalOrder'), payPalPage.close()]);
  await expect(page.getByRole('heading', { name: 'Waiting for PayPal' })).toBeVisible();
  await expect(getPickupCode(page)).toBeHidden();

  await controlPayPal('settlePendingCapture', order.id, 'COMPLETED');
  await expect(getPickupCode(page)).toBeVisible();
});

test('an order approved too late is charged only after a new slot is accepted', async ({
  server,
  setTime,
  checkoutPage: page,
}) => {
  const payPalPage = await openPayPal(page);
  const [order] = await server.readCollection('orders');
  await setTime(toInstant('08:12'));
  await answerPayPal(payPalPage, 'approve');

  await expect(page.getByRole('heading', { name: '08:15 no longer works' })).toBeVisible();
  expect(await controlPayPal('getPayments', order.id)).toMatchObject([{ capturedCents: 0 }]);
  await getButton(page, 'Pay and pick up at 08:25').click();
  await expect(getPickupCode(page)).toBeVisible();
  await expect(getVisibleText(page, /^08:25$/)).toBeVisible();
});

test('nothing is charged if the last slot passes while paying', async ({
  server,
  setTime,
  checkoutPage: page,
}) => {
  await setTime(toInstant('17:41'));
  await page.reload();
  await expect(page.getByRole('radio', { name: '17:55, Earliest' })).toBeChecked();
  const payPalPage = await openPayPal(page);
  await setTime(toInstant('17:50'));
  await answerPayPal(payPalPage, 'approve');

  await expect(
    page.getByRole('alert').filter({ hasText: 'Your cart is still here.' }),
  ).toContainText('No pickup time was left today');
  await expectCartIntact(page);
  const [order] = await server.readCollection('orders');
  expect(await controlPayPal('getPayments', order.id)).toMatchObject([{ capturedCents: 0 }]);
});

test('a payment approved after the app died completes on the next start', async ({
  server,
  checkoutPage: page,
}) => {
  await openPayPal(page);
  await page.close();
  const [order] = await server.readCollection('orders');
  await controlPayPal('injectFault', {
    operation: 'sendWebhook',
    kind: 'dropped',
    orderId: order.id,
  });
  await controlPayPal('approveOrder', order.id);

  const restartedPage = await page.context().newPage();
  await restartedPage.goto('/');
  await expect(getPickupCode(restartedPage)).toBeVisible();
  await restartedPage.goto('/checkout');
  await expect(restartedPage.getByRole('heading', { name: 'Your cart is empty' })).toBeVisible();
});

test('a paid order leaves neither PayPal nor Checkout behind', async ({ checkoutPage: page }) => {
  const payPalPage = await openPayPal(page);
  await Promise.all([payPalPage.waitForEvent('close'), answerPayPal(payPalPage, 'approve')]);
  await expect(getPickupCode(page)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page).toHaveURL('/discover');
});
