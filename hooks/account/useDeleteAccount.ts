import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { confirmPassword, deleteAuthUser } from '@/services/auth';
import { callFunction } from '@/services/firebase/callFunction';
import { useAuthStore } from '@/store/sessionStore';

/** While this mutation runs, the session stays open although the user document is gone. */
export const DELETION_MUTATION_KEY = ['deleteAccount'];

export function useDeleteAccount(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationKey: DELETION_MUTATION_KEY,
    mutationFn: async (password) => {
      await confirmPassword(password);
      await callFunction('deleteAccount', { confirmed: true });
      useAuthStore.setState({ isAccountDeleted: true });
      // If this fails, the server's job deletes the Auth user.
      await deleteAuthUser().catch((error: unknown) => console.warn('deleteUser failed', error));
    },
  });
}
