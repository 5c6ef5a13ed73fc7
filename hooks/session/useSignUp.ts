import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { SignUpDetails } from '@/lib/credentials';
import { createAuthUser } from '@/services/auth';
import { useSessionStore } from '@/store/sessionStore';

import { useCompleteSignUp } from './useCompleteSignUp';
import { AUTHENTICATION_MUTATION_KEY } from './useSessionStatus';

export function useSignUp(): UseMutationResult<void, Error, SignUpDetails> {
  const completeSignUp = useCompleteSignUp();
  return useMutation({
    mutationKey: AUTHENTICATION_MUTATION_KEY,
    mutationFn: async ({ email, password, ...profile }) => {
      useSessionStore.setState({ pendingSignUp: profile });
      await createAuthUser({ email, password });
      await completeSignUp.mutateAsync(profile);
    },
  });
}
