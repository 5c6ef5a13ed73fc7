import fc from 'fast-check';

import { formatPriceInput, priceDeltaSchema, priceSchema } from '@/lib/menuEditor/priceInput';
import { MAX_PRICE_CENTS } from '@/types/menu';

describe('a typed price', () => {
  test.each(['3,5', '3.50', '3,50 €', '€3.50', ' 3,50 ', '3,50 EUR', '+3,50'])(
    '%j is 350 cents',
    (text) => {
      expect(priceSchema.parse(text)).toBe(350);
    },
  );

  test.each([
    ['', 'price_missing'],
    ['-3,50', 'price_negative'],
    ['€ −3.50', 'price_negative'],
    ['1.234', 'price_ambiguous'],
    ['3,500', 'price_ambiguous'],
    ['3,5,0', 'price_invalid'],
    ['three', 'price_invalid'],
    ['--3', 'price_invalid'],
    ['200,01', 'price_too_high'],
  ])('%j is refused with %s', (text, reason) => {
    expect(priceSchema.safeParse(text).error?.issues).toMatchObject([{ message: reason }]);
  });
});

describe('a typed surcharge', () => {
  test.each([
    ['', 0],
    ['-0', 0],
    ['+0,40', 40],
    ['-0,20 €', -20],
    ['– 0.2', -20],
  ])('%j is %d cents', (text, expectedCents) => {
    expect(priceDeltaSchema.parse(text)).toBe(expectedCents);
  });

  test('parses back to the amount that the form displayed', () => {
    const amounts = fc.integer({ min: -MAX_PRICE_CENTS, max: MAX_PRICE_CENTS });
    fc.assert(
      fc.property(amounts, fc.constantFrom('de', 'en'), (cents, language) => {
        expect(priceDeltaSchema.parse(formatPriceInput(cents, language))).toBe(cents);
      }),
      { seed: 7 },
    );
  });
});
