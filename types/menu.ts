import { z } from 'zod/v3';

export const MAX_PRICE_CENTS = 20_000;
export const MAX_ITEM_NAME_LENGTH = 60;
export const MAX_ITEM_TEXT_LENGTH = 200;
export const MAX_OPTION_GROUPS = 10;
export const MAX_OPTIONS_PER_GROUP = 20;

export const categorySchema = z.enum(['coffee', 'snack', 'roll', 'cookie', 'cake']);
export type Category = z.infer<typeof categorySchema>;

/** Annex II of Regulation (EU) 1169/2011. */
// prettier-ignore
export const allergenSchema = z.enum([
  'gluten', 'crustaceans', 'eggs', 'fish', 'peanuts', 'soy', 'milk',
  'nuts', 'celery', 'mustard', 'sesame', 'sulphites', 'lupin', 'molluscs',
]);
export type Allergen = z.infer<typeof allergenSchema>;

// prettier-ignore
export const illustrationSchema = z.enum([
  'espresso', 'americano', 'filter', 'cortado', 'flatWhite', 'cappuccino', 'latte', 'latteMacchiato',
  'mocha', 'icedCoffee', 'hotChocolate', 'chai', 'matcha', 'tea',
  'croissant', 'pretzel', 'sandwich', 'bagel', 'salad', 'bowl', 'banana',
  'roll', 'cheeseRoll', 'baguette',
  'cookie', 'doughnut', 'chocolate', 'waffle', 'cupcake', 'cakeSlice', 'pie',
]);
export type IllustrationName = z.infer<typeof illustrationSchema>;

export const vatRateSchema = z.union([z.literal(0), z.literal(7), z.literal(19)]);
export type VatRate = z.infer<typeof vatRateSchema>;

const labelSchema = z.string().min(1).max(MAX_ITEM_NAME_LENGTH);

const availabilitySchema = z.object({
  available: z.boolean(),
  /** The Berlin date on which it is sold out; it is available again on the next. */
  soldOutOn: z.string().nullable(),
});
export type Availability = z.infer<typeof availabilitySchema>;

/** Null means "not declared"; an empty array means "declared, none". */
const allergensSchema = z.array(allergenSchema).nullable();

const itemOptionSchema = availabilitySchema.extend({
  /** Unique within the item. */
  id: z.string().min(1),
  label: labelSchema,
  priceDeltaCents: z.number().int().min(-MAX_PRICE_CENTS).max(MAX_PRICE_CENTS),
  isDefault: z.boolean(),
  allergens: allergensSchema,
  /** Overrides the item's rate when the option is selected. */
  vatRate: vatRateSchema.nullable(),
});
export type ItemOption = z.infer<typeof itemOptionSchema>;

const optionGroupSchema = z.object({
  id: z.string().min(1),
  label: labelSchema,
  /** `size` is shown as tiles, the others as rows. */
  kind: z.enum(['size', 'milk', 'extra']),
  minSelections: z.number().int().min(0),
  maxSelections: z.number().int().min(1),
  options: z.array(itemOptionSchema).min(1).max(MAX_OPTIONS_PER_GROUP),
});
export type OptionGroup = z.infer<typeof optionGroupSchema>;

/** Operators write these documents directly, so every reader uses `parseMenuItem`. */
export const menuItemSchema = availabilitySchema.extend({
  id: z.string(),
  cafeId: z.string(),
  name: labelSchema,
  description: z.string().max(MAX_ITEM_TEXT_LENGTH),
  category: categorySchema,
  priceCents: z.number().int().min(0).max(MAX_PRICE_CENTS),
  vatRate: vatRateSchema,
  illustration: illustrationSchema,
  imageUrl: z.string().startsWith('https://').nullable(),
  allergens: allergensSchema,
  allergenNote: z.string().max(MAX_ITEM_TEXT_LENGTH),
  optionGroups: z.array(optionGroupSchema).max(MAX_OPTION_GROUPS),
  sortIndex: z.number().finite(),
  deleted: z.boolean(),
});
export type MenuItem = z.infer<typeof menuItemSchema>;
