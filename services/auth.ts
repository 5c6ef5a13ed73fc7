import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import type { ErrorReason } from '@/lib/api/errorReasons';
import { hasReason, RequestError } from '@/lib/api/requestError';
import type { Credentials } from '@/lib/credentials';
import type { Language } from '@/types/user';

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

/** Resolves for an unknown or disabled account too, so that the result reveals neither. */
export async function requestPasswordReset(email: string, language: Language): Promise<void> {
  const { auth } = getFirebase();
  auth.languageCode = language;
  try {
    await sendPasswordResetEmail(auth, email).catch(rethrowAuthError);
  } catch (error) {
    if (!hasReason(error, 'credentials_invalid', 'account_disabled')) throw error;
  }
}

/** Renews the token's sign-in time, which a deletion requires to be recent. */
export async function confirmPassword(password: string): Promise<void> {
  const { currentUser } = getFirebase().auth;
  if (!currentUser?.email) throw new RequestError('unauthenticated');
  const credential = EmailAuthProvider.credential(currentUser.email, password);
  try {
    await reauthenticateWithCredential(currentUser, credential).catch(rethrowAuthError);
  } catch (error) {
    throw hasReason(error, 'credentials_invalid') ? new RequestError('password_wrong') : error;
  }
}

/** Also signs out. */
export async function deleteAuthUser(): Promise<void> {
  const { currentUser } = getFirebase().auth;
  if (currentUser) await deleteUser(currentUser).catch(rethrowAuthError);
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
