import { screen, userEvent } from '@testing-library/react-native';

import { RequestError } from '@/lib/api/requestError';
import { CreditStatementScreen } from '@/screens/customer/CreditStatementScreen';
import { PayoutScreen } from '@/screens/customer/PayoutScreen';
import { watchCreditEntries } from '@/services/creditEntries';
import * as payoutService from '@/services/payouts';
import { watchPendingCents } from '@/services/referrals';
import { watchWallet } from '@/services/wallet';
import { DEFAULT_NOW } from '@/test/support/builders';
import { buildPayout } from '@/test/support/referralBuilders';

import { createLiveQuery } from '../support/createLiveQuery';
import { renderScreen } from '../support/renderScreen';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@/services/creditEntries');
jest.mock('@/services/payouts');
jest.mock('@/services/referrals');
jest.mock('@/services/wallet');

const payouts = jest.mocked(payoutService);

function setBalance(availableCents: number) {
  jest.mocked(watchWallet).mockReturnValue(createLiveQuery({ earnedCents: 2000, availableCents }));
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(() => {
  jest.clearAllMocks();
  setBalance(1430);
  jest.mocked(watchPendingCents).mockReturnValue(createLiveQuery(0));
  payouts.watchOwnPayouts.mockReturnValue(createLiveQuery([]));
  payouts.requestPayout.mockResolvedValue(buildPayout());
});

test.each([
  ['reward', 1000, 'Röstwerk, Reward · 8 Jan 2027, +€10.00'],
  ['order', -570, 'Röstwerk, Order · 8 Jan 2027, −€5.70'],
] as const)('the statement lists the kind %s with its sign', async (kind, amountCents, name) => {
  const entry = {
    id: 'entry-1',
    sourceId: 'source-1',
    cafeName: 'Röstwerk',
    createdAt: DEFAULT_NOW,
  };
  jest
    .mocked(watchCreditEntries)
    .mockReturnValue(createLiveQuery([{ ...entry, kind, amountCents }]));
  await renderScreen(CreditStatementScreen);
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

describe('Payout', () => {
  test("suggests the whole balance and the account's address", async () => {
    await renderScreen(PayoutScreen);
    await pressButton('Request payout');
    await pressButton('Confirm payout');
    expect(payouts.requestPayout).toHaveBeenCalledWith(
      expect.objectContaining({ amountCents: 1430, receiverEmail: 'mia@example.org' }),
    );
  });

  test('suggests the address of the last paid payout', async () => {
    const paidPayout = buildPayout({ status: 'paid', receiverEmail: 'paypal@example.org' });
    payouts.watchOwnPayouts.mockReturnValue(createLiveQuery([paidPayout]));
    await renderScreen(PayoutScreen);
    expect(await screen.findByDisplayValue('paypal@example.org')).toBeVisible();
  });

  test.each([
    ['Amount', '14,31', 'That is more than your available credit.'],
    ['PayPal e-mail address', 'mia@', 'Enter a complete e-mail address.'],
  ])('refuses the %s "%s" and keeps it', async (label, text, expectedError) => {
    await renderScreen(PayoutScreen);
    await userEvent.paste(await screen.findByLabelText(label), text);
    await pressButton('Request payout');
    expect(await screen.findByText(expectedError)).toBeVisible();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  test('a retry after a lost reply repeats the request id', async () => {
    payouts.requestPayout.mockRejectedValueOnce(new RequestError('unreachable'));
    await renderScreen(PayoutScreen);
    await pressButton('Request payout');
    await pressButton('Confirm payout');
    await pressButton('Confirm payout');
    const [[firstRequest], [secondRequest]] = payouts.requestPayout.mock.calls;
    expect(firstRequest.requestId).toHaveLength(36);
    expect(secondRequest.requestId).toBe(firstRequest.requestId);
  });

  test('says how much is missing below the minimum', async () => {
    setBalance(430);
    await renderScreen(PayoutScreen);
    expect(await screen.findByText(/You need €5.70 more/)).toBeVisible();
  });

  test('offers to recommend a café below the minimum', async () => {
    setBalance(430);
    await renderScreen(PayoutScreen);
    expect(await screen.findByRole('button', { name: 'Recommend a café' })).toBeVisible();
  });

  test('cancels a requested payout after a confirmation', async () => {
    payouts.watchOwnPayouts.mockReturnValue(createLiveQuery([buildPayout()]));
    await renderScreen(PayoutScreen);
    await pressButton('Cancel request');
    await pressButton('Cancel payout');
    expect(payouts.cancelPayout.mock.lastCall?.[0]).toBe('payout-1');
  });
});
