import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { CallableRequest, CallableResponse } from '@/lib/api/callables';
import type { PartnerCafe } from '@/lib/api/referrals';
import { RequestError } from '@/lib/api/requestError';
import { isCafeListed } from '@/lib/cafeStatus';
import { MAX_OPEN_REFERRALS, OPEN_REFERRAL_STATUSES } from '@/lib/referrals/referralStates';
import type { Lead, Referral } from '@/types/referral';

import type { Actor } from '../core/authorization';
import { getCafes } from '../core/collections';
import type { ServerContext } from '../core/context';
import { resolveCity } from '../places/resolveCity';
import { getInvitations, getLeads, getReferrals, getSenderLock } from './collections';
import { type CafeIdentity, computeLeadId } from './documentIds';
import { generateInvitationCode } from './invitations';
import { pickProgress } from './leadProgress';
import { findCafeByName } from './partnerCafes';
import { readRewardCents } from './rewardSetting';

interface Submission extends CafeIdentity {
  referralId: string;
  leadId: string;
  sender: Actor;
  region: string;
  note: string | null;
  rewardCents: number;
  createdAt: number;
}

/** Finds a partner that signed up under another name than the one that was recommended. */
async function findLinkedCafe(db: Firestore, leadId: string): Promise<PartnerCafe | undefined> {
  const cafeId = (await getLeads(db).doc(leadId).get()).data()?.cafeId;
  const cafe = cafeId ? (await getCafes(db).doc(cafeId).get()).data() : undefined;
  return cafe && isCafeListed(cafe) ? cafe : undefined;
}

function toLeadNote({ referralId, note }: Submission): Lead['note'] {
  return note === null ? null : { referralId, text: note };
}

function createLead(submission: Submission): Lead {
  const { cafeName, city, cityId, region, rewardCents, createdAt } = submission;
  return {
    id: submission.leadId,
    cafeName,
    city,
    cityId,
    region,
    firstReferralId: submission.referralId,
    rewardCents,
    senderCount: 1,
    note: toLeadNote(submission),
    invitationCode: generateInvitationCode(),
    invitedCafeIds: [],
    awaitsConfirmation: false,
    hasStaleReferrals: false,
    status: 'submitted',
    timeline: [{ status: 'submitted', rejectionReason: null, createdAt }],
    cafeId: null,
    revision: 0,
    createdAt,
    updatedAt: createdAt,
  };
}

function addSender(lead: Lead, submission: Submission): Lead {
  return { ...lead, senderCount: lead.senderCount + 1, note: lead.note ?? toLeadNote(submission) };
}

function createReferral(lead: Lead, submission: Submission): Referral {
  const { referralId, sender, cafeName, city, note, createdAt } = submission;
  return {
    ...pickProgress(lead),
    id: referralId,
    leadId: lead.id,
    referrerId: sender.id,
    referrerName: sender.displayName,
    cafeName,
    city,
    note,
    rewardCents: lead.firstReferralId === referralId ? lead.rewardCents : 0,
    invitationCode: lead.invitationCode,
    createdAt,
    updatedAt: createdAt,
  };
}

async function saveSubmission(
  db: Firestore,
  transaction: Transaction,
  submission: Submission,
): Promise<CallableResponse<'submitReferral'>> {
  const leadReference = getLeads(db).doc(submission.leadId);
  const senderLock = getSenderLock(db, submission.sender.id);
  await transaction.get(senderLock);
  const existingLead = (await transaction.get(leadReference)).data();

  // `senderLock` serializes the sender's submissions, so these queries need no locks of their own.
  const ownReferrals = getReferrals(db).where('referrerId', '==', submission.sender.id);
  const [repeatedReferrals, openReferrals] = await Promise.all([
    ownReferrals.where('leadId', '==', submission.leadId).limit(1).get(),
    ownReferrals.where('status', 'in', OPEN_REFERRAL_STATUSES).limit(MAX_OPEN_REFERRALS).get(),
  ]);

  const repeatedReferral = repeatedReferrals.docs[0]?.data();
  if (repeatedReferral) return { outcome: 'repeated', referral: repeatedReferral };
  if (openReferrals.size >= MAX_OPEN_REFERRALS) {
    throw new RequestError('too_many_open_referrals', { maxCount: MAX_OPEN_REFERRALS });
  }

  const lead = existingLead ? addSender(existingLead, submission) : createLead(submission);
  const referral = createReferral(lead, submission);
  transaction.set(senderLock, { lastReferralId: referral.id });
  transaction.set(leadReference, lead);
  transaction.create(getReferrals(db).doc(referral.id), referral);
  if (existingLead) return { outcome: 'merged', referral };

  transaction.create(getInvitations(db).doc(lead.invitationCode), { leadId: lead.id });
  return { outcome: 'created', referral };
}

export async function submitReferral(
  { db, now }: ServerContext,
  sender: Actor,
  request: CallableRequest<'submitReferral'>,
): Promise<CallableResponse<'submitReferral'>> {
  const { city, cityId, region } = resolveCity(request);
  const identity: CafeIdentity = { cafeName: request.cafeName, city, cityId };
  const leadId = computeLeadId(identity);
  const [sameNameCafe, linkedCafe, rewardCents] = await Promise.all([
    findCafeByName(db, identity),
    findLinkedCafe(db, leadId),
    readRewardCents(db),
  ]);

  const partner = sameNameCafe ?? linkedCafe;
  if (partner) {
    const { id, name, street, postcode } = partner;
    return { outcome: 'already_partner', cafe: { id, name, street, postcode, city: partner.city } };
  }
  if ((request.expectedRewardCents ?? rewardCents) !== rewardCents) {
    throw new RequestError('reward_changed', { rewardCents });
  }

  return db.runTransaction((transaction) =>
    saveSubmission(db, transaction, {
      ...identity,
      referralId: getReferrals(db).doc().id,
      leadId,
      sender,
      region,
      note: request.note || null,
      rewardCents,
      createdAt: now(),
    }),
  );
}
