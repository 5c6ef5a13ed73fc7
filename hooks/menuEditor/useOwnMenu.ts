import { useUser } from '@/contexts/UserContext';
import { watchMenu } from '@/services/cafes';
import type { MenuItem } from '@/types/menu';

import { type LiveResult, useLiveQuery } from '../useLiveQuery';

const EMPTY_MENU: MenuItem[] = [];

/** The signed-in operator's menu. It is empty until the café is created. */
export function useOwnMenu(): LiveResult<MenuItem[]> {
  const { cafeId } = useUser();
  const result = useLiveQuery(cafeId === null ? null : watchMenu(cafeId));
  return cafeId === null ? { ...result, data: EMPTY_MENU } : result;
}
