import { z } from 'zod/v3';

import { MAX_PRICE_CENTS } from '@/types/menu';
import type { Language } from '@/types/user';

import type { ErrorReason } from '../api/errorReasons';
import { withReason } from '../api/fields';
import { parseEuros } from '../money';

/** Captures a sign before the digits, on either side of a currency symbol: "-€1" or "€-1". */
const LEADING_SIGN = /^\s*€?\s*([+\-−–])/;
/** "1.234" is a thousands group in German and a decimal in English. */
const THREE_DECIMALS = /\d[.,]\d{3}(?!\d)/;

function parseSignedEuros(text: string): number | null {
  const sign = LEADING_SIGN.exec(text)?.[1] ?? '+';
  const cents = parseEuros(text.replace(LEADING_SIGN, ''));
  return cents && sign !== '+' ? -cents : cents;
}

function getParseFailureReason(text: string): ErrorReason {
  if (text.trim() === '') return 'price_missing';
  return THREE_DECIMALS.test(text) ? 'price_ambiguous' : 'price_invalid';
}

const signedAmountSchema = z.string().transform((text, context) => {
  const cents = parseSignedEuros(text);
  if (cents !== null && Math.abs(cents) <= MAX_PRICE_CENTS) return cents;
  const reason = cents === null ? getParseFailureReason(text) : 'price_too_high';
  context.addIssue({ code: 'custom', ...withReason(reason), fatal: true });
  return z.NEVER;
});

/** Parses a typed price to cents. */
export const priceSchema = signedAmountSchema.refine(
  (cents) => cents >= 0,
  withReason('price_negative'),
);

/** Parses a typed surcharge to cents. It may be negative, and empty text means none. */
export const priceDeltaSchema = z
  .string()
  .transform((text) => text.trim() || '0')
  .pipe(signedAmountSchema);

/** Returns "3.50" or "3,50", without a currency or a thousands separator. */
export function formatPriceInput(cents: number, language: Language): string {
  return (cents / 100).toFixed(2).replace('.', language === 'de' ? ',' : '.');
}
