import type { Page } from '@playwright/test';

import { setEmailEnumerationProtection } from '@/test/emulator/emulatorApi';
import { getStack } from '@/test/emulator/environment';
import { PROJECT_ID } from '@/test/emulator/stack';

import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { getProfileTab, signIn } from './authSteps';

async function requestResetLink(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await getButton(page, 'Send reset link').click();
  await expect(page.getByText('If there is an account with this address')).toBeVisible();
}

test.afterEach(() => setEmailEnumerationProtection(PROJECT_ID, false));

for (const isProtected of [true, false]) {
  test(`acceptance 12: an unknown address gets the same confirmation as a known one (enumeration protection: ${isProtected})`, async ({
    server,
    openApp,
  }) => {
    await setEmailEnumerationProtection(PROJECT_ID, isProtected);
    const customer = await server.createCustomer();
    const page = await openApp(null, '/forgot-password');
    const readConfirmation = async (email: string) => {
      await requestResetLink(page, email);
      return (await page.locator('#root').innerText()).replace(email, '');
    };

    const knownConfirmation = await readConfirmation(customer.email);
    await getButton(page, 'Use another address').click();
    expect(await readConfirmation('nobody@example.org')).toBe(knownConfirmation);
  });
}

test('the reset link sets a new password', async ({ server, openApp }) => {
  const { email } = await server.createCustomer();
  const page = await openApp(null, '/forgot-password');
  await requestResetLink(page, email);

  const outbox = await page.context().newPage();
  await outbox.goto(`${getStack().standInsUrl}/mail`);
  await outbox.getByRole('link', { name: 'Choose a new password' }).first().click();
  await outbox.getByLabel('New password').fill('battery staple');
  await getButton(outbox, 'Save').click();
  await expect(outbox.getByRole('heading', { name: 'Password changed' })).toBeVisible();

  await getButton(page, 'Back to sign-in').click();
  await signIn(page, { email, password: 'battery staple' });
  await expect(getProfileTab(page)).toBeVisible();
});
