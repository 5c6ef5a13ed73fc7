export type ReviewErrorReason =
  'review_stars_invalid' | 'review_too_long' | 'review_exists' | 'review_order_not_collected';
