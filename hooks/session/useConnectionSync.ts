import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToNetwork } from '@/services/network';
import { subscribeToServerConnection } from '@/services/users';
import { useConnectionStore } from '@/store/connectionStore';
import { useAuthStore } from '@/store/sessionStore';

import { useIsOnline } from '../useIsOnline';

/** Firestore waits equally long before it reports that it is offline. */
const AUTH_TIMEOUT_MS = 10_000;

function setServerConnected(isServerConnected: boolean): void {
  useConnectionStore.setState({ isServerConnected });
}

/** On a dead connection, Firebase Auth takes up to a minute to restore its session. */
function startAuthTimeout(): () => void {
  const timer = setTimeout(() => setServerConnected(false), AUTH_TIMEOUT_MS);
  return () => clearTimeout(timer);
}

/** Feeds the connection store, and lets failed queries refetch when the connection returns. */
export function useConnectionSync(): void {
  const authUserId = useAuthStore((state) => state.authUserId);
  const isOnline = useIsOnline();

  useEffect(
    () => subscribeToNetwork((hasNetwork) => useConnectionStore.setState({ hasNetwork })),
    [],
  );

  useEffect(() => {
    if (authUserId === null) return undefined;
    const stopWatching =
      authUserId === undefined
        ? startAuthTimeout()
        : subscribeToServerConnection(authUserId, setServerConnected);
    return () => {
      stopWatching();
      setServerConnected(true);
    };
  }, [authUserId]);

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
}
