import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { fetchPromotionPage } from '@/services/promotions';
import type { Promotion } from '@/types/promotion';

import { type PagedResult, usePagedQuery } from '../usePagedQuery';

export const PROMOTIONS_QUERY_KEY = ['promotions'];

/** A null `cafeId` selects the app-wide promotions. */
export function usePromotions(cafeId: string | null): PagedResult<Promotion> {
  const queryClient = useQueryClient();
  // A tab stays mounted while checkouts change the use counts.
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: PROMOTIONS_QUERY_KEY, type: 'active' },
        { cancelRefetch: false },
      );
    }, [queryClient]),
  );
  return usePagedQuery([...PROMOTIONS_QUERY_KEY, cafeId], (cursor) =>
    fetchPromotionPage(cafeId, cursor),
  );
}
