import type { z } from 'zod/v3';

import type { accountRequests, AccountResponses } from './accounts';
import type { cafeRequests, CafeResponses } from './cafes';
import type { orderRequests, OrderResponses } from './orders';
import type { placeRequests, PlaceResponses } from './places';
import type { promotionRequests, PromotionResponses } from './promotions';
import type { referralRequests, ReferralResponses } from './referrals';
import type { reviewRequests, ReviewResponses } from './reviews';
import type { statementRequests, StatementResponses } from './statements';

type RequestSchemas = typeof accountRequests &
  typeof cafeRequests &
  typeof orderRequests &
  typeof placeRequests &
  typeof promotionRequests &
  typeof referralRequests &
  typeof reviewRequests &
  typeof statementRequests;

type Responses = AccountResponses &
  CafeResponses &
  OrderResponses &
  PlaceResponses &
  PromotionResponses &
  ReferralResponses &
  ReviewResponses &
  StatementResponses;

export const FUNCTIONS_REGION = 'europe-west3';

export type CallableName = keyof RequestSchemas;
/** What the app sends. */
export type CallableInput<Name extends CallableName> = z.input<RequestSchemas[Name]>;
/** What the handler receives after parsing. */
export type CallableRequest<Name extends CallableName> = z.output<RequestSchemas[Name]>;
export type CallableResponse<Name extends CallableName> = Responses[Name];
