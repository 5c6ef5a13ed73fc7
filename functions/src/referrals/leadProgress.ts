import type { LeadProgress } from '@/types/referral';

export function pickProgress(lead: LeadProgress): LeadProgress {
  const { status, timeline, cafeId, revision, updatedAt } = lead;
  return { status, timeline, cafeId, revision, updatedAt };
}
