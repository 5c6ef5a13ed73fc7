import { buildPromotion } from '@/test/support/builders';
import { toInstant } from '@/test/support/orderFlow';

import { getButton, getVisibleText } from '../support/locators';
import { controlPayPal } from '../support/orders';
import {
  answerPayPal,
  expect,
  expectCartIntact,
  fillCart,
  getOrderButton,
  getPickupCode,
  openPayPal,
  test,
} from './orderingSteps';

test('acceptance 4: at 17:58 a café that closes at 18:00 offers no pickup', async ({
  server,
  openApp,
  setTime,
}) => {
  await setTime(toInstant('17:58'));
  await server.createCafe();
  const page = await openApp(await server.createCustomer(), '/cafe/cafe-1');
  await fillCart(page);

  await expect(getOrderButton(page)).toBeDisabled();
  await expect(getVisibleText(page, 'Closed today.')).toBeVisible();
  await expect(getVisibleText(page, 'Opens again tomorrow at 07:00.')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await expectCartIntact(page);
});

test('acceptance 5: Enter applies a 10% code to €6.40 and places no order', async ({
  server,
  checkoutPage: page,
}) => {
  await server.seed('promotions', [buildPromotion()]);
  await page.getByLabel('Promo code').fill(' morgen 10');
  await page.keyboard.press('Enter');

  await expect(getVisibleText(page, /^Total€5\.76$/)).toBeVisible();
  expect(await server.readCollection('orders')).toEqual([]);
});

test('€5 off €4.30 is paid without PayPal', async ({ server, checkoutPage: page }) => {
  await server.seed('promotions', [buildPromotion({ code: 'FIVE', kind: 'fixed', value: 500 })]);
  await getButton(page, 'Fewer: Croissant').click();
  await page.getByLabel('Promo code').fill('five');
  await getButton(page, 'Apply').click();
  await expect(getVisibleText(page, 'Nothing is left to pay')).toBeVisible();
  await getOrderButton(page).click();

  await expect(getPickupCode(page)).toBeVisible();
  const [order] = await server.readCollection('orders');
  expect(await controlPayPal('getOperations', order.id)).toEqual([]);
});

test('a promotion that ends during checkout is refused with the new total', async ({
  server,
  openApp,
}) => {
  await server.createCafe();
  await server.seed('promotions', [buildPromotion({ code: null })]);
  const page = await openApp(await server.createCustomer(), '/cafe/cafe-1');
  await fillCart(page);
  await expect(getVisibleText(page, 'You save €0.64')).toBeVisible();
  await page.route('**/placeOrder', async (route) => {
    await server.db.doc('promotions/promotion-1').update({ active: false });
    await route.continue();
  });
  await getOrderButton(page).click();

  await expect(page.getByRole('alert')).toContainText('The total is now €6.40.');
  await expect(getVisibleText(page, /^Total€6\.40$/)).toBeVisible();
  await expectCartIntact(page);
});

test('a milk that sells out has to be replaced by the customer', async ({
  server,
  checkoutPage: page,
}) => {
  const itemPath = 'cafes/cafe-1/menuItems/flat-white';
  const item = await server.readDocument(itemPath);
  item.optionGroups[1].options[1].available = false;
  await server.db.doc(itemPath).set(item);

  await expect(page.getByRole('alert')).toContainText('Oat milk is sold out for Flat White.');
  await expect(getOrderButton(page)).toBeDisabled();
  await getButton(page, 'Edit').click();
  await expect(getButton(page, /^Save/)).toBeDisabled();
  await page.getByRole('radio', { name: /^Soy milk/ }).click();
  await getButton(page, 'Save, €4.30').click();
  await expect(getOrderButton(page)).toBeEnabled();
});

test('the order carries the chosen hour, the note and the credit', async ({ server, openApp }) => {
  await server.createCafe();
  const customer = await server.createCustomer();
  await server.db.doc(`wallets/${customer.id}`).set({ earnedCents: 200, availableCents: 200 });
  const page = await openApp(customer, '/cafe/cafe-1');
  await fillCart(page);
  await getButton(page, 'Other time').click();
  await page.getByRole('radio', { name: '14:00', exact: true }).click();
  await page.getByRole('radio', { name: /^14:35,/ }).click();
  await page.getByLabel('Note for the café').fill('Extra hot, please');
  await page.getByRole('switch', { name: 'Use my credit' }).click();
  await answerPayPal(await openPayPal(page), 'approve');

  await expect(getPickupCode(page)).toBeVisible();
  const [order] = await server.readCollection('orders');
  expect(order).toMatchObject({
    pickupAt: toInstant('14:35'),
    note: 'Extra hot, please',
    creditCents: 200,
  });
  expect(await controlPayPal('getPayments', order.id)).toMatchObject([{ capturedCents: 440 }]);
});
