import type { Page } from '@playwright/test';

import { getPayPalStandInUrl } from '@/dev/functions/paypalSettings';
import { callPayPalControl } from '@/dev/standIns/paypal/remoteControls';
import type { TestUser } from '@/test/support/seeder';

import { expect, test } from '../support/fixtures';
import { getVisibleText, pressButton } from '../support/locators';

const LINDENHOF = { cafeName: 'Café Lindenhof', city: 'Leipzig' };

let customer: TestUser;
let admin: TestUser;
test.beforeEach(async ({ server }) => {
  customer = await server.createCustomer();
  admin = await server.createAdmin();
});

async function sendRecommendation(page: Page, { cafeName, city } = LINDENHOF) {
  await page.getByLabel('Café name').fill(cafeName);
  await page.getByLabel('City').fill(city);
  await pressButton(page, 'Send recommendation');
}

async function confirmJoined(adminPage: Page) {
  await pressButton(adminPage, /^Café Lindenhof,/);
  await pressButton(adminPage, 'Set joined');
  await pressButton(adminPage, 'Confirm joined');
}

test('acceptance 11: a referral set to joined earns its rewardCents', async ({
  server,
  openApp,
}) => {
  await server.call(admin, 'setReferralReward', { rewardCents: 1250 });
  const page = await openApp(customer, '/recommend');
  await pressButton(page, 'Recommend a café, earn €12.50');
  await sendRecommendation(page);
  await expect(page.getByRole('img', { name: 'Invitation QR code' })).toBeVisible();
  await pressButton(page, 'Back');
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

  await pressButton(page, 'Open the café');
  await pressButton(page, /^Flat White,/);
  await pressButton(page, /^Add, /);
  await pressButton(page, /^View cart/);
  await page.getByRole('switch', { name: 'Use my credit' }).click();
  await pressButton(page, /^Order with obligation to pay/);
  await page.waitForURL(/\/order\//);

  const [order] = await server.readCollection('orders');
  expect(order).toMatchObject({ status: 'paid', totalCents: 390, creditCents: 390 });
  await page.goto('/wallet');
  await expect(getVisibleText(page, '€6.10', { exact: true })).toBeVisible();
  await pressButton(page, /^Café Lindenhof, Order .*−€3.90/);
  await expect(getVisibleText(page, 'Paid with credit', { exact: true })).toBeVisible();
});

test('a recommendation ends in a payout to a PayPal address', async ({ openApp }) => {
  const page = await openApp(customer, '/recommend');
  await pressButton(page, 'Recommend a café, earn €10');
  await sendRecommendation(page);
  await expect(page.getByRole('img', { name: 'Invitation QR code' })).toBeVisible();
  const adminPage = await openApp(admin, '/admin/referrals');
  await confirmJoined(adminPage);

  await pressButton(page, 'Back');
  await pressButton(page, 'Pay out');
  await expect(page.getByText('No payouts yet')).toBeVisible();
  await page.getByLabel('PayPal e-mail address').fill('mia.paypal@example.org');
  await pressButton(page, 'Request payout');
  await pressButton(page, 'Confirm payout');
  await expect(getVisibleText(page, 'Requested', { exact: true })).toBeVisible();

  await pressButton(adminPage, 'Back');
  await adminPage.getByRole('tab', { name: 'Payouts' }).click();
  await pressButton(adminPage, /^€10.00, Mia/);
  await pressButton(adminPage, 'Approve and send');
  await pressButton(adminPage, 'Confirm');

  await expect(getVisibleText(page, 'Paid out', { exact: true })).toBeVisible();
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

  await pressButton(page, 'All cities');
  await page.getByLabel('City', { exact: true }).fill('dresd');
  await pressButton(page, 'Dresden, Sachsen');

  await expect(page.getByRole('button', { name: /person asked/ })).toHaveText([/Elbblick/]);
});
