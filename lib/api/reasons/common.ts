export type CommonErrorReason =
  | 'unknown'
  | 'unreachable'
  | 'unauthenticated'
  | 'forbidden'
  | 'admin_own_record'
  | 'invalid_request'
  | 'rate_limited'
  | 'cafe_required'
  | 'cafe_not_found'
  | 'order_not_found'
  | 'email_invalid';
