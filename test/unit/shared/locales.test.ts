import { RequestError } from '@/lib/api/requestError';
import { de } from '@/locales/de';
import { en } from '@/locales/en';
import { getErrorText } from '@/locales/errorText';
import { i18n } from '@/locales/i18n';

function getPlaceholders(texts: object | string): unknown {
  if (typeof texts === 'string') return [...new Set(texts.match(/{{\w+/g))].sort();
  return Object.fromEntries(
    Object.entries(texts).map(([key, text]) => [key, getPlaceholders(text)]),
  );
}

test('German and English have the same keys and placeholders', () => {
  expect(getPlaceholders(de)).toEqual(getPlaceholders(en));
});

test.each([
  ['en', 'The total is now €5.76.'],
  ['de', 'Die Summe beträgt jetzt 5,76\u00a0€.'],
])('a refusal formats its amount in %s', (language, expectedText) => {
  const error = new RequestError('price_changed', { totalCents: 576 });

  expect(getErrorText(error, i18n.getFixedT(language))).toContain(expectedText);
});

test('user text that looks like a translation reference is not evaluated', () => {
  const error = new RequestError('item_sold_out', { itemName: '$t(common.save) {{count}}' });

  expect(getErrorText(error, i18n.getFixedT('en'))).toBe('$t(common.save) {{count}} is sold out.');
});

test('the message of an unexpected error is not shown', () => {
  expect(getErrorText(new Error('stack detail'), i18n.getFixedT('en'))).toBe(en.errors.unknown);
});
