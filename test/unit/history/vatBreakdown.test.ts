import fc from 'fast-check';

import { sumBy } from '@/lib/arrays';
import { getVatBreakdown } from '@/lib/history/vatBreakdown';
import { calculateTotals } from '@/lib/pricing';
import { buildOrderLines } from '@/test/support/builders';
import type { VatRate } from '@/types/menu';

const [, baseLine] = buildOrderLines();

const lineArbitrary = fc
  .record({
    unitPriceCents: fc.integer({ min: 0, max: 2000 }),
    quantity: fc.integer({ min: 1, max: 20 }),
    vatRate: fc.constantFrom<VatRate>(0, 7, 19),
  })
  .map((fields) => ({ ...baseLine, ...fields }));
const discountArbitrary = fc.oneof(
  fc.record({ kind: fc.constant('percent' as const), value: fc.integer({ min: 0, max: 100 }) }),
  fc.record({ kind: fc.constant('fixed' as const), value: fc.integer({ min: 1, max: 5000 }) }),
);
const orderArbitrary = fc
  .tuple(fc.array(lineArbitrary, { minLength: 1, maxLength: 8 }), discountArbitrary)
  .map(([lines, discount]) => ({ lines, ...calculateTotals(lines, discount) }));

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

test('splits a discount between the rates in proportion', () => {
  expect(getVatBreakdown({ lines: buildOrderLines(), discountCents: 64 })).toEqual([
    { rate: 19, discountCents: 43, grossCents: 387, netCents: 325, vatCents: 62 },
    { rate: 7, discountCents: 21, grossCents: 189, netCents: 177, vatCents: 12 },
  ]);
});

test('a one-cent discount on two equal groups is deducted once', () => {
  const lines = [baseLine, { ...baseLine, vatRate: 19 as const }];
  const groups = getVatBreakdown({ lines, discountCents: 1 });
  expect(groups.map((group) => group.discountCents)).toEqual([1, 0]);
});

test('a free order has no VAT', () => {
  expect(
    getVatBreakdown({ lines: [{ ...baseLine, unitPriceCents: 0 }], discountCents: 0 }),
  ).toEqual([{ rate: 7, discountCents: 0, grossCents: 0, netCents: 0, vatCents: 0 }]);
});

test('net and VAT of all rates add up to the total', () => {
  const property = fc.property(orderArbitrary, (order) => {
    const groups = getVatBreakdown(order);
    expect(sumBy(groups, (group) => group.netCents + group.vatCents)).toBe(order.totalCents);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('each share of the discount is within one cent of its proportion', () => {
  const property = fc.property(orderArbitrary, (order) => {
    fc.pre(order.subtotalCents > 0);
    for (const { grossCents, discountCents } of getVatBreakdown(order)) {
      const exactCents = (order.discountCents * (grossCents + discountCents)) / order.subtotalCents;
      expect(Math.abs(discountCents - exactCents)).toBeLessThan(1);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('every amount is a non-negative integer', () => {
  const property = fc.property(orderArbitrary, (order) => {
    const amounts = getVatBreakdown(order).flatMap(Object.values);
    expect(amounts.filter((amount) => !Number.isInteger(amount) || amount < 0)).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
