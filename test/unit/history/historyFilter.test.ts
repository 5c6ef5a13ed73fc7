import { DEFAULT_FILTER, parseHistoryFilter } from '@/lib/history/historyFilter';

test('reads a filter from route parameters', () => {
  const params = { status: 'refunded', cafeId: 'cafe-1', month: '2026-12' };
  expect(parseHistoryFilter(params)).toEqual(params);
});

test.each([
  undefined,
  { status: 'paid' },
  { month: '2026-13' },
  { cafeId: 'a/b' },
  { month: ['2026-12'] },
])('falls back to the default for %j', (params) => {
  expect(parseHistoryFilter(params)).toEqual(DEFAULT_FILTER);
});
