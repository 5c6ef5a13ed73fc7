import { accountJobs } from './accounts/jobs';
import type { ServerContext } from './core/context';
import { orderJobs } from './orders/jobs';
import { referralJobs } from './referrals/jobs';

/** Runs every job to its end, then rejects if any of them failed. */
export async function runScheduledJobs(context: ServerContext): Promise<void> {
  const jobs = [...orderJobs, ...referralJobs, ...accountJobs];
  const results = await Promise.allSettled(jobs.map((runJob) => runJob(context)));
  const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${jobs.length} scheduled jobs failed`);
  }
}
