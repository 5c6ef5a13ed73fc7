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
  passwordReset: {
    intro: 'Enter your e-mail address and we will send you a link to choose a new password.',
    send: 'Send reset link',
    sentTitle: 'Check your inbox',
    sent: 'If there is an account with this address, a reset link is on its way.',
    sentHint: 'It can take a few minutes. Look in your spam folder too.',
    toSignIn: 'Back to sign-in',
    changeAddress: 'Use another address',
  },
  profile: {
    memberSince: 'Since {{month}}',
    changeName: 'Change name',
    admin: 'Administration',
    adminHint: 'Referrals, payouts, refunds and cafés',
    cafe: 'Your café',
    cafeStatement: 'Monthly statements',
    language: 'Language',
    data: 'Your data',
    mapConsent: 'Map by Yandex',
    mapConsentHint: 'Yandex receives your IP address and the area you view.',
    export: 'Export my data',
    exportHint: 'Everything in your account, in one file',
    about: 'About Vorbohne',
    signOutTitle: 'Sign out?',
    signOutMessage: {
      customer:
        'Your cart and your pickup codes are removed from this device. Your orders stay in your account.',
      operator:
        'This device stops showing new orders. Signing out does not stop your café from accepting them.',
    },
  },
  accountDeletion: {
    title: 'Delete account',
    openOrders_one: '{{count}} open order',
    openOrders_other: '{{count}} open orders',
    openOrdersHint_one: 'It will be cancelled. What was paid by PayPal is refunded.',
    openOrdersHint_other: 'They will be cancelled. What was paid by PayPal is refunded.',
    moreOrders: 'and {{unlistedCount}} more',
    credit: 'You will lose {{availableCents, euros}} of credit',
    creditHint:
      'Spend it on an order first, or have it paid out from {{minimumCents, eurosShort}}.',
    payOut: 'Pay out',
    viewPayouts: 'View payouts',
    removedTitle: 'What is removed',
    removed: {
      customer:
        'Your sign-in, name, e-mail address, favourites, notes, review texts and payout addresses. Rewards for open recommendations lapse.',
      operator:
        'Your sign-in, name, e-mail address and promotions. Your café leaves the map. Save your statements first: you cannot open them afterwards.',
    },
    keptTitle: 'What stays',
    kept: {
      customer:
        'Orders and stars stay in the cafés’ statistics, without your name. A refund that you are owed still arrives.',
      operator: 'Your customers keep their orders and receipts, with the café’s name and address.',
    },
    passwordHint: 'Confirm with your password. This cannot be undone.',
    confirm: 'Delete permanently',
    done: 'Your account has been deleted.',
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
  password_wrong: 'That password is wrong.',
  deletion_awaits_payout:
    'A payout is still under way. You can delete your account once it has finished.',
  account_disabled: 'This account has been disabled.',
};
