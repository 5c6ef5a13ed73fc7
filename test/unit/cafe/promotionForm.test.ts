import {
  createPromotionValues,
  promotionFormSchema,
  type PromotionValues,
  toPromotionValues,
} from '@/lib/promotionEditor/promotionForm';
import { getPromotionStatus } from '@/lib/promotionEditor/promotionStatus';
import { buildPromotion } from '@/test/support/builders';

const TODAY = '2027-01-08';

function parseForm(overrides: Partial<PromotionValues>) {
  const values = { ...createPromotionValues('cafe', 'promotion-1', TODAY), value: '10' };
  return promotionFormSchema.safeParse({ ...values, ...overrides });
}

test.each([
  ['percent', ' 15 % ', 15],
  ['percent', '100', 100],
  ['fixed', '1,5', 150],
] as const)('the %s discount %j is %d', (kind, value, expectedValue) => {
  expect(parseForm({ kind, value }).data?.value).toBe(expectedValue);
});

test.each<[Partial<PromotionValues>, string, string]>([
  [{ value: '101' }, 'value', 'percentage_invalid'],
  [{ value: '12,5' }, 'value', 'percentage_invalid'],
  [{ kind: 'fixed', value: '-1' }, 'value', 'discount_amount_invalid'],
  [{ kind: 'fixed', value: '1.500' }, 'value', 'discount_amount_invalid'],
  [{ hasCode: true, code: '!?' }, 'code', 'promo_code_invalid'],
  [{ endsAt: '2027-01-07' }, 'endsAt', 'end_before_start'],
  [{ endsAt: '2027-02-30' }, 'endsAt', 'date_invalid'],
  [{ scope: 'app', budgetCents: '1.000' }, 'budgetCents', 'budget_invalid'],
])('%j is refused at %s with %s', (overrides, field, reason) => {
  expect(parseForm(overrides).error?.issues).toMatchObject([{ path: [field], message: reason }]);
});

test('a typed code is ignored while the promotion is automatic', () => {
  expect(parseForm({ hasCode: false, code: 'MORGEN10' }).data?.code).toBeNull();
});

test('the terms of a saved promotion pass through the form unchanged', () => {
  const terms = { kind: 'fixed', value: 250, budgetCents: 500_000, maxUsesPerCustomer: 2 } as const;
  const values = toPromotionValues(buildPromotion({ ...terms, cafeId: null }), 'de');
  expect(promotionFormSchema.parse(values)).toMatchObject({ ...terms, scope: 'app' });
});

test.each([
  [{ startsAt: TODAY, endsAt: TODAY }, 'running'],
  [{ startsAt: '2027-01-09' }, 'scheduled'],
  [{ active: false }, 'paused'],
  [{ budgetCents: 500, discountedCents: 500 }, 'exhausted'],
  [{ endsAt: '2027-01-07' }, 'ended'],
])('a promotion with %j is %s', (overrides, expectedStatus) => {
  expect(getPromotionStatus(buildPromotion(overrides), TODAY)).toBe(expectedStatus);
});
