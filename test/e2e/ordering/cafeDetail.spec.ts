import type { Page } from '@playwright/test';

import { MAX_MENU_ITEMS } from '@/lib/menu';
import { buildGeneratedMenu } from '@/test/support/generatedMenu';

import { getButton } from '../support/locators';
import { expect, test } from './orderingSteps';

test.describe('a 300-item menu after a jump to Cookies', () => {
  let page: Page;

  test.beforeEach(async ({ server, openApp }) => {
    await server.createCafe({}, buildGeneratedMenu(MAX_MENU_ITEMS));
    page = await openApp(await server.createCustomer(), '/cafe/cafe-1');
    await page.getByRole('radio', { name: 'Cookies' }).click();
    await expect(getButton(page, /^cookie 0,/)).toBeInViewport();
  });

  test('keeps the chips pinned and following the scroll', async () => {
    await expect(page.getByRole('radio', { name: 'Cookies', checked: true })).toBeInViewport();
    await page.mouse.move(200, 500);
    await expect(async () => {
      await page.mouse.wheel(0, -300);
      expect(await page.getByRole('radio', { name: 'Rolls' }).isChecked()).toBe(true);
    }).toPass();
  });

  test('is still in position and virtualized after a visit to Checkout', async () => {
    await getButton(page, /^cookie 0,/).click();
    await getButton(page, /^Add,/).click();
    await getButton(page, /^View cart/).click();
    await getButton(page, 'Add items').click();

    await expect(getButton(page, /^cookie 0,/)).toBeInViewport();
    expect(await getButton(page, /€3\.90$/).count()).toBeLessThan(60);
  });
});
