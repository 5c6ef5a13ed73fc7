import { z } from 'zod/v3';

import { accountRequests } from './api/accounts';
import { emailSchema, withReason } from './api/fields';

export const MIN_PASSWORD_LENGTH = 8;

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, withReason('password_missing')),
});
export type Credentials = z.infer<typeof signInSchema>;

export const passwordResetSchema = signInSchema.pick({ email: true });
export const passwordConfirmationSchema = signInSchema.pick({ password: true });
export const nameChangeSchema = accountRequests.completeSignUp.pick({ displayName: true });

export const signUpProfileSchema = accountRequests.completeSignUp.omit({ language: true });
export type SignUpProfile = z.infer<typeof signUpProfileSchema>;

export const signUpSchema = signUpProfileSchema.extend({
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH, withReason('password_too_short')),
});
export type SignUpDetails = z.infer<typeof signUpSchema>;
