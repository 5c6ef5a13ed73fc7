import { screen, userEvent } from '@testing-library/react-native';

import { DEMO_COMPANY } from '@/dev/app/company';
import type { DeletionPreview } from '@/lib/api/accounts';
import { RequestError } from '@/lib/api/requestError';
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { LegalScreen } from '@/screens/account/LegalScreen';
import { ProfileScreen } from '@/screens/account/ProfileScreen';
import { watchCafe } from '@/services/cafes';
import { callFunction } from '@/services/firebase/callFunction';
import { updatePreferences } from '@/services/users';
import { buildCafe, buildOrder, buildUser } from '@/test/support/builders';

import { createLiveQuery } from '../support/createLiveQuery';
import { renderScreen } from '../support/renderScreen';

jest.mock('@/services/cafes');
jest.mock('@/services/firebase/callFunction');
jest.mock('@/services/users');

function renderDeletion(preview: Partial<DeletionPreview>) {
  jest
    .mocked(callFunction)
    .mockResolvedValue({ openOrders: [], availableCents: 0, hasOpenPayout: false, ...preview });
  return renderScreen(DeleteAccountScreen);
}

test('a customer has neither café nor admin rows', async () => {
  await renderScreen(ProfileScreen);
  expect(screen.getByText('mia@example.org')).toBeOnTheScreen();
  expect(screen.queryByText(/Your café|Administration/)).not.toBeOnTheScreen();
});

test('an operator has rows for the café', async () => {
  jest.mocked(watchCafe).mockReturnValue(createLiveQuery(buildCafe()));
  await renderScreen(ProfileScreen, { user: buildUser({ role: 'operator', cafeId: 'cafe-1' }) });
  expect(await screen.findByRole('button', { name: /Röstwerk/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Monthly statements' })).toBeOnTheScreen();
});

test('a failed name change keeps the typed name', async () => {
  jest.mocked(updatePreferences).mockRejectedValue(new RequestError('unreachable'));
  await renderScreen(ProfileScreen);
  await userEvent.press(screen.getByRole('button', { name: 'Change name' }));
  await userEvent.paste(screen.getByLabelText('Name'), 'Mia Sophie');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mia Sophie');
});

test('the legal notice names the company of the settings', async () => {
  await renderScreen(LegalScreen, { user: null, params: { page: 'notice' } });
  expect(screen.getByText(DEMO_COMPANY.registration)).toBeOnTheScreen();
});

test('deletion lists open orders and unspent credit', async () => {
  await renderDeletion({
    openOrders: [{ ...buildOrder(), cafeName: 'Röstwerk' }],
    availableCents: 430,
  });
  expect(await screen.findByText('08:15 · Röstwerk')).toBeOnTheScreen();
  expect(screen.getByText('You will lose €4.30 of credit')).toBeOnTheScreen();
});

test('deletion is not offered during a payout', async () => {
  await renderDeletion({ hasOpenPayout: true });
  expect(await screen.findByText(/A payout is still under way/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete permanently' })).not.toBeOnTheScreen();
});
