import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

import { collectionPaths } from '@/lib/collectionPaths';
import { REFERRAL_SETTINGS_ID } from '@/lib/referrals/settings';
import type { Payout } from '@/types/payout';
import type { Lead, Referral, ReferralSettings } from '@/types/referral';

import { getCollection } from '../core/collections';

export function getReferrals(db: Firestore): CollectionReference<Referral> {
  return getCollection(db, collectionPaths.referrals);
}

export function getLeads(db: Firestore): CollectionReference<Lead> {
  return getCollection(db, collectionPaths.leads);
}

/** Keyed by invitation code. */
export function getInvitations(db: Firestore): CollectionReference<{ leadId: string }> {
  return getCollection(db, collectionPaths.invitations);
}

/** Keyed by café id, so that a café is linked to one lead at most. */
export function getCafeRewards(db: Firestore): CollectionReference<{ leadId: string }> {
  return getCollection(db, collectionPaths.cafeRewards);
}

export function getPayouts(db: Firestore): CollectionReference<Payout> {
  return getCollection(db, collectionPaths.payouts);
}

export function getReferralSettings(db: Firestore): DocumentReference<ReferralSettings> {
  return getCollection<ReferralSettings>(db, collectionPaths.settings).doc(REFERRAL_SETTINGS_ID);
}

/** Each transaction that creates a referral of `userId` reads and writes this document. */
export function getSenderLock(db: Firestore, userId: string): DocumentReference {
  return db.collection(collectionPaths.rateLimits(userId)).doc('openReferrals');
}
