import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchPromotion } from '@/services/promotions';
import type { Promotion } from '@/types/promotion';

export function usePromotion(
  cafeId: string | null,
  promotionId: string,
): UseQueryResult<Promotion | null> {
  return useQuery({
    queryKey: ['promotion', cafeId, promotionId],
    queryFn: () => fetchPromotion(cafeId, promotionId),
    // The form reads the promotion once, so it must not start from a cached copy.
    gcTime: 0,
  });
}
