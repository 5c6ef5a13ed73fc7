import { useIsMutating } from '@tanstack/react-query';
import { useEffect } from 'react';

import { signOutAuthUser } from '@/services/auth';
import { watchUser } from '@/services/users';
import { setSessionUser, useAuthStore, useSessionStore } from '@/store/sessionStore';

import { DELETION_MUTATION_KEY } from '../account/useDeleteAccount';

function subscribeToUser(userId: string): () => void {
  // A missing document means an unfinished sign-up, unless the document has existed before.
  let hasExisted = useSessionStore.getState().user !== null;
  return watchUser(userId).subscribe(
    (user) => {
      hasExisted ||= user !== null;
      if (user === null && hasExisted) useAuthStore.setState({ isAccountDeleted: true });
      else setSessionUser(user);
    },
    (error) => {
      if (error.reason === 'unauthenticated') void signOutAuthUser();
    },
  );
}

/** Mirrors the user document, and signs out when the account is deleted on any device. */
export function useUserSync(): void {
  const authUserId = useAuthStore((state) => state.authUserId);
  const isAccountDeleted = useAuthStore((state) => state.isAccountDeleted);
  const isDeleting = useIsMutating({ mutationKey: DELETION_MUTATION_KEY }) > 0;

  useEffect(() => (authUserId ? subscribeToUser(authUserId) : undefined), [authUserId]);

  useEffect(() => {
    if (authUserId && isAccountDeleted && !isDeleting) void signOutAuthUser();
  }, [authUserId, isAccountDeleted, isDeleting]);
}
