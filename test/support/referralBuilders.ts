import type { Payout } from '@/types/payout';
import type { Lead, LeadMatch, LeadProgress, Referral, ReferralStatus } from '@/types/referral';

import { DEFAULT_NOW } from './builders';

const RECOMMENDED_CAFE = {
  cafeName: 'Café Lindenhof',
  city: 'Leipzig',
  rewardCents: 1000,
  note: null,
  invitationCode: 'K7MP2XQ9',
  createdAt: DEFAULT_NOW,
};

function buildProgress(status: ReferralStatus = 'submitted'): LeadProgress {
  return {
    status,
    timeline: [...new Set<ReferralStatus>(['submitted', status])].map((eventStatus) => ({
      status: eventStatus,
      rejectionReason: eventStatus === 'rejected' ? 'not_interested' : null,
      createdAt: DEFAULT_NOW,
    })),
    cafeId: null,
    revision: 0,
    updatedAt: DEFAULT_NOW,
  };
}

export function buildReferral(overrides: Partial<Referral> = {}): Referral {
  return {
    ...RECOMMENDED_CAFE,
    ...buildProgress(overrides.status),
    id: 'referral-1',
    leadId: 'lead-1',
    referrerId: 'customer-1',
    referrerName: 'Mia',
    ...overrides,
  };
}

export function buildLead(overrides: Partial<Lead> = {}): Lead {
  return {
    ...RECOMMENDED_CAFE,
    ...buildProgress(overrides.status),
    id: 'lead-1',
    cityId: 'leipzig',
    region: 'Sachsen',
    firstReferralId: 'referral-1',
    senderCount: 1,
    invitedCafeIds: [],
    awaitsConfirmation: false,
    hasStaleReferrals: false,
    ...overrides,
  };
}

export function buildLeadMatch(overrides: Partial<LeadMatch> = {}): LeadMatch {
  return {
    cafeId: 'cafe-1',
    name: 'Lindenhof Rösterei',
    street: 'Hainstraße 9',
    postcode: '04109',
    city: 'Leipzig',
    signedUpAt: DEFAULT_NOW,
    usedInvitation: false,
    hasSameName: false,
    conflict: null,
    ...overrides,
  };
}

export function buildPayout(overrides: Partial<Payout> = {}): Payout {
  return {
    id: 'payout-1',
    userId: 'customer-1',
    userName: 'Mia',
    receiverEmail: 'mia@example.org',
    amountCents: 1000,
    status: 'requested',
    timeline: [{ status: overrides.status ?? 'requested', createdAt: DEFAULT_NOW }],
    batchId: null,
    unresolvedRequestCount: 0,
    issue: null,
    nextCheckAt: null,
    createdAt: DEFAULT_NOW,
    updatedAt: DEFAULT_NOW,
    ...overrides,
  };
}
