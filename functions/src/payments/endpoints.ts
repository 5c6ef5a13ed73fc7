import { type HttpsFunction, onRequest } from 'firebase-functions/https';

import type { EndpointSetup } from '../core/endpoint';
import { handlePayPalReturn } from './returnPage';
import { handlePayPalWebhook } from './webhook';

export function createPaymentEndpoints({
  getContext,
  options,
}: EndpointSetup): Record<string, HttpsFunction> {
  return {
    paypalReturn: onRequest(options, async (request, response) => {
      response.redirect(303, await handlePayPalReturn(getContext(), request.query));
    }),
    paypalWebhook: onRequest(options, async ({ headers, rawBody }, response) => {
      // `rawBody` is undefined for a request without a body.
      const delivery = { headers, body: rawBody?.toString() ?? '' };
      response.sendStatus(await handlePayPalWebhook(getContext(), delivery));
    }),
  };
}
