import type { AccountErrorReason } from './reasons/accounts';
import type { CafeErrorReason } from './reasons/cafes';
import type { CommonErrorReason } from './reasons/common';
import type { OrderErrorReason } from './reasons/orders';
import type { PlaceErrorReason } from './reasons/places';
import type { PromotionErrorReason } from './reasons/promotions';
import type { ReferralErrorReason } from './reasons/referrals';
import type { ReviewErrorReason } from './reasons/reviews';
import type { StatementErrorReason } from './reasons/statements';

/** Why a request or a form field was refused. Each has a text under `errors` in the locales. */
export type ErrorReason =
  | AccountErrorReason
  | CafeErrorReason
  | CommonErrorReason
  | OrderErrorReason
  | PlaceErrorReason
  | PromotionErrorReason
  | ReferralErrorReason
  | ReviewErrorReason
  | StatementErrorReason;
