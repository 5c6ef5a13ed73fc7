import { z } from 'zod/v3';
import { create } from 'zustand';

import { roleSchema, type User, userSchema } from '@/types/user';

import { createPersistedStore } from './persistedStore';

/** The user is saved, so that the app opens signed in before Firebase Auth has answered. */
export const useSessionStore = createPersistedStore({
  name: 'session',
  version: 1,
  schema: z.object({
    user: userSchema.nullable(),
    isAdmin: z.boolean(),
    /** Saved before the Auth user is created, so that an interrupted sign-up can resume. */
    pendingSignUp: z.object({ displayName: z.string(), role: roleSchema }).nullable(),
  }),
  initialState: { user: null, isAdmin: false, pendingSignUp: null },
});

interface AuthState {
  /** Undefined until Firebase Auth has restored its session. */
  authUserId: string | null | undefined;
  /** True once the server has confirmed that the Auth user has no user document. */
  isUserMissing: boolean;
  /** True from the deletion of the account until the next sign-in. */
  isAccountDeleted: boolean;
  /** Carries the typed address to Forgot password; a route parameter would put it in the URL. */
  emailDraft: string;
}

export const useAuthStore = create<AuthState>(() => ({
  authUserId: undefined,
  isUserMissing: false,
  isAccountDeleted: false,
  emailDraft: '',
}));

/** Applies the server's answer about the user document; null means an unfinished sign-up. */
export function setSessionUser(user: User | null): void {
  useAuthStore.setState({ isUserMissing: user === null });
  // A null that arrives after `completeSignUp` has returned the user is outdated.
  if (user) useSessionStore.setState({ user, pendingSignUp: null });
}
