import { screen, userEvent } from '@testing-library/react-native';

import { createRange } from '@/lib/arrays';
import { AdminLeadDetailScreen } from '@/screens/admin/AdminLeadDetailScreen';
import { AdminLeadsScreen } from '@/screens/admin/AdminLeadsScreen';
import { AdminPayoutsScreen } from '@/screens/admin/AdminPayoutsScreen';
import { watchAuditTrail } from '@/services/audit';
import * as leadService from '@/services/leads';
import * as payoutService from '@/services/payouts';
import { watchRewardCents } from '@/services/referrals';
import { DEFAULT_NOW } from '@/test/support/builders';
import {
  buildLead,
  buildLeadMatch,
  buildPayout,
  buildReferral,
} from '@/test/support/referralBuilders';
import type { AuditEntry } from '@/types/audit';
import type { PayoutStatus } from '@/types/payout';
import type { Lead, LeadMatch } from '@/types/referral';

import { createLiveQuery } from '../support/createLiveQuery';
import { renderScreen } from '../support/renderScreen';

jest.mock('@/services/audit');
jest.mock('@/services/leads');
jest.mock('@/services/payouts');
jest.mock('@/services/referrals');

const leads = jest.mocked(leadService);
const payouts = jest.mocked(payoutService);

async function pressControl(name: string | RegExp, role: 'button' | 'radio' = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(watchAuditTrail).mockReturnValue(createLiveQuery([]));
  jest.mocked(watchRewardCents).mockReturnValue(createLiveQuery(1000));
  leads.watchLeads.mockReturnValue(createLiveQuery([]));
  leads.watchLeadReferrals.mockReturnValue(createLiveQuery([buildReferral()]));
  leads.setLeadStatus.mockResolvedValue(buildLead());
  payouts.decidePayout.mockResolvedValue(buildPayout());
});

describe('the referral queue', () => {
  test('shows how many people asked and the contact note', async () => {
    const note = { referralId: 'referral-1', text: 'Ask for the owner' };
    leads.watchLeads.mockReturnValue(createLiveQuery([buildLead({ senderCount: 3, note })]));
    await renderScreen(AdminLeadsScreen);
    expect(await screen.findByText('3 people asked')).toBeOnTheScreen();
    expect(screen.getByText('Ask for the owner')).toBeOnTheScreen();
  });

  test('filters by status', async () => {
    await renderScreen(AdminLeadsScreen);
    await pressControl('Rejected', 'radio');
    expect(leads.watchLeads).toHaveBeenLastCalledWith('rejected', null, 20);
  });

  test('saves a reward typed with a comma', async () => {
    await renderScreen(AdminLeadsScreen);
    await pressControl('Reward €10');
    await userEvent.paste(await screen.findByLabelText('Reward per café'), '12,50');
    await pressControl('Save');
    expect(leads.setRewardCents.mock.lastCall?.[0]).toBe(1250);
  });
});

describe('a lead', () => {
  async function renderLead(lead: Partial<Lead> = {}, match: Partial<LeadMatch> = {}) {
    leads.watchLead.mockReturnValue(createLiveQuery(buildLead(lead)));
    leads.fetchLeadMatches.mockResolvedValue([buildLeadMatch(match)]);
    await renderScreen(AdminLeadDetailScreen, { params: { leadId: 'lead-1' } });
    await screen.findByText('Lindenhof Rösterei');
  }

  test('is not set to joined before the confirmation', async () => {
    await renderLead();
    await pressControl('Set joined');
    expect(screen.getByText(/This is final/)).toBeVisible();
    expect(leads.setLeadStatus).not.toHaveBeenCalled();
  });

  test.each([
    ['links the café that entered the code', { usedInvitation: true }, 'cafe-1'],
    ['does not link a café whose name is only similar', {}, null],
  ])('by default %s', async (_description, match, cafeId) => {
    await renderLead({}, match);
    await pressControl('Set joined');
    await pressControl('Confirm joined');
    expect(leads.setLeadStatus.mock.lastCall?.[0]).toMatchObject({ status: 'joined', cafeId });
  });

  test('cannot select a café that has paid a reward', async () => {
    await renderLead({}, { conflict: 'cafe_already_rewarded' });
    await pressControl('Set joined');
    expect(screen.getByRole('radio', { name: /Reward already paid/ })).toBeDisabled();
  });

  test('is rejected with the chosen reason', async () => {
    await renderLead();
    await pressControl('Reject');
    await pressControl('The café did not answer', 'radio');
    await pressControl('Reject referral');
    expect(leads.setLeadStatus.mock.lastCall?.[0]).toMatchObject({
      rejectionReason: 'no_response',
    });
  });

  test('can be reopened after a rejection', async () => {
    await renderLead({ status: 'rejected' });
    await pressControl('Reopen');
    expect(leads.setLeadStatus.mock.lastCall?.[0]).toMatchObject({ status: 'submitted' });
  });

  test('loads more senders on request', async () => {
    const referrals = createRange(21).map((index) =>
      buildReferral({ id: `referral-${index}`, referrerName: `Sender ${index + 1}` }),
    );
    leads.watchLeadReferrals.mockImplementation((_leadId, maxCount) => ({
      ...createLiveQuery(referrals.slice(0, maxCount)),
      key: `senders:${maxCount}`,
    }));
    await renderLead();
    await userEvent.press(screen.getByText('Show more'));
    expect(await screen.findByText('Sender 21')).toBeVisible();
  });

  test('shows who did what and when', async () => {
    const entry: AuditEntry = {
      id: 'entry-1',
      recordPath: 'leads/lead-1',
      action: 'lead_rejected',
      detail: 'no_response',
      adminId: 'admin-1',
      adminName: 'Alex',
      createdAt: DEFAULT_NOW,
    };
    jest.mocked(watchAuditTrail).mockReturnValue(createLiveQuery([entry]));
    await renderLead();
    expect(screen.getByText('Set to rejected: The café did not answer')).toBeVisible();
    expect(screen.getByText('Alex · 8 Jan 2027, 08:00')).toBeVisible();
  });
});

describe('a payout', () => {
  async function openPayout(status: PayoutStatus) {
    const payout = buildPayout({ status });
    payouts.watchPayoutQueue.mockReturnValue(createLiveQuery([payout]));
    payouts.watchPayout.mockReturnValue(createLiveQuery(payout));
    await renderScreen(AdminPayoutsScreen);
    await pressControl(/€10.00, Mia/);
    await screen.findByText('Reference at PayPal');
  }

  test.each([
    ['requested', 'Approve and send', 'approved'],
    ['requested', 'Reject and restore credit', 'rejected'],
    ['unconfirmed', 'Mark as paid out', 'paid'],
  ] as const)('that is %s offers "%s"', async (currentStatus, label, status) => {
    await openPayout(currentStatus);
    await pressControl(label);
    await pressControl('Confirm');
    expect(payouts.decidePayout).toHaveBeenCalledWith({ payoutId: 'payout-1', status });
  });

  test('that was sent offers no decision', async () => {
    await openPayout('sent');
    expect(screen.queryByRole('button', { name: /Approve and send|Reject/ })).toBeNull();
  });
});
