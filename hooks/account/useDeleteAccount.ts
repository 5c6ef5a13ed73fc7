import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { confirmPassword, deleteAuthUser } from '@/services/auth';
import { callFunction } from '@/services/firebase/callFunction';
import { useAuthStore } from '@/store/sessionStore';

/** While this mutation runs, the session stays open although the user document is gone. */
export const DELETION_MUTATION_KEY = ['deleteAccount'];

/** Resolves once the user document is gone; the server may still be anonymizing a long history. */
function requestDeletion(): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const unsubscribe = useAuthStore.subscribe(({ isAccountDeleted }) => {
      if (isAccountDeleted) resolve(null);
    });
    void callFunction('deleteAccount', { confirmed: true })
      .then(resolve, reject)
      .finally(unsubscribe);
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationKey: DELETION_MUTATION_KEY,
    mutationFn: async (password) => {
      await confirmPassword(password);
      await requestDeletion();
      useAuthStore.setState({ isAccountDeleted: true });
      // If this fails, the server's job deletes the Auth user.
      await deleteAuthUser().catch((error: unknown) => console.warn('deleteUser failed', error));
    },
  });
}
