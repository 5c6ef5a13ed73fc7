import { MAX_DISPLAY_NAME_LENGTH } from '@/lib/api/accounts';
import type { AccountErrorReason } from '@/lib/api/reasons/accounts';
import { MIN_PASSWORD_LENGTH } from '@/lib/credentials';

export const accountTexts = {
  auth: {
    tagline: 'Order ahead. Skip the queue.',
    email: 'E-mail',
    password: 'Password',
    name: 'Name',
    nameHint: 'The café sees it on your order.',
    passwordHint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
    signIn: 'Sign in',
    signUp: 'Create account',
    signOut: 'Sign out',
    forgotPassword: 'Forgot password?',
    toSignUp: 'New here? Create an account',
    role: 'Account type',
    roles: { customer: 'I order coffee', operator: 'I run a café' },
    completeTitle: 'Almost there',
    completeBody: 'Your sign-up was interrupted. Confirm your details to finish it.',
    complete: 'Finish sign-up',
  },
  legalPages: {
    notice: 'Legal notice',
    privacy: 'Privacy',
    terms: 'Terms',
    credits: 'Data credits',
  },
};

export const accountErrors: Record<AccountErrorReason, string> = {
  name_missing: 'Enter your name.',
  name_too_long: `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`,
  password_missing: 'Enter your password.',
  password_too_short: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  email_in_use: 'There is already an account with this address. Sign in instead.',
  credentials_invalid: 'E-mail or password is wrong.',
  account_disabled: 'This account has been disabled.',
};
