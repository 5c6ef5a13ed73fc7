import { buildCollectedOrder } from '@/test/support/pastOrders';

import { expect, test } from '../support/fixtures';
import { getButton, getVisibleText } from '../support/locators';

test('acceptance 9: after one review, the option to rate the order is absent', async ({
  server,
  openApp,
}) => {
  await server.createCafe();
  await server.seed('orders', [buildCollectedOrder()]);
  const page = await openApp(await server.createCustomer(), '/orders');

  await getButton(page, 'Rate Röstwerk').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Your review').fill('Ready on the minute.');
  await getButton(page, 'Send review').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await test.step('in Orders', async () => {
    await expect(page.getByRole('img', { name: '4 stars' })).toBeVisible();
    await expect(getButton(page, 'Rate Röstwerk')).toHaveCount(0);
  });
  await test.step('in Order Status', async () => {
    await page.goto('/order/order-1');
    await expect(page.getByRole('img', { name: '4 out of 5 stars' })).toBeVisible();
    await expect(page.getByRole('radio')).toHaveCount(0);
  });
});

test("a review from Order Status appears on the café's page and in its list", async ({
  server,
  openApp,
}) => {
  await server.createCafe();
  await server.seed('orders', [buildCollectedOrder()]);
  const page = await openApp(await server.createCustomer(), '/order/order-1');

  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByLabel('Your review').fill('<b>Best</b> foam in town');
  await getButton(page, 'Send review').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.goto('/cafe/cafe-1');
  await expect(page.getByRole('img', { name: '5 stars: 1 review' })).toBeVisible();
  await getButton(page, 'Show all reviews').click();
  await expect(page).toHaveURL('/cafe/cafe-1/reviews');
  await expect(getVisibleText(page, '<b>Best</b> foam in town')).toBeVisible();
});
