import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { CallableRequest, CallableResponse } from '@/lib/api/callables';
import { RequestError } from '@/lib/api/requestError';
import { canChangeLeadStatus, isReferralOpen } from '@/lib/referrals/referralStates';
import type { AuditAction } from '@/types/audit';
import type { Cafe } from '@/types/cafe';
import type { Lead, ReferralEvent, ReferralStatus } from '@/types/referral';

import { writeAuditEntry } from '../core/audit';
import { type Actor, requireOtherRecipient } from '../core/authorization';
import { getCafes } from '../core/collections';
import type { ServerContext } from '../core/context';
import { writeCreditEntry } from '../credit/ledger';
import { createIndexEntry } from '../tiles/createIndexEntry';
import { getCafeRewards, getLeads, getReferrals } from './collections';
import { findLinkConflict } from './linkConflict';
import { findCafeByName } from './partnerCafes';
import { requireNoSimilarReward } from './similarRewards';
import { syncReferrals } from './syncReferrals';

type StatusRequest = CallableRequest<'setLeadStatus'>;

const AUDIT_ACTIONS: Record<ReferralStatus, AuditAction> = {
  submitted: 'lead_reopened',
  contacted: 'lead_contacted',
  joined: 'lead_joined',
  rejected: 'lead_rejected',
};

/**
 * Without `request.cafeId` it takes the partner that has the lead's name or entered its code, so
 * that omitting the café cannot bypass the link rules.
 */
async function findCafeToLink(
  db: Firestore,
  transaction: Transaction,
  lead: Lead,
  request: StatusRequest,
): Promise<Cafe | null> {
  if (request.status !== 'joined') return null;
  if (lead.cafeId !== null) {
    if (request.cafeId && request.cafeId !== lead.cafeId) {
      throw new RequestError('lead_state_changed');
    }
    return null;
  }
  const cafeId = request.cafeId ?? (await findCafeByName(db, lead))?.id ?? lead.invitedCafeIds[0];
  if (!cafeId) return null;

  const cafe = (await transaction.get(getCafes(db).doc(cafeId))).data();
  if (!cafe) throw new RequestError('cafe_not_found');
  const conflict = await findLinkConflict(db, transaction, lead, createIndexEntry(cafe));
  if (conflict) throw new RequestError(conflict, { cafeName: cafe.name });
  return cafe;
}

/** Credits nothing if the earliest sender's account is deleted. It reads and then writes. */
async function creditReward(
  { db, now }: ServerContext,
  transaction: Transaction,
  admin: Actor,
  lead: Lead,
): Promise<void> {
  const referral = (await transaction.get(getReferrals(db).doc(lead.firstReferralId))).data();
  if (!referral?.referrerId) return;
  requireOtherRecipient(admin, referral.referrerId);
  writeCreditEntry(db, transaction, referral.referrerId, {
    kind: 'reward',
    sourceId: referral.id,
    amountCents: referral.rewardCents,
    cafeName: referral.cafeName,
    createdAt: now(),
  });
}

function applyChange(lead: Lead, event: ReferralEvent, cafe: Cafe | null): Lead {
  return {
    ...lead,
    status: event.status,
    timeline: event.status === lead.status ? lead.timeline : [...lead.timeline, event],
    cafeId: cafe?.id ?? null,
    awaitsConfirmation: lead.awaitsConfirmation && isReferralOpen(event),
    hasStaleReferrals: true,
    revision: lead.revision + 1,
    updatedAt: event.createdAt,
  };
}

async function changeLead(
  context: ServerContext,
  transaction: Transaction,
  admin: Actor,
  request: StatusRequest,
): Promise<Lead> {
  const { db } = context;
  const { status } = request;
  const reference = getLeads(db).doc(request.leadId);
  const lead = (await transaction.get(reference)).data();
  if (!lead) throw new RequestError('lead_not_found');

  const isNewStatus = status !== lead.status;
  if (isNewStatus && !canChangeLeadStatus(lead.status, status)) {
    throw new RequestError('lead_state_changed');
  }
  const cafe = await findCafeToLink(db, transaction, lead, request);
  if (!isNewStatus && !cafe) return lead;

  if (isNewStatus && status === 'joined') {
    await requireNoSimilarReward(context, lead, cafe);
    await creditReward(context, transaction, admin, lead);
  }
  if (cafe) transaction.create(getCafeRewards(db).doc(cafe.id), { leadId: lead.id });

  const rejectionReason = status === 'rejected' ? request.rejectionReason : null;
  const changedLead = applyChange(
    lead,
    { status, rejectionReason, createdAt: context.now() },
    cafe,
  );
  transaction.set(reference, changedLead);
  writeAuditEntry(context, transaction, admin, {
    recordPath: reference.path,
    action: isNewStatus ? AUDIT_ACTIONS[status] : 'lead_linked',
    detail: rejectionReason ?? cafe?.name ?? '',
  });
  return changedLead;
}

/** A repeated request changes nothing, except that `joined` can link a café that was missing. */
export async function setLeadStatus(
  context: ServerContext,
  admin: Actor,
  request: StatusRequest,
): Promise<CallableResponse<'setLeadStatus'>> {
  const lead = await context.db.runTransaction((transaction) =>
    changeLead(context, transaction, admin, request),
  );
  await syncReferrals(context, lead.id);
  return { lead };
}
