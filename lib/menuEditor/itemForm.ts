import { z } from 'zod/v3';

import {
  MAX_ITEM_NAME_LENGTH,
  MAX_ITEM_TEXT_LENGTH,
  type MenuItem,
  menuItemSchema,
  type OptionGroup,
} from '@/types/menu';
import type { Language } from '@/types/user';

import { createTextSchema, withReason } from '../api/fields';
import { getDefaultVatRate } from '../starterMenu/createStarterMenu';
import { getLabelKey } from './availability';
import { CATEGORY_ILLUSTRATIONS } from './illustrations';
import { getMinPriceCents } from './optionGroups';
import { formatPriceInput, priceDeltaSchema, priceSchema } from './priceInput';

const MAX_URL_LENGTH = 2000;

const storedGroupSchema = menuItemSchema.shape.optionGroups.element;
const storedOptionSchema = storedGroupSchema.shape.options.element;

const labelSchema = createTextSchema({
  maxLength: MAX_ITEM_NAME_LENGTH,
  missing: 'menu_label_missing',
  tooLong: 'menu_label_too_long',
});
const textSchema = createTextSchema({
  maxLength: MAX_ITEM_TEXT_LENGTH,
  tooLong: 'menu_text_too_long',
});

const imageUrlSchema = z
  .string()
  .trim()
  .max(MAX_URL_LENGTH, withReason('image_url_invalid'))
  .regex(/^(https:\/\/\S+\.\S+)?$/i, withReason('image_url_invalid'))
  .transform((url) => url.replace(/^https/i, 'https') || null);

const optionsSchema = z
  .array(storedOptionSchema.extend({ label: labelSchema, priceDeltaCents: priceDeltaSchema }))
  .superRefine((options, context) => {
    const keys = options.map(getLabelKey);
    const repeatedIndex = keys.findIndex((key, index) => keys.indexOf(key) < index);
    if (repeatedIndex === -1) return;
    context.addIssue({
      code: 'custom',
      ...withReason('option_label_repeated'),
      path: [repeatedIndex, 'label'],
    });
  });

export const groupFormSchema = storedGroupSchema.extend({
  label: labelSchema,
  options: optionsSchema,
});

/** The form holds a whole item, with prices and the image link as typed text. */
export const itemFormSchema = menuItemSchema
  .extend({
    name: labelSchema,
    description: textSchema,
    priceCents: priceSchema,
    imageUrl: imageUrlSchema,
    allergenNote: textSchema,
    optionGroups: z.array(groupFormSchema),
  })
  .refine((item) => getMinPriceCents(item) >= 0, {
    ...withReason('price_below_reductions'),
    path: ['priceCents'],
  })
  // Readers hide an item that fails this schema, so the editor must never save one.
  .pipe(menuItemSchema);

export type ItemValues = z.input<typeof itemFormSchema>;
export type GroupValues = ItemValues['optionGroups'][number];
export type OptionValues = GroupValues['options'][number];

export function toGroupValues(group: OptionGroup, language: Language): GroupValues {
  return {
    ...group,
    options: group.options.map(({ priceDeltaCents: cents, ...option }) => ({
      ...option,
      priceDeltaCents: cents === 0 ? '' : formatPriceInput(cents, language),
    })),
  };
}

export function toItemValues(item: MenuItem, language: Language): ItemValues {
  return {
    ...item,
    priceCents: formatPriceInput(item.priceCents, language),
    imageUrl: item.imageUrl ?? '',
    optionGroups: item.optionGroups.map((group) => toGroupValues(group, language)),
  };
}

export function createItemValues(id: string, cafeId: string): ItemValues {
  return {
    id,
    cafeId,
    name: '',
    description: '',
    category: 'coffee',
    priceCents: '',
    vatRate: getDefaultVatRate('coffee'),
    illustration: CATEGORY_ILLUSTRATIONS.coffee[0],
    imageUrl: '',
    allergens: null,
    allergenNote: '',
    optionGroups: [],
    available: true,
    soldOutOn: null,
    sortIndex: 0,
    deleted: false,
  };
}

export function createOptionValues(id: string): OptionValues {
  return {
    id,
    label: '',
    priceDeltaCents: '',
    isDefault: false,
    allergens: null,
    vatRate: null,
    available: true,
    soldOutOn: null,
  };
}
