import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useLocale } from '@/locales/useLocale';
import { requestPasswordReset } from '@/services/auth';

export function usePasswordReset(): UseMutationResult<void, Error, string> {
  const { language } = useLocale();
  return useMutation({ mutationFn: (email) => requestPasswordReset(email, language) });
}
