import { MAX_ACTIVE_PROMOTIONS } from '@/lib/api/promotions';
import { createRange } from '@/lib/arrays';
import { buildPromotion } from '@/test/support/builders';
import type { TestCaller } from '@/test/support/testProject';
import { setUpTestServer } from '@/test/support/testServer';

const server = setUpTestServer();

const OPERATOR = { id: 'operator-1' };
const REFERENCE = { scope: 'cafe', promotionId: 'promotion-1' };
const OFFER_TERMS = { kind: 'percent', value: 10, startsAt: '2027-01-08', endsAt: '2027-01-31' };
const APP_TERMS = { scope: 'app', promotionId: 'app-1', maxUsesPerCustomer: 1, budgetCents: 5000 };

beforeEach(() => server.createCafe());

function savePromotion(overrides: object = {}, caller: TestCaller = OPERATOR) {
  const request = { ...REFERENCE, ...OFFER_TERMS, code: 'MORGEN10', active: true };
  return server.call(caller, 'savePromotion', { ...request, ...overrides });
}

async function readOffers(path = 'cafes/cafe-1') {
  return (await server.readDocument(path)).offers;
}

describe('saving a promotion', () => {
  test('publishes an offer without the code', async () => {
    await savePromotion();
    expect(await readOffers()).toEqual([{ ...OFFER_TERMS, requiresCode: true }]);
  });

  test('normalizes the code', async () => {
    expect((await savePromotion({ code: ' frühling 10' })).promotion.code).toBe('FRUEHLING10');
  });

  test('is idempotent', async () => {
    await savePromotion();
    await savePromotion();
    expect(await server.readCollection('promotions')).toHaveLength(1);
    expect(await readOffers()).toHaveLength(1);
  });

  test('keeps the use counts', async () => {
    await server.seed('promotions', [buildPromotion({ useCount: 7, discountedCents: 448 })]);
    const { promotion } = await savePromotion({ value: 20, useCount: 0 });
    expect(promotion).toMatchObject({ value: 20, useCount: 7, discountedCents: 448 });
  });

  test('publishes both of two concurrent promotions', async () => {
    await Promise.all([savePromotion(), savePromotion({ promotionId: 'promotion-2', code: null })]);
    expect(await readOffers()).toHaveLength(2);
  });

  test.each([
    [{ value: 101 }, 'percentage_invalid', 'value'],
    [{ kind: 'fixed', value: -50 }, 'discount_amount_invalid', 'value'],
    [{ startsAt: '2027-02-01' }, 'end_before_start', 'endsAt'],
    [{ startsAt: '2026-01-01', endsAt: '2027-01-07' }, 'end_in_past', 'endsAt'],
  ])('refuses %j with %s', async (overrides, reason, field) => {
    await expect(savePromotion(overrides)).rejects.toMatchObject({ reason, params: { field } });
  });

  test('refuses more active promotions than the limit', async () => {
    await server.seed(
      'promotions',
      createRange(MAX_ACTIVE_PROMOTIONS).map((index) =>
        buildPromotion({ id: `seeded-${index}`, code: null }),
      ),
    );
    await expect(savePromotion()).rejects.toMatchObject({ reason: 'promotion_limit_reached' });
  });
});

