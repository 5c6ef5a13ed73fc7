import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { SignUpProfile } from '@/lib/credentials';
import { useLocale } from '@/locales/useLocale';
import { callFunction } from '@/services/firebase/callFunction';
import { setSessionUser } from '@/store/sessionStore';

/** The second half of a sign-up: the server creates the user document with its role. */
export function useCompleteSignUp(): UseMutationResult<void, Error, SignUpProfile> {
  const { language } = useLocale();
  return useMutation({
    mutationFn: async (profile) => {
      const { user } = await callFunction('completeSignUp', { ...profile, language });
      setSessionUser(user);
    },
  });
}
