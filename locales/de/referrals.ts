import type { ReferralErrorReason } from '@/lib/api/reasons/referrals';

import type { referralTexts as englishTexts } from '../en/referrals';
import { referralAdminTexts } from './referralAdmin';
import { walletTexts } from './wallet';

export const referralTexts: typeof englishTexts = {
  ...referralAdminTexts,
  ...walletTexts,
  referrals: {
    recommend: 'Café empfehlen',
    recommendAndEarn: 'Café empfehlen, {{rewardCents, eurosShort}}\u00a0verdienen',
    listTitle: 'Deine Empfehlungen',
    emptyTitle: 'Fehlt dein Lieblingscafé?',
    emptyMessage: 'Erzähl uns davon. Hier kannst du jeden Schritt verfolgen.',
    statuses: {
      submitted: 'Empfohlen',
      contacted: 'Kontaktiert',
      joined: 'Dabei',
      rejected: 'Abgelehnt',
    },
    reopened: 'Wieder geöffnet',
    statusToday: '{{status}}\nheute',
    statusOnDate: '{{status}}\n{{date}}',
    rejectionReasons: {
      not_interested: 'Das Café hat kein Interesse',
      no_response: 'Das Café hat nicht geantwortet',
      not_found: 'Das Café ist geschlossen oder nicht auffindbar',
      not_suitable: 'Das Café bietet nichts zum Mitnehmen an',
      already_partner: 'Das Café war schon Partner',
      duplicate: 'Das Café wurde schon unter anderem Namen empfohlen',
    },
    reward: {
      earned: '+ {{rewardCents, euros}}',
      pending: '{{rewardCents, euros}} offen',
      following: 'Du folgst',
      none: 'Keine Prämie',
    },
    steps: {
      title: 'So geht’s',
      recommend: 'Du nennst das Café',
      recommendDetail: 'Wer es zuerst empfiehlt, bekommt die Prämie.',
      contact: 'Wir melden uns dort',
      contactDetail: 'Zeig deine Einladung an der Theke, dann geht es schneller.',
      earn: 'Es macht mit, du verdienst',
      earnDetail: 'Bezahl damit deinen Kaffee oder lass es dir per PayPal auszahlen.',
    },
    form: {
      rewardLabel: 'Deine Prämie',
      rewardCondition: 'wenn das Café mitmacht und du es zuerst empfohlen hast',
      cafeName: 'Name des Cafés',
      city: 'Stadt',
      note: 'Kontakthinweis (optional)',
      notePlaceholder: 'Ansprechperson, Telefonnummer, beste Uhrzeit',
      noteHint: 'Das sieht nur das Vorbohne-Team.',
      send: 'Empfehlung senden',
      alreadyPartner: 'Gute Nachricht: Dieses Café ist schon bei Vorbohne',
    },
    outcomes: {
      created: 'Danke! Du hast es zuerst empfohlen.',
      merged: 'Jemand war schneller, daher gibt es keine Prämie.',
      repeated: 'Dieses Café hast du schon empfohlen.',
    },
    detail: {
      title: 'Empfehlung',
      progress: 'Verlauf',
      note: 'Dein Kontakthinweis',
      recommendAnother: 'Noch ein Café empfehlen',
      rejectedTitle: 'Trotzdem danke',
      rejectedMessage: 'Diesmal hat es nicht geklappt. Wir melden uns, falls sich das ändert.',
      openCafe: 'Zum Café',
      rewarded: 'Danke! Sie wurde dir gutgeschrieben.',
      laterSender: 'Jemand hat dieses Café vor dir empfohlen',
      laterSenderDetail:
        'Die Prämie geht an diese Person. Dein Wunsch zählt, und du kannst ihn hier verfolgen.',
      notFound: 'Diese Empfehlung wurde nicht gefunden',
    },
    invitation: {
      title: 'Lade das Café ein',
      hint: 'Zeig das an der Theke oder schick den Link. Das Café gibt den Code bei der Anmeldung ein.',
      qrLabel: 'QR-Code der Einladung',
      codeLabel: 'Einladungscode',
      share: 'Einladung teilen',
      shareUnavailable: 'Teilen geht hier nicht. Kopiere den Link unter dem Code.',
      message:
        'Hallo {{cafeName}}! Ich würde bei euch gern mit Vorbohne vorbestellen. Hier könnt ihr euch mit dem Einladungscode {{code}} anmelden: {{url}}',
    },
    push: {
      titles: {
        submitted: 'Wir versuchen es noch einmal bei {{cafeName}}',
        contacted: 'Wir haben {{cafeName}} kontaktiert',
        joined: '{{cafeName}} ist dabei',
        rejected: 'Mit {{cafeName}} hat es nicht geklappt',
      },
      inProgress: 'Wir melden uns, sobald es Neues gibt.',
      rewarded: 'Danke! {{rewardCents, euros}} wurden dir gutgeschrieben.',
      canOrder: 'Danke, dass du danach gefragt hast.',
    },
  },
};

export const referralErrors: Record<ReferralErrorReason, string> = {
  referral_name_missing: 'Gib den Namen des Cafés ein.',
  referral_name_too_long: 'Der Name darf höchstens 80 Zeichen haben.',
  referral_city_missing: 'Gib die Stadt des Cafés ein.',
  referral_note_too_long: 'Der Hinweis darf höchstens 300 Zeichen haben.',
  too_many_open_referrals:
    'Du hast schon {{maxCount}} offene Empfehlungen. Sobald eine entschieden ist, kannst du die nächste senden.',
  reward_changed:
    'Die Prämie beträgt jetzt {{rewardCents, euros}}. Sende noch einmal, wenn das passt.',
  reward_out_of_range: 'Die Prämie muss zwischen 1 € und 200 € liegen.',
  lead_not_found: 'Diese Empfehlung wurde nicht gefunden.',
  lead_state_changed: 'Diese Empfehlung hat sich inzwischen geändert. Prüfe ihren Status.',
  cafe_predates_referral:
    '{{cafeName}} hat sich vor dieser Empfehlung angemeldet, daher gibt es keine Prämie.',
  similar_lead_rewarded:
    'Für {{cafeName}} wurde schon eine Prämie gezahlt. Ist dies ein anderes Café, verknüpfe beide Empfehlungen mit ihren Cafés. Sonst lehne diese als Duplikat ab.',
  cafe_already_rewarded: 'Für {{cafeName}} wurde schon eine Prämie gezahlt.',
  invitation_unknown: 'Diesen Einladungscode gibt es nicht. Prüfe ihn oder lass das Feld leer.',
  invitation_used: 'Dieser Einladungscode wurde schon verwendet. Du kannst ohne ihn weitermachen.',
  euro_amount_invalid: 'Gib einen Betrag wie 12,50 ein.',
  payout_below_minimum: 'Auszahlungen sind ab 10 € möglich.',
  payout_above_balance: 'Das ist mehr als dein verfügbares Guthaben.',
  payout_not_found: 'Diese Auszahlung wurde nicht gefunden.',
  too_many_payout_requests:
    'Du kannst in 24 Stunden {{maxCount}} Auszahlungen anfordern. Versuche es morgen wieder.',
  payout_state_changed: 'Diese Auszahlung hat sich inzwischen geändert. Prüfe ihren Status.',
};
