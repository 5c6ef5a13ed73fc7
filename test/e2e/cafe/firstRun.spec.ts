import { fillFields, getButton } from '../support/locators';
import { expect, test } from '../support/fixtures';
import { enterAddressAndHours } from './cafeSteps';

test('acceptance 2: a new café with hours and two items gets a pin for a nearby customer', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createOperator());
  await enterAddressAndHours(page);
  await getButton(page, 'Add my own item').click();
  await fillFields(page, { Name: 'Cappuccino', 'Price including VAT': '3,5' });
  await getButton(page, 'Save item').click();
  await page.getByRole('tab', { name: 'Menu' }).click();
  await getButton(page, 'Add item').click();
  await fillFields(page, { Name: 'Croissant', 'Price including VAT': '2.10 €' });
  await getButton(page, 'Save item').click();
  await expect(getButton(page, /^Croissant,/)).toBeVisible();

  const customerPage = await openApp(await server.createCustomer());
  await expect(getButton(customerPage, 'Pin: Lindenhof')).toBeVisible();
  await getButton(customerPage, /^Lindenhof,.*17:30/).click();
  await expect(getButton(customerPage, /^Cappuccino,.*€3\.50/)).toBeVisible();
  await expect(getButton(customerPage, /^Croissant,.*€2\.10/)).toBeVisible();
});

test('an invitation link leads through the first run to the starter menu', async ({
  server,
  openApp,
}) => {
  const { referral } = await server.call(await server.createCustomer(), 'submitReferral', {
    cafeName: 'Lindenhof',
    city: 'Leipzig',
  });

  const page = await openApp(null, `/join/${referral?.invitationCode}`);
  await getButton(page, 'Sign up my café').click();
  await fillFields(page, {
    Name: 'Jonas',
    'E-mail': 'jonas@example.org',
    Password: 'correct horse',
  });
  await getButton(page, 'Create account').click();
  await enterAddressAndHours(page);
  await getButton(page, 'Use the starter menu').click();

  await expect(page.getByRole('switch', { name: 'Available: Flat White' })).toBeChecked();
  const [cafe] = await server.readCollection('cafes');
  expect(await server.readCollection('leads')).toMatchObject([{ invitedCafeIds: [cafe.id] }]);
});
