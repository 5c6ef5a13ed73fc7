import { z } from 'zod/v3';

import { languageSchema, roleSchema, type User } from '@/types/user';

import { createTextSchema } from './fields';

export const MAX_DISPLAY_NAME_LENGTH = 60;

export const displayNameSchema = createTextSchema({
  maxLength: MAX_DISPLAY_NAME_LENGTH,
  missing: 'name_missing',
  tooLong: 'name_too_long',
});

export const accountRequests = {
  completeSignUp: z.object({
    displayName: displayNameSchema,
    role: roleSchema,
    language: languageSchema,
  }),
};

export interface AccountResponses {
  completeSignUp: { user: User };
}
