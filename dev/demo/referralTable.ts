import type { RejectionReason } from '@/types/referral';

/** Mia is the demo customer; the others have no login. */
export type SenderName = 'Mia' | 'Lena' | 'Tarek' | 'Sophie' | 'Paul';

export interface DemoLead {
  cafeName: string;
  city: string;
  /** Earliest first. */
  senders: SenderName[];
  note?: string;
  submittedDaysAgo: number;
  contactedDaysAgo?: number;
  /** The demo café that signed up with the invitation code. */
  signUp?: { cafeId: string; daysAgo: number; isConfirmed: boolean };
  rejection?: { reason: RejectionReason; daysAgo: number };
}

export const DEMO_LEADS: DemoLead[] = [
  {
    cafeName: 'Schäl Tässje Deutz',
    city: 'Köln',
    senders: ['Mia'],
    submittedDaysAgo: 96,
    contactedDaysAgo: 92,
    signUp: { cafeId: 'schael-taessje', daysAgo: 80, isConfirmed: true },
  },
  {
    cafeName: 'Konditorei Zuckerl',
    city: 'München',
    senders: ['Mia', 'Paul'],
    submittedDaysAgo: 70,
    contactedDaysAgo: 66,
    signUp: { cafeId: 'zuckerl', daysAgo: 51, isConfirmed: true },
  },
  {
    cafeName: 'Kluntje',
    city: 'Hamburg',
    senders: ['Mia'],
    submittedDaysAgo: 37,
    contactedDaysAgo: 35,
    signUp: { cafeId: 'kluntje-korn', daysAgo: 3, isConfirmed: true },
  },
  {
    cafeName: 'Büdchenbrüher Ehrenfeld',
    city: 'Köln',
    senders: ['Tarek'],
    submittedDaysAgo: 30,
    contactedDaysAgo: 27,
    signUp: { cafeId: 'buedchenbrueher', daysAgo: 12, isConfirmed: true },
  },
  {
    cafeName: 'Kaffeebar Leckerschaum',
    city: 'Köln',
    senders: ['Sophie', 'Tarek'],
    submittedDaysAgo: 14,
    contactedDaysAgo: 9,
    signUp: { cafeId: 'leckerschaum', daysAgo: 1, isConfirmed: false },
  },
  {
    cafeName: 'Teestube am Park',
    city: 'Leipzig',
    senders: ['Mia'],
    submittedDaysAgo: 45,
    contactedDaysAgo: 41,
    rejection: { reason: 'not_suitable', daysAgo: 33 },
  },
  {
    cafeName: 'Bäckerei Sonnenkorn',
    city: 'Leipzig',
    senders: ['Mia', 'Lena'],
    note: 'Am besten vormittags nach der Filialleiterin fragen.',
    submittedDaysAgo: 5,
    contactedDaysAgo: 2,
  },
  {
    cafeName: 'Café Lindenhof',
    city: 'Dresden',
    senders: ['Lena', 'Paul', 'Sophie', 'Mia'],
    note: 'Morgens steht die Schlange bis zur Haltestelle. Der Inhaber ist ab 14 Uhr da.',
    submittedDaysAgo: 8,
  },
  {
    cafeName: 'Zweite Tasse',
    city: 'Frankfurt am Main',
    senders: ['Paul', 'Tarek'],
    submittedDaysAgo: 4,
  },
  { cafeName: 'Kaffeekante', city: 'Halle (Saale)', senders: ['Mia'], submittedDaysAgo: 0 },
];
