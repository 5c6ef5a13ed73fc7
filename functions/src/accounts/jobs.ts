import type { Job } from '../core/job';

export const accountJobs: Job[] = [];
