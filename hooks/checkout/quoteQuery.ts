import { hasReason } from '@/lib/api/requestError';
import type { CheckoutQuote } from '@/lib/api/orders';
import { quoteCheckout } from '@/services/checkout';
import { syncClock } from '@/store/clockStore';
import { queryClient } from '@/store/queryClient';

const QUOTE_KEY = 'checkoutQuote';

export interface CartQuote extends CheckoutQuote {
  /** Why the cart's saved promo code does not apply any more. */
  codeError?: unknown;
}

export function getQuoteKey(cafeId: string | null, promoCode: string | null): unknown[] {
  return [QUOTE_KEY, cafeId, promoCode];
}

export function invalidateQuotes(): void {
  void queryClient.invalidateQueries({ queryKey: [QUOTE_KEY] });
}

function isCodeRefusal(error: unknown): boolean {
  return hasReason(
    error,
    'promo_code_unknown',
    'promo_code_expired',
    'promo_code_exhausted',
    'rate_limited',
  );
}

/** A refused `promoCode` does not block checkout: the quote is then made without it. */
export async function fetchCartQuote(cafeId: string, promoCode: string | null): Promise<CartQuote> {
  try {
    const quote = await quoteCheckout(cafeId, promoCode);
    syncClock(quote.serverTime);
    return quote;
  } catch (error) {
    if (promoCode === null || !isCodeRefusal(error)) throw error;
    return { ...(await fetchCartQuote(cafeId, null)), codeError: error };
  }
}
