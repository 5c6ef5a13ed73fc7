import type { LeadProgress, ReferralStatus } from '@/types/referral';

export interface ProgressStep {
  status: ReferralStatus;
  /** Null for a step that was skipped or is still to come. */
  reachedAt: number | null;
}

/** Returns the three steps of the current attempt. Reopening a lead starts a new attempt. */
export function getProgressSteps({
  status,
  timeline,
}: Pick<LeadProgress, 'status' | 'timeline'>): ProgressStep[] {
  const startIndex = timeline.map((event) => event.status).lastIndexOf('submitted');
  const currentEvents = timeline.slice(startIndex);
  const finalStatus = status === 'rejected' ? 'rejected' : 'joined';
  return (['submitted', 'contacted', finalStatus] as const).map((stepStatus) => ({
    status: stepStatus,
    reachedAt: currentEvents.find((event) => event.status === stepStatus)?.createdAt ?? null,
  }));
}
