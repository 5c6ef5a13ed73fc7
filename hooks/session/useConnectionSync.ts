import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToNetwork } from '@/services/network';
import { subscribeToServerConnection } from '@/services/users';
import { useConnectionStore } from '@/store/connectionStore';
import { useAuthStore } from '@/store/sessionStore';

import { useIsOnline } from '../useIsOnline';

/** Feeds the connection store, and lets failed queries refetch when the connection returns. */
export function useConnectionSync(): void {
  const authUserId = useAuthStore((state) => state.authUserId);
  const isOnline = useIsOnline();

  useEffect(
    () => subscribeToNetwork((hasNetwork) => useConnectionStore.setState({ hasNetwork })),
    [],
  );

  useEffect(() => {
    if (!authUserId) return undefined;
    const unsubscribe = subscribeToServerConnection(authUserId, (isServerConnected) =>
      useConnectionStore.setState({ isServerConnected }),
    );
    return () => {
      unsubscribe();
      useConnectionStore.setState({ isServerConnected: true });
    };
  }, [authUserId]);

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
}
