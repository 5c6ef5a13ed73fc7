import { createRange } from '@/lib/arrays';
import { MAX_MENU_ITEMS } from '@/lib/menu';
import { buildMenuItem } from '@/test/support/builders';
import { categorySchema } from '@/types/menu';

import { expect, getButton, test } from './orderingSteps';

/** 60 items in each category, named "coffee 0" to "cake 59". */
function buildLargestMenu() {
  const template = buildMenuItem();
  return categorySchema.options.flatMap((category) =>
    createRange(MAX_MENU_ITEMS / categorySchema.options.length).map((sortIndex) => ({
      ...template,
      id: `${category}-${sortIndex}`,
      name: `${category} ${sortIndex}`,
      category,
      sortIndex,
    })),
  );
}

test('category chips jump through a 300-item menu and follow the scroll', async ({
  server,
  openApp,
}) => {
  await server.createCafe({}, buildLargestMenu());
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
