import { z } from 'zod/v3';

import { cafeSchema } from '@/types/cafe';
import { menuItemSchema } from '@/types/menu';

export const MAX_SAVED_MENUS = 8;
/** Android cannot read an AsyncStorage value above 2 MB. A 300-item menu has about 450,000. */
const MAX_SAVED_CHARACTERS = 700_000;

export const cafeMenuSchema = z.object({ cafe: cafeSchema, menu: z.array(menuItemSchema) });
export type CafeMenu = z.infer<typeof cafeMenuSchema>;

/** Returns the menus to keep within both limits: the cart's café first, then the most recent. */
export function addSavedMenu(
  savedMenus: readonly CafeMenu[],
  latest: CafeMenu,
  cartCafeId: string | undefined,
): CafeMenu[] {
  const recentMenus = [latest, ...savedMenus.filter(({ cafe }) => cafe.id !== latest.cafe.id)];
  const candidates = [
    ...recentMenus.filter(({ cafe }) => cafe.id === cartCafeId),
    ...recentMenus.filter(({ cafe }) => cafe.id !== cartCafeId),
  ];

  const keptMenus: CafeMenu[] = [];
  let remainingCharacters = MAX_SAVED_CHARACTERS;
  for (const candidate of candidates.slice(0, MAX_SAVED_MENUS)) {
    const characterCount = JSON.stringify(candidate).length;
    if (characterCount > remainingCharacters) continue;
    keptMenus.push(candidate);
    remainingCharacters -= characterCount;
  }
  return keptMenus;
}
