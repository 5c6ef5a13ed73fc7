import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import type { ErrorReason } from '@/lib/api/errorReasons';
import { RequestError } from '@/lib/api/requestError';
import type { Credentials } from '@/lib/credentials';

import { getFirebase } from './firebase/clients';

const REASONS: Record<string, ErrorReason> = {
  'auth/email-already-in-use': 'email_in_use',
  'auth/invalid-credential': 'credentials_invalid',
  'auth/invalid-email': 'email_invalid',
  'auth/network-request-failed': 'unreachable',
  'auth/too-many-requests': 'rate_limited',
  'auth/user-disabled': 'account_disabled',
  'auth/user-not-found': 'credentials_invalid',
  'auth/weak-password': 'password_too_short',
  'auth/wrong-password': 'credentials_invalid',
};

function rethrowAuthError(error: unknown): never {
  if (!(error instanceof FirebaseError)) throw error;
  throw new RequestError(REASONS[error.code] ?? 'unknown', { code: error.code });
}

/** Returns the user's id. */
export async function signIn({ email, password }: Credentials): Promise<string> {
  const { auth } = getFirebase();
  const { user } = await signInWithEmailAndPassword(auth, email, password).catch(rethrowAuthError);
  return user.uid;
}

export async function createAuthUser({ email, password }: Credentials): Promise<void> {
  await createUserWithEmailAndPassword(getFirebase().auth, email, password).catch(rethrowAuthError);
}

export function signOutAuthUser(): Promise<void> {
  return signOut(getFirebase().auth);
}

export function subscribeToAuthUserId(onChange: (userId: string | null) => void): () => void {
  return onAuthStateChanged(getFirebase().auth, (authUser) => onChange(authUser?.uid ?? null));
}

export async function fetchIsAdmin(): Promise<boolean> {
  const token = await getFirebase().auth.currentUser?.getIdTokenResult().catch(rethrowAuthError);
  return token?.claims.admin === true;
}
