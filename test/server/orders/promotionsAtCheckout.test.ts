import { createRange } from '@/lib/arrays';
import { MAX_WRONG_PROMO_CODES_PER_MINUTE } from '@/lib/orderLimits';
import { selectBestDiscount } from '@/lib/promotions';
import { buildPromotion } from '@/test/support/builders';
import { buildOrderRequest, collectOutcomes, CUSTOMER, toInstant } from '@/test/support/orderFlow';
import type { Promotion } from '@/types/promotion';

import { expectRefusal, OTHER_CUSTOMERS, setUpOrderTests } from './support/setUpOrderTests';

const { server, flow } = setUpOrderTests();

const WITH_CODE = { promoCode: 'MORGEN10', expectedTotalCents: 576 };
const APP_WIDE = { cafeId: null, maxUsesPerCustomer: 1, budgetCents: 10_000 };

const seedPromotions = (...overrides: Partial<Promotion>[]) =>
  server.seed('promotions', overrides.map(buildPromotion));
const readPromotion = () => server.readDocument('promotions/promotion-1');
const getQuote = (promoCode: string | null = null) =>
  server.call(CUSTOMER, 'quoteCheckout', { cafeId: 'cafe-1', promoCode });

describe('a code', () => {
  test('ignores case and spaces', async () => {
    await seedPromotions({});
    expect(await flow.placeOrder({ ...WITH_CODE, promoCode: ' morgen 10 ' })).toMatchObject({
      discountCents: 64,
      promotion: { id: 'promotion-1', code: 'MORGEN10', fundedBy: 'cafe' },
    });
  });

  test.each([
    ["another café's", { cafeId: 'cafe-2' }, 'promo_code_unknown'],
    ['expired', { endsAt: '2027-01-07' }, 'promo_code_expired'],
    ['not started', { startsAt: '2027-01-09' }, 'promo_code_expired'],
    ['switched off', { active: false }, 'promo_code_expired'],
    ['out of budget', { ...APP_WIDE, discountedCents: 9950 }, 'promo_code_exhausted'],
  ])('is refused if it is %s', async (_, overrides, reason) => {
    await seedPromotions(overrides);
    await expectRefusal(flow.placeOrder(WITH_CODE), reason);
  });

  test('is valid until the end of its last Berlin day', async () => {
    await seedPromotions({ endsAt: '2027-01-08' });
    server.setTime(toInstant('23:59'));
    expect((await getQuote('MORGEN10')).codePromotion?.id).toBe('promotion-1');
    server.setTime(toInstant('24:00'));
    await expectRefusal(getQuote('MORGEN10'), 'promo_code_expired');
  });

  test('replaces a better automatic promotion', async () => {
    await seedPromotions({}, { id: 'automatic', code: null, value: 50 });
    expect((await flow.placeOrder(WITH_CODE)).promotionId).toBe('promotion-1');
  });
});

describe('the limit of wrong codes', () => {
  const guessCodes = (count: number) =>
    collectOutcomes(createRange(count).map((index) => getQuote(`GUESS${index}`)));

  test('holds for concurrent guesses', async () => {
    const outcomes = await guessCodes(2 * MAX_WRONG_PROMO_CODES_PER_MINUTE);
    const limitedCount = outcomes.filter((outcome) => outcome === 'rate_limited').length;
    expect(limitedCount).toBeGreaterThanOrEqual(MAX_WRONG_PROMO_CODES_PER_MINUTE);
  });

  test('blocks a right code too, until the next minute', async () => {
    await seedPromotions({});
    await guessCodes(MAX_WRONG_PROMO_CODES_PER_MINUTE);
    await expectRefusal(flow.placeOrder(WITH_CODE), 'rate_limited');
    server.setTime(toInstant('08:01'));
    await expect(flow.placeOrder(WITH_CODE)).resolves.toBeDefined();
  });

  test('does not count right codes', async () => {
    await seedPromotions({});
    await guessCodes(MAX_WRONG_PROMO_CODES_PER_MINUTE - 1);
    await getQuote('MORGEN10');
    await expect(getQuote('MORGEN10')).resolves.toBeDefined();
  });
});

describe('without a code', () => {
  test('the best promotion applies', async () => {
    await seedPromotions(
      { code: null },
      { ...APP_WIDE, id: 'one-euro', code: null, kind: 'fixed', value: 100 },
    );
    const order = await flow.placeOrder({ expectedTotalCents: 540 });
    expect(order.promotion).toMatchObject({ id: 'one-euro', fundedBy: 'platform' });
  });

  test('the quote lists only promotions that apply here and now', async () => {
    await seedPromotions(
      { id: 'current', code: null },
      { id: 'needs-code' },
      { id: 'foreign', code: null, cafeId: 'cafe-2' },
      { id: 'future', code: null, startsAt: '2027-01-09' },
      { id: 'inactive', code: null, active: false },
    );
    expect((await getQuote()).automaticPromotions.map(({ id }) => id)).toEqual(['current']);
  });

  test('the app and the server both skip a promotion whose budget is too small', async () => {
    await seedPromotions({ ...APP_WIDE, code: null, discountedCents: 9950 });
    expect(selectBestDiscount((await getQuote()).automaticPromotions, 640)).toBeNull();
    expect((await flow.placeOrder()).promotion).toBeNull();
  });

  test('a promotion that the customer has used up changes the price', async () => {
    await seedPromotions({ ...APP_WIDE, code: null });
    await flow.placeOrder({ expectedTotalCents: 576 });
    await expectRefusal(flow.placeOrder({ expectedTotalCents: 576 }), 'price_changed', {
      totalCents: 640,
    });
  });
});

