import type { Locator } from '@playwright/test';

import { VIEWPORTS } from '@/test/support/appPage';

import { getButton } from '../support/locators';
import {
  answerPayPal,
  expect,
  fillCart,
  getOrderButton,
  getPickupCode,
  openPayPal,
  test,
} from './orderingSteps';

const MAX_TAB_PRESSES = 40;

async function activateByKeyboard(control: Locator) {
  const { keyboard } = control.page();
  await expect(control).toBeEnabled();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await keyboard.press('Enter');
}

test('a new customer orders and pays, and the café hands the order over by its code', async ({
  server,
  openApp,
}) => {
  const { operator } = await server.createCafe();
  const page = await openApp(null, '/sign-up');
  await page.getByLabel('Name').fill('Mia');
  await page.getByLabel('E-mail').fill('mia@example.org');
  await page.getByLabel('Password', { exact: true }).fill('correct horse');
  await getButton(page, 'Create account').click();
  await getButton(page, /^Röstwerk,/).click();
  await fillCart(page);
  await answerPayPal(await openPayPal(page), 'approve');
  const pickupCode = await getPickupCode(page).textContent();

  const board = await openApp(operator, '/board', { viewport: VIEWPORTS.tablet });
  await expect(board.getByRole('group', { name: 'Mia, 08:15' })).toContainText('Oat milk');
  await getButton(board, 'Start: Mia, 08:15').click();
  await expect(page.getByRole('heading', { name: 'Being prepared' })).toBeVisible();
  await getButton(board, 'Ready: Mia, 08:15').click();
  await expect(page.getByRole('heading', { name: 'Ready for you' })).toBeVisible();
  await getButton(board, 'Hand over: Mia, 08:15').click();
  await board.getByLabel('4-digit pickup code').fill(pickupCode ?? '');

  await expect(board.getByText('Code matches. Hand it over!')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Step 4 of 4: Collected' })).toBeVisible();
  await expect(getPickupCode(page)).toBeHidden();
});

test('an order can be placed by keyboard alone', async ({ server, openApp }) => {
  await server.createCafe();
  const page = await openApp(await server.createCustomer());
  await activateByKeyboard(getButton(page, /^Röstwerk,/));
  await activateByKeyboard(getButton(page, /^Flat White,/));
  await activateByKeyboard(page.getByRole('radio', { name: /^Oat milk/ }));
  await activateByKeyboard(getButton(page, 'Add, €4.30'));
  await activateByKeyboard(getButton(page, /^View cart/));
  await activateByKeyboard(page.getByRole('radio', { name: /^08:30,/ }));
  const [payPalPage] = await Promise.all([
    page.waitForEvent('popup'),
    activateByKeyboard(getOrderButton(page)),
  ]);
  await activateByKeyboard(payPalPage.locator('button[value=approve]'));

  await expect(getPickupCode(page)).toBeVisible();
  expect(await server.readCollection('orders')).toMatchObject([
    { status: 'paid', totalCents: 430 },
  ]);
});
