import type { Job } from '../core/job';

export const orderJobs: Job[] = [];
