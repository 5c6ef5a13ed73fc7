import { useMutation } from '@tanstack/react-query';

import { openDirections } from '@/services/directions';
import type { Address } from '@/types/geo';

/** Returns a function that opens the device's maps app. `onError` runs if there is none. */
export function useDirections(onError: () => void): (address: Address) => void {
  return useMutation({ mutationFn: openDirections, onError }).mutate;
}
