import { anonymizeReferralData, hasOpenPayout } from '@/functions/src/referrals/accountData';
import { DAY_MS } from '@/lib/berlinTime';

import { LENA, MIA, setUpReferralTests } from './support/setUpReferralTests';

const { server, flow } = setUpReferralTests();

test('a requested payout is open', async () => {
  await flow.earnReward();
  await flow.requestPayout();
  expect(await hasOpenPayout(server.db, MIA.id)).toBe(true);
});

test('a rejected payout is not open', async () => {
  await flow.earnReward();
  await flow.decidePayout(await flow.requestPayout(), 'rejected');
  expect(await hasOpenPayout(server.db, MIA.id)).toBe(false);
});

test('anonymizing removes the uid, name, note and payout address', async () => {
  await flow.earnReward({ note: 'private note' });
  await flow.decidePayout(await flow.requestPayout(), 'rejected');
  await anonymizeReferralData(server.db, MIA.id);
  const paths = ['referrals', 'leads', 'invitations', 'payouts', 'auditEntries'];
  const storedText = JSON.stringify(await Promise.all(paths.map(server.readCollection)));
  for (const value of [MIA.id, '"Mia"', MIA.email, 'private note']) {
    expect(storedText).not.toContain(value);
  }
});

test("anonymizing keeps another sender's note", async () => {
  const referral = await flow.createReferral({ note: 'from Lena' }, LENA);
  await flow.createReferral({ note: 'from Mia' });
  await anonymizeReferralData(server.db, MIA.id);
  expect((await flow.readLead(referral)).note?.text).toBe('from Lena');
});

test('a lead whose first sender is deleted joins without a reward', async () => {
  const referral = await flow.createReferral();
  await anonymizeReferralData(server.db, MIA.id);
  expect((await flow.setStatus(referral, 'joined')).status).toBe('joined');
  expect(await server.readCollection('wallets')).toEqual([]);
});

test("a deleted user's returned payout credits nobody", async () => {
  await flow.earnReward();
  const payout = await flow.decidePayout(await flow.requestPayout(), 'approved');
  await anonymizeReferralData(server.db, MIA.id);
  server.paypal.setPayoutStatus(payout.id, 'REVERSED');
  server.advanceTime(DAY_MS);
  await server.runJobs();
  expect((await flow.readPayout(payout)).status).toBe('returned');
  expect((await flow.readWallet()).availableCents).toBe(0);
});
