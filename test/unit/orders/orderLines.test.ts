import { getLineKey, resolveOrderLine } from '@/lib/orderLines';
import { buildMenuItem } from '@/test/support/builders';
import type { ItemOption, MenuItem } from '@/types/menu';

const TODAY = '2027-01-08';

function resolveLine(item: MenuItem | null, optionIds = ['regular', 'oat']) {
  return resolveOrderLine(item, { itemId: 'flat-white', optionIds, quantity: 2 }, TODAY);
}

function buildItemWithOatMilk(overrides: Partial<ItemOption>): MenuItem {
  const optionGroups = buildMenuItem().optionGroups.map((group) => ({
    ...group,
    options: group.options.map((option) =>
      option.id === 'oat' ? { ...option, ...overrides } : option,
    ),
  }));
  return buildMenuItem({ optionGroups });
}

test('snapshots the item and its options in menu order', () => {
  expect(resolveLine(buildMenuItem(), ['oat', 'regular']).line).toMatchObject({
    nameSnapshot: 'Flat White',
    unitPriceCents: 390,
    quantity: 2,
    optionIds: ['regular', 'oat'],
    options: [
      { label: 'Regular', priceDeltaCents: 0 },
      { label: 'Oat milk', priceDeltaCents: 40 },
    ],
  });
});

test("an option's VAT rate overrides the item's", () => {
  expect(resolveLine(buildItemWithOatMilk({ vatRate: 7 })).line?.vatRate).toBe(7);
});

test.each([
  ['missing', null, 'item_not_found'],
  ['deleted', buildMenuItem({ deleted: true }), 'item_not_found'],
  ['switched off', buildMenuItem({ available: false }), 'item_sold_out'],
  ['sold out today', buildMenuItem({ soldOutOn: TODAY }), 'item_sold_out'],
  ['out of an option', buildItemWithOatMilk({ soldOutOn: TODAY }), 'option_sold_out'],
  ['priced below zero', buildItemWithOatMilk({ priceDeltaCents: -391 }), 'line_price_invalid'],
])('refuses an item that is %s', (_, item, reason) => {
  expect(resolveLine(item).problem?.reason).toBe(reason);
});

test('an item that was sold out yesterday is available again', () => {
  expect(resolveLine(buildMenuItem({ soldOutOn: '2027-01-07' })).problem).toBeNull();
});

test.each([
  ['an unknown option', ['regular', 'oat', 'ketchup'], 'option_not_found'],
  ['a repeated option', ['regular', 'oat', 'own-cup', 'own-cup'], 'option_not_found'],
  ['two sizes', ['small', 'large', 'oat'], 'option_count_invalid'],
  ['no size', ['oat'], 'option_count_invalid'],
])('refuses %s', (_, optionIds, reason) => {
  expect(resolveLine(buildMenuItem(), optionIds).problem?.reason).toBe(reason);
});

test('the line key ignores the order of the options', () => {
  expect(getLineKey({ itemId: 'latte', optionIds: ['oat', 'large'] })).toBe(
    getLineKey({ itemId: 'latte', optionIds: ['large', 'oat'] }),
  );
});
