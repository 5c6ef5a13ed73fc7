import { useUser } from '@/contexts/UserContext';
import type { StarterMenuAction } from '@/lib/cafe/setup';
import { createStarterMenu } from '@/lib/starterMenu/createStarterMenu';
import { useLocale } from '@/locales/useLocale';

import { useMenuWrite } from './useMenuWrite';

export function useStarterMenu(): StarterMenuAction {
  const { cafeId } = useUser();
  const { language } = useLocale();
  const { mutateAsync, isPending } = useMenuWrite();
  // The items have fixed ids, so a retry or a second device adds no duplicates.
  const add = (): Promise<void> =>
    mutateAsync(cafeId === null ? [] : createStarterMenu(cafeId, language));
  return { add, isPending };
}
