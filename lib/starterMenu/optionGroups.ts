import type { ItemOption, OptionGroup } from '@/types/menu';
import type { Language } from '@/types/user';

export type LocalizedText = Record<Language, string>;

type OptionTemplate = Partial<Omit<ItemOption, 'label'>> & { id: string; label: LocalizedText };

export interface GroupTemplate extends Omit<OptionGroup, 'label' | 'options'> {
  label: LocalizedText;
  options: OptionTemplate[];
}

export const SIZE_GROUP: GroupTemplate = {
  id: 'size',
  label: { de: 'Größe', en: 'Size' },
  kind: 'size',
  minSelections: 1,
  maxSelections: 1,
  options: [
    { id: 'small', label: { de: 'Klein', en: 'Small' }, priceDeltaCents: -40 },
    { id: 'regular', label: { de: 'Normal', en: 'Regular' }, isDefault: true },
    { id: 'large', label: { de: 'Groß', en: 'Large' }, priceDeltaCents: 60 },
  ],
};

export const MILK_GROUP: GroupTemplate = {
  id: 'milk',
  label: { de: 'Milch', en: 'Milk' },
  kind: 'milk',
  minSelections: 1,
  maxSelections: 1,
  options: [
    {
      id: 'whole',
      label: { de: 'Vollmilch', en: 'Whole milk' },
      isDefault: true,
      allergens: ['milk'],
    },
    {
      id: 'oat',
      label: { de: 'Hafermilch', en: 'Oat milk' },
      priceDeltaCents: 40,
      allergens: ['gluten'],
    },
    {
      id: 'soy',
      label: { de: 'Sojamilch', en: 'Soy milk' },
      priceDeltaCents: 40,
      allergens: ['soy'],
    },
    {
      id: 'lactose-free',
      label: { de: 'Laktosefreie Milch', en: 'Lactose-free milk' },
      allergens: ['milk'],
    },
  ],
};

const OWN_CUP: OptionTemplate = {
  id: 'own-cup',
  label: { de: 'Eigener Becher', en: 'Own cup' },
  priceDeltaCents: -20,
};

export const EXTRAS_GROUP: GroupTemplate = {
  id: 'extras',
  label: { de: 'Extras', en: 'Extras' },
  kind: 'extra',
  minSelections: 0,
  maxSelections: 3,
  options: [
    { id: 'extra-shot', label: { de: 'Extra Shot', en: 'Extra shot' }, priceDeltaCents: 80 },
    { id: 'vanilla', label: { de: 'Vanillesirup', en: 'Vanilla syrup' }, priceDeltaCents: 50 },
    OWN_CUP,
  ],
};

export const OWN_CUP_GROUP: GroupTemplate = {
  ...EXTRAS_GROUP,
  maxSelections: 1,
  options: [OWN_CUP],
};

export function createOptionGroup(template: GroupTemplate, language: Language): OptionGroup {
  return {
    ...template,
    label: template.label[language],
    options: template.options.map((option) => ({
      priceDeltaCents: 0,
      isDefault: false,
      allergens: [],
      vatRate: null,
      available: true,
      soldOutOn: null,
      ...option,
      label: option.label[language],
    })),
  };
}
