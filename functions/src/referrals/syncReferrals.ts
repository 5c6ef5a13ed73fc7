import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Referral } from '@/types/referral';

import type { ServerContext } from '../core/context';
import { getLeads, getReferrals } from './collections';
import { pickProgress } from './leadProgress';
import { notifySender } from './notifySender';

const REFERRALS_PER_BATCH = 200;
const LEADS_PER_RUN = 10;

/** Updates the earliest senders first. Returns the referrals whose status changed. */
async function updateBatch(
  db: Firestore,
  transaction: Transaction,
  leadId: string,
): Promise<Referral[]> {
  const leadReference = getLeads(db).doc(leadId);
  const lead = (await transaction.get(leadReference)).data();
  if (!lead?.hasStaleReferrals) return [];

  // The lead is written with every new referral and batch, so the query needs no locks of its own.
  const { docs } = await getReferrals(db)
    .where('leadId', '==', leadId)
    .where('revision', '<', lead.revision)
    .orderBy('revision')
    .orderBy('createdAt')
    .limit(REFERRALS_PER_BATCH)
    .get();
  const progress = pickProgress(lead);
  for (const { ref } of docs) transaction.update(ref, { ...progress });
  transaction.update(leadReference, { hasStaleReferrals: docs.length === REFERRALS_PER_BATCH });
  return docs
    .map((document) => document.data())
    .filter(({ status }) => status !== lead.status)
    .map((referral) => ({ ...referral, ...progress }));
}

/** Copies a lead's progress to one batch of its referrals and notifies their senders. Idempotent. */
export async function syncReferrals(context: ServerContext, leadId: string): Promise<void> {
  const referrals = await context.db.runTransaction((transaction) =>
    updateBatch(context.db, transaction, leadId),
  );
  await Promise.all(referrals.map((referral) => notifySender(context, referral)));
}

/** Continues where a callable crashed, or where a lead has more senders than one batch. */
export async function syncStaleReferrals(context: ServerContext): Promise<void> {
  const { docs } = await getLeads(context.db)
    .where('hasStaleReferrals', '==', true)
    .limit(LEADS_PER_RUN)
    .get();
  for (const { id } of docs) await syncReferrals(context, id);
}
