import type { FaultKind } from './faults';
import { generateId, type StandInState } from './state';

export interface ApiRequest {
  /** The id in the path; empty if the path has none. */
  resourceId: string;
  /** The `PayPal-Request-Id` header; empty if absent. */
  requestId: string;
  prefersRepresentation: boolean;
  publicUrl: string;
  body: unknown;
  rawBody: string;
  fault: FaultKind | null;
}

export interface ApiReply {
  status: number;
  body: object;
}

export type ApiHandler = (state: StandInState, request: ApiRequest) => ApiReply;

const ERROR_NAMES = {
  400: 'INVALID_REQUEST',
  404: 'RESOURCE_NOT_FOUND',
  409: 'RESOURCE_CONFLICT',
  422: 'UNPROCESSABLE_ENTITY',
  429: 'RATE_LIMIT_REACHED',
  500: 'INTERNAL_SERVER_ERROR',
};

export function createErrorReply(status: keyof typeof ERROR_NAMES, issue?: string): ApiReply {
  const name = ERROR_NAMES[status];
  const details = issue === undefined ? undefined : [{ issue }];
  return { status, body: { name, message: name, debug_id: generateId(), details } };
}
