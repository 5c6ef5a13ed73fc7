import { useEffect } from 'react';

import { useAppSettings } from '@/contexts/AppSettingsContext';
import { useAuthStore, useSessionStore } from '@/store/sessionStore';
import type { PushMessage } from '@/types/push';

/** Registers this device for the signed-in user. The app is complete without push. */
export function usePushMessages(onMessage: (message: PushMessage) => void): void {
  const { push } = useAppSettings();
  const authUserId = useAuthStore((state) => state.authUserId);
  const userId = useSessionStore((state) => state.user?.id);

  useEffect(() => {
    if (!push || !userId || userId !== authUserId) return undefined;
    push
      .register(userId)
      .catch((error: unknown) => console.warn('Push registration failed', error));
    return push.onMessage(onMessage);
  }, [push, userId, authUserId, onMessage]);
}
