import type { MenuItem } from '@/types/menu';

import {
  EXTRAS_GROUP,
  type GroupTemplate,
  type LocalizedText,
  MILK_GROUP,
  OWN_CUP_GROUP,
  SIZE_GROUP,
} from './optionGroups';

interface ItemTemplate extends Pick<
  MenuItem,
  'id' | 'category' | 'priceCents' | 'illustration' | 'allergens'
> {
  name: LocalizedText;
  description: LocalizedText;
  optionGroups?: GroupTemplate[];
}

export const MILK_DRINK_GROUPS = [SIZE_GROUP, MILK_GROUP, EXTRAS_GROUP];

// Food allergens depend on the café's own recipes, so they start as "not declared".
export const STARTER_ITEMS: ItemTemplate[] = [
  {
    id: 'flat-white',
    category: 'coffee',
    priceCents: 390,
    illustration: 'flatWhite',
    allergens: [],
    name: { de: 'Flat White', en: 'Flat White' },
    description: { de: 'Doppelter Ristretto, seidige Milch', en: 'Double ristretto, silky milk' },
    optionGroups: MILK_DRINK_GROUPS,
  },
  {
    id: 'cappuccino',
    category: 'coffee',
    priceCents: 360,
    illustration: 'cappuccino',
    allergens: [],
    name: { de: 'Cappuccino', en: 'Cappuccino' },
    description: { de: 'Espresso, Milch, viel Schaum', en: 'Espresso, milk, deep foam' },
    optionGroups: MILK_DRINK_GROUPS,
  },
  {
    id: 'espresso',
    category: 'coffee',
    priceCents: 220,
    illustration: 'espresso',
    allergens: [],
    name: { de: 'Espresso', en: 'Espresso' },
    description: { de: 'Hausmischung', en: 'House blend' },
    optionGroups: [EXTRAS_GROUP],
  },
  {
    id: 'latte-macchiato',
    category: 'coffee',
    priceCents: 410,
    illustration: 'latteMacchiato',
    allergens: [],
    name: { de: 'Latte Macchiato', en: 'Latte Macchiato' },
    description: { de: 'Drei Schichten, viel Milch', en: 'Three layers, plenty of milk' },
    optionGroups: MILK_DRINK_GROUPS,
  },
  {
    id: 'filter',
    category: 'coffee',
    priceCents: 280,
    illustration: 'filter',
    allergens: [],
    name: { de: 'Filterkaffee', en: 'Filter coffee' },
    description: { de: 'Frisch gebrüht', en: 'Freshly brewed' },
    optionGroups: [SIZE_GROUP, OWN_CUP_GROUP],
  },
  {
    id: 'croissant',
    category: 'snack',
    priceCents: 210,
    illustration: 'croissant',
    allergens: null,
    name: { de: 'Croissant', en: 'Croissant' },
    description: { de: 'Buttrig und knusprig', en: 'Buttery and crisp' },
  },
  {
    id: 'pretzel',
    category: 'snack',
    priceCents: 220,
    illustration: 'pretzel',
    allergens: null,
    name: { de: 'Butterbrezel', en: 'Butter pretzel' },
    description: { de: 'Mit grobem Salz', en: 'With coarse salt' },
  },
  {
    id: 'cheese-roll',
    category: 'roll',
    priceCents: 320,
    illustration: 'cheeseRoll',
    allergens: null,
    name: { de: 'Käsebrötchen', en: 'Cheese roll' },
    description: { de: 'Gouda und Salat', en: 'Gouda and lettuce' },
  },
  {
    id: 'cookie',
    category: 'cookie',
    priceCents: 240,
    illustration: 'cookie',
    allergens: null,
    name: { de: 'Schoko-Cookie', en: 'Chocolate cookie' },
    description: { de: 'Mit Zartbitterstücken', en: 'With dark chocolate chunks' },
  },
  {
    id: 'cheesecake',
    category: 'cake',
    priceCents: 420,
    illustration: 'cakeSlice',
    allergens: null,
    name: { de: 'Käsekuchen', en: 'Cheesecake' },
    description: { de: 'Ein großes Stück', en: 'A generous slice' },
  },
];
