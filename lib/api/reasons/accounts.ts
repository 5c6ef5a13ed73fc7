export type AccountErrorReason =
  | 'name_missing'
  | 'name_too_long'
  | 'password_missing'
  | 'password_too_short'
  | 'email_in_use'
  | 'credentials_invalid'
  | 'password_wrong'
  | 'account_disabled'
  | 'deletion_awaits_payout';
