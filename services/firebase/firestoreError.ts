import { FirebaseError } from 'firebase/app';

import type { ErrorReason } from '@/lib/api/errorReasons';
import { RequestError } from '@/lib/api/requestError';

const REASONS: Record<string, ErrorReason> = {
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'permission-denied': 'forbidden',
  unauthenticated: 'unauthenticated',
};

export function toRequestError(error: FirebaseError): RequestError {
  return new RequestError(REASONS[error.code] ?? 'unknown', { code: error.code });
}

/** For `.catch()` on a Firestore read or write. */
export function rethrowFirestoreError(error: unknown): never {
  throw error instanceof FirebaseError ? toRequestError(error) : error;
}
