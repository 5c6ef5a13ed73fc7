import { writeOrders } from '@/dev/demo/writeOrders';
import { VIEWPORTS } from '@/test/support/appPage';
import { buildCafe, buildOrder, buildOrderLines, buildPromotion } from '@/test/support/builders';
import { buildCollectedOrder } from '@/test/support/pastOrders';

import { expect, test } from '../support/fixtures';
import { getButton, getVisibleText } from '../support/locators';
import { createCollectedOrder } from '../support/orders';

const DISCOUNTED = { promoCode: 'MORGEN10', expectedTotalCents: 576 };

test('acceptance 10: Spending shows the sum and savings of three collected orders', async ({
  server,
  openApp,
}) => {
  const customer = await server.createCustomer();
  await server.createCafe();
  await server.seed('promotions', [buildPromotion()]);
  await createCollectedOrder(server, DISCOUNTED);
  await createCollectedOrder(server, DISCOUNTED);
  await createCollectedOrder(server);
  await writeOrders(server.db, [
    buildOrder({ id: 'refunded', status: 'refunded' }),
    buildCollectedOrder({ id: 'last-month', pickupAt: Date.parse('2026-12-31T23:55:00+01:00') }),
  ]);

  const page = await openApp(customer, '/spending');

  const thisMonth = page.getByRole('group', { name: 'This month' });
  await expect(thisMonth).toContainText('€17.92');
  await expect(thisMonth).toContainText('3 orders');
  await expect(thisMonth).toContainText('€1.28 saved');
});

test('Spending, history, the receipt, Order Status and the board all show 640 − 64 as €5.76', async ({
  server,
  openApp,
}) => {
  const customer = await server.createCustomer();
  const { operator } = await server.createCafe();
  await server.seed('promotions', [buildPromotion()]);
  const { id: orderId } = await createCollectedOrder(server, DISCOUNTED);
  const page = await openApp(customer, '/spending');
  const getAmountRow = (label: RegExp) => getVisibleText(page, label).locator('..');

  await getButton(page, 'Röstwerk, €5.76, 1 order').click();
  await expect(getVisibleText(page, '1 collected · €5.76')).toBeVisible();
  await getButton(page, /^Röstwerk, Today, 08:30, €5\.76/).click();
  await getButton(page, /^Receipt/).click();
  await expect(getAmountRow(/^Total$/)).toContainText('€5.76');

  await page.goto(`/order/${orderId}`);
  await expect(getAmountRow(/^Paid with PayPal$/)).toContainText('€5.76');

  const boardPage = await openApp(operator, '/board', { viewport: VIEWPORTS.tablet });
  await expect(boardPage.getByRole('group', { name: /Mia/ })).toContainText('€5.76');
});

test("a month's column leads to the orders of a café in that month", async ({
  server,
  openApp,
}) => {
  const [, croissant] = buildOrderLines();
  const pickupAt = Date.parse('2026-11-10T09:00:00+01:00');
  await writeOrders(server.db, [
    buildCollectedOrder({ id: 'january' }),
    buildCollectedOrder({ id: 'november', pickupAt, lines: [croissant] }),
    buildCollectedOrder(
      { id: 'other-cafe', pickupAt },
      buildCafe({ id: 'cafe-2', name: 'Zimtzeit' }),
    ),
  ]);
  const page = await openApp(await server.createCustomer(), '/spending');

  await page.getByRole('radio', { name: 'November 2026: €8.50' }).click();
  await getButton(page, 'Röstwerk, €2.10, 1 order').click();

  await expect(getButton(page, /^Röstwerk, Tue,? 10 Nov, 09:00, €2\.10/)).toBeVisible();
  await expect(getButton(page, /^Reorder/)).toHaveCount(1);
});
