import { useEffect } from 'react';

import { useCartStore } from '@/store/cartStore';
import { queryClient } from '@/store/queryClient';

import { fetchCartQuote, getQuoteKey } from './quoteQuery';

/** Fetches the quote once the cart belongs to `cafeId`, so that Checkout opens ready to pay. */
export function useQuotePrefetch(cafeId: string): void {
  const isCartCafe = useCartStore(({ cafe }) => cafe?.id === cafeId);

  useEffect(() => {
    if (!isCartCafe) return;
    const { promoCode } = useCartStore.getState();
    void queryClient.prefetchQuery({
      queryKey: getQuoteKey(cafeId, promoCode),
      queryFn: () => fetchCartQuote(cafeId, promoCode),
    });
  }, [cafeId, isCartCafe]);
}
