import type { Category, MenuItem, VatRate } from '@/types/menu';
import type { Language } from '@/types/user';

import { STARTER_ITEMS } from './items';
import { createOptionGroup } from './optionGroups';

export function getDefaultVatRate(category: Category): VatRate {
  return category === 'coffee' ? 19 : 7;
}

export function createStarterMenu(cafeId: string, language: Language): MenuItem[] {
  return STARTER_ITEMS.map(({ name, description, optionGroups = [], ...item }, sortIndex) => ({
    ...item,
    cafeId,
    name: name[language],
    description: description[language],
    optionGroups: optionGroups.map((group) => createOptionGroup(group, language)),
    vatRate: getDefaultVatRate(item.category),
    imageUrl: null,
    allergenNote: '',
    available: true,
    soldOutOn: null,
    sortIndex,
    deleted: false,
  }));
}
