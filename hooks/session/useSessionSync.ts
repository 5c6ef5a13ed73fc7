import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchIsAdmin, subscribeToAuthUserId } from '@/services/auth';
import { deleteSharedFiles } from '@/services/deleteSharedFiles';
import { clearPersistedStores } from '@/store/persistedStore';
import { queryClient } from '@/store/queryClient';
import { useAuthStore, useSessionStore } from '@/store/sessionStore';

import { useUserSync } from './useUserSync';

async function clearPersonalData(): Promise<void> {
  queryClient.clear();
  await clearPersistedStores();
  deleteSharedFiles();
}

function applyAuthUserId(authUserId: string | null): void {
  const previousUserId = useAuthStore.getState().authUserId ?? useSessionStore.getState().user?.id;
  if (previousUserId && previousUserId !== authUserId) void clearPersonalData();
  useAuthStore.setState(({ isAccountDeleted }) => ({
    authUserId,
    isUserMissing: false,
    isAccountDeleted: isAccountDeleted && authUserId === null,
    emailDraft: '',
  }));
}

/** Keeps the session stores in step with Firebase Auth and the user document. */
export function useSessionSync(): void {
  const authUserId = useAuthStore((state) => state.authUserId);

  useEffect(() => subscribeToAuthUserId(applyAuthUserId), []);
  useUserSync();

  const { data: isAdmin } = useQuery({
    queryKey: ['isAdmin', authUserId],
    queryFn: fetchIsAdmin,
    enabled: !!authUserId,
  });
  useEffect(() => {
    if (isAdmin !== undefined) useSessionStore.setState({ isAdmin });
  }, [isAdmin]);
}
