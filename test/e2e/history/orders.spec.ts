import { readFile } from 'node:fs/promises';

import type { Locator } from '@playwright/test';

import { writeOrders } from '@/dev/demo/writeOrders';
import { DAY_MS } from '@/lib/berlinTime';
import { getStack } from '@/test/emulator/environment';
import { buildCafe, buildOrder } from '@/test/support/builders';
import { buildCollectedOrder, buildOrderSeries } from '@/test/support/pastOrders';

import { openPayPal } from '../ordering/orderingSteps';
import { expect, test } from '../support/fixtures';
import { getButton, getVisibleText } from '../support/locators';

async function downloadFile(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  };
}

test('the usual order takes two taps from opening the app to PayPal', async ({
  server,
  openApp,
}) => {
  await server.createCafe();
  await writeOrders(server.db, buildOrderSeries(2, DAY_MS));
  const page = await openApp(await server.createCustomer());

  await getButton(page, 'Order your usual').click();
  const payPalPage = await openPayPal(page);

  await expect(payPalPage.locator('button[value=approve]')).toBeVisible();
  const newOrder = (await server.readCollection('orders')).find((order) => order.isActive);
  expect(newOrder).toMatchObject({
    lines: buildOrder().lines,
    pickupAt: Date.parse('2027-01-08T08:15:00+01:00'),
  });
});

test('an active order moves into the list as soon as it ends', async ({ server, openApp }) => {
  await server.createCafe();
  await server.seed('orders', [buildOrder({ status: 'ready' })]);
  const page = await openApp(await server.createCustomer(), '/orders');
  await expect(getButton(page, /^Ready at Röstwerk/)).toBeVisible();
  await expect(getVisibleText(page, 'No past orders yet')).toBeVisible();

  await writeOrders(server.db, [buildOrder({ status: 'collected', revision: 2 })]);

  await expect(getButton(page, 'Rate Röstwerk')).toBeVisible();
  await expect(getButton(page, /^Ready at Röstwerk/)).toHaveCount(0);
});

test('scrolling reaches the oldest order and the sum of its month', async ({ server, openApp }) => {
  const oldestOrder = buildCollectedOrder({
    pickupAt: Date.parse('2024-03-05'),
    refundedCents: 100,
  });
  await writeOrders(server.db, [...buildOrderSeries(35, DAY_MS), oldestOrder]);
  const page = await openApp(await server.createCustomer(), '/orders');
  await getButton(page, /^Röstwerk, Yesterday/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await page.getByRole('heading', { name: 'March 2024' }).isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
  await expect(getVisibleText(page, '1 collected · €5.40')).toBeVisible();
});

test('the latest orders, their receipts and Spending open without the backend', async ({
  server,
  openApp,
}) => {
  await writeOrders(server.db, [buildCollectedOrder()]);
  const page = await openApp(await server.createCustomer(), '/orders');
  await expect(getVisibleText(page, '1 collected · €6.40')).toBeVisible();

  await page.route(
    (url) => url.origin !== getStack().appUrl,
    (route) => route.abort(),
  );
  await page.goto('/spending');

  await expect(page.getByRole('group', { name: 'This month' })).toContainText('€6.40');
  await page.getByRole('tab', { name: 'Orders' }).click();
  await getButton(page, /^Röstwerk, Yesterday/).click();
  await getButton(page, /^Receipt/).click();
  await expect(getVisibleText(page, 'VAT rate')).toBeVisible();
});

test('the CSV download holds every order, and a café named =1+1 stays text', async ({
  server,
  openApp,
}) => {
  const oldestOrder = buildCollectedOrder(
    { pickupAt: Date.parse('2026-03-05') },
    buildCafe({ name: '=1+1' }),
  );
  await writeOrders(server.db, [...buildOrderSeries(20, DAY_MS), oldestOrder]);
  const page = await openApp(await server.createCustomer(), '/orders');

  const { name, content } = await downloadFile(getButton(page, 'Export all orders as CSV'));

  const [header, ...rows] = content.split('\r\n');
  expect(name).toBe('vorbohne-orders-2027-01-08.csv');
  expect(header).toMatch(/^\ufeffDate;Pickup time;/);
  expect(rows).toHaveLength(21);
  expect(rows.at(-1)).toContain(`05.03.2026;01:00;order-1;"'=1+1";`);
});

test('a receipt can be saved after its café is deleted', async ({ server, openApp }) => {
  await server.seed('orders', [buildCollectedOrder()]);
  const page = await openApp(await server.createCustomer(), '/order/order-1/receipt');

  const { content } = await downloadFile(getButton(page, 'Share or save'));

  expect(content).toContain('Grimmaische Straße 14, 04109 Leipzig');
});