describe('a code', () => {
  const CODE_IN_USE = { reason: 'promo_code_in_use', params: { field: 'code' } };

  test('goes to one of two concurrent promotions of a café', async () => {
    const results = await Promise.allSettled([
      savePromotion(),
      savePromotion({ promotionId: 'promotion-2', code: 'morgen 10' }),
    ]);
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: CODE_IN_USE },
    ]);
  });

  test('can be used by two cafés', async () => {
    await savePromotion();
    const { operator } = await server.createCafe();
    const { promotion } = await savePromotion({ promotionId: 'promotion-2' }, operator);
    expect(promotion).toMatchObject({ cafeId: 'cafe-2', code: 'MORGEN10' });
  });

  test('of an app-wide promotion is refused to a café', async () => {
    await savePromotion(APP_TERMS, await server.createAdmin());
    await expect(savePromotion()).rejects.toMatchObject(CODE_IN_USE);
  });

  test('of a café is refused to an app-wide promotion', async () => {
    await savePromotion();
    await expect(savePromotion(APP_TERMS, await server.createAdmin())).rejects.toMatchObject(
      CODE_IN_USE,
    );
  });

  test('is released when its promotion gets another code', async () => {
    await savePromotion();
    await savePromotion({ code: 'ABEND10' });
    expect((await savePromotion({ promotionId: 'promotion-2' })).promotion.code).toBe('MORGEN10');
  });

  test('passes to a new promotion after its own has ended', async () => {
    await savePromotion();
    server.setTime(Date.parse('2027-02-01T00:00:00+01:00'));
    await savePromotion({ promotionId: 'promotion-2', endsAt: '2027-02-28' });
    await expect(savePromotion({ endsAt: '2027-02-28' })).rejects.toMatchObject(CODE_IN_USE);
  });
});

test('switching a promotion off withdraws its offer', async () => {
  await savePromotion();
  await server.call(OPERATOR, 'setPromotionActive', { ...REFERENCE, active: false });
  expect(await readOffers()).toEqual([]);
});

describe('deleting a promotion', () => {
  test('removes it together with its offer and code claim', async () => {
    await savePromotion();
    await server.call(OPERATOR, 'deletePromotion', REFERENCE);
    expect(await server.readCollection('promotions')).toEqual([]);
    expect(await server.readCollection('promotionCodes')).toEqual([]);
    expect(await readOffers()).toEqual([]);
  });

  test('is refused once it has been used', async () => {
    await server.seed('promotions', [buildPromotion({ useCount: 1 })]);
    await expect(server.call(OPERATOR, 'deletePromotion', REFERENCE)).rejects.toMatchObject({
      reason: 'promotion_already_used',
    });
  });
});

test.each(['savePromotion', 'setPromotionActive', 'deletePromotion'] as const)(
  "%s refuses another café's promotion",
  async (callableName) => {
    await savePromotion();
    const { operator } = await server.createCafe();
    const request = { ...REFERENCE, ...OFFER_TERMS, code: null, active: false };
    await expect(server.call(operator, callableName, request)).rejects.toMatchObject({
      reason: 'promotion_not_found',
    });
  },
);

describe('an app-wide promotion', () => {
  test('is published in the settings', async () => {
    await savePromotion({ ...APP_TERMS, code: null }, await server.createAdmin());
    expect(await readOffers('settings/offers')).toEqual([{ ...OFFER_TERMS, requiresCode: false }]);
  });

  test('is recorded in the audit trail', async () => {
    await savePromotion(APP_TERMS, await server.createAdmin());
    expect(await server.readCollection('auditEntries')).toMatchObject([
      { action: 'promotion_saved', recordPath: 'promotions/app-1', adminId: 'admin-1' },
    ]);
  });

  test('leaves an audit entry when it is deleted', async () => {
    const admin = await server.createAdmin();
    await server.seed('promotions', [buildPromotion({ id: 'app-1', cafeId: null })]);
    await server.call(admin, 'deletePromotion', { scope: 'app', promotionId: 'app-1' });
    expect(await server.readCollection('auditEntries')).toMatchObject([
      { action: 'promotion_deleted', recordPath: 'promotions/app-1', detail: 'MORGEN10' },
    ]);
  });

  test('is forbidden for an operator', async () => {
    await expect(savePromotion(APP_TERMS)).rejects.toMatchObject({ reason: 'forbidden' });
  });

  test.each([
    ['budgetCents', 'budget_invalid'],
    ['maxUsesPerCustomer', 'use_limit_invalid'],
  ])('requires %s', async (field, reason) => {
    await expect(
      savePromotion({ ...APP_TERMS, [field]: null }, await server.createAdmin()),
    ).rejects.toMatchObject({ reason });
  });
});
