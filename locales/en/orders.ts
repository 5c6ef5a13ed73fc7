import type { OrderErrorReason } from '@/lib/api/reasons/orders';
import { formatEurosShort } from '@/lib/money';
import {
  MAX_LINE_QUANTITY,
  MAX_ORDER_LINES,
  MAX_ORDER_NOTE_LENGTH,
  MAX_ORDER_TOTAL_CENTS,
  MAX_UNPAID_ORDERS,
} from '@/lib/orderLimits';

export const orderTexts = {};

export const orderErrors: Record<OrderErrorReason, string> = {
  item_not_found: 'An item in your cart is no longer on the menu.',
  item_sold_out: '{{itemName}} is sold out.',
  option_not_found: 'An option of {{itemName}} is no longer offered.',
  option_sold_out: '{{optionLabel}} is sold out for {{itemName}}.',
  option_count_invalid: 'Choose “{{groupLabel}}” again for {{itemName}}.',
  line_price_invalid: '{{itemName}} cannot be ordered with these options.',
  quantity_invalid: `Choose a quantity from 1 to ${MAX_LINE_QUANTITY}.`,
  line_count_invalid: `An order holds 1 to ${MAX_ORDER_LINES} different items.`,
  note_too_long: `Use at most ${MAX_ORDER_NOTE_LENGTH} characters.`,
  order_total_too_high: `An order can total at most ${formatEurosShort(MAX_ORDER_TOTAL_CENTS, 'en')}.`,
  too_many_unpaid_orders: `You have ${MAX_UNPAID_ORDERS} unpaid orders. Pay or cancel one first.`,
  price_changed: 'The total is now {{totalCents, euros}}. Please check your order.',
  promo_code_unknown: 'This code is not valid at this café.',
  promo_code_expired: 'This code is not valid today.',
  promo_code_exhausted: 'This code has been used up.',
  credit_insufficient: 'You have only {{availableCents, euros}} of credit.',
  cafe_not_accepting: 'This café is not accepting orders right now.',
  cafe_closed_today: 'Closed today.',
  slot_invalid: 'This pickup time is not available. Choose another.',
  slot_full: 'This pickup time is full. Choose another.',
  payment_unavailable: 'PayPal is not answering. Please try again.',
  order_state_changed: 'This order has changed in the meantime.',
  pickup_code_unknown: 'No order of this café has this code.',
  pickup_code_used: 'This order was collected at {{collectedAt, time}}.',
  pickup_code_void: 'This order was refunded. Do not hand it over.',
};
