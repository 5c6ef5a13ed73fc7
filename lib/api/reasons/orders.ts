import type { LineProblem } from '../../orderLines';

export type OrderErrorReason =
  | LineProblem['reason']
  | 'quantity_invalid'
  | 'line_count_invalid'
  | 'note_too_long'
  | 'order_total_too_high'
  | 'too_many_unpaid_orders'
  | 'price_changed'
  | 'promo_code_unknown'
  | 'promo_code_expired'
  | 'promo_code_exhausted'
  | 'credit_insufficient'
  | 'cafe_not_accepting'
  | 'cafe_closed_today'
  | 'slot_invalid'
  | 'slot_full'
  | 'payment_unavailable'
  | 'payment_in_progress'
  | 'order_state_changed'
  | 'pickup_code_unknown'
  | 'pickup_code_used'
  | 'pickup_code_expired'
  | 'pickup_code_void';
