import { screen } from '@testing-library/react-native';

import { markRefunded } from '@/lib/orderStates';
import { AdminCafeDetailScreen } from '@/screens/admin/AdminCafeDetailScreen';
import { AdminCafesScreen } from '@/screens/admin/AdminCafesScreen';
import { AdminRefundsScreen } from '@/screens/admin/AdminRefundsScreen';
import { fetchCafeIndexPage } from '@/services/admin/cafes';
import { watchOwedRefunds } from '@/services/admin/orders';
import { watchAuditTrail } from '@/services/audit';
import { watchCafe } from '@/services/cafes';
import { watchMonthlyBalances } from '@/services/statements';
import { buildCafe, buildOrder, DEFAULT_NOW } from '@/test/support/builders';

import { createLiveQuery } from '../support/createLiveQuery';
import { renderScreen } from '../support/renderScreen';

jest.mock('@/services/admin/cafes');
jest.mock('@/services/admin/orders');
jest.mock('@/services/audit');
jest.mock('@/services/cafes');
jest.mock('@/services/statements');

test('an owed refund without failures is waiting for PayPal', async () => {
  const order = markRefunded(buildOrder(), { reason: 'sold_out', message: '' }, DEFAULT_NOW);
  jest.mocked(watchOwedRefunds).mockReturnValue(createLiveQuery([order]));
  await renderScreen(AdminRefundsScreen);
  expect(await screen.findByText('Waiting for PayPal')).toBeOnTheScreen();
});

test('a café that is on no tile is marked as hidden', async () => {
  const keys = { nameKey: '', nameWords: [], streetKey: '', cityId: '', tileId: null };
  jest
    .mocked(fetchCafeIndexPage)
    .mockResolvedValue({ items: [{ ...buildCafe(), ...keys }], nextCursor: null });
  await renderScreen(AdminCafesScreen);
  expect(await screen.findByText('Hidden')).toBeOnTheScreen();
});

test('an old statement that is still open is listed without expanding the list', async () => {
  const balances = ['2026-06', '2026-11', '2026-12'].map((month) => ({
    month,
    orderCount: 1,
    earnedCents: 640,
  }));
  jest.mocked(watchCafe).mockReturnValue(createLiveQuery(buildCafe()));
  jest.mocked(watchAuditTrail).mockReturnValue(createLiveQuery([]));
  jest.mocked(watchMonthlyBalances).mockReturnValue(createLiveQuery(balances));
  await renderScreen(AdminCafeDetailScreen, { params: { cafeId: 'cafe-1' } });
  expect(await screen.findByRole('button', { name: 'June 2026, €6.40' })).toBeOnTheScreen();
});
