import { useEffect } from 'react';

import { documentIdSchema } from '@/lib/api/fields';
import type { CafeMenu } from '@/lib/ordering/savedMenus';
import { watchCafe, watchMenu } from '@/services/cafes';
import { saveMenu, useSavedMenusStore } from '@/store/savedMenusStore';

import { type LiveResult, useLiveQuery } from '../useLiveQuery';

/** Returns the live café and menu, or their saved copy until then; null for an unknown `cafeId`. */
export function useCafeMenu(cafeId: string | undefined): LiveResult<CafeMenu | null> {
  const validId = documentIdSchema.safeParse(cafeId).data;
  const cafeQuery = useLiveQuery(validId ? watchCafe(validId) : null);
  const menuQuery = useLiveQuery(validId ? watchMenu(validId) : null);
  const savedMenu = useSavedMenusStore(({ menus }) => menus.find(({ cafe }) => cafe.id === cafeId));
  const cafe = cafeQuery.data;
  const menu = menuQuery.data;

  useEffect(() => {
    if (cafe && menu) saveMenu({ cafe, menu });
  }, [cafe, menu]);

  const cafeMenu = cafe && menu ? { cafe, menu } : savedMenu;
  return {
    data: validId && cafe !== null ? cafeMenu : null,
    error: cafeQuery.error ?? menuQuery.error,
    refetch: () => {
      cafeQuery.refetch();
      menuQuery.refetch();
    },
  };
}
