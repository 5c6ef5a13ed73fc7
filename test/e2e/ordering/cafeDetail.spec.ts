import { MAX_MENU_ITEMS } from '@/lib/menu';
import { buildGeneratedMenu } from '@/test/support/generatedMenu';

import { expect, getButton, test } from './orderingSteps';

test('category chips jump through a 300-item menu and follow the scroll', async ({
  server,
  openApp,
}) => {
  await server.createCafe({}, buildGeneratedMenu(MAX_MENU_ITEMS));
  const page = await openApp(await server.createCustomer(), '/cafe/cafe-1');
  await page.getByRole('radio', { name: 'Cookies' }).click();

  await expect(getButton(page, /^cookie 0,/)).toBeInViewport();
  await expect(page.getByRole('radio', { name: 'Cookies', checked: true })).toBeInViewport();
  expect(await getButton(page, /€3\.90$/).count()).toBeLessThan(60);

  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, -300);
    expect(await page.getByRole('radio', { name: 'Rolls' }).isChecked()).toBe(true);
  }).toPass();
});
