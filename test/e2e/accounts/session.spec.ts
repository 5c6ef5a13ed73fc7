import { expect, test } from '../support/fixtures';

test('the session survives a restart', async ({ server, openApp }) => {
  const page = await openApp(await server.createCustomer());
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});
