import type { FaultKind } from '@/dev/standIns/paypal/faults';
import type { PayPalPayoutStatus } from '@/functions/src/paypal/gateway';
import { reconcilePayout } from '@/functions/src/referrals/payouts/reconcilePayout';
import { DAY_MS, MINUTE_MS } from '@/lib/berlinTime';
import { createOrderFlow } from '@/test/support/orderFlow';
import type { Payout } from '@/types/payout';

import { setUpReferralTests } from './support/setUpReferralTests';

jest.mock('firebase-functions/logger');

const { server, flow } = setUpReferralTests();
const { deliverWebhooks, crashAfterPayPalCall } = createOrderFlow(server);

let payout: Payout;
beforeEach(async () => {
  await flow.earnReward();
  payout = await flow.requestPayout();
  server.pushes.length = 0;
});

function approvePayout() {
  return flow.decidePayout(payout, 'approved');
}

function injectFault(kind: FaultKind) {
  server.paypal.injectFault({ operation: 'createPayout', kind });
}

async function runJobsAfter(durationMs: number) {
  server.advanceTime(durationMs);
  await server.runJobs();
}

async function reportByWebhook(status: PayPalPayoutStatus) {
  server.paypal.setPayoutStatus(payout.id, status);
  await deliverWebhooks();
}

async function readState() {
  const { status } = await flow.readPayout(payout);
  const { availableCents } = await flow.readWallet();
  return { status, availableCents };
}

describe('sending', () => {
  test('two simultaneous approvals send the sum to the address once', async () => {
    await Promise.all([approvePayout(), approvePayout()]);
    expect(server.paypal.getPayouts()).toMatchObject([
      { receiverEmail: 'mia@example.org', amountCents: 1000 },
    ]);
  });

  test('a refusal fails the payout and restores the credit', async () => {
    injectFault('insufficient_funds');
    await approvePayout();
    expect(await readState()).toEqual({ status: 'failed', availableCents: 1000 });
  });

  test('an unknown outcome keeps the sum reserved', async () => {
    injectFault('server_error');
    await approvePayout();
    expect(await readState()).toEqual({ status: 'approved', availableCents: 0 });
  });

  test('the job retries after a lost reply without paying twice', async () => {
    injectFault('lost_reply');
    await approvePayout();
    await runJobsAfter(MINUTE_MS);
    expect(await readState()).toEqual({ status: 'sent', availableCents: 0 });
    expect(server.paypal.getPayouts()).toHaveLength(1);
  });

  test('the job resumes after a crash without paying twice', async () => {
    crashAfterPayPalCall('createPayout');
    await expect(approvePayout()).rejects.toThrow('Simulated crash');
    await runJobsAfter(MINUTE_MS);
    expect(await readState()).toEqual({ status: 'sent', availableCents: 0 });
    expect(server.paypal.getPayouts()).toHaveLength(1);
  });

  test('a refusal after an unknown outcome does not restore the credit', async () => {
    injectFault('server_error');
    await approvePayout();
    injectFault('insufficient_funds');
    await runJobsAfter(MINUTE_MS);
    expect(await readState()).toEqual({ status: 'approved', availableCents: 0 });
  });
});

describe('a payout that PayPal has not accepted within seven days', () => {
  beforeEach(async () => {
    injectFault('server_error');
    await approvePayout();
    await runJobsAfter(8 * DAY_MS);
  });

  test('is no longer sent and stays reserved', async () => {
    expect(await readState()).toEqual({ status: 'unconfirmed', availableCents: 0 });
    expect(server.paypal.getPayouts()).toEqual([]);
  });

  test.each([
    { status: 'rejected', availableCents: 1000 },
    { status: 'paid', availableCents: 0 },
  ] as const)('can be set to $status by an admin', async (expectedState) => {
    await flow.decidePayout(payout, expectedState.status);
    expect(await readState()).toEqual(expectedState);
  });
});

describe('tracking', () => {
  beforeEach(approvePayout);

  test.each([
    ['SUCCESS', 'paid', 0],
    ['ONHOLD', 'sent', 0],
    ['UNCLAIMED', 'unclaimed', 0],
    ['FAILED', 'failed', 1000],
    ['BLOCKED', 'failed', 1000],
    ['RETURNED', 'returned', 1000],
    ['REFUNDED', 'returned', 1000],
  ] as const)(
    '%s gives %s with %i cents available',
    async (paypalStatus, status, availableCents) => {
      await reportByWebhook(paypalStatus);
      expect(await readState()).toEqual({ status, availableCents });
    },
  );

  test('the job finds the outcome without a webhook', async () => {
    server.paypal.setPayoutStatus(payout.id, 'SUCCESS');
    await runJobsAfter(MINUTE_MS);
    expect(await readState()).toEqual({ status: 'paid', availableCents: 0 });
  });

  test('the job finds the reversal of a paid payout', async () => {
    await reportByWebhook('SUCCESS');
    server.paypal.setPayoutStatus(payout.id, 'REVERSED');
    await runJobsAfter(DAY_MS);
    expect(await readState()).toEqual({ status: 'returned', availableCents: 1000 });
  });

  test('the job stops polling a paid payout after 30 days', async () => {
    await reportByWebhook('SUCCESS');
    await runJobsAfter(31 * DAY_MS);
    expect((await flow.readPayout(payout)).nextCheckAt).toBeNull();
  });

  test('simultaneous reconciliations restore the credit and notify once', async () => {
    server.paypal.setPayoutStatus(payout.id, 'RETURNED');
    await Promise.all([deliverWebhooks(), reconcilePayout(server.context, payout.id)]);
    expect((await flow.readWallet()).availableCents).toBe(1000);
    expect(server.pushes).toMatchObject([{ title: 'Payout of €10.00: Returned' }]);
  });
});
