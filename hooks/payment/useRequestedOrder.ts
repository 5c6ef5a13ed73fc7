import { useState } from 'react';

import { findSavedOrder, useActiveOrdersStore } from '@/store/activeOrdersStore';
import { useOrderRequestStore } from '@/store/orderRequestStore';
import type { Order } from '@/types/order';

/** Returns the order of the latest pay tap. While mounted, it also returns that order's outcome. */
export function useRequestedOrder(): Order | undefined {
  const requestSecret = useOrderRequestStore(({ request }) => request?.pickupSecret);
  const [latestSecret, setLatestSecret] = useState(requestSecret);
  if (requestSecret && requestSecret !== latestSecret) setLatestSecret(requestSecret);

  return useActiveOrdersStore((state) =>
    findSavedOrder(state, ({ pickupSecret }) => pickupSecret === latestSecret),
  );
}
