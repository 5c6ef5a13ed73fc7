import type { CallableInput } from '@/lib/api/callables';
import { collectionPaths } from '@/lib/collectionPaths';
import type { Lead, LeadMatch, LeadQueue, Referral } from '@/types/referral';

import { callFunction } from './firebase/callFunction';
import { type LiveQuery, watchDocument, watchDocuments } from './firebase/liveQuery';
import type { Filter } from './firebase/querySpec';

/** The most requested cafés come first. A null `cityId` selects all cities. */
export function watchLeads(
  queue: LeadQueue,
  cityId: string | null,
  maxCount: number,
): LiveQuery<Lead[]> {
  const where: Filter[] = [
    queue === 'signed_up' ? ['awaitsConfirmation', '==', true] : ['status', '==', queue],
  ];
  if (cityId !== null) where.push(['cityId', '==', cityId]);
  return watchDocuments({
    path: collectionPaths.leads,
    where,
    orderBy: { senderCount: 'desc', updatedAt: 'desc' },
    limit: maxCount,
  });
}

export function watchLead(leadId: string): LiveQuery<Lead | null> {
  return watchDocument<Lead>(collectionPaths.leads, leadId);
}

export function watchLeadReferrals(leadId: string, maxCount: number): LiveQuery<Referral[]> {
  return watchDocuments({
    path: collectionPaths.referrals,
    where: [['leadId', '==', leadId]],
    orderBy: { createdAt: 'asc' },
    limit: maxCount,
  });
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
