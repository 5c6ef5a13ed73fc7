import type { LinkConflict } from '@/types/referral';

export type ReferralErrorReason =
  | LinkConflict
  | 'referral_name_missing'
  | 'referral_name_too_long'
  | 'referral_city_missing'
  | 'referral_note_too_long'
  | 'too_many_open_referrals'
  | 'reward_changed'
  | 'reward_out_of_range'
  | 'lead_not_found'
  | 'lead_state_changed'
  | 'similar_lead_rewarded'
  | 'invitation_unknown'
  | 'invitation_used'
  | 'euro_amount_invalid'
  | 'payout_below_minimum'
  | 'payout_above_balance'
  | 'too_many_payout_requests'
  | 'payout_not_found'
  | 'payout_state_changed';
