import { useEffect } from 'react';

import { documentIdSchema } from '@/lib/api/fields';
import { hasReason } from '@/lib/api/requestError';
import { watchOrder } from '@/services/orders';
import { findSavedOrder, saveOrder, useActiveOrdersStore } from '@/store/activeOrdersStore';
import type { Order } from '@/types/order';

import { type LiveResult, useLiveQuery } from '../useLiveQuery';

/** Returns the newer of the live and the saved copy; null for an unknown or foreign `orderId`. */
export function useOrder(orderId: string): LiveResult<Order | null> {
  const isValidId = documentIdSchema.safeParse(orderId).success;
  const query = useLiveQuery(isValidId ? watchOrder(orderId) : null);
  const liveOrder = query.data;
  const savedOrder = useActiveOrdersStore((state) =>
    findSavedOrder(state, ({ id }) => id === orderId),
  );

  useEffect(() => {
    if (liveOrder) saveOrder(liveOrder);
  }, [liveOrder]);

  if (!isValidId || hasReason(query.error, 'forbidden')) return { ...query, data: null };
  const isSavedNewer = savedOrder && (!liveOrder || savedOrder.revision > liveOrder.revision);
  return isSavedNewer ? { ...query, data: savedOrder } : query;
}
