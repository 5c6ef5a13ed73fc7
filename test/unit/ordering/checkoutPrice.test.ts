import { calculateCheckoutPrice } from '@/lib/ordering/checkoutPrice';
import { buildOrderLines } from '@/test/support/builders';
import type { AppliedPromotion } from '@/types/promotion';

const lines = buildOrderLines();
const tenPercent: AppliedPromotion = {
  id: 'percent',
  code: null,
  kind: 'percent',
  value: 10,
  fundedBy: 'cafe',
};
const oneEuro: AppliedPromotion = { ...tenPercent, id: 'fixed', kind: 'fixed', value: 100 };

test('the best automatic promotion applies', () => {
  const quote = { automaticPromotions: [tenPercent, oneEuro], codePromotion: null };
  expect(calculateCheckoutPrice(lines, quote, 0)).toMatchObject({
    promotion: oneEuro,
    totalCents: 540,
  });
});

test('a worse code replaces the automatic promotion and reports the difference', () => {
  const quote = { automaticPromotions: [oneEuro], codePromotion: tenPercent };
  expect(calculateCheckoutPrice(lines, quote, 0)).toMatchObject({
    totalCents: 576,
    forgoneCents: 36,
  });
});

test('a better code forgoes nothing', () => {
  const quote = { automaticPromotions: [tenPercent], codePromotion: oneEuro };
  expect(calculateCheckoutPrice(lines, quote, 0).forgoneCents).toBe(0);
});

test('credit is capped at the discounted total and does not lower it', () => {
  const quote = { automaticPromotions: [tenPercent], codePromotion: null };
  expect(calculateCheckoutPrice(lines, quote, 1000)).toMatchObject({
    totalCents: 576,
    creditCents: 576,
  });
});
