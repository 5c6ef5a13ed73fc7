import { limit, orderBy, query, where } from 'firebase/firestore';

import type { CallableInput } from '@/lib/api/callables';
import { collectionPaths } from '@/lib/collectionPaths';
import type { Lead, LeadMatch, LeadQueue, Referral } from '@/types/referral';

import { callFunction } from './firebase/callFunction';
import { getCollection, getDocument } from './firebase/documents';
import { type LiveQuery, watchDocument, watchDocuments } from './firebase/liveQuery';

/** The most requested cafés come first. A null `cityId` selects all cities. */
export function watchLeads(
  queue: LeadQueue,
  cityId: string | null,
  maxCount: number,
): LiveQuery<Lead[]> {
  return watchDocuments(
    `leads:${queue}:${cityId}:${maxCount}`,
    query(
      getCollection<Lead>(collectionPaths.leads),
      queue === 'signed_up'
        ? where('awaitsConfirmation', '==', true)
        : where('status', '==', queue),
      ...(cityId === null ? [] : [where('cityId', '==', cityId)]),
      orderBy('senderCount', 'desc'),
      orderBy('updatedAt', 'desc'),
      limit(maxCount),
    ),
  );
}

export function watchLead(leadId: string): LiveQuery<Lead | null> {
  return watchDocument(getDocument<Lead>(collectionPaths.leads, leadId));
}

export function watchLeadReferrals(leadId: string, maxCount: number): LiveQuery<Referral[]> {
  return watchDocuments(
    `leadReferrals:${leadId}:${maxCount}`,
    query(
      getCollection<Referral>(collectionPaths.referrals),
      where('leadId', '==', leadId),
      orderBy('createdAt'),
      limit(maxCount),
    ),
  );
}

export async function fetchLeadMatches(leadId: string, cafeName: string): Promise<LeadMatch[]> {
  return (await callFunction('findLeadMatches', { leadId, cafeName })).matches;
}

export async function setLeadStatus(input: CallableInput<'setLeadStatus'>): Promise<Lead> {
  return (await callFunction('setLeadStatus', input)).lead;
}

export async function setRewardCents(rewardCents: number): Promise<number> {
  return (await callFunction('setReferralReward', { rewardCents })).rewardCents;
}
