import type { Page } from '@playwright/test';

import { buildOrder, buildOrderLines } from '@/test/support/builders';

import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { fillCredentials, getProfileTab, readDeviceStorage, signIn } from './authSteps';

const NEW_LOGIN = { email: 'lena@example.org', password: 'correct horse' };

async function signUp(page: Page, roleLabel: string) {
  await getButton(page, 'New here? Create an account').click();
  await page.getByText(roleLabel).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Lena');
  await fillCredentials(page, NEW_LOGIN);
  await getButton(page, 'Create account').click();
}

test('a new customer reaches Discover and stays signed in after a restart', async ({ openApp }) => {
  const page = await openApp(null);
  await signUp(page, 'I order coffee');
  await expect(page.getByRole('tab', { name: 'Discover', selected: true })).toBeVisible();
  await page.reload();
  await getProfileTab(page).click();
  await expect(page.getByText(NEW_LOGIN.email)).toBeVisible();
});

test('an interrupted sign-up resumes with its name and role', async ({ server, openApp }) => {
  const page = await openApp(null);
  await page.route('**/completeSignUp', (route) => route.abort());
  await signUp(page, 'I run a café');
  await expect(page.getByText('Almost there')).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await getButton(page, 'Finish sign-up').click();
  await expect(page.getByRole('tab', { name: 'Menu' })).toBeVisible();
  expect(await server.readCollection('users')).toMatchObject([
    { displayName: 'Lena', role: 'operator' },
  ]);
});

test('the next user finds no old token, notice, cart or code', async ({ server, openApp }) => {
  const firstUser = await server.createCustomer({ displayName: 'Philippa' });
  const secondUser = await server.createCustomer({ displayName: 'Ben' });
  await server.createCafe();
  await server.seed('orders', [
    buildOrder({ pickupCode: '0472', lines: buildOrderLines().slice(0, 1) }),
  ]);
  const readTokenOwners = async () =>
    (await server.readCollection('pushTokens')).map(({ userId }) => userId);

  const page = await openApp(firstUser, '/cafe/cafe-1');
  await page.getByRole('button', { name: /^Croissant/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: /^Add/ }).click();
  await expect.poll(() => readDeviceStorage(page)).toMatch(/(?=.*Croissant)(?=.*"0472)/);
  await page.goto('/profile');
  await getButton(page, 'Sign out').click();
  await expect.poll(readTokenOwners).toEqual([firstUser.id]);
  await server.context.push?.send(firstUser.id, { title: 'Code 0472', body: '', path: '/' });
  await expect(page.getByText('Code 0472')).toBeVisible();

  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await page.getByText('Code 0472').count()).toBe(0);

  await signIn(page, secondUser);
  await expect.poll(readTokenOwners).toEqual([secondUser.id]);
  expect(await readDeviceStorage(page)).not.toMatch(/customer-1|Philippa|Croissant|"0472/);
});
