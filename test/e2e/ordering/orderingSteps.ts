import type { Page } from '@playwright/test';

import { expect, test as appTest } from '../support/fixtures';
import { getButton } from '../support/locators';

export function getOrderButton(page: Page) {
  return getButton(page, 'Order with obligation to pay');
}

export function getPickupCode(page: Page) {
  return page.getByRole('img', { name: /^Pickup code \d \d \d \d$/ });
}

/** Adds an oat Flat White and a Croissant (€6.40) on Café Detail, and opens Checkout. */
export async function fillCart(page: Page) {
  await getButton(page, /^Flat White,/).click();
  await page.getByRole('radio', { name: /^Oat milk/ }).click();
  await getButton(page, 'Add, €4.30').click();
  await getButton(page, /^Croissant,/).click();
  await getButton(page, 'Add, €2.10').click();
  await getButton(page, 'View cart · 2 items, €6.40').click();
}

export async function expectCartIntact(page: Page) {
  await expect(getButton(page, /^Edit Flat White, Regular, Oat milk/)).toBeVisible();
  await expect(getButton(page, /^Edit Croissant/)).toBeVisible();
}

/** Presses `button` and returns PayPal's window. */
export async function openPayPal(page: Page, button = getOrderButton(page)) {
  const [payPalPage] = await Promise.all([page.waitForEvent('popup'), button.click()]);
  return payPalPage;
}

export async function answerPayPal(payPalPage: Page, action: 'approve' | 'decline' | 'cancel') {
  await payPalPage.locator(`button[value=${action}]`).click({ noWaitAfter: true });
}

export const test = appTest.extend<{ checkoutPage: Page }>({
  /** Checkout of `customer-1` at `cafe-1`, with the cart of `fillCart`. */
  checkoutPage: async ({ server, openApp }, provide) => {
    await server.createCafe();
    const page = await openApp(await server.createCustomer(), '/cafe/cafe-1');
    await fillCart(page);
    await expect(getOrderButton(page)).toBeEnabled();
    await provide(page);
  },
});

export { expect };
