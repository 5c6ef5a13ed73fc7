import fc from 'fast-check';

import { toAmountValue, toCents } from '@/functions/src/paypal/amounts';
import { formatEuros, formatEurosShort, parseEuros } from '@/lib/money';

test.each([
  ['en', '€5.76'],
  ['de', '5,76\u00a0€'],
] as const)('formats euros in %s', (language, expected) => {
  expect(formatEuros(576, language)).toBe(expected);
});

test('the short format drops the decimals of whole amounts only', () => {
  expect([1000, 1050].map((cents) => formatEurosShort(cents, 'en'))).toEqual(['€10', '€10.50']);
});

test.each([
  ['3,5', 350],
  ['3.50', 350],
  [' 3,50 € ', 350],
  ['€3.50', 350],
  ['EUR 3,50', 350],
  ['3,50 Euro', 350],
  ['3', 300],
  ['3,-', 300],
  [',5', 50],
  ['1.234,50', 123_450],
  ['1,234.50', 123_450],
])('parses %j as %i cents', (text, expected) => {
  expect(parseEuros(text)).toBe(expected);
});

test.each(['', '€', 'three', '-3', '−3,50', '1.234', '3,505', '3,5,0', '1e3', '3 50'])(
  'refuses %j',
  (text) => {
    expect(parseEuros(text)).toBeNull();
  },
);

test('parses whatever it formats', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), fc.constantFrom('de', 'en'), (cents, language) => {
      expect(parseEuros(formatEuros(cents, language))).toBe(cents);
    }),
    { seed: 1 },
  );
});

test("no cent is lost on the way through PayPal's amount format", () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), (cents) => toCents(toAmountValue(cents)) === cents),
    { seed: 1, numRuns: 2000 },
  );
});
