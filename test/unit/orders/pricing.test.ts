import fc from 'fast-check';

import { createOrderLine } from '@/lib/orderLines';
import { calculateTotals, discountCents, getLineTotalCents, getPayPalCents } from '@/lib/pricing';
import { buildMenuItem, buildOrderLines } from '@/test/support/builders';

test('multiplies the base price and the option deltas by the quantity', () => {
  const line = createOrderLine(buildMenuItem(), ['large', 'oat', 'own-cup'], 3);
  expect(getLineTotalCents(line)).toBe((390 + 60 + 40 - 20) * 3);
});

test('10% off €6.40 leaves €5.76', () => {
  expect(calculateTotals(buildOrderLines(), { kind: 'percent', value: 10 })).toEqual({
    subtotalCents: 640,
    discountCents: 64,
    totalCents: 576,
  });
});

test.each([
  [345, 10, 35],
  [344, 10, 34],
  [150, 29, 44],
  [320, 100, 320],
])('rounds a percentage half up: %i cents at %i%% saves %i', (subtotalCents, value, expected) => {
  expect(discountCents(subtotalCents, { kind: 'percent', value })).toBe(expected);
});

test('caps a fixed discount at the subtotal', () => {
  expect(discountCents(320, { kind: 'fixed', value: 500 })).toBe(320);
});

test('a discount is always whole cents between zero and the subtotal', () => {
  const discount = fc.record({ kind: fc.constantFrom('percent', 'fixed'), value: fc.nat(1000) });
  fc.assert(
    fc.property(fc.nat(50_000), discount, (subtotalCents, promotion) => {
      const cents = discountCents(subtotalCents, promotion);
      return Number.isInteger(cents) && cents >= 0 && cents <= subtotalCents;
    }),
    { seed: 1 },
  );
});

test('PayPal pays what credit does not cover', () => {
  expect(getPayPalCents({ totalCents: 576, creditCents: 500 })).toBe(76);
});
