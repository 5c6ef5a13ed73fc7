import type { Language } from '@/types/user';

const NUMBER_LOCALES: Record<Language, string> = { de: 'de-DE', en: 'en-IE' };

const formatters = new Map<string, Intl.NumberFormat>();

function formatNumber(
  value: number,
  language: Language,
  style: 'currency' | 'decimal',
  fractionDigits: number,
): string {
  const key = `${language}:${style}:${fractionDigits}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat(NUMBER_LOCALES[language], {
      style,
      currency: 'EUR',
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    formatters.set(key, formatter);
  }
  return formatter.format(value).replace('-', '−');
}

/** "€5.76" or "5,76 €". */
export function formatEuros(cents: number, language: Language): string {
  return formatNumber(cents / 100, language, 'currency', 2);
}

/** Like `formatEuros`, but whole amounts have no decimals: "€10". */
export function formatEurosShort(cents: number, language: Language): string {
  return formatNumber(cents / 100, language, 'currency', cents % 100 === 0 ? 0 : 2);
}

/** "4.8" or "4,8". */
export function formatDecimal(value: number, fractionDigits: number, language: Language): string {
  return formatNumber(value, language, 'decimal', fractionDigits);
}

const CURRENCY_AFFIX = /^(€|euro?)\s*|\s*(€|euros?|eur)$/i;

/** Each pattern captures the euros and the decimals. "3,-" is the German form of "3,00". */
const AMOUNT_PATTERNS = [
  /^(\d+)(?:[.,][-–]{0,2})?$/,
  /^(\d*)\s*[.,]\s*(\d{1,2})$/,
  /^(\d{1,3}(?:[.\s]\d{3})+),(\d{1,2})$/,
  /^(\d{1,3}(?:[,\s]\d{3})+)\.(\d{1,2})$/,
];

/**
 * Parses a typed amount to cents. Returns null for text that is negative, not a number, or
 * ambiguous: "1.234" is a thousands group in German and a decimal in English.
 */
export function parseEuros(text: string): number | null {
  const amountText = text.normalize('NFKC').trim().replace(CURRENCY_AFFIX, '');
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(amountText)).find(Boolean);
  if (!match) return null;
  const [, euros = '', decimals = ''] = match;
  const cents = Number(euros.replace(/\D/g, '')) * 100 + Number(decimals.padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? cents : null;
}
