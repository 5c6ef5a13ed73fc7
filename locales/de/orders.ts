import type { OrderErrorReason } from '@/lib/api/reasons/orders';
import { formatEurosShort } from '@/lib/money';
import {
  MAX_LINE_QUANTITY,
  MAX_ORDER_LINES,
  MAX_ORDER_NOTE_LENGTH,
  MAX_ORDER_TOTAL_CENTS,
  MAX_UNPAID_ORDERS,
} from '@/lib/orderLimits';

import type { orderTexts as englishTexts } from '../en/orders';

export const orderTexts: typeof englishTexts = {};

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
  order_total_too_high: `Eine Bestellung darf höchstens ${formatEurosShort(MAX_ORDER_TOTAL_CENTS, 'de')} kosten.`,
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
  order_state_changed: 'Diese Bestellung hat sich inzwischen geändert.',
  pickup_code_unknown: 'Keine Bestellung dieses Cafés hat diesen Code.',
  pickup_code_used: 'Diese Bestellung wurde um {{collectedAt, time}} abgeholt.',
  pickup_code_void: 'Diese Bestellung wurde erstattet. Bitte nicht ausgeben.',
};
