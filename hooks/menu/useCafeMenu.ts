import { useEffect } from 'react';

import { documentIdSchema } from '@/lib/api/fields';
import type { CafeMenu } from '@/lib/ordering/savedMenus';
import { watchCafe, watchMenu } from '@/services/cafes';
import { saveMenu, useSavedMenusStore } from '@/store/savedMenusStore';

import { type LiveResult, useLiveQuery } from '../useLiveQuery';

/** Returns the live café and menu, or their saved copy until then; null for an unknown `cafeId`. */
export function useCafeMenu(cafeId: string): LiveResult<CafeMenu | null> {
  const isValidId = documentIdSchema.safeParse(cafeId).success;
  const cafeQuery = useLiveQuery(isValidId ? watchCafe(cafeId) : null);
  const menuQuery = useLiveQuery(isValidId ? watchMenu(cafeId) : null);
  const savedMenu = useSavedMenusStore(({ menus }) => menus.find(({ cafe }) => cafe.id === cafeId));
  const cafe = cafeQuery.data;
  const menu = menuQuery.data;

  useEffect(() => {
    if (cafe && menu) saveMenu({ cafe, menu });
  }, [cafe, menu]);

  const cafeMenu = cafe && menu ? { cafe, menu } : savedMenu;
  return {
    data: isValidId && cafe !== null ? cafeMenu : null,
    error: cafeQuery.error ?? menuQuery.error,
    refetch: () => {
      cafeQuery.refetch();
      menuQuery.refetch();
    },
  };
}
