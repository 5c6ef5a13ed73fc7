import { FunctionsError, httpsCallable } from 'firebase/functions';

import type { CallableInput, CallableName, CallableResponse } from '@/lib/api/callables';
import { type ErrorParams, RequestError } from '@/lib/api/requestError';
import { isErrorReason } from '@/locales/errorText';

import { getFirebase } from './clients';

const CALL_TIMEOUT_MS = 30_000;

/** The SDK reports a network failure as `internal`, exactly like a crashed function. */
const UNREACHABLE_CODES = [
  'functions/internal',
  'functions/deadline-exceeded',
  'functions/unavailable',
];

function toRequestError(error: FunctionsError): RequestError {
  const details = error.details as { reason?: unknown; params?: ErrorParams } | undefined;
  if (isErrorReason(details?.reason)) return new RequestError(details.reason, details.params);
  return new RequestError(UNREACHABLE_CODES.includes(error.code) ? 'unreachable' : 'unknown');
}

/** Rejects with a `RequestError`. After `unreachable`, the call may still have taken effect. */
export async function callFunction<Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
): Promise<CallableResponse<Name>> {
  const callable = httpsCallable<CallableInput<Name>, CallableResponse<Name>>(
    getFirebase().functions,
    name,
    { timeout: CALL_TIMEOUT_MS },
  );
  try {
    return (await callable(input)).data;
  } catch (error) {
    throw error instanceof FunctionsError ? toRequestError(error) : error;
  }
}
