import { randomUUID } from 'node:crypto';

import { parseMenuItem } from '@/lib/menu';
import {
  getAvailabilityStatus,
  getSharedOptions,
  setSharedOptionAvailability,
  toAvailability,
} from '@/lib/menuEditor/availability';
import { CATEGORY_ILLUSTRATIONS, suggestIllustration } from '@/lib/menuEditor/illustrations';
import { getItemChange, type ItemChange, moveItem } from '@/lib/menuEditor/itemChanges';
import { itemFormSchema, type ItemValues, toItemValues } from '@/lib/menuEditor/itemForm';
import {
  copyGroup,
  getCopyEffect,
  getMinPriceCents,
  toggleDefault,
} from '@/lib/menuEditor/optionGroups';
import { createStarterMenu } from '@/lib/starterMenu/createStarterMenu';
import { createOptionGroup, MILK_GROUP, SIZE_GROUP } from '@/lib/starterMenu/optionGroups';
import { de } from '@/locales/de';
import { buildMenuItem } from '@/test/support/builders';
import { illustrationSchema, MAX_OPTION_GROUPS, type MenuItem } from '@/types/menu';

const TODAY = '2027-01-08';
const starterMenu = createStarterMenu('cafe-1', 'en');
const flatWhite = parseMenuItem(buildMenuItem({ id: 'flat-white' })) as MenuItem;
const sizeGroup = createOptionGroup(SIZE_GROUP, 'en');
const milkGroup = createOptionGroup(MILK_GROUP, 'en');

function applyChanges(menu: MenuItem[], changes: ItemChange[]): MenuItem[] {
  return menu.map((item) => ({ ...item, ...changes.find(({ id }) => id === item.id) }));
}

function parseForm(overrides: Partial<ItemValues>, item = flatWhite) {
  return itemFormSchema.safeParse({ ...toItemValues(item, 'de'), ...overrides });
}

describe('the item form', () => {
  test('returns every starter item unchanged', () => {
    expect(starterMenu.map((item) => parseForm({}, item).data)).toEqual(starterMenu);
  });

  test('refuses a price that the reductions would make negative', () => {
    expect(parseForm({ priceCents: '0,59' }).error?.issues).toMatchObject([
      { path: ['priceCents'], message: 'price_below_reductions' },
    ]);
  });

  test('refuses a repeated option label within a group', () => {
    const options = sizeGroup.options.map((option) =>
      option.id === 'large' ? { ...option, label: 'SMALL' } : option,
    );
    const item = { ...flatWhite, optionGroups: [{ ...sizeGroup, options }] };
    expect(parseForm({}, item).error?.issues).toMatchObject([
      { path: ['optionGroups', 0, 'options', 2, 'label'], message: 'option_label_repeated' },
    ]);
  });

  test.each(['http://example.org/a.jpg', 'example.org/a.jpg', 'https://'])(
    'refuses the image link %j',
    (imageUrl) => {
      expect(parseForm({ imageUrl }).error?.issues).toMatchObject([
        { message: 'image_url_invalid' },
      ]);
    },
  );

  test('writes only the edited fields', () => {
    const edited = parseForm({ priceCents: '4' }).data as MenuItem;
    expect(getItemChange(flatWhite, edited, starterMenu)).toEqual({
      id: 'flat-white',
      priceCents: 400,
    });
  });

  test('keeps an option sold out that another device switched off during the edit', () => {
    const soldOut = toAvailability('soldOutToday', TODAY);
    const menu = applyChanges(
      [flatWhite],
      setSharedOptionAvailability([flatWhite], 'oat milk', soldOut),
    );
    const { optionGroups } = getItemChange(
      flatWhite,
      { ...flatWhite, optionGroups: [milkGroup] },
      menu,
    );
    expect(optionGroups?.[0]?.options[1]).toMatchObject({ id: 'oat', ...soldOut });
  });

  test('puts an item last when its category changes', () => {
    const change = getItemChange(flatWhite, { ...flatWhite, category: 'cake' }, starterMenu);
    expect(change.sortIndex).toBe(starterMenu.length);
  });
});

