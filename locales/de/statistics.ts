import type { StatementErrorReason } from '@/lib/api/reasons/statements';

import type { statisticsTexts as englishTexts } from '../en/statistics';
import { cafeAdminTexts } from './cafeAdmin';

export const statisticsTexts: typeof englishTexts = {
  ...cafeAdminTexts,
  statistics: {
    period: 'Zeitraum',
    days: '{{dayCount}} Tage',
    revenue: 'Umsatz',
    orders: 'Bestellungen',
    averageOrder: 'Je Bestellung',
    orderCount_one: '{{count}} Bestellung',
    orderCount_other: '{{count, number}} Bestellungen',
    change: '{{percent}}\u00a0%',
    comparison: 'zu den {{dayCount}} Tagen davor',
    noComparison: 'Keine Bestellungen in den {{dayCount}} Tagen davor',
    revenueByDay: 'Umsatz je Tag',
    ordersByDay: 'Bestellungen je Tag',
    previous: { day: 'Vorheriger Tag', month: 'Vorheriger Monat' },
    next: { day: 'Nächster Tag', month: 'Nächster Monat' },
    topItems: 'Am beliebtesten',
    itemSales: '{{salesCents, euros}} vor Rabatten',
    busiestHours: 'Stoßzeiten',
    definition: 'Gezählt werden abgeholte und nicht abgeholte Bestellungen, nach Rabatten.',
    rating: 'Ø Bewertung',
    reviewCount_one: '{{count}} Stimme',
    reviewCount_other: '{{count}} Stimmen',
    paidAnyway: 'Trotzdem bezahlt',
    emptyTitle: 'Keine Bestellungen in diesen {{dayCount}} Tagen',
    emptyMessage:
      'Mit der ersten Abholung erscheinen hier Zahlen. Eine Aktion macht Gäste auf dich aufmerksam.',
    createPromotion: 'Aktion erstellen',
    noCafeTitle: 'Noch keine Zahlen',
    setUpCafe: 'Café einrichten',
  },
  statement: {
    title: 'Monatsabrechnung',
    listTitle: 'Abrechnungen',
    subtitle: 'Was Vorbohne dir auszahlt, mit CSV-Export',
    statuses: { running: 'Läuft', open: 'Offen', settled: 'Beglichen' },
    headlines: { running: 'Bisher verdient', open: 'Auszuzahlen', settled: 'Ausgezahlt' },
    breakdown: 'So setzt es sich zusammen',
    grossSales: 'Verkäufe vor Rabatt',
    cafeDiscounts: 'Aktionen des Cafés',
    platformDiscounts: 'Aktionen von Vorbohne',
    partialRefunds: 'Teilerstattungen',
    reimbursement: 'Von Vorbohne übernommen',
    earned: 'Verdient',
    correction: 'Korrektur für {{month}}',
    carriedForward: 'In spätere Abrechnung übertragen',
    payout: 'Auszahlung',
    lateChange: 'Dieser Monat hat sich nach der Auszahlung um {{cents, euros}} geändert',
    lateChangeDetail: 'Eine spätere Abrechnung gleicht den Unterschied aus.',
    noFees:
      'Keine Provision. Vorbohne trägt PayPal-Gebühren und Empfehlungsguthaben. Beträge inkl. MwSt.',
    byDay: 'Nach Tagen',
    date: 'Datum',
    export: 'Als CSV exportieren',
    fileName: 'vorbohne-abrechnung-{{cafe}}-{{month}}.csv',
    emptyTitle: 'Keine Bestellungen in diesem Monat',
    emptyMessage: 'Eine Bestellung erscheint hier, sobald sie abgeholt wurde.',
    settle: 'Als beglichen markieren',
    settleTitle: '{{month}} begleichen?',
    settleMessage:
      'Bestätige, dass {{payoutCents, euros}} an {{cafeName}} überwiesen wurden. Das überweist kein Geld und lässt sich nicht rückgängig machen.',
    showAll: 'Alle Monate anzeigen',
  },
};

export const statisticsErrors: Record<StatementErrorReason, string> = {
  month_not_over: 'Ein Monat lässt sich erst begleichen, wenn er vorbei ist.',
  statement_changed:
    'Die Auszahlung beträgt jetzt {{payoutCents, euros}}. Bitte prüfe die Abrechnung noch einmal.',
};
