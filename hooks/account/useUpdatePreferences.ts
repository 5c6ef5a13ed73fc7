import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useUser } from '@/contexts/UserContext';
import { RequestError } from '@/lib/api/requestError';
import { updatePreferences } from '@/services/users';
import type { UserPreferences } from '@/types/user';

import { useIsOnline } from '../useIsOnline';

export function useUpdatePreferences(): UseMutationResult<void, Error, Partial<UserPreferences>> {
  const { id: userId } = useUser();
  const isOnline = useIsOnline();
  return useMutation({
    mutationFn: async (changes) => {
      // Offline, Firestore would show the change as saved and lose it on the next restart.
      if (!isOnline) throw new RequestError('unreachable');
      await updatePreferences(userId, changes);
    },
  });
}
