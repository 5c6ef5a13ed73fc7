import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type CartQuote, fetchCartQuote, getQuoteKey } from './quoteQuery';

const REFRESH_INTERVAL_MS = 30_000;

/** Asks the server for promotions, full slots and its clock, repeatedly. A null `cafeId` asks nothing. */
export function useCheckoutQuote(
  cafeId: string | null,
  promoCode: string | null,
): UseQueryResult<CartQuote> {
  return useQuery({
    queryKey: getQuoteKey(cafeId, promoCode),
    queryFn: cafeId === null ? skipToken : () => fetchCartQuote(cafeId, promoCode),
    refetchInterval: REFRESH_INTERVAL_MS,
    // Applying a code seeds its own quote, so the key changes without data only on its removal.
    placeholderData: (previous) =>
      previous && { ...previous, codePromotion: null, codeError: undefined },
  });
}
