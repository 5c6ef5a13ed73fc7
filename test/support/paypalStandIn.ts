import type { AddressInfo } from 'node:net';

import express from 'express';

import { STAND_IN_CREDENTIALS } from '@/dev/functions/paypalSettings';
import { createPayPalStandIn } from '@/dev/standIns/paypal';
import { createPayPalGateway } from '@/functions/src/paypal/restGateway';

import { startHttpServer } from '../emulator/service';
import { LOOPBACK_HOST } from '../emulator/stack';

/** Serves a PayPal stand-in from this process, for the real adapter to call. */
export async function startPayPalStandIn(now: () => number) {
  const createStandIn = () => createPayPalStandIn({ ...STAND_IN_CREDENTIALS, now });
  const standIn = createStandIn();
  const app = express().use((request, response, next) => standIn.router(request, response, next));
  const httpServer = await startHttpServer(app, 0, LOOPBACK_HOST);
  const baseUrl = `http://${LOOPBACK_HOST}:${(httpServer.address() as AddressInfo).port}`;

  return {
    controls: Object.assign(standIn, { baseUrl }),
    createGateway: () =>
      createPayPalGateway({ ...STAND_IN_CREDENTIALS, baseUrl, retryDelaysMs: [0, 0] }),
    reset: () => void Object.assign(standIn, createStandIn()),
    stop: () => httpServer.close().closeAllConnections(),
  };
}
