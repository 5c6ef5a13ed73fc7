import { MAX_DISPLAY_NAME_LENGTH } from '@/lib/api/accounts';
import type { AccountErrorReason } from '@/lib/api/reasons/accounts';
import { MIN_PASSWORD_LENGTH } from '@/lib/credentials';

import type { accountTexts as englishTexts } from '../en/accounts';

export const accountTexts: typeof englishTexts = {
  auth: {
    tagline: 'Vorbestellen statt anstehen.',
    email: 'E-Mail',
    password: 'Passwort',
    name: 'Name',
    nameHint: 'Das Café sieht ihn auf deiner Bestellung.',
    passwordHint: `Mindestens ${MIN_PASSWORD_LENGTH} Zeichen.`,
    signIn: 'Anmelden',
    signUp: 'Konto erstellen',
    signOut: 'Abmelden',
    forgotPassword: 'Passwort vergessen?',
    toSignUp: 'Neu hier? Konto erstellen',
    role: 'Art des Kontos',
    roles: { customer: 'Ich bestelle', operator: 'Ich habe ein Café' },
    completeTitle: 'Fast geschafft',
    completeBody:
      'Deine Registrierung wurde unterbrochen. Bestätige deine Angaben, um sie abzuschließen.',
    complete: 'Registrierung abschließen',
  },
  legalPages: {
    notice: 'Impressum',
    privacy: 'Datenschutz',
    terms: 'AGB',
    credits: 'Datenquellen',
  },
};

export const accountErrors: Record<AccountErrorReason, string> = {
  name_missing: 'Gib deinen Namen ein.',
  name_too_long: `Verwende höchstens ${MAX_DISPLAY_NAME_LENGTH} Zeichen.`,
  password_missing: 'Gib dein Passwort ein.',
  password_too_short: `Verwende mindestens ${MIN_PASSWORD_LENGTH} Zeichen.`,
  email_in_use: 'Mit dieser Adresse gibt es schon ein Konto. Melde dich stattdessen an.',
  credentials_invalid: 'E-Mail oder Passwort ist falsch.',
  account_disabled: 'Dieses Konto wurde gesperrt.',
};
