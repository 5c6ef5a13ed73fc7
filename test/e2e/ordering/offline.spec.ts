import type { Page } from '@playwright/test';

import { getStack } from '@/test/emulator/environment';
import { buildOrder } from '@/test/support/builders';

import {
  expect,
  expectCartIntact,
  fillCart,
  getButton,
  getOrderButton,
  getPickupCode,
  getVisibleText,
  test,
} from './orderingSteps';

/** A phone has the app installed, so only the backend becomes unreachable. */
async function restartWithoutBackend(page: Page) {
  await page.route(
    (url) => url.origin !== getStack().appUrl,
    (route) => route.abort('internetdisconnected'),
  );
  await page.goto('/');
}

test('a restart without a network keeps the pickup code, the cafés, the menu and the cart', async ({
  server,
  openApp,
}) => {
  await server.createCafe();
  await server.seed('orders', [buildOrder({ status: 'ready' })]);
  const page = await openApp(await server.createCustomer());
  await expect(getButton(page, /^Ready at Röstwerk/)).toBeVisible();
  await getButton(page, /^Röstwerk,/).click();
  await fillCart(page);
  await restartWithoutBackend(page);

  await getButton(page, /^Ready at Röstwerk/).click();
  await expect(getPickupCode(page)).toHaveText('0472');
  await expect(page.getByRole('img', { name: 'QR code for pickup' })).toBeVisible();
  await expect(getVisibleText(page, 'You are offline')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, /^Röstwerk,/).click();
  await expect(getButton(page, 'Flat White, €3.90')).toBeVisible();
  await getButton(page, /^View cart · 2 items/).click();
  await expectCartIntact(page);
  await expect(getOrderButton(page)).toBeDisabled();
});

test('checkout is blocked while offline and resumes by itself', async ({ checkoutPage: page }) => {
  await page.context().setOffline(true);
  await expect(
    getVisibleText(page, 'Ordering needs a connection. Your cart is saved.'),
  ).toBeVisible();
  await expect(getOrderButton(page)).toBeDisabled();

  await page.context().setOffline(false);
  await expect(getOrderButton(page)).toBeEnabled();
});
