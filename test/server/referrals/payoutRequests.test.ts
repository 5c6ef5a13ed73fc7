import { sumBy } from '@/lib/arrays';
import { DAY_MS } from '@/lib/berlinTime';
import { collectOutcomes, createOrderFlow } from '@/test/support/orderFlow';
import { buildPayout } from '@/test/support/referralBuilders';
import type { Payout } from '@/types/payout';

import { expectRefusal } from '../orders/support/setUpOrderTests';
import { LENA, MIA, setUpReferralTests } from './support/setUpReferralTests';

const { server, flow } = setUpReferralTests();
const orderFlow = createOrderFlow(server);

beforeEach(() => flow.earnReward());

function cancelPayout({ id: payoutId }: Payout, customer = MIA) {
  return server.call(customer, 'cancelPayout', { payoutId });
}

describe('requesting', () => {
  test('reserves the sum and keeps the earned total', async () => {
    await flow.requestPayout();
    expect(await flow.readWallet()).toEqual({ earnedCents: 1000, availableCents: 0 });
  });

  test('sends nothing before an admin approves', async () => {
    await flow.requestPayout();
    await orderFlow.runJobsAt('12:00');
    expect(server.paypal.getOperations()).toEqual([]);
  });

  test('normalizes the address', async () => {
    const payout = await flow.requestPayout({ receiverEmail: ' Mia@Example.ORG ' });
    expect(payout.receiverEmail).toBe('mia@example.org');
  });

  test('a replayed request reserves the sum once', async () => {
    await flow.earnReward({ cafeName: 'Kaffeekante' });
    await flow.requestPayout({ requestId: 'request-1' });
    await flow.requestPayout({ requestId: 'request-1' });
    expect((await flow.readWallet()).availableCents).toBe(1000);
  });

  test.each([
    [{ amountCents: 1001 }, 'payout_above_balance'],
    [{ amountCents: 999 }, 'payout_below_minimum'],
    [{ amountCents: -1000 }, 'payout_below_minimum'],
    [{ amountCents: 1000.5 }, 'invalid_request'],
    [{ receiverEmail: 'mia@example' }, 'email_invalid'],
  ])('refuses %j with %s', async (input, reason) => {
    await expectRefusal(flow.requestPayout(input), reason, { field: Object.keys(input)[0] });
  });

  test("refuses an address above PayPal's 127 characters", async () => {
    const receiverEmail = `${'m'.repeat(120)}@example.org`;
    await expectRefusal(flow.requestPayout({ receiverEmail }), 'email_invalid');
  });

  test('two checkouts and a payout racing for one balance never overdraw it', async () => {
    await server.createCafe();
    const outcomes = await collectOutcomes([
      orderFlow.placeOrder({ creditCents: 640 }),
      orderFlow.placeOrder({ creditCents: 640 }),
      flow.requestPayout(),
    ]);
    const { availableCents } = await flow.readWallet();
    expect(outcomes.filter((outcome) => outcome === 'ok')).toHaveLength(1);
    expect([0, 360]).toContain(availableCents);
    expect(sumBy(await flow.readLedger(), (entry) => entry.amountCents)).toBe(availableCents);
  });
});

describe('after 10 cancelled requests', () => {
  beforeEach(async () => {
    for (let index = 0; index < 10; index++) await cancelPayout(await flow.requestPayout());
  });

  test('the next request is refused', async () => {
    await expectRefusal(flow.requestPayout(), 'too_many_payout_requests', { maxCount: 10 });
  });

  test('a request succeeds 24 hours later', async () => {
    server.advanceTime(DAY_MS);
    expect((await flow.requestPayout()).status).toBe('requested');
  });
});

describe('cancelling', () => {
  test('restores the credit once', async () => {
    const payout = await flow.requestPayout();
    await cancelPayout(payout);
    await cancelPayout(payout);
    expect((await flow.readWallet()).availableCents).toBe(1000);
  });

  test("refuses another customer's payout", async () => {
    await expectRefusal(cancelPayout(await flow.requestPayout(), LENA), 'payout_not_found');
  });

  test('only one of a simultaneous cancellation and approval succeeds', async () => {
    const payout = await flow.requestPayout();
    const calls = [cancelPayout(payout), flow.decidePayout(payout, 'approved')];
    expect(await collectOutcomes(calls)).toEqual(['ok', 'payout_state_changed']);
  });
});

describe('deciding', () => {
  test('a rejection restores the credit', async () => {
    await flow.decidePayout(await flow.requestPayout(), 'rejected');
    expect(await flow.readWallet()).toEqual({ earnedCents: 1000, availableCents: 1000 });
  });

  test('a repeated approval is audited once', async () => {
    const payout = await flow.requestPayout();
    await flow.decidePayout(payout, 'approved');
    await flow.decidePayout(payout, 'approved');
    const entries = await server.readCollection('auditEntries');
    expect(entries.filter(({ recordPath }) => recordPath === `payouts/${payout.id}`)).toMatchObject(
      [{ action: 'payout_approved', adminName: 'Alex' }],
    );
  });

  test('refuses to reject a payout that was sent', async () => {
    const payout = await flow.decidePayout(await flow.requestPayout(), 'approved');
    await expectRefusal(flow.decidePayout(payout, 'rejected'), 'payout_state_changed');
  });

  test('refuses to mark a requested payout as paid', async () => {
    const payout = await flow.requestPayout();
    await expectRefusal(flow.decidePayout(payout, 'paid'), 'payout_state_changed');
  });

  test.each(['approved', 'rejected'])(
    'an admin cannot set their own payout to %s',
    async (status) => {
      const { id: payoutId } = await flow.requestPayout();
      const decision = server.call({ ...MIA, isAdmin: true }, 'decidePayout', { payoutId, status });
      await expectRefusal(decision, 'admin_own_record');
    },
  );

  test('refuses an unknown payout', async () => {
    await expectRefusal(flow.decidePayout(buildPayout(), 'approved'), 'payout_not_found');
  });
});
