import { selectIsOnline, useConnectionStore } from '@/store/connectionStore';

/** False without a network, and also while the server cannot be reached. */
export function useIsOnline(): boolean {
  return useConnectionStore(selectIsOnline);
}