describe('availability', () => {
  test('"sold out today" resets on the next date', () => {
    const availability = toAvailability('soldOutToday', TODAY);
    expect(getAvailabilityStatus(availability, TODAY)).toBe('soldOutToday');
    expect(getAvailabilityStatus(availability, '2027-01-09')).toBe('available');
  });

  test('oat milk is switched off in every item, in any spelling, and no other option is', () => {
    const options = milkGroup.options.map((option) => ({
      ...option,
      label: option.label.toUpperCase(),
    }));
    const menu = [
      ...starterMenu,
      buildMenuItem({ id: 'chai', optionGroups: [{ ...milkGroup, options }] }),
    ];

    const changes = setSharedOptionAvailability(menu, 'oat milk', toAvailability('off', TODAY));

    const sharedOptions = getSharedOptions(applyChanges(menu, changes), TODAY);
    expect(sharedOptions.filter(({ statuses }) => statuses.includes('off'))).toMatchObject([
      { label: 'Oat milk', statuses: ['off', 'off', 'off', 'off'] },
    ]);
  });
});

describe('copying a group', () => {
  test('replaces the group with the same label and keeps its position and option ids', () => {
    const options = milkGroup.options.map((option) => ({
      ...option,
      id: randomUUID(),
      priceDeltaCents: 70,
    }));
    const { optionGroups } = copyGroup({ ...milkGroup, options }, flatWhite, randomUUID);
    expect(optionGroups?.[1]?.options[1]).toMatchObject({ id: 'oat', priceDeltaCents: 70 });
  });

  test('gives an added group ids that the item does not use', () => {
    const change = copyGroup({ ...milkGroup, label: 'Milk on the side' }, flatWhite, randomUUID);
    expect(parseMenuItem({ ...flatWhite, ...change })?.optionGroups).toHaveLength(4);
  });

  test('is refused if the reductions exceed the price', () => {
    expect(getCopyEffect(sizeGroup, buildMenuItem({ id: 'cookie', priceCents: 39 }))).toBe(
      'priceTooLow',
    );
  });

  test('is refused at the maximum number of groups', () => {
    const optionGroups = Array.from({ length: MAX_OPTION_GROUPS }, () => milkGroup);
    expect(getCopyEffect(sizeGroup, buildMenuItem({ optionGroups }))).toBe('tooManyGroups');
  });
});

test('the minimum price includes the small size and the own-cup reduction', () => {
  expect(getMinPriceCents(flatWhite)).toBe(390 - 40 - 20);
});

test('a new default replaces the old one in a single-choice group', () => {
  expect(toggleDefault(sizeGroup, 0)).toEqual([true, false, false]);
});

test('moveItem reorders items that have equal sort indexes', () => {
  const items = ['a', 'b', 'c'].map((id) => buildMenuItem({ id, sortIndex: 0 }));
  expect(moveItem(items, 2, 1)).toEqual([
    { id: 'c', sortIndex: 1 },
    { id: 'b', sortIndex: 2 },
  ]);
});

describe('illustrations', () => {
  test('each belongs to exactly one category', () => {
    expect(Object.values(CATEGORY_ILLUSTRATIONS).flat().sort()).toEqual(
      [...illustrationSchema.options].sort(),
    );
  });

  test.each([
    ['Schokocroissant', 'croissant'],
    ['Kaesebroetchen', 'cheeseRoll'],
    ['Espresso-Cookie', 'cookie'],
    ['Teewurst', undefined],
  ])('%s suggests %s', (name, expectedIllustration) => {
    const suggestion = suggestIllustration(name, (key) => de.illustrationNames[key]);
    expect(suggestion?.illustration).toBe(expectedIllustration);
  });
});
