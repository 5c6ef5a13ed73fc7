import type { OrderErrorReason } from '@/lib/api/reasons/orders';
import {
  MAX_LINE_QUANTITY,
  MAX_ORDER_LINES,
  MAX_ORDER_NOTE_LENGTH,
  MAX_ORDER_TOTAL_CENTS,
  MAX_UNPAID_ORDERS,
} from '@/lib/orderLimits';

import type { orderTexts as englishTexts } from '../en/orders';

export const orderTexts: typeof englishTexts = {
  orderPush: {
    paid: {
      title: 'Bestellung bestätigt',
      body: 'Hol sie um {{pickupAt, time}} bei {{cafeName}} ab. Dein Code ist {{pickupCode}}.',
    },
    preparing: {
      title: 'Deine Bestellung wird zubereitet',
      body: '{{cafeName}} macht sie für {{pickupAt, time}} fertig.',
    },
    ready: {
      title: 'Deine Bestellung ist abholbereit',
      body: 'Zeig bei {{cafeName}} den Code {{pickupCode}}.',
    },
    collected: {
      title: 'Bestellung abgeholt',
      body: 'Lass es dir schmecken! Wie war es bei {{cafeName}}? Bewerte deine Bestellung.',
    },
    cancelled: { title: 'Bestellung storniert', body: '{{reason}}.' },
    refunded: {
      title: 'Deine Bestellung wird erstattet',
      body: '{{reason}}. Du bekommst {{totalCents, euros}} zurück.',
    },
    refund_completed: {
      title: 'Erstattung abgeschlossen',
      body: 'PayPal hat deine Zahlung für die Bestellung bei {{cafeName}} zurückgebucht.',
    },
    refunded_in_paypal: {
      title: 'Du hast Geld zurückbekommen',
      body: 'Von deiner Bestellung bei {{cafeName}} wurden {{refundedCents, euros}} erstattet.',
    },
    slot_expired: {
      title: 'Wähle eine neue Abholzeit',
      body: '{{pickupAt, time}} ist nicht mehr möglich. Es wurde noch nichts abgebucht.',
    },
    not_collected: {
      title: 'Bestellung nicht abgeholt',
      body: 'Deine Bestellung bei {{cafeName}} war fertig, wurde aber nicht abgeholt.',
    },
  },
  orderMail: {
    subject: 'Deine Bestellung bei {{cafeName}}: Abholcode {{pickupCode}}',
    greeting: 'Hallo {{customerName}},',
    confirmation:
      'deine Bestellung ist bezahlt. Hol sie am {{pickupAt, date}} um {{pickupAt, time}} hier ab:',
    pickupCode: 'Abholcode: {{pickupCode}}',
    discount: 'Rabatt: −{{discountCents, euros}}',
    total: 'Summe inkl. MwSt.: {{totalCents, euros}}',
    credit: 'Mit Guthaben bezahlt: {{creditCents, euros}}',
    paypal: 'Mit PayPal bezahlt: {{paypalCents, euros}}',
    closing: 'Lass es dir schmecken!\nVorbohne',
  },
};

export const orderErrors: Record<OrderErrorReason, string> = {
  item_not_found: 'Ein Artikel in deinem Warenkorb steht nicht mehr auf der Karte.',
  item_sold_out: '{{itemName}} ist ausverkauft.',
  option_not_found: 'Eine Option von {{itemName}} gibt es nicht mehr.',
  option_sold_out: '{{optionLabel}} ist für {{itemName}} ausverkauft.',
  option_count_invalid: 'Wähle „{{groupLabel}}“ für {{itemName}} neu.',
  line_price_invalid: '{{itemName}} lässt sich mit diesen Optionen nicht bestellen.',
  quantity_invalid: `Wähle eine Anzahl von 1 bis ${MAX_LINE_QUANTITY}.`,
  line_count_invalid: `Eine Bestellung enthält 1 bis ${MAX_ORDER_LINES} verschiedene Artikel.`,
  note_too_long: `Verwende höchstens ${MAX_ORDER_NOTE_LENGTH} Zeichen.`,
  order_total_too_high: `Eine Bestellung darf höchstens ${MAX_ORDER_TOTAL_CENTS / 100}\u00a0€ kosten.`,
  too_many_unpaid_orders: `Du hast ${MAX_UNPAID_ORDERS} unbezahlte Bestellungen. Bezahle oder storniere zuerst eine.`,
  price_changed: 'Die Summe beträgt jetzt {{totalCents, euros}}. Bitte prüfe deine Bestellung.',
  promo_code_unknown: 'Dieser Code gilt in diesem Café nicht.',
  promo_code_expired: 'Dieser Code gilt heute nicht.',
  promo_code_exhausted: 'Dieser Code ist aufgebraucht.',
  credit_insufficient: 'Du hast nur {{availableCents, euros}} Guthaben.',
  cafe_not_accepting: 'Dieses Café nimmt gerade keine Bestellungen an.',
  cafe_closed_today: 'Heute geschlossen.',
  slot_invalid: 'Diese Abholzeit ist nicht verfügbar. Wähle eine andere.',
  slot_full: 'Diese Abholzeit ist ausgebucht. Wähle eine andere.',
  payment_unavailable: 'PayPal antwortet nicht. Bitte versuche es noch einmal.',
  payment_in_progress: 'PayPal verarbeitet diese Zahlung noch. Bitte warte einen Moment.',
  order_state_changed: 'Diese Bestellung hat sich inzwischen geändert.',
  pickup_code_unknown: 'Keine Bestellung dieses Cafés hat diesen Code.',
  pickup_code_used: 'Diese Bestellung wurde um {{collectedAt, time}} abgeholt.',
  pickup_code_expired:
    'Diese Bestellung war für den {{pickupAt, date}} und lässt sich nicht mehr abholen.',
  pickup_code_void: 'Diese Bestellung wurde erstattet. Bitte nicht ausgeben.',
};
