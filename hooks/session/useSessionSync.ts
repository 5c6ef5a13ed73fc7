import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchIsAdmin, signOutAuthUser, subscribeToAuthUserId } from '@/services/auth';
import { watchUser } from '@/services/users';
import { clearPersistedStores } from '@/store/persistedStore';
import { queryClient } from '@/store/queryClient';
import { setSessionUser, useAuthStore, useSessionStore } from '@/store/sessionStore';

function applyAuthUserId(authUserId: string | null): void {
  const previousUserId = useAuthStore.getState().authUserId ?? useSessionStore.getState().user?.id;
  if (previousUserId && previousUserId !== authUserId) {
    void clearPersistedStores();
    queryClient.clear();
  }
  useAuthStore.setState({ authUserId, isUserMissing: false });
}

/** Keeps the session stores in step with Firebase Auth and the user document. */
export function useSessionSync(): void {
  const authUserId = useAuthStore((state) => state.authUserId);

  useEffect(() => subscribeToAuthUserId(applyAuthUserId), []);

  useEffect(() => {
    if (!authUserId) return undefined;
    return watchUser(authUserId).subscribe(setSessionUser, (error) => {
      if (error.reason === 'unauthenticated') void signOutAuthUser();
    });
  }, [authUserId]);

  const { data: isAdmin } = useQuery({
    queryKey: ['isAdmin', authUserId],
    queryFn: fetchIsAdmin,
    enabled: !!authUserId,
  });
  useEffect(() => {
    if (isAdmin !== undefined) useSessionStore.setState({ isAdmin });
  }, [isAdmin]);
}
