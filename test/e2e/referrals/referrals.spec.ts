import type { Page } from '@playwright/test';

import { getPayPalStandInUrl } from '@/dev/functions/paypalSettings';
import { callPayPalControl } from '@/dev/standIns/paypal/remoteControls';
import type { TestUser } from '@/test/support/seeder';

import { expect, test } from '../support/fixtures';

const LINDENHOF = { cafeName: 'Café Lindenhof', city: 'Leipzig' };

let customer: TestUser;
let admin: TestUser;
test.beforeEach(async ({ server }) => {
  customer = await server.createCustomer();
  admin = await server.createAdmin();
});

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

async function sendRecommendation(page: Page, { cafeName, city } = LINDENHOF) {
  await page.getByLabel('Café name').fill(cafeName);
  await page.getByLabel('City').fill(city);
  await clickButton(page, 'Send recommendation');
}

async function confirmJoined(adminPage: Page) {
  await clickButton(adminPage, /^Café Lindenhof,/);
  await clickButton(adminPage, 'Set joined');
  await clickButton(adminPage, 'Confirm joined');
}

test('acceptance 11: a referral set to joined earns its rewardCents', async ({
  server,
  openApp,
}) => {
  await server.call(admin, 'setReferralReward', { rewardCents: 1250 });
  const page = await openApp(customer, '/recommend');
  await clickButton(page, 'Recommend a café, earn €12.50');
  await sendRecommendation(page);
  await expect(page.getByRole('img', { name: 'Invitation QR code' })).toBeVisible();
  await clickButton(page, 'Back');
  await expect(page.getByText('Earned €0.00 · €12.50 pending')).toBeVisible();

  await confirmJoined(await openApp(admin, '/admin/referrals'));

  await expect(page.getByText('Earned €12.50 · €0.00 pending')).toBeVisible();
  expect(await server.readCollection('referrals')).toMatchObject([
    { status: 'joined', rewardCents: 1250 },
  ]);
});

test('a recommendation pays for a coffee at the café that joined', async ({ server, openApp }) => {
  const page = await openApp(customer, '/recommend/new');
  await sendRecommendation(page);
  await expect(page.getByRole('img', { name: 'Invitation QR code' })).toBeVisible();
  await server.createCafe({ name: 'Café Lindenhof', createdAt: server.context.now() });
  await confirmJoined(await openApp(admin, '/admin/referrals'));

  await clickButton(page, 'Open the café');
  await clickButton(page, /^Flat White,/);
  await clickButton(page, /^Add, /);
  await clickButton(page, /^View cart/);
  await page.getByRole('switch', { name: 'Use my credit' }).click();
  await clickButton(page, /^Order with obligation to pay/);
  await page.waitForURL(/\/order\//);

  const [order] = await server.readCollection('orders');
  expect(order).toMatchObject({ status: 'paid', totalCents: 390, creditCents: 390 });
  await page.goto('/wallet');
  await expect(getVisibleText(page, '€6.10')).toBeVisible();
  await clickButton(page, /^Café Lindenhof, Order .*−€3.90/);
  await expect(getVisibleText(page, 'Paid with credit')).toBeVisible();
});

test('a recommendation ends in a payout to a PayPal address', async ({ openApp }) => {
  const page = await openApp(customer, '/recommend');
  await clickButton(page, 'Recommend a café, earn €10');
  await sendRecommendation(page);
  await expect(page.getByRole('img', { name: 'Invitation QR code' })).toBeVisible();
  const adminPage = await openApp(admin, '/admin/referrals');
  await confirmJoined(adminPage);

  await clickButton(page, 'Back');
  await clickButton(page, 'Pay out');
  await expect(page.getByText('No payouts yet')).toBeVisible();
  await page.getByLabel('PayPal e-mail address').fill('mia.paypal@example.org');
  await clickButton(page, 'Request payout');
  await clickButton(page, 'Confirm payout');
  await expect(getVisibleText(page, 'Requested')).toBeVisible();

  await clickButton(adminPage, 'Back');
  await adminPage.getByRole('tab', { name: 'Payouts' }).click();
  await clickButton(adminPage, /^€10.00, Mia/);
  await clickButton(adminPage, 'Approve and send');
  await clickButton(adminPage, 'Confirm');

  await expect(getVisibleText(page, 'Paid out')).toBeVisible();
  expect((await callPayPalControl(getPayPalStandInUrl(), 'getPayouts')).at(-1)).toMatchObject({
    receiverEmail: 'mia.paypal@example.org',
    amountCents: 1000,
    status: 'SUCCESS',
  });
});

test('a later sender is told on sending', async ({ server, openApp }) => {
  const firstSender = await server.createCustomer({ displayName: 'Lena' });
  await server.call(firstSender, 'submitReferral', { cafeName: 'Café Müller', city: 'München' });
  const page = await openApp(customer, '/recommend/new');

  await sendRecommendation(page, { cafeName: ' cafe mueller ', city: ' Muenchen' });

  await expect(page.getByText('Someone recommended this café before you')).toBeVisible();
});

test("the admin's queue filters by city", async ({ server, openApp }) => {
  await server.call(customer, 'submitReferral', LINDENHOF);
  await server.call(customer, 'submitReferral', { cafeName: 'Elbblick', city: 'Dresden' });
  const page = await openApp(admin, '/admin/referrals');

  await clickButton(page, 'All cities');
  await page.getByLabel('City', { exact: true }).fill('dresd');
  await clickButton(page, 'Dresden, Sachsen');

  await expect(page.getByRole('button', { name: /person asked/ })).toHaveText([/Elbblick/]);
});
