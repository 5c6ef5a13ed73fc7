import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getCurrentPosition, requestLocationPermission } from '@/services/location';
import type { Coordinates } from '@/types/geo';

export function useLocateDevice(): UseMutationResult<Coordinates, Error, void> {
  return useMutation({
    mutationFn: async () => {
      const permission = await requestLocationPermission();
      if (permission !== 'granted') throw new Error(`No device position: permission=${permission}`);
      return getCurrentPosition({ accuracy: 'High', mayShowUserSettingsDialog: true });
    },
  });
}
