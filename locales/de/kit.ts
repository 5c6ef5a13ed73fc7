import type { kitTexts as englishTexts } from '../en/kit';

export const kitTexts: typeof englishTexts = {
  kit: {
    loading: 'Wird geladen',
    loadFailed: 'Das hat nicht geklappt',
    offline: 'Du bist offline',
    noConnection: 'Keine Verbindung',
    loadsWhenOnline: 'Das lädt von selbst, sobald du wieder online bist.',
    increase: 'Mehr: {{label}}',
    decrease: 'Weniger: {{label}}',
    step: 'Schritt {{step}} von {{stepCount}}: {{label}}',
    showInput: 'Eingabe anzeigen',
    hideInput: 'Eingabe verbergen',
    discardTitle: 'Änderungen verwerfen?',
    discardMessage: 'Deine Eingaben sind noch nicht gespeichert.',
    discard: 'Verwerfen',
    keepEditing: 'Weiter bearbeiten',
    open: 'Öffnen',
  },
  orderSummary: {
    subtotal: 'Zwischensumme',
    discount: 'Rabatt',
    percentDiscount: 'Rabatt {{value}}\u00a0%',
    total: 'Gesamt',
    paidWithCredit: 'Mit Guthaben bezahlt',
    paidWithPayPal: 'Mit PayPal bezahlt',
    refunded: 'Erstattet',
  },
};
