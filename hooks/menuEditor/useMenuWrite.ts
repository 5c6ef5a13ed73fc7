import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useUser } from '@/contexts/UserContext';
import { RequestError } from '@/lib/api/requestError';
import type { ItemChange } from '@/lib/menuEditor/itemChanges';
import { writeMenuChanges } from '@/services/menuEditor';

import { useIsOnline } from '../useIsOnline';

export function useMenuWrite(): UseMutationResult<void, Error, ItemChange[]> {
  const { cafeId } = useUser();
  const isOnline = useIsOnline();
  return useMutation({
    mutationFn: async (changes) => {
      if (cafeId === null) throw new RequestError('cafe_required');
      // A queued write would show an item as sold out while customers can still order it.
      if (!isOnline) throw new RequestError('unreachable');
      await writeMenuChanges(cafeId, changes);
    },
  });
}
