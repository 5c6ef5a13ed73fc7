import type { Firestore } from 'firebase-admin/firestore';

import { DEFAULT_REFERRAL_SETTINGS } from '@/lib/referrals/settings';
import type { ReferralSettings } from '@/types/referral';

import { writeAuditEntry } from '../core/audit';
import type { Actor } from '../core/authorization';
import type { ServerContext } from '../core/context';
import { getReferralSettings } from './collections';

export async function readRewardCents(db: Firestore): Promise<number> {
  const settings = (await getReferralSettings(db).get()).data() ?? DEFAULT_REFERRAL_SETTINGS;
  return settings.rewardCents;
}

/** Applies to later referrals only: each referral keeps its own `rewardCents`. */
export async function setReferralReward(
  context: ServerContext,
  admin: Actor,
  settings: ReferralSettings,
): Promise<ReferralSettings> {
  const reference = getReferralSettings(context.db);
  await context.db.runTransaction(async (transaction) => {
    transaction.set(reference, settings);
    writeAuditEntry(context, transaction, admin, {
      recordPath: reference.path,
      action: 'reward_changed',
      detail: String(settings.rewardCents),
    });
  });
  return settings;
}
