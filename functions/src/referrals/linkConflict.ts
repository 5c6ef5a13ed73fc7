import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { CafeIndexEntry } from '@/types/cafeIndex';
import type { Lead, LinkConflict } from '@/types/referral';

import { getCafeRewards, getLeads } from './collections';
import { computeLeadId } from './documentIds';

/** Returns the lead that has the café's name and the lead whose code the café entered. */
async function findLeadsOfCafe(
  db: Firestore,
  transaction: Transaction,
  cafe: CafeIndexEntry,
): Promise<Lead[]> {
  const [sameNameLead, invitingLeads] = await Promise.all([
    transaction.get(getLeads(db).doc(computeLeadId({ ...cafe, cafeName: cafe.name }))),
    getLeads(db).where('invitedCafeIds', 'array-contains', cafe.id).limit(1).get(),
  ]);
  return [sameNameLead, ...invitingLeads.docs].flatMap((snapshot) => snapshot.data() ?? []);
}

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

  // Another lead may have been set to joined before the café's account existed.
  const hasUnlinkedReward = (await findLeadsOfCafe(db, transaction, cafe)).some(
    ({ id, status, cafeId }) => id !== lead.id && status === 'joined' && cafeId === null,
  );
  return hasUnlinkedReward ? 'cafe_already_rewarded' : null;
}
