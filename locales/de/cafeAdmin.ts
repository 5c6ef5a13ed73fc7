import type { cafeAdminTexts as englishTexts } from '../en/cafeAdmin';

export const cafeAdminTexts: typeof englishTexts = {
  adminCafes: {
    search: 'Cafés suchen',
    searchPlaceholder: 'Name oder Postleitzahl',
    emptyTitle: 'Noch keine Cafés',
    emptyMessage: 'Ein Café erscheint hier, sobald es angelegt wurde.',
    noMatchTitle: 'Kein Café gefunden',
    noMatchMessage:
      'Versuch es mit dem Anfang des Namens, einem ganzen Wort oder der Postleitzahl.',
    hidden: 'Verborgen',
    detailTitle: 'Café',
    since: 'Seit {{date}}',
    suspended: 'Gesperrt',
    ownerDeleted: 'Konto gelöscht',
    noOrders: 'Noch keine Bestellungen',
    suspend: 'Café sperren',
    suspendTitle: '{{cafeName}} sperren?',
    suspendMessage: 'Gäste finden es nicht mehr, und alle offenen Bestellungen werden erstattet.',
    suspendDone_zero: 'Café gesperrt',
    suspendDone_one: 'Café gesperrt, {{count}} Bestellung erstattet',
    suspendDone_other: 'Café gesperrt, {{count}} Bestellungen erstattet',
    reinstate: 'Sperre aufheben',
    reinstateDone: 'Das Café ist wieder sichtbar',
  },
  adminRefunds: {
    title: 'Erstattungen',
    search: 'Bestellung suchen',
    searchPlaceholder: 'Nummer, Code oder Name',
    owed: 'Offene Erstattungen',
    results: 'Gefundene Bestellungen',
    emptyTitle: 'Keine Erstattung ist offen',
    emptyMessage:
      'Hier stehen Erstattungen, die PayPal noch nicht bestätigt hat. Über die Suche kannst du jede Bestellung erstatten.',
    noMatchTitle: 'Keine Bestellung gefunden',
    noMatchMessage:
      'Gib die Bestellnummer oder PayPal-Transaktion vom Beleg, den 4-stelligen Abholcode oder den Namen des Gastes ein.',
    failures_one: 'Einmal fehlgeschlagen',
    failures_other: '{{count}}-mal fehlgeschlagen',
    pending: 'Wartet auf PayPal',
    nextAttempt: 'Nächster Versuch um {{time, time}}',
    retry: 'Jetzt erneut erstatten',
    refund: 'Bestellung erstatten',
    refundTitle: '{{cents, euros}} erstatten?',
    refundMessage:
      'Die Bestellung fällt aus der Abrechnung von {{cafeName}} heraus. Das lässt sich nicht rückgängig machen.',
    confirm: 'Erstatten',
    pickup: 'Abholung',
    reason: 'Grund der Erstattung',
    orderNumber: 'Bestellnummer',
    transaction: 'PayPal-Transaktion',
  },
};
