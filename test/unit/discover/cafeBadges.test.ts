import { getOpenBadge } from '@/components/discover/cafeBadges';
import { matchesFilters, selectBadgeOffer } from '@/lib/discover/cafeFilters';
import { i18n } from '@/locales/i18n';
import { buildCafe, buildDailyHours, DEFAULT_NOW } from '@/test/support/builders';
import type { Offer } from '@/types/promotion';

const CONTEXT = { now: DEFAULT_NOW, appOffers: [], favouriteCafeIds: [] };
const LOCALE = { t: i18n.getFixedT('en'), language: 'en' as const };

function buildOffer(overrides: Partial<Offer> = {}): Offer {
  return {
    kind: 'percent',
    value: 10,
    startsAt: '2027-01-01',
    endsAt: '2027-01-08',
    requiresCode: false,
    ...overrides,
  };
}

test.each([
  ['Open until 18:00', { openingHours: buildDailyHours('07:00', '18:00') }],
  ['Open 24 hours', { openingHours: buildDailyHours('00:00', '24:00') }],
  ['Opens 09:00', { openingHours: buildDailyHours('09:00', '18:00') }],
  ['Opens tomorrow 05:00', { openingHours: buildDailyHours('05:00', '08:00') }],
  ['Opens Mon 07:00', { openingHours: [{ weekday: 1, opens: '07:00', closes: '18:00' }] }],
  ['Closed', { openingHours: [] }],
  ['Not taking orders', { acceptingOrders: false }],
])('on Friday at 08:00, the badge reads %j', (expectedLabel, overrides) => {
  expect(getOpenBadge(buildCafe(overrides), DEFAULT_NOW, LOCALE).label).toBe(expectedLabel);
});

test('an offer has a badge on its last day', () => {
  expect(selectBadgeOffer(buildCafe({ offers: [buildOffer()] }), CONTEXT)).toEqual(buildOffer());
});

test('an expired offer has no badge', () => {
  const cafe = buildCafe({ offers: [buildOffer({ endsAt: '2027-01-07' })] });
  expect(selectBadgeOffer(cafe, CONTEXT)).toBeNull();
});

test('an automatic offer wins over a larger one that needs a code', () => {
  const cafe = buildCafe({ offers: [buildOffer({ value: 50, requiresCode: true }), buildOffer()] });
  expect(selectBadgeOffer(cafe, CONTEXT)?.value).toBe(10);
});

test('an automatic app-wide offer shows on every café', () => {
  expect(selectBadgeOffer(buildCafe(), { ...CONTEXT, appOffers: [buildOffer()] })).toEqual(
    buildOffer(),
  );
});

test('an app-wide code shows on no café', () => {
  const appOffers = [buildOffer({ requiresCode: true })];
  expect(selectBadgeOffer(buildCafe(), { ...CONTEXT, appOffers })).toBeNull();
});

test('"open now" excludes an open café that takes no orders', () => {
  expect(matchesFilters(buildCafe({ acceptingOrders: false }), ['openNow'], CONTEXT)).toBe(false);
});

test('a café must match every active filter', () => {
  expect(matchesFilters(buildCafe(), ['openNow', 'offers'], CONTEXT)).toBe(false);
});
