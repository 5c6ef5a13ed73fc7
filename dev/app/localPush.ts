import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { z } from 'zod/v3';

import { collectionPaths } from '@/lib/collectionPaths';
import { runWrite } from '@/services/firebase/documents';
import { createPersistedStore } from '@/store/persistedStore';
import type { PushMessage, PushReceiver, PushToken } from '@/types/push';

const RECONNECT_DELAY_MS = 2000;

const tokenStore = createPersistedStore({
  name: 'localPush',
  version: 1,
  schema: z.object({ token: z.string().nullable() }),
  initialState: { token: null },
});

/** Receives messages over a WebSocket from the push stand-in. */
export function createLocalPush(standInsUrl: string): PushReceiver {
  const handlers = new Set<(message: PushMessage) => void>();
  let activeSocket: WebSocket | null = null;

  function disconnect(): void {
    activeSocket?.close();
    activeSocket = null;
  }

  function connect(token: string): void {
    disconnect();
    const socket = new WebSocket(`${standInsUrl.replace('http', 'ws')}/push?token=${token}`);
    socket.onmessage = (event) => handlers.forEach((handler) => handler(JSON.parse(event.data)));
    socket.onclose = () =>
      setTimeout(() => {
        if (activeSocket === socket) connect(token);
      }, RECONNECT_DELAY_MS);
    activeSocket = socket;
  }

  return {
    async register(userId) {
      const token = tokenStore.getState().token ?? randomUUID();
      tokenStore.setState({ token });
      connect(token);
      const pushToken: PushToken = { userId, token, platform: Platform.OS };
      await runWrite(({ sdk, db }) =>
        sdk.setDoc(sdk.doc(db, collectionPaths.pushTokens, token), pushToken),
      );
    },
    async unregister() {
      const { token } = tokenStore.getState();
      tokenStore.setState({ token: null });
      disconnect();
      if (!token) return;
      await runWrite(({ sdk, db }) =>
        sdk.deleteDoc(sdk.doc(db, collectionPaths.pushTokens, token)),
      );
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
