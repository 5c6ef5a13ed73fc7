import { useIsMutating } from '@tanstack/react-query';

import { useAuthStore, useSessionStore } from '@/store/sessionStore';

import { useIsOnline } from '../useIsOnline';

export type SessionStatus = 'unknown' | 'signedOut' | 'signUpIncomplete' | 'signedIn';

/** Marks the sign-in and sign-up mutations; their form stays mounted until they settle. */
export const AUTHENTICATION_MUTATION_KEY = ['authenticate'];

export function useSessionStatus(): SessionStatus {
  const hasUser = useSessionStore((state) => state.user !== null);
  const { authUserId, isUserMissing } = useAuthStore();
  const isAuthenticating = useIsMutating({ mutationKey: AUTHENTICATION_MUTATION_KEY }) > 0;
  const isOnline = useIsOnline();

  if (hasUser) return 'signedIn';
  if (authUserId === null || isAuthenticating) return 'signedOut';
  if (authUserId !== undefined && (isUserMissing || !isOnline)) return 'signUpIncomplete';
  return 'unknown';
}
