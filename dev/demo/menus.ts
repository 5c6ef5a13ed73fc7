import { createStarterMenu, getDefaultVatRate } from '@/lib/starterMenu/createStarterMenu';
import { MILK_DRINK_GROUPS } from '@/lib/starterMenu/items';
import {
  createOptionGroup,
  EXTRAS_GROUP,
  type GroupTemplate,
  OWN_CUP_GROUP,
  SIZE_GROUP,
} from '@/lib/starterMenu/optionGroups';
import { buildMenuItem } from '@/test/support/builders';
import type { Allergen, Category, IllustrationName, MenuItem } from '@/types/menu';

type ItemRow = [
  illustration: IllustrationName,
  category: Category,
  name: string,
  description: string,
  priceCents: number,
  groups?: GroupTemplate[],
];

const EXTRA_ITEMS: ItemRow[] = [
  ['americano', 'coffee', 'Americano', 'Espresso mit Wasser', 300, [SIZE_GROUP, EXTRAS_GROUP]],
  ['cortado', 'coffee', 'Cortado', 'Halb Espresso, halb Milch', 310, MILK_DRINK_GROUPS],
  ['latte', 'coffee', 'Milchkaffee', 'Mild und groß', 380, MILK_DRINK_GROUPS],
  ['mocha', 'coffee', 'Caffè Mocha', 'Mit dunkler Schokolade', 440, MILK_DRINK_GROUPS],
  ['icedCoffee', 'coffee', 'Iced Latte', 'Kalt, auf Eis', 430, MILK_DRINK_GROUPS],
  ['matcha', 'coffee', 'Matcha Latte', 'Grüntee, aufgeschäumt', 470, MILK_DRINK_GROUPS],
  ['chai', 'coffee', 'Chai Latte', 'Zimt, Kardamom, Ingwer', 420, MILK_DRINK_GROUPS],
  ['tea', 'coffee', 'Schwarztee', 'Darjeeling', 290, [SIZE_GROUP, OWN_CUP_GROUP]],
  ['sandwich', 'snack', 'Clubsandwich', 'Tomate, Ei, Salat', 540],
  ['bagel', 'snack', 'Frischkäsebagel', 'Mit Schnittlauch', 450],
  ['bowl', 'snack', 'Birchermüsli', 'Apfel und Joghurt', 460],
  ['roll', 'roll', 'Butterbrötchen', 'Ofenfrisch', 170],
  ['baguette', 'roll', 'Baguette Caprese', 'Mozzarella und Basilikum', 490],
  ['doughnut', 'cookie', 'Donut', 'Mit Schokoglasur', 260],
  ['waffle', 'cookie', 'Waffel', 'Mit Puderzucker', 290],
  ['pie', 'cake', 'Apfelkuchen', 'Gedeckt, mit Zimt', 390],
  ['cupcake', 'cake', 'Vanille-Cupcake', 'Mit Buttercreme', 340],
];

const FOOD_ALLERGENS: Allergen[] = ['gluten', 'eggs', 'milk'];

function createExtraItem([
  illustration,
  category,
  name,
  description,
  priceCents,
  groups = [],
]: ItemRow): MenuItem {
  return buildMenuItem({
    id: illustration,
    illustration,
    category,
    name,
    description,
    priceCents,
    vatRate: getDefaultVatRate(category),
    optionGroups: groups.map((group) => createOptionGroup(group, 'de')),
  });
}

/** The starter menu plus a selection and price level that vary with `cafeIndex`. */
export function createDemoMenu(cafeId: string, cafeIndex: number): MenuItem[] {
  const extraItems = EXTRA_ITEMS.filter(
    (_, index) => cafeIndex === 0 || (index + cafeIndex) % 2 === 0,
  ).map(createExtraItem);
  return [...createStarterMenu(cafeId, 'de'), ...extraItems].map((item, sortIndex) => ({
    ...item,
    cafeId,
    sortIndex,
    priceCents: item.priceCents + (cafeIndex % 4) * 10,
    allergens: item.category === 'coffee' ? [] : FOOD_ALLERGENS,
  }));
}
