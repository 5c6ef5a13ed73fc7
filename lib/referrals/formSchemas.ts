import { z } from 'zod/v3';

import { withReason } from '../api/fields';
import { referralRequests } from '../api/referrals';
import { parseEuros } from '../money';

const typedAmountSchema = z
  .string()
  .transform(parseEuros)
  .pipe(z.number(withReason('euro_amount_invalid')));

export const rewardFormSchema = z.object({
  rewardCents: typedAmountSchema.pipe(referralRequests.setReferralReward.shape.rewardCents),
});

export interface PayoutDetails {
  amountCents: number;
  receiverEmail: string;
}

export function createPayoutFormSchema(
  availableCents: number,
): z.ZodType<
  PayoutDetails,
  z.ZodTypeDef & { typeName: string },
  Record<keyof PayoutDetails, string>
> {
  const { amountCents, receiverEmail } = referralRequests.requestPayout.shape;
  return z.object({
    amountCents: typedAmountSchema.pipe(
      amountCents.max(availableCents, withReason('payout_above_balance')),
    ),
    receiverEmail,
  });
}
