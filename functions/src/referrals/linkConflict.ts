import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { CafeIndexEntry } from '@/types/cafeIndex';
import type { Lead, LinkConflict } from '@/types/referral';

import { getCafeRewards, getLeads } from './collections';
import { computeLeadId } from './documentIds';

/** Returns null if `cafe` can be linked to `lead`. */
export async function findLinkConflict(
  db: Firestore,
  transaction: Transaction,
  lead: Lead,
  cafe: CafeIndexEntry,
): Promise<LinkConflict | null> {
  if (cafe.createdAt < lead.createdAt) return 'cafe_predates_referral';

  const reward = (await transaction.get(getCafeRewards(db).doc(cafe.id))).data();
  if (reward) return reward.leadId === lead.id ? null : 'cafe_already_rewarded';

  // A lead of the café's name may have been set to joined before the café's account existed.
  const sameNameLeadId = computeLeadId({ ...cafe, cafeName: cafe.name });
  if (sameNameLeadId === lead.id) return null;
  const sameNameLead = (await transaction.get(getLeads(db).doc(sameNameLeadId))).data();
  const wasRewardedUnlinked = sameNameLead?.status === 'joined' && sameNameLead.cafeId === null;
  return wasRewardedUnlinked ? 'cafe_already_rewarded' : null;
}
