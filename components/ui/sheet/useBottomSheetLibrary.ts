import { useQuery } from '@tanstack/react-query';

import type * as Library from './bottomSheetLibrary';

export type BottomSheetLibrary = typeof Library;

/** Loads the bottom sheet's code once. Returns undefined until it has arrived. */
export function useBottomSheetLibrary(isEnabled = true): BottomSheetLibrary | undefined {
  return useQuery({
    queryKey: ['bottomSheetLibrary'],
    queryFn: () => import('./bottomSheetLibrary'),
    enabled: isEnabled,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  }).data;
}
