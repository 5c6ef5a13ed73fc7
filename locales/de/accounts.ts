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
  passwordReset: {
    intro: 'Gib deine E-Mail-Adresse ein. Wir schicken dir einen Link für ein neues Passwort.',
    send: 'Link senden',
    sentTitle: 'Schau ins Postfach',
    sent: 'Wenn es ein Konto mit dieser Adresse gibt, ist der Link unterwegs.',
    sentHint: 'Das kann ein paar Minuten dauern. Sieh auch im Spam-Ordner nach.',
    toSignIn: 'Zurück zur Anmeldung',
    changeAddress: 'Andere Adresse verwenden',
  },
  profile: {
    memberSince: 'Seit {{month}}',
    changeName: 'Namen ändern',
    admin: 'Verwaltung',
    adminHint: 'Empfehlungen, Auszahlungen, Erstattungen und Cafés',
    cafe: 'Dein Café',
    cafeStatement: 'Monatsabrechnungen',
    language: 'Sprache',
    data: 'Deine Daten',
    mapConsent: 'Karte von Yandex',
    mapConsentHint: 'Yandex erhält deine IP-Adresse und den Kartenausschnitt.',
    export: 'Daten exportieren',
    exportHint: 'Alles aus deinem Konto in einer Datei',
    about: 'Über Vorbohne',
    signOutTitle: 'Abmelden?',
    signOutMessage: {
      customer:
        'Dein Warenkorb und deine Abholcodes werden von diesem Gerät entfernt. Deine Bestellungen bleiben in deinem Konto.',
      operator:
        'Dieses Gerät zeigt dann keine neuen Bestellungen mehr. Die Bestellannahme deines Cafés wird dadurch nicht gestoppt.',
    },
  },
  accountDeletion: {
    title: 'Konto löschen',
    openOrders_one: '{{count}} offene Bestellung',
    openOrders_other: '{{count}} offene Bestellungen',
    openOrdersHint_one: 'Sie wird storniert. Was per PayPal bezahlt wurde, wird erstattet.',
    openOrdersHint_other: 'Sie werden storniert. Was per PayPal bezahlt wurde, wird erstattet.',
    moreOrders: 'und {{unlistedCount}} weitere',
    credit: 'Dein Guthaben von {{availableCents, euros}} verfällt',
    creditHint: 'Gib es vorher aus oder lass es dir ab {{minimumCents, eurosShort}} auszahlen.',
    payOut: 'Auszahlen',
    viewPayouts: 'Auszahlungen ansehen',
    removedTitle: 'Das wird entfernt',
    removed: {
      customer:
        'Dein Zugang, dein Name, deine E-Mail-Adresse, Favoriten, Notizen, Bewertungstexte und Auszahlungsadressen. Prämien für offene Empfehlungen verfallen.',
      operator:
        'Dein Zugang, dein Name, deine E-Mail-Adresse und deine Aktionen. Dein Café verschwindet von der Karte. Sichere vorher deine Abrechnungen: Danach kannst du sie nicht mehr öffnen.',
    },
    keptTitle: 'Das bleibt',
    kept: {
      customer:
        'Bestellungen und Sterne bleiben ohne deinen Namen in der Statistik der Cafés. Eine Erstattung, die dir zusteht, kommt trotzdem an.',
      operator: 'Deine Gäste behalten ihre Bestellungen und Belege mit Name und Adresse des Cafés.',
    },
    passwordHint: 'Bestätige mit deinem Passwort. Das lässt sich nicht rückgängig machen.',
    confirm: 'Endgültig löschen',
    done: 'Dein Konto wurde gelöscht.',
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
  password_wrong: 'Das Passwort ist falsch.',
  deletion_awaits_payout:
    'Eine Auszahlung läuft noch. Sobald sie abgeschlossen ist, kannst du dein Konto löschen.',
  account_disabled: 'Dieses Konto wurde gesperrt.',
};
