import { useDiscoverStore } from '@/store/discoverStore';
import type { Coordinates } from '@/types/geo';

/** Returns the device's position as Discover last measured it. It never asks for permission. */
export function useLastPosition(): Coordinates | null {
  return useDiscoverStore((state) => state.lastPosition);
}
