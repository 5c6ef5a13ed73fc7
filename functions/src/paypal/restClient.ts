import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod/v3';

import { PayPalError } from './gateway';
import { type ApiResponse, parseSuccess } from './responses';

export interface RestClientSettings {
  /** Such as `https://api-m.paypal.com`, without a trailing slash. */
  baseUrl: string;
  clientId: string;
  clientSecret: string;
  timeoutMs?: number;
  /** The delay before each retry of a 409 or 429 response. */
  retryDelaysMs?: number[];
}

export interface RestClient {
  get(path: string): Promise<ApiResponse>;
  /** A string `body` is sent unchanged. */
  post(path: string, body: object | string, requestId?: string): Promise<ApiResponse>;
}

interface ApiRequest {
  method: 'GET' | 'POST';
  headers?: Record<string, string>;
  body?: string;
}

const TOKEN_EXPIRY_MARGIN_MS = 60_000;
const RETRYABLE_STATUSES = [409, 429];

const tokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Handles authentication, timeouts and backoff. Responses below 500 are left to the caller. */
export function createRestClient({
  baseUrl,
  clientId,
  clientSecret,
  timeoutMs = 12_000,
  retryDelaysMs = [300, 1200],
}: RestClientSettings): RestClient {
  let cachedToken: { value: string; expiresAt: number } | null = null;
  let tokenRequest: Promise<string> | null = null;

  async function fetchJson(path: string, request: ApiRequest): Promise<ApiResponse> {
    const operation = `${request.method} ${path}`;
    try {
      const signal = AbortSignal.timeout(timeoutMs);
      const response = await fetch(baseUrl + path, { ...request, signal });
      const text = await response.text();
      if (response.status >= 500) throw new Error(`HTTP ${response.status}`);
      return { operation, status: response.status, body: text === '' ? null : JSON.parse(text) };
    } catch (cause) {
      throw new PayPalError(`${operation} failed: ${String(cause)}`, { cause });
    }
  }

  async function fetchToken(): Promise<string> {
    const response = await fetchJson('/v1/oauth2/token', {
      method: 'POST',
      headers: {
        Authorization: `Basic ${Buffer.from(`${clientId}:${clientSecret}`).toString('base64')}`,
        'Content-Type': 'application/x-www-form-urlencoded',
      },
      body: 'grant_type=client_credentials',
    });
    const { access_token: value, expires_in: seconds } = parseSuccess(response, tokenSchema);
    cachedToken = { value, expiresAt: Date.now() + seconds * 1000 - TOKEN_EXPIRY_MARGIN_MS };
    return value;
  }

  /** Concurrent callers share one token request. */
  async function getToken(): Promise<string> {
    if (cachedToken && Date.now() < cachedToken.expiresAt) return cachedToken.value;
    tokenRequest ??= fetchToken().finally(() => {
      tokenRequest = null;
    });
    return tokenRequest;
  }

  async function sendAuthorized(path: string, request: ApiRequest): Promise<ApiResponse> {
    const sendWithToken = async (): Promise<ApiResponse> => {
      const headers = { ...request.headers, Authorization: `Bearer ${await getToken()}` };
      return fetchJson(path, { ...request, headers });
    };
    const response = await sendWithToken();
    if (response.status !== 401) return response;
    cachedToken = null;
    return sendWithToken();
  }

  async function sendWithBackoff(path: string, request: ApiRequest): Promise<ApiResponse> {
    let response = await sendAuthorized(path, request);
    for (const delayMs of retryDelaysMs) {
      if (!RETRYABLE_STATUSES.includes(response.status)) break;
      await sleep(delayMs);
      response = await sendAuthorized(path, request);
    }
    return response;
  }

  return {
    get: (path) => sendWithBackoff(path, { method: 'GET' }),
    post: (path, body, requestId) =>
      sendWithBackoff(path, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          Prefer: 'return=representation',
          ...(requestId && { 'PayPal-Request-Id': requestId }),
        },
        body: typeof body === 'string' ? body : JSON.stringify(body),
      }),
  };
}
