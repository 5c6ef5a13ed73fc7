import type { Server } from 'node:http';

import { json, Router } from 'express';
import type { Firestore } from 'firebase-admin/firestore';
import { type WebSocket, WebSocketServer } from 'ws';

import { collectionPaths } from '@/lib/collectionPaths';
import type { PushMessage } from '@/types/push';

/** A message waits this long for a device that is reconnecting. */
const MESSAGE_TTL_MS = 30_000;

interface Delivery {
  token: string;
  message: PushMessage;
  expiresAt: number;
}

interface PushStandIn {
  router: Router;
  acceptDevices: (server: Server) => void;
}

/** Delivers `POST /push` to the WebSockets whose token is in one of the user's documents. */
export function createPushStandIn(db: Firestore): PushStandIn {
  const tokensBySocket = new Map<WebSocket, string | null>();
  const pendingDeliveries = new Set<Delivery>();

  function flushDeliveries(): void {
    for (const delivery of pendingDeliveries) {
      if (delivery.expiresAt < Date.now()) {
        pendingDeliveries.delete(delivery);
        continue;
      }
      for (const [socket, token] of tokensBySocket) {
        if (token !== delivery.token) continue;
        socket.send(JSON.stringify(delivery.message));
        pendingDeliveries.delete(delivery);
      }
    }
  }

  const router = Router().post('/push', json(), async (request, response) => {
    const { userId, message } = request.body as { userId: string; message: PushMessage };
    const tokens = await db
      .collection(collectionPaths.pushTokens)
      .where('userId', '==', userId)
      .get();
    for (const { id } of tokens.docs) {
      pendingDeliveries.add({ token: id, message, expiresAt: Date.now() + MESSAGE_TTL_MS });
    }
    flushDeliveries();
    response.status(204).end();
  });

  function acceptDevices(server: Server): void {
    new WebSocketServer({ server, path: '/push' }).on('connection', (socket, request) => {
      tokensBySocket.set(socket, new URLSearchParams(request.url?.split('?')[1]).get('token'));
      socket.on('close', () => tokensBySocket.delete(socket));
      socket.on('error', () => socket.terminate());
      flushDeliveries();
    });
  }

  return { router, acceptDevices };
}
