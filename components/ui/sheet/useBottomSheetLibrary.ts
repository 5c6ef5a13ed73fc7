import { useQuery } from '@tanstack/react-query';

import type * as Library from './bottomSheetLibrary';

/** Loads the bottom sheet's code once. Returns undefined until it has arrived. */
export function useBottomSheetLibrary(): typeof Library | undefined {
  return useQuery({
    queryKey: ['bottomSheetLibrary'],
    queryFn: () => import('./bottomSheetLibrary'),
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  }).data;
}
