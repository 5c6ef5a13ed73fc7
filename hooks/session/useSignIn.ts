import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Credentials } from '@/lib/credentials';
import { signIn } from '@/services/auth';
import { fetchUser } from '@/services/users';
import { setSessionUser } from '@/store/sessionStore';

import { AUTHENTICATION_MUTATION_KEY } from './useSessionStatus';

export function useSignIn(): UseMutationResult<void, Error, Credentials> {
  return useMutation({
    mutationKey: AUTHENTICATION_MUTATION_KEY,
    mutationFn: async (credentials) => {
      const userId = await signIn(credentials);
      setSessionUser(await fetchUser(userId));
    },
  });
}
