import { useEffect } from 'react';

import { useUser } from '@/contexts/UserContext';
import { watchActiveOrders } from '@/services/orders';

import { useIsOnline } from '../useIsOnline';
import { useLiveQuery } from '../useLiveQuery';
import { syncActiveOrders } from './syncActiveOrders';

/** Keeps the saved active orders in step with the server. */
export function useActiveOrdersSync(): void {
  const { data: serverOrders } = useLiveQuery(watchActiveOrders(useUser().id));
  const isOnline = useIsOnline();

  useEffect(() => {
    if (serverOrders && isOnline) void syncActiveOrders(serverOrders);
  }, [serverOrders, isOnline]);
}
