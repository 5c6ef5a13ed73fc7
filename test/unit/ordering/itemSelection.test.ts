import {
  filterValidOptionIds,
  summarizeAllergens,
  toggleOption,
} from '@/lib/ordering/itemSelection';
import {
  createOptionGroup,
  EXTRAS_GROUP,
  MILK_GROUP,
  OWN_CUP_GROUP,
} from '@/lib/starterMenu/optionGroups';
import { buildMenuItem } from '@/test/support/builders';

const milk = createOptionGroup(MILK_GROUP, 'en');

test('a single choice replaces the selection of its own group only', () => {
  expect(toggleOption(milk, ['large', 'whole'], 'oat')).toEqual(['large', 'oat']);
});

test('a required single choice cannot be cleared', () => {
  expect(toggleOption(milk, ['oat'], 'oat')).toEqual(['oat']);
});

test('an optional single choice can be cleared', () => {
  expect(toggleOption(createOptionGroup(OWN_CUP_GROUP, 'en'), ['own-cup'], 'own-cup')).toEqual([]);
});

test('a group takes no more than its maximum', () => {
  const extras = { ...createOptionGroup(EXTRAS_GROUP, 'en'), maxSelections: 2 };
  expect(toggleOption(extras, ['vanilla', 'own-cup'], 'extra-shot')).toEqual([
    'vanilla',
    'own-cup',
  ]);
});

test('a sold-out option is dropped without a substitute', () => {
  const options = milk.options.map((option) => ({ ...option, available: option.id !== 'oat' }));
  const item = buildMenuItem({ optionGroups: [{ ...milk, options }] });
  expect(filterValidOptionIds(item, ['oat'], '2027-01-08')).toEqual([]);
});

test('allergens combine the item with its selected options', () => {
  expect(summarizeAllergens(buildMenuItem({ allergens: ['nuts'] }), ['oat'])).toEqual({
    allergens: ['gluten', 'nuts'],
    undeclaredNames: [],
  });
});

test('an undeclared item is named even if its options declare allergens', () => {
  expect(summarizeAllergens(buildMenuItem({ allergens: null }), ['soy'])).toEqual({
    allergens: ['soy'],
    undeclaredNames: ['Flat White'],
  });
});
