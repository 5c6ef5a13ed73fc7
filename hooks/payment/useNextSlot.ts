import { createSlotOptions, resolveSlot } from '@/lib/ordering/slotOptions';
import { watchCafe } from '@/services/cafes';
import type { Order } from '@/types/order';

import { useCheckoutQuote } from '../checkout/useCheckoutQuote';
import { useLiveQuery } from '../useLiveQuery';
import { useNow } from '../useNow';

/**
 * Returns the earliest free slot for an order whose slot has passed, or null if none is left.
 * Returns undefined while loading and for any other order.
 */
export function useNextSlot(order: Order | null | undefined): number | null | undefined {
  const cafeId = order?.paymentState === 'slot_expired' ? order.cafeId : null;
  const { data: cafe } = useLiveQuery(cafeId === null ? null : watchCafe(cafeId));
  const quote = useCheckoutQuote(cafeId, null);
  const now = useNow();
  if (!cafe || !quote.isFetchedAfterMount) return undefined;
  return resolveSlot(createSlotOptions(cafe, quote.data?.fullSlots ?? [], now), null);
}
