import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAppSettings } from '@/contexts/AppSettingsContext';
import { signOutAuthUser } from '@/services/auth';

import { useIsOnline } from '../useIsOnline';

/** `useSessionSync` clears the device's data when the Auth user changes. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { push } = useAppSettings();
  const isOnline = useIsOnline();
  return useMutation({
    mutationFn: async () => {
      // Only the token's owner can delete it, so this precedes the sign-out.
      const unregistration = push
        ?.unregister()
        .catch((error: unknown) => console.warn('Push unregistration failed', error));
      if (isOnline) await unregistration;
      await signOutAuthUser();
    },
  });
}
