import { randomUUID } from 'node:crypto';

import type { CallableInput } from '@/lib/api/callables';
import { buildUser } from '@/test/support/builders';
import type { TestCaller } from '@/test/support/testProject';
import { setUpTestServer } from '@/test/support/testServer';
import type { Wallet } from '@/types/credit';
import type { Payout, PayoutDecision } from '@/types/payout';
import type { Lead, Referral, ReferralStatus } from '@/types/referral';

export const MIA = buildUser({ id: 'customer-1', displayName: 'Mia' });
export const LENA = buildUser({ id: 'customer-2', displayName: 'Lena', language: 'de' });
export const PAUL = buildUser({ id: 'customer-3', displayName: 'Paul' });
export const ADMIN = { ...buildUser({ id: 'admin-1', displayName: 'Alex' }), isAdmin: true };

type ReferralInput = Partial<CallableInput<'submitReferral'>>;
type PayoutInput = Partial<CallableInput<'requestPayout'>>;

/** Seeds the users above before each test. Mia recommends Café Lindenhof in Leipzig by default. */
export function setUpReferralTests() {
  const server = setUpTestServer();
  beforeEach(() => server.seed('users', [MIA, LENA, PAUL, ADMIN]));

  function submitReferral(input: ReferralInput = {}, sender: TestCaller = MIA) {
    const request = { cafeName: 'Café Lindenhof', city: 'Leipzig', ...input };
    return server.call(sender, 'submitReferral', request);
  }

  async function createReferral(input?: ReferralInput, sender?: TestCaller) {
    const response = await submitReferral(input, sender);
    if (response.outcome === 'already_partner')
      throw new Error('Unexpected outcome: already_partner');
    return response.referral;
  }

  async function setStatus({ leadId }: Referral, status: ReferralStatus, cafeId?: string) {
    const request = { leadId, status, cafeId, rejectionReason: 'not_interested' };
    return (await server.call(ADMIN, 'setLeadStatus', request)).lead;
  }

  async function requestPayout(input: PayoutInput = {}) {
    const defaults = { requestId: randomUUID(), amountCents: 1000, receiverEmail: MIA.email };
    return (await server.call(MIA, 'requestPayout', { ...defaults, ...input })).payout;
  }

  async function decidePayout({ id: payoutId }: Payout, status: PayoutDecision) {
    return (await server.call(ADMIN, 'decidePayout', { payoutId, status })).payout;
  }

  const flow = {
    submitReferral,
    createReferral,
    setStatus,
    requestPayout,
    decidePayout,
    earnReward: async (input?: ReferralInput) => setStatus(await createReferral(input), 'joined'),
    readReferral: ({ id }: Referral) => server.readDocument<Referral>(`referrals/${id}`),
    readLead: ({ leadId }: Referral) => server.readDocument<Lead>(`leads/${leadId}`),
    readPayout: ({ id }: Payout) => server.readDocument<Payout>(`payouts/${id}`),
    readWallet: (user = MIA) => server.readDocument<Wallet>(`wallets/${user.id}`),
    readLedger: () => server.readCollection(`users/${MIA.id}/creditEntries`),
  };
  return { server, flow };
}
