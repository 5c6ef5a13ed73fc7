import { getSelectedOptions } from '@/lib/orderLines';
import { buildMenuItem } from '@/test/support/builders';

import { fillFields, getButton } from '../support/locators';
import { expect, test } from '../support/fixtures';

test('Small, Medium and Large keep their order after an edit', async ({ server, openApp }) => {
  const { operator } = await server.createCafe();
  const page = await openApp(operator, '/menu');
  await getButton(page, /^Croissant,/).click();
  await getButton(page, 'Add group: Size').click();
  await fillFields(page, { 'Option 2': 'Medium' });
  await getButton(page, 'Save item').click();

  await getButton(page, /^Croissant,/).click();
  await getButton(page, 'Size: Small · Medium · Large').click();
  await fillFields(page, { 'Surcharge: Small': '-0,30' });
  await getButton(page, 'Save item').click();

  await getButton(page, 'Preview').click();
  await getButton(page, 'End preview').waitFor();
  await getButton(page, /^Croissant,/).click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([
    /Small/,
    /Medium/,
    /Large/,
  ]);
});

test('one switch takes oat milk off every drink', async ({ server, openApp }) => {
  const drinks = [buildMenuItem({ id: 'flat-white' }), buildMenuItem({ id: 'cappuccino' })];
  const { operator } = await server.createCafe({}, drinks);
  const page = await openApp(operator, '/menu');

  await page.getByRole('radio', { name: 'Options' }).click();
  await page.getByRole('switch', { name: 'Available: Oat milk' }).click();
  await getButton(page, /^Sold out today/).click();

  const readOatOptions = async () =>
    (await server.readCollection('cafes/cafe-1/menuItems')).flatMap((item) =>
      getSelectedOptions(item, ['oat']),
    );
  await expect
    .poll(readOatOptions)
    .toMatchObject([{ soldOutOn: '2027-01-08' }, { soldOutOn: '2027-01-08' }]);
});

test('deleting hides an item, and undo restores it', async ({ server, openApp }) => {
  const { operator } = await server.createCafe();
  const page = await openApp(operator, '/menu');

  await getButton(page, /^Croissant,/).click();
  await getButton(page, 'Delete item').click();
  await expect(getButton(page, /^Flat White,/)).toBeVisible();
  await expect(getButton(page, /^Croissant,/)).toBeHidden();

  await getButton(page, 'Undo').click();
  await expect(getButton(page, /^Croissant,/)).toBeVisible();
});

test('a malformed menu document is hidden from the customer', async ({ server, openApp }) => {
  const item = buildMenuItem({ id: 'filter' });
  const [sizeGroup] = item.optionGroups;
  const textPriceOptions = sizeGroup?.options.map((option) => ({
    ...option,
    priceDeltaCents: '60',
  }));
  const malformedGroupLists = [
    [null],
    [{ ...sizeGroup, options: textPriceOptions }],
    [sizeGroup, sizeGroup],
  ];
  await server.createCafe();
  await server.seed(
    'cafes/cafe-1/menuItems',
    malformedGroupLists.map((optionGroups, index) => ({
      ...item,
      id: `malformed-${index}`,
      optionGroups,
    })),
  );

  const page = await openApp(await server.createCustomer(), '/cafe/cafe-1');

  await expect(getButton(page, /^Croissant,.*€2\.10/)).toBeVisible();
  await expect(getButton(page, /^Filter coffee,/)).toHaveCount(0);
});
