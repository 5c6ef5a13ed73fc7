import { createRange } from '@/lib/arrays';
import { DAY_MS } from '@/lib/berlinTime';
import { DEFAULT_NOW } from '@/test/support/builders';
import { buildReferral } from '@/test/support/referralBuilders';
import type { Referral } from '@/types/referral';

import { expectRefusal } from '../orders/support/setUpOrderTests';
import { ADMIN, LENA, MIA, setUpReferralTests } from './support/setUpReferralTests';

const { server, flow } = setUpReferralTests();

let referral: Referral;
beforeEach(async () => {
  referral = await flow.createReferral();
});

describe('the reward', () => {
  test("joined credits the referral's rewardCents", async () => {
    await flow.setStatus(referral, 'joined');
    expect(await flow.readWallet()).toEqual({ earnedCents: 1000, availableCents: 1000 });
  });

  test.each(['contacted', 'rejected'] as const)('%s credits nothing', async (status) => {
    await flow.setStatus(referral, status);
    expect(await flow.readLedger()).toEqual([]);
  });

  test('a later sender is credited nothing', async () => {
    await flow.createReferral({}, LENA);
    await flow.setStatus(referral, 'joined');
    expect(await flow.readWallet(LENA)).toBeUndefined();
  });

  test('an admin cannot confirm their own reward', async () => {
    const ownReferral = await flow.createReferral({ cafeName: 'Kaffeekante' }, ADMIN);
    await expectRefusal(flow.setStatus(ownReferral, 'joined'), 'admin_own_record');
  });

  test('an admin who is a later sender can confirm the reward', async () => {
    await flow.createReferral({}, ADMIN);
    expect((await flow.setStatus(referral, 'joined')).status).toBe('joined');
  });

  test('joined set twice at once, then replayed, gives one ledger entry and one push', async () => {
    await Promise.all([flow.setStatus(referral, 'joined'), flow.setStatus(referral, 'joined')]);
    await flow.setStatus(referral, 'joined');
    expect(await flow.readLedger()).toMatchObject([{ kind: 'reward', amountCents: 1000 }]);
    expect(server.pushes).toHaveLength(1);
  });
});

describe('transitions', () => {
  test.each(['submitted', 'contacted', 'rejected'] as const)(
    'joined cannot change to %s',
    async (status) => {
      await flow.setStatus(referral, 'joined');
      await expectRefusal(flow.setStatus(referral, status), 'lead_state_changed');
    },
  );

  test('a rejected lead cannot join before it is reopened', async () => {
    await flow.setStatus(referral, 'rejected');
    await expectRefusal(flow.setStatus(referral, 'joined'), 'lead_state_changed');
  });

  test('the timeline dates a rejection, a reopening and the joining', async () => {
    for (const status of ['rejected', 'submitted', 'joined'] as const) {
      server.advanceTime(DAY_MS);
      await flow.setStatus(referral, status);
    }
    expect((await flow.readReferral(referral)).timeline).toEqual([
      { status: 'submitted', rejectionReason: null, createdAt: DEFAULT_NOW },
      { status: 'rejected', rejectionReason: 'not_interested', createdAt: DEFAULT_NOW + DAY_MS },
      { status: 'submitted', rejectionReason: null, createdAt: DEFAULT_NOW + 2 * DAY_MS },
      { status: 'joined', rejectionReason: null, createdAt: DEFAULT_NOW + 3 * DAY_MS },
    ]);
  });

  test('a change records who made it and when', async () => {
    await flow.setStatus(referral, 'contacted');
    expect(await server.readCollection('auditEntries')).toMatchObject([
      {
        recordPath: `leads/${referral.leadId}`,
        action: 'lead_contacted',
        adminName: 'Alex',
        createdAt: DEFAULT_NOW,
      },
    ]);
  });

  test('refuses an unknown lead', async () => {
    await expectRefusal(flow.setStatus(buildReferral(), 'contacted'), 'lead_not_found');
  });

  test.each(['setLeadStatus', 'findLeadMatches', 'setReferralReward', 'decidePayout'] as const)(
    '%s refuses a caller without the admin claim',
    (name) => expectRefusal(server.call(MIA, name), 'forbidden'),
  );
});

describe('pushes', () => {
  test('each sender gets a push in their language that opens their own referral', async () => {
    const laterReferral = await flow.createReferral({}, LENA);
    await flow.setStatus(referral, 'contacted');
    expect(
      server.pushes.sort((left, right) => left.userId.localeCompare(right.userId)),
    ).toMatchObject([
      { title: 'We have contacted Café Lindenhof', path: `/referral/${referral.id}` },
      { title: 'Wir haben Café Lindenhof kontaktiert', path: `/referral/${laterReferral.id}` },
    ]);
  });

  test.each([
    ['joined', 'Thank you! €10.00 has been added to your credit.'],
    ['rejected', 'The café is not interested'],
  ] as const)('the push for %s says "%s"', async (status, body) => {
    await flow.setStatus(referral, status);
    expect(server.pushes).toMatchObject([{ body }]);
  });
});

describe('a lead with more senders than one batch', () => {
  beforeEach(async () => {
    const laterReferrals = createRange(210).map((index) =>
      buildReferral({
        id: `0-later-${index}`,
        leadId: referral.leadId,
        referrerId: null,
        rewardCents: 0,
        createdAt: DEFAULT_NOW + 1,
      }),
    );
    await server.seed('referrals', laterReferrals);
    await flow.setStatus(referral, 'joined');
  });

  test('updates the earliest referral at once', async () => {
    expect((await flow.readReferral(referral)).status).toBe('joined');
  });

  test('updates the remaining referrals in the job', async () => {
    await server.runJobs();
    const statuses = (await server.readCollection('referrals')).map(({ status }) => status);
    expect(new Set(statuses)).toEqual(new Set(['joined']));
  });
});
