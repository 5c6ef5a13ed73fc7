import { fillFields, getButton, getVisibleText } from '../support/locators';
import { fillCart } from '../ordering/orderingSteps';
import { expect, test } from '../support/fixtures';

test('a promotion from the form applies at checkout', async ({ server, openApp }) => {
  const { operator } = await server.createCafe();
  const page = await openApp(operator, '/promotions');
  await getButton(page, 'New promotion').click();
  await page.getByRole('radio', { name: 'Fixed amount' }).click();
  await page.getByRole('radio', { name: 'With a code' }).click();
  await fillFields(page, {
    'Discount in euros': '1,5',
    Code: 'Frühstück',
    'Last day': '2027-01-08',
  });
  await getButton(page, 'Save promotion').click();
  await expect(
    getButton(page, /^€1\.50 off, FRUEHSTUECK, Running, 8 Jan – 8 Jan 2027/),
  ).toBeVisible();

  const customerPage = await openApp(await server.createCustomer(), '/cafe/cafe-1');
  await fillCart(customerPage);
  await fillFields(customerPage, { 'Promo code': 'frühstück' });
  await getButton(customerPage, 'Apply').click();

  await expect(getVisibleText(customerPage, /^Total€4\.90$/)).toBeVisible();
});
