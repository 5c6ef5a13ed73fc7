import { readFile } from 'node:fs/promises';

import { buildOrder } from '@/test/support/builders';

import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { readDeviceStorage } from './authSteps';

test('Profile saves the name, the map consent and the language', async ({ server, openApp }) => {
  const page = await openApp(await server.createCustomer({ mapConsent: true }), '/profile');
  await getButton(page, 'Change name').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('  Mia   Sophie ');
  await getButton(page, 'Save').click();
  await page.getByRole('switch', { name: 'Map by Yandex' }).click();
  await page.getByText('Deutsch').click();

  await expect(getButton(page, 'Namen ändern')).toBeVisible();
  await expect
    .poll(() => server.readDocument('users/customer-1'))
    .toMatchObject({ displayName: 'Mia Sophie', mapConsent: false, language: 'de' });
});

test("the export is a JSON file with the user's orders", async ({ server, openApp }) => {
  await server.seed('orders', [buildOrder({ status: 'collected' })]);
  const page = await openApp(await server.createCustomer(), '/profile');
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my data' }).click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe('vorbohne-2027-01-08.json');
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    user: { displayName: 'Mia' },
    orders: [{ totalCents: 640 }],
  });
});

test('a wrong password deletes nothing', async ({ server, openApp }) => {
  const page = await openApp(await server.createCustomer(), '/delete-account');
  await page.getByRole('textbox', { name: 'Password' }).fill('wrong password');
  await getButton(page, 'Delete permanently').click();
  await expect(page.getByText('That password is wrong.')).toBeVisible();
  expect(await server.readCollection('users')).toHaveLength(1);
});

test('a deletion signs out and clears every device', async ({ server, openApp }) => {
  const customer = await server.createCustomer();
  const otherDevice = await openApp(customer, '/profile');
  await expect(otherDevice.getByText(customer.email)).toBeVisible();
  const page = await openApp(customer, '/profile');
  await getButton(page, 'Delete account').click();
  await page.getByRole('textbox', { name: 'Password' }).fill(customer.password);
  await Promise.all([
    page.waitForResponse('**/deleteAccount'),
    getButton(page, 'Delete permanently').click(),
  ]);

  for (const device of [page, otherDevice]) {
    await expect(device.getByText('Your account has been deleted.')).toBeVisible();
    await expect.poll(() => readDeviceStorage(device)).not.toContain(customer.id);
  }
  expect((await server.auth.listUsers()).users).toEqual([]);
});

test('the legal pages open before sign-up', async ({ openApp }) => {
  const page = await openApp(null);
  await getButton(page, 'Privacy').click();
  await expect(page.getByRole('heading', { name: 'Your rights' })).toBeVisible();
});
