import type { Job } from '../core/job';

export const referralJobs: Job[] = [];
