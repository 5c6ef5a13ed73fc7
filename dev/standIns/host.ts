import express from 'express';
import type { Firestore } from 'firebase-admin/firestore';

import { startHttpServer } from '@/test/emulator/service';
import type { Stack } from '@/test/emulator/stack';

import { getPayPalStandInUrl, STAND_IN_CREDENTIALS } from '../functions/paypalSettings';
import { getStackTime } from './clock';
import { createMailRouter } from './mail/router';
import { createMapRouter } from './map/router';
import { createPayPalStandIn } from './paypal';
import { createPushStandIn } from './push';

const PAYOUT_DELAY_MS = 3000;

/** Serves every stand-in from one HTTP server, which holds their state. */
export async function startStandInHost(stack: Stack, db: Firestore): Promise<void> {
  const push = createPushStandIn(db);
  const paypal = createPayPalStandIn({
    ...STAND_IN_CREDENTIALS,
    publicUrl: getPayPalStandInUrl(),
    webhookUrl: `${stack.functionsUrl}/paypalWebhook`,
    payoutDelayMs: PAYOUT_DELAY_MS,
    now: getStackTime,
  });
  const app = express()
    .use('/paypal', paypal.router)
    .use(push.router, createMailRouter(), createMapRouter());
  push.acceptDevices(await startHttpServer(app, stack.ports.standIns, stack.bindHost));
}
