import type { Job } from '../core/job';
import { reconcileDuePayouts } from './payouts/reconcilePayout';
import { syncStaleReferrals } from './syncReferrals';

export const referralJobs: Job[] = [reconcileDuePayouts, syncStaleReferrals];
