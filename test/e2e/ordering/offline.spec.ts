import type { Page } from '@playwright/test';

import { getStack } from '@/test/emulator/environment';
import { buildOrder } from '@/test/support/builders';

import { getButton, getVisibleText } from '../support/locators';
import {
  expect,
  expectCartIntact,
  fillCart,
  getOrderButton,
  getPickupCode,
  test,
} from './orderingSteps';

/**
 * Restarts the app at `path` with every backend request on hold, and returns a function that
 * releases them. A failed request would make Firestore's web transport probe a Google host.
 */
async function restartWithoutBackend(page: Page, path: string) {
  let releaseRequests = () => {};
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(
    (url) => url.origin !== getStack().appUrl,
    (route) => released.then(() => route.continue()),
  );
  await page.goto(path);
  return releaseRequests;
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
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await restartWithoutBackend(page, '/');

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

test('an unreachable server blocks checkout, which resumes by itself', async ({
  checkoutPage: page,
}) => {
  const releaseRequests = await restartWithoutBackend(page, '/checkout');
  await expect(
    getVisibleText(page, 'Ordering needs a connection. Your cart is saved.'),
  ).toBeVisible();
  await expect(getOrderButton(page)).toBeDisabled();

  releaseRequests();
  await expect(getOrderButton(page)).toBeEnabled();
});
