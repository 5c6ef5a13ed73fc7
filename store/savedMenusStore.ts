import { z } from 'zod/v3';

import { addSavedMenu, type CafeMenu, cafeMenuSchema } from '@/lib/ordering/savedMenus';

import { useCartStore } from './cartStore';
import { createPersistedStore } from './persistedStore';

/** The cafés that were opened last, so that their menus and the cart open without a network. */
export const useSavedMenusStore = createPersistedStore({
  name: 'savedMenus',
  version: 1,
  schema: z.object({ menus: z.array(cafeMenuSchema) }),
  initialState: { menus: [] },
});

export function saveMenu(cafeMenu: CafeMenu): void {
  const cartCafeId = useCartStore.getState().cafe?.id;
  useSavedMenusStore.setState(({ menus }) => ({
    menus: addSavedMenu(menus, cafeMenu, cartCafeId),
  }));
}
