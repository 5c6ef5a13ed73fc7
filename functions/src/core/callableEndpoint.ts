import {
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  type HttpsFunction,
  onCall,
} from 'firebase-functions/https';

import type { ErrorReason } from '@/lib/api/errorReasons';
import { RequestError } from '@/lib/api/requestError';

import type { Caller } from './authorization';
import type { Callable } from './callable';
import type { EndpointSetup } from './endpoint';

/** Several times the largest valid request, a full order. */
const MAX_REQUEST_BYTES = 256 * 1024;

const ERROR_CODES: Partial<Record<ErrorReason, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  invalid_request: 'invalid-argument',
  rate_limited: 'resource-exhausted',
};

function getCaller({ auth }: CallableRequest): Caller | null {
  if (!auth) return null;
  return {
    uid: auth.uid,
    isAdmin: auth.token.admin === true,
    authenticatedAt: auth.token.auth_time * 1000,
  };
}

/** Exposes a callable over HTTPS. A refusal's reason and params travel in `details`. */
export function createCallableEndpoint(
  { getContext, options }: EndpointSetup,
  callable: Callable<unknown>,
): HttpsFunction {
  return onCall(options, async (request) => {
    try {
      if (request.rawRequest.rawBody.length > MAX_REQUEST_BYTES) {
        throw new RequestError('invalid_request', { maxBytes: MAX_REQUEST_BYTES });
      }
      return await callable(getContext(), getCaller(request), request.data);
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      const { reason, params, message } = error;
      throw new HttpsError(ERROR_CODES[reason] ?? 'failed-precondition', message, {
        reason,
        params,
      });
    }
  });
}