describe('an app-wide promotion', () => {
  test('stays within its budget under concurrent checkouts', async () => {
    await seedPromotions({ ...APP_WIDE, budgetCents: 150 });
    const checkouts = OTHER_CUSTOMERS.map((customer) => flow.placeOrder(WITH_CODE, customer));
    expect(await collectOutcomes(checkouts)).toEqual([
      'ok',
      'ok',
      ...Array(3).fill('promo_code_exhausted'),
    ]);
    expect(await readPromotion()).toMatchObject({ useCount: 2, discountedCents: 128 });
  });

  test("keeps a customer's limit under concurrent checkouts", async () => {
    await seedPromotions(APP_WIDE);
    const checkouts = [flow.placeOrder(WITH_CODE), flow.placeOrder(WITH_CODE)];
    expect(await collectOutcomes(checkouts)).toEqual(['ok', 'promo_code_exhausted']);
  });

  test('can be used again after the order is rejected', async () => {
    await seedPromotions({ ...APP_WIDE, budgetCents: 64 });
    await flow.rejectOrder(await flow.createPaidOrder(WITH_CODE));
    expect((await flow.placeOrder(WITH_CODE)).discountCents).toBe(64);
  });
});

describe('an app-wide budget for one order', () => {
  beforeEach(() => seedPromotions({ ...APP_WIDE, budgetCents: 64 }));
  afterEach(() => jest.restoreAllMocks());

  /** Wraps the next transaction that can write, which is the one that stores the order. */
  function interceptCommit(intercept: (commit: () => Promise<unknown>) => Promise<unknown>) {
    const runTransaction = server.db.runTransaction.bind(server.db);
    const spy = jest.spyOn(server.db, 'runTransaction');
    spy.mockImplementation((updateFunction, options) => {
      if (options?.readOnly) return runTransaction(updateFunction, options);
      spy.mockRestore();
      return intercept(() => runTransaction(updateFunction));
    });
  }

  test('is free again five minutes after a checkout crashed', async () => {
    interceptCommit(() => Promise.reject(new Error('Simulated crash')));
    await expect(flow.placeOrder(WITH_CODE)).rejects.toThrow('Simulated crash');
    server.setTime(toInstant('08:05'));
    expect((await flow.placeOrder(WITH_CODE)).discountCents).toBe(64);
  });

  test('stays spent when the SDK repeats a commit whose reply was lost', async () => {
    interceptCommit((commit) => commit().then(commit));
    await flow.placeOrder(WITH_CODE);
    await expectRefusal(flow.placeOrder(WITH_CODE, OTHER_CUSTOMERS[0]), 'promo_code_exhausted');
  });

  test('serves both requests of a double tap', async () => {
    const request = buildOrderRequest(WITH_CODE);
    const checkouts = [flow.placeOrder(request), flow.placeOrder(request)];
    expect(await collectOutcomes(checkouts)).toEqual(['ok', 'ok']);
    expect(await readPromotion()).toMatchObject({ useCount: 1, discountedCents: 64 });
  });
});

describe('the use count', () => {
  test('includes a replayed request once', async () => {
    await seedPromotions({});
    const request = buildOrderRequest(WITH_CODE);
    await flow.placeOrder(request);
    await flow.placeOrder(request);
    expect(await readPromotion()).toMatchObject({ useCount: 1, discountedCents: 64 });
  });

  test('excludes a cancelled order', async () => {
    await seedPromotions({});
    await flow.cancelOrder(await flow.placeOrder(WITH_CODE));
    expect(await readPromotion()).toMatchObject({ useCount: 0, discountedCents: 0 });
  });
});

test('an order can be refunded after its promotion is deleted', async () => {
  await seedPromotions({});
  const order = await flow.createPaidOrder(WITH_CODE);
  await server.db.doc('promotions/promotion-1').delete();
  expect((await flow.rejectOrder(order)).refund?.state).toBe('completed');
});

describe('€5 off €3.20', () => {
  const lines = [{ itemId: 'cheese-roll', optionIds: [], quantity: 1 }];
  const placeFreeOrder = () => flow.placeOrder({ ...WITH_CODE, lines, expectedTotalCents: 0 });
  beforeEach(() => seedPromotions({ kind: 'fixed', value: 500 }));

  test('is paid and gets its code without PayPal', async () => {
    expect(await placeFreeOrder()).toMatchObject({
      status: 'paid',
      pickupCode: expect.stringMatching(/^\d{4}$/),
    });
    expect(server.paypal.getOperations()).toEqual([]);
  });

  test('promises no money back when it is rejected', async () => {
    await flow.rejectOrder(await placeFreeOrder());
    expect(server.pushes.at(-1)?.body).toBe('An item is sold out.');
  });

  test('is rejected without PayPal', async () => {
    expect((await flow.rejectOrder(await placeFreeOrder())).refund?.state).toBe('completed');
    expect(server.paypal.getOperations()).toEqual([]);
  });
});
