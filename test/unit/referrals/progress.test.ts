import { getProgressSteps } from '@/lib/referrals/progressSteps';
import { sumPendingRewards } from '@/lib/referrals/referralStates';
import { buildReferral } from '@/test/support/referralBuilders';
import type { ReferralStatus } from '@/types/referral';

/** Each event's time is its index. Returns the steps as `{ status: reachedAt }`. */
function getStepTimes(statuses: ReferralStatus[]) {
  const timeline = statuses.map((status, createdAt) => ({
    status,
    rejectionReason: null,
    createdAt,
  }));
  const steps = getProgressSteps({ status: statuses.at(-1)!, timeline });
  return Object.fromEntries(steps.map(({ status, reachedAt }) => [status, reachedAt]));
}

test('a skipped step has no date', () => {
  expect(getStepTimes(['submitted', 'joined'])).toEqual({
    submitted: 0,
    contacted: null,
    joined: 1,
  });
});

test('a rejection replaces the last step', () => {
  expect(getStepTimes(['submitted', 'contacted', 'rejected'])).toEqual({
    submitted: 0,
    contacted: 1,
    rejected: 2,
  });
});

test('reopening restarts the steps', () => {
  expect(getStepTimes(['submitted', 'contacted', 'rejected', 'submitted'])).toEqual({
    submitted: 3,
    contacted: null,
    joined: null,
  });
});

test('pending credit is the sum of the open rewards', () => {
  const referrals = [
    buildReferral({ status: 'submitted', rewardCents: 1000 }),
    buildReferral({ status: 'contacted', rewardCents: 1500 }),
    buildReferral({ status: 'joined' }),
    buildReferral({ status: 'rejected' }),
  ];
  expect(sumPendingRewards(referrals)).toBe(2500);
});
