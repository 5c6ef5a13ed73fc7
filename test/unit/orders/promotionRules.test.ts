import { isInDateRange, normalizePromoCode, selectBestDiscount } from '@/lib/promotions';

const TEN_PERCENT = { kind: 'percent', value: 10 } as const;
const ONE_EURO = { kind: 'fixed', value: 100 } as const;

test.each([' frühling 10', 'FRUEHLING-10', 'Fru\u0308hling10', 'fruehling\u00a010\n'])(
  'normalizes the code %j',
  (typedCode) => {
    expect(normalizePromoCode(typedCode)).toBe('FRUEHLING10');
  },
);

test.each([
  ['2027-06-30T23:59:59+02:00', false],
  ['2027-07-01T00:00:00+02:00', true],
  ['2027-07-31T23:59:59+02:00', true],
  ['2027-08-01T00:00:00+02:00', false],
])('a range covers whole Berlin days: %s is %s', (time, expected) => {
  const range = { startsAt: '2027-07-01', endsAt: '2027-07-31' };
  expect(isInDateRange(range, Date.parse(time))).toBe(expected);
});

test.each([
  [640, ONE_EURO],
  [2000, TEN_PERCENT],
])('selects the discount that saves the most on %i cents', (subtotalCents, expected) => {
  expect(selectBestDiscount([TEN_PERCENT, ONE_EURO], subtotalCents)).toBe(expected);
});

test('skips a discount that exceeds its remaining budget', () => {
  const candidates = [{ ...ONE_EURO, maxDiscountCents: 99 }, TEN_PERCENT];
  expect(selectBestDiscount(candidates, 640)).toBe(TEN_PERCENT);
});

test('selects nothing if no discount saves anything', () => {
  expect(selectBestDiscount([TEN_PERCENT], 4)).toBeNull();
});
