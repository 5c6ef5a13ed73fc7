import { z } from 'zod/v3';

export const roleSchema = z.enum(['customer', 'operator']);
export type Role = z.infer<typeof roleSchema>;

export const languageSchema = z.enum(['de', 'en']);
export type Language = z.infer<typeof languageSchema>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: roleSchema,
  displayName: z.string(),
  language: languageSchema,
  favouriteCafeIds: z.array(z.string()),
  mapConsent: z.boolean(),
  /** The operator's café; null for customers and before the café is created. */
  cafeId: z.string().nullable(),
  createdAt: z.number(),
});
export type User = z.infer<typeof userSchema>;

/** The fields that the security rules let the owner update. */
export type UserPreferences = Pick<
  User,
  'displayName' | 'language' | 'favouriteCafeIds' | 'mapConsent'
>;
