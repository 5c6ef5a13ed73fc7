import type { Page } from '@playwright/test';

import { getButton } from '../support/locators';

export function getProfileTab(page: Page) {
  return page.getByRole('tab', { name: 'Profile' });
}

export async function fillCredentials(page: Page, login: { email: string; password: string }) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(login.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(login.password);
}

export async function signIn(page: Page, login: { email: string; password: string }) {
  await fillCredentials(page, login);
  await getButton(page, 'Sign in').click();
}

export function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }));
}
