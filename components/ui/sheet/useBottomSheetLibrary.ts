import { useQuery } from '@tanstack/react-query';

import type * as Library from './bottomSheetLibrary';

export type BottomSheetLibrary = typeof Library;

/** Loads the bottom sheet's code once. Returns undefined until it has arrived. */
export function useBottomSheetLibrary(): BottomSheetLibrary | undefined {
  return useQuery({
    queryKey: ['bottomSheetLibrary'],
    queryFn: () => import('./bottomSheetLibrary'),
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  }).data;
}
