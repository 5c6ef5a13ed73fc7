import type { OrderErrorReason } from '@/lib/api/reasons/orders';
import {
  MAX_LINE_QUANTITY,
  MAX_ORDER_LINES,
  MAX_ORDER_NOTE_LENGTH,
  MAX_ORDER_TOTAL_CENTS,
  MAX_UNPAID_ORDERS,
} from '@/lib/orderLimits';

export const orderTexts = {
  orderPush: {
    paid: {
      title: 'Order confirmed',
      body: 'Collect it at {{pickupAt, time}} from {{cafeName}}. Your code is {{pickupCode}}.',
    },
    preparing: {
      title: 'Your order is being prepared',
      body: '{{cafeName}} has started on it for {{pickupAt, time}}.',
    },
    ready: { title: 'Your order is ready', body: 'Show code {{pickupCode}} at {{cafeName}}.' },
    collected: { title: 'Order collected', body: 'Enjoy! How was {{cafeName}}? Rate your order.' },
    cancelled: { title: 'Order cancelled', body: '{{reason}}.' },
    refunded: {
      title: 'Your order is being refunded',
      body: '{{reason}}. You get {{totalCents, euros}} back.',
    },
    refund_completed: {
      title: 'Refund completed',
      body: 'PayPal has returned your payment for the order at {{cafeName}}.',
    },
    refunded_in_paypal: {
      title: 'You got money back',
      body: '{{refundedCents, euros}} of your order at {{cafeName}} has been refunded.',
    },
    slot_expired: {
      title: 'Choose a new pickup time',
      body: '{{pickupAt, time}} is no longer possible. Nothing has been charged yet.',
    },
    not_collected: {
      title: 'Order not collected',
      body: 'Your order at {{cafeName}} was ready, but nobody collected it.',
    },
  },
  orderMail: {
    subject: 'Your order at {{cafeName}}: pickup code {{pickupCode}}',
    greeting: 'Hello {{customerName}},',
    confirmation:
      'Your order is paid. Collect it on {{pickupAt, date}} at {{pickupAt, time}} from:',
    pickupCode: 'Pickup code: {{pickupCode}}',
    discount: 'Discount: −{{discountCents, euros}}',
    total: 'Total including VAT: {{totalCents, euros}}',
    credit: 'Paid with credit: {{creditCents, euros}}',
    paypal: 'Paid with PayPal: {{paypalCents, euros}}',
    closing: 'Enjoy!\nVorbohne',
  },
};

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
  order_total_too_high: `An order can total at most €${MAX_ORDER_TOTAL_CENTS / 100}.`,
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
  payment_in_progress: 'PayPal is still processing this payment. Please wait a moment.',
  order_state_changed: 'This order has changed in the meantime.',
  pickup_code_unknown: 'No order of this café has this code.',
  pickup_code_used: 'This order was collected at {{collectedAt, time}}.',
  pickup_code_expired: 'This order was for {{pickupAt, date}} and can no longer be collected.',
  pickup_code_void: 'This order was refunded. Do not hand it over.',
};
