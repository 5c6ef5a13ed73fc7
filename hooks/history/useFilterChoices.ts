import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUser } from '@/contexts/UserContext';
import { type FilterChoices, getFilterChoices } from '@/lib/history/filterChoices';
import { fetchAllTotals } from '@/services/history/monthlyTotals';
import type { Order } from '@/types/order';

/** The cafés and months of the customer's history. They are read only while `enabled`. */
export function useFilterChoices(
  loadedOrders: readonly Order[] | undefined,
  enabled: boolean,
): UseQueryResult<FilterChoices> {
  const userId = useUser().id;
  return useQuery({
    queryKey: ['allTotals', userId],
    queryFn: () => fetchAllTotals(userId),
    select: (allTotals) => getFilterChoices(allTotals, loadedOrders ?? []),
    enabled,
  });
}
