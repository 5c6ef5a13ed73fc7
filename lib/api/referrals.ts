import { z } from 'zod/v3';

import type { Address } from '@/types/geo';
import { type Payout, PAYOUT_DECISIONS } from '@/types/payout';
import {
  type Lead,
  type LeadMatch,
  type Referral,
  type ReferralSettings,
  REJECTION_REASONS,
} from '@/types/referral';

import { normalizeText } from '../text';
import { createTextSchema, documentIdSchema, emailSchema, withReason } from './fields';
import { MAX_PLACE_QUERY_LENGTH } from './places';

export const MIN_PAYOUT_CENTS = 1000;
const MIN_REWARD_CENTS = 100;
const MAX_REWARD_CENTS = 20_000;
/** PayPal's limit for a payout's `receiver`. */
const MAX_RECEIVER_LENGTH = 127;

const cafeNameSchema = createTextSchema({ maxLength: 80, tooLong: 'referral_name_too_long' });
const leadSchema = z.object({ leadId: documentIdSchema });
const payoutSchema = z.object({ payoutId: documentIdSchema });

export const referralRequests = {
  submitReferral: z.object({
    cafeName: cafeNameSchema.refine(
      (name) => normalizeText(name) !== '',
      withReason('referral_name_missing'),
    ),
    city: createTextSchema({
      maxLength: MAX_PLACE_QUERY_LENGTH,
      missing: 'referral_city_missing',
      tooLong: 'place_query_too_long',
    }),
    /** The id of a chosen suggestion. It takes precedence over `city`. */
    cityId: z.string().max(MAX_PLACE_QUERY_LENGTH).nullish(),
    note: createTextSchema({ maxLength: 300, tooLong: 'referral_note_too_long' }).nullish(),
    /** The reward that the form showed. The request is refused if the setting differs. */
    expectedRewardCents: z.number().int().nullish(),
  }),
  requestPayout: z.object({
    /** Random. A replay of the request returns the first payout. */
    requestId: documentIdSchema,
    amountCents: z.number().int().min(MIN_PAYOUT_CENTS, withReason('payout_below_minimum')),
    receiverEmail: emailSchema.pipe(
      z.string().max(MAX_RECEIVER_LENGTH, withReason('email_invalid')),
    ),
  }),
  cancelPayout: payoutSchema,

  setLeadStatus: z.discriminatedUnion('status', [
    leadSchema.extend({ status: z.enum(['submitted', 'contacted']) }),
    leadSchema.extend({ status: z.literal('joined'), cafeId: documentIdSchema.nullish() }),
    leadSchema.extend({
      status: z.literal('rejected'),
      rejectionReason: z.enum(REJECTION_REASONS),
    }),
  ]),
  /** A non-empty `cafeName` is searched for instead of the lead's name. */
  findLeadMatches: leadSchema.extend({ cafeName: cafeNameSchema.nullish() }),
  setReferralReward: z.object({
    rewardCents: z
      .number()
      .int()
      .min(MIN_REWARD_CENTS, withReason('reward_out_of_range'))
      .max(MAX_REWARD_CENTS, withReason('reward_out_of_range')),
  }),
  decidePayout: payoutSchema.extend({ status: z.enum(PAYOUT_DECISIONS) }),
};

export type PartnerCafe = Address & { id: string; name: string };

export interface ReferralResponses {
  submitReferral:
    /** `merged`: another customer was earlier. `repeated`: the caller had already sent it. */
    | { outcome: 'created' | 'merged' | 'repeated'; referral: Referral }
    | { outcome: 'already_partner'; cafe: PartnerCafe };
  requestPayout: { payout: Payout };
  cancelPayout: { payout: Payout };
  setLeadStatus: { lead: Lead };
  findLeadMatches: { matches: LeadMatch[] };
  setReferralReward: ReferralSettings;
  decidePayout: { payout: Payout };
}
