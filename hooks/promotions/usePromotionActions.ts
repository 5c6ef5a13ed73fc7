import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { CallableInput } from '@/lib/api/callables';
import { deletePromotion, savePromotion, setPromotionActive } from '@/services/promotions';

import { PROMOTIONS_QUERY_KEY } from './usePromotions';

interface PromotionActions {
  save: UseMutationResult<void, Error, CallableInput<'savePromotion'>>;
  setActive: UseMutationResult<void, Error, CallableInput<'setPromotionActive'>>;
  remove: UseMutationResult<void, Error, CallableInput<'deletePromotion'>>;
}

/** Each action stays pending until the list has been refetched. */
export function usePromotionActions(): PromotionActions {
  const queryClient = useQueryClient();
  const onSuccess = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: PROMOTIONS_QUERY_KEY });
  return {
    save: useMutation({ mutationFn: savePromotion, onSuccess }),
    setActive: useMutation({ mutationFn: setPromotionActive, onSuccess }),
    remove: useMutation({ mutationFn: deletePromotion, onSuccess }),
  };
}
