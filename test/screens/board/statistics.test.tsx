import { screen, userEvent } from '@testing-library/react-native';

import { getDailyContribution } from '@/lib/totals/dailyTotals';
import { CafeStatementScreen } from '@/screens/operator/CafeStatementScreen';
import { StatisticsScreen } from '@/screens/operator/StatisticsScreen';
import { watchCafe } from '@/services/cafes';
import { shareTextFile } from '@/services/shareFile';
import { watchMonthlyBalances } from '@/services/statements';
import { fetchRatingSince, watchDailyTotals } from '@/services/statistics';
import { buildCafe, buildOrder, buildUser } from '@/test/support/builders';

import { createLiveQuery } from '../support/createLiveQuery';
import { renderScreen } from '../support/renderScreen';

jest.mock('@/services/cafes');
jest.mock('@/services/shareFile');
jest.mock('@/services/statements');
jest.mock('@/services/statistics');

const user = buildUser({ role: 'operator', cafeId: 'cafe-1' });

beforeEach(() => {
  const totals = getDailyContribution(buildOrder({ status: 'collected' }))!;
  const balance = { month: '2027-01', orderCount: 1, earnedCents: 640 };
  jest.mocked(watchCafe).mockReturnValue(createLiveQuery(buildCafe()));
  jest.mocked(watchDailyTotals).mockReturnValue(createLiveQuery([totals]));
  jest.mocked(watchMonthlyBalances).mockReturnValue(createLiveQuery([balance]));
  jest.mocked(fetchRatingSince).mockResolvedValue({ reviewCount: 0, averageStars: null });
});

test('each column of the revenue chart has a text form', async () => {
  await renderScreen(StatisticsScreen, { user });
  expect(await screen.findByLabelText('8 Jan: €6.40')).toBeOnTheScreen();
});

test('the arrow selects the previous day', async () => {
  await renderScreen(StatisticsScreen, { user });
  await userEvent.press(await screen.findByRole('button', { name: 'Previous day' }));
  expect(screen.getByLabelText('7 Jan: €0.00')).toBeChecked();
});

test('a period without orders suggests a promotion', async () => {
  jest.mocked(watchDailyTotals).mockReturnValue(createLiveQuery([]));
  await renderScreen(StatisticsScreen, { user });
  expect(await screen.findByRole('button', { name: 'Create a promotion' })).toBeOnTheScreen();
});

test('the statement opens the share sheet with its CSV', async () => {
  await renderScreen(CafeStatementScreen, { user, params: { cafeId: 'cafe-1' } });
  await screen.findByText('By day');
  await userEvent.press(screen.getByRole('button', { name: 'Export as CSV' }));
  expect(shareTextFile).toHaveBeenCalledWith(
    'vorbohne-statement-roestwerk-2027-01.csv',
    expect.stringContaining('2027-01-08;1;0;6,40'),
    'text/csv',
  );
});

test('a link with a malformed month opens the running statement', async () => {
  await renderScreen(CafeStatementScreen, { user, params: { cafeId: 'cafe-1', month: '13' } });
  expect(await screen.findByText('January 2027')).toBeOnTheScreen();
});

test('a link with a malformed café id says that there is no such café', async () => {
  await renderScreen(CafeStatementScreen, { user, params: { cafeId: 'a/b' } });
  expect(await screen.findByText('This café is not on Vorbohne any more.')).toBeOnTheScreen();
});
