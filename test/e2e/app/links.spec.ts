import { collectionPaths } from '@/lib/collectionPaths';
import { buildOrder } from '@/test/support/builders';

import { signIn } from '../accounts/authSteps';
import { expect, test } from '../support/fixtures';

test('a café link opens after the sign-in', async ({ server, openApp }) => {
  await server.createCafe();
  const customer = await server.createCustomer();
  const page = await openApp(null, '/cafe/cafe-1');

  await signIn(page, customer);

  await expect(page.getByRole('button', { name: /^Flat White,/ })).toBeVisible();
});

test('an order link opens after the sign-in', async ({ server, openApp }) => {
  const customer = await server.createCustomer();
  await server.seed(collectionPaths.orders, [buildOrder()]);
  const page = await openApp(null, '/order/order-1');

  await signIn(page, customer);

  await expect(page.getByRole('heading', { name: 'Your order' })).toBeVisible();
});

test('the back button of a linked screen leads to Discover', async ({ server, openApp }) => {
  await server.createCafe();
  const page = await openApp(await server.createCustomer(), '/cafe/cafe-1');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Discover', selected: true })).toBeVisible();
});

test("the browser's Back retraces screens and tabs", async ({ server, openApp }) => {
  const page = await openApp(await server.createCustomer());
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Terms' }).click();
  await expect(page).toHaveURL('/legal/terms');

  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Profile', selected: true })).toBeVisible();
  await page.goBack();

  await expect(page.getByRole('tab', { name: 'Discover', selected: true })).toBeVisible();
});

for (const path of ['/board', '/admin/payouts', '/no-such-screen']) {
  test(`a customer's link to ${path} opens Discover`, async ({ server, openApp }) => {
    const page = await openApp(await server.createCustomer(), path);

    await expect(page.getByRole('tab', { name: 'Discover', selected: true })).toBeVisible();
  });
}

test('Escape closes a sheet and returns the focus to its opener', async ({ server, openApp }) => {
  await server.createCafe();
  const page = await openApp(await server.createCustomer(), '/cafe/cafe-1');
  const item = page.getByRole('button', { name: /^Flat White,/ });
  await item.press('Enter');
  await expect(page.getByRole('dialog', { name: 'Flat White' })).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(item).toBeFocused();
});
