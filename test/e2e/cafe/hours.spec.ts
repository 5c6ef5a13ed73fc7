import { expect, test } from '../support/fixtures';
import { fillFields, pressButton } from '../support/locators';

test('a two-week holiday is entered and shown as one period', async ({ server, openApp }) => {
  const { operator } = await server.createCafe();
  const page = await openApp(operator, '/my-cafe/hours');
  await pressButton(page, 'Add a day or period');
  await fillFields(page, { 'First day': '2027-08-02', 'Last day': '2027-08-15' });
  await pressButton(page, 'Save');
  await expect(page.getByText('Opening hours saved')).toBeVisible();

  await page.goto('/my-cafe/hours');
  await expect(page.getByRole('group', { name: /^Period/ })).toHaveText([/^14 days/]);
});
