export type PromotionErrorReason =
  | 'promotion_not_found'
  | 'promotion_limit_reached'
  | 'promotion_already_used'
  | 'percentage_invalid'
  | 'discount_amount_invalid'
  | 'promo_code_invalid'
  | 'promo_code_in_use'
  | 'end_before_start'
  | 'end_in_past'
  | 'use_limit_invalid'
  | 'budget_invalid';
