import type { Job } from '../core/job';
import { finishAccountDeletions } from './finishAccountDeletions';

export const accountJobs: Job[] = [finishAccountDeletions];
