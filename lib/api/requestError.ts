import type { ErrorReason } from './errorReasons';

/** Values for the reason's translated text. */
export type ErrorParams = Record<string, string | number>;

/** A refusal. The server throws it, and the app rebuilds it from the callable's `details`. */
export class RequestError extends Error {
  readonly reason: ErrorReason;
  readonly params: ErrorParams;

  constructor(reason: ErrorReason, params: ErrorParams = {}) {
    super(`Request refused: reason=${reason} params=${JSON.stringify(params)}`);
    this.name = 'RequestError';
    this.reason = reason;
    this.params = params;
  }
}

export function hasReason(error: unknown, ...reasons: ErrorReason[]): boolean {
  return error instanceof RequestError && reasons.includes(error.reason);
}
