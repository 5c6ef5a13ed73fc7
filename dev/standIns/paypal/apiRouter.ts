import { type Request, type RequestHandler, type Response, Router, text } from 'express';

import { type ApiHandler, type ApiReply, createErrorReply } from './apiHandler';
import { type FaultKind, type Operation, takeFault } from './faults';
import { orderRequestSchema } from './orderRequest';
import { captureOrder, createOrder, getOrder } from './orders';
import { createPayout, getPayout } from './payouts';
import { getRefund, refundCapture } from './refunds';
import { findOrder, generateId, type StandInState } from './state';
import { verifyWebhook } from './webhooks';

const TOKEN_LIFETIME_SECONDS = 32_400;
const INVALID_TOKEN_REPLY: ApiReply = { status: 401, body: { error: 'invalid_token' } };

function getCredentials(request: Request, scheme: 'Basic' | 'Bearer'): string {
  const [actualScheme, credentials = ''] = request.get('Authorization')?.split(' ') ?? [];
  return actualScheme === scheme ? credentials : '';
}

function sendReply(response: Response, { status, body }: ApiReply): void {
  response.status(status).json(body);
}

function issueToken(state: StandInState, request: Request): ApiReply {
  const { clientId, clientSecret } = state.options;
  const credentials = Buffer.from(getCredentials(request, 'Basic'), 'base64').toString();
  if (credentials !== `${clientId}:${clientSecret}`) {
    return { status: 401, body: { error: 'invalid_client' } };
  }
  if (request.body !== 'grant_type=client_credentials') {
    return { status: 400, body: { error: 'unsupported_grant_type' } };
  }
  const token = generateId();
  state.tokens.add(token);
  return {
    status: 200,
    body: { access_token: token, token_type: 'Bearer', expires_in: TOKEN_LIFETIME_SECONDS },
  };
}

/** `execute` applies the request; `fault` decides whether it runs and what the caller sees. */
function respond(response: Response, fault: FaultKind | null, execute: () => ApiReply): void {
  switch (fault) {
    case 'server_error':
      return sendReply(response, createErrorReply(500));
    case 'rate_limited':
      return sendReply(response, createErrorReply(429));
    case 'conflict':
      return sendReply(response, createErrorReply(409, 'PREVIOUS_REQUEST_IN_PROGRESS'));
    case 'expired_token':
      return sendReply(response, INVALID_TOKEN_REPLY);
    case 'html_response':
      response.send('<html><body>Service temporarily unavailable</body></html>');
      return;
    case 'server_error_after_commit':
      execute();
      return sendReply(response, createErrorReply(500));
    case 'lost_reply':
      execute();
      response.destroy();
      return;
    case 'timeout':
      execute();
      return;
    default:
      return sendReply(response, execute());
  }
}

function createEndpoint(
  state: StandInState,
  operation: Operation,
  handle: ApiHandler,
): RequestHandler {
  return (request, response) => {
    const token = getCredentials(request, 'Bearer');
    if (!state.tokens.has(token)) return sendReply(response, INVALID_TOKEN_REPLY);

    const resourceId = String(request.params.id ?? '');
    const rawBody: string = request.is('json') ? request.body : '';
    const body: unknown = rawBody ? JSON.parse(rawBody) : null;
    const unit = resourceId
      ? findOrder(state, resourceId)?.unit
      : orderRequestSchema.safeParse(body).data?.purchase_units[0];
    const orderId = unit?.custom_id ?? null;
    state.requestLog.push({ operation, orderId });

    const fault = takeFault(state.faults, operation, orderId);
    if (fault === 'expired_token') state.tokens.delete(token);
    respond(response, fault, () =>
      handle(state, {
        resourceId,
        requestId: request.get('PayPal-Request-Id') ?? '',
        prefersRepresentation: request.get('Prefer') === 'return=representation',
        publicUrl: state.options.publicUrl ?? `http://${request.host}${request.baseUrl}`,
        body,
        rawBody,
        fault,
      }),
    );
  };
}

const ROUTES: ['get' | 'post', string, Operation, ApiHandler][] = [
  ['post', '/v2/checkout/orders', 'createOrder', createOrder],
  ['get', '/v2/checkout/orders/:id', 'getOrder', getOrder],
  ['post', '/v2/checkout/orders/:id/capture', 'captureOrder', captureOrder],
  ['post', '/v2/payments/captures/:id/refund', 'refundCapture', refundCapture],
  ['get', '/v2/payments/refunds/:id', 'getRefund', getRefund],
  ['post', '/v1/payments/payouts', 'createPayout', createPayout],
  ['get', '/v1/payments/payouts/:id', 'getPayout', getPayout],
  ['post', '/v1/notifications/verify-webhook-signature', 'verifyWebhook', verifyWebhook],
];

export function createApiRouter(state: StandInState): Router {
  const router = Router();
  router.use(['/v1', '/v2'], text({ type: '*/*' }));
  router.post('/v1/oauth2/token', (request, response) => {
    sendReply(response, issueToken(state, request));
  });
  for (const [method, path, operation, handle] of ROUTES) {
    router[method](path, createEndpoint(state, operation, handle));
  }
  return router;
}
