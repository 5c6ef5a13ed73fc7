import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { ProfileFields } from '@/components/auth/ProfileFields';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useCompleteSignUp } from '@/hooks/session/useCompleteSignUp';
import { useSignOut } from '@/hooks/session/useSignOut';
import { signUpProfileSchema } from '@/lib/credentials';
import { useLocale } from '@/locales/useLocale';
import { useSessionStore } from '@/store/sessionStore';

/** Shown when an Auth user has no user document, because the sign-up was interrupted. */
export function CompleteSignUpScreen(): ReactNode {
  const { t } = useLocale();
  const completeSignUp = useCompleteSignUp();
  const signOut = useSignOut();
  const pendingSignUp = useSessionStore((state) => state.pendingSignUp);
  const form = useForm({
    resolver: zodResolver(signUpProfileSchema),
    defaultValues: pendingSignUp ?? { role: 'customer' as const, displayName: '' },
  });
  const submitForm = (): void =>
    void form.handleSubmit((profile) => completeSignUp.mutate(profile))();

  return (
    <AuthLayout title={t('auth.completeTitle')} subtitle={t('auth.completeBody')}>
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
      <ErrorBanner error={completeSignUp.error} />
      <Button label={t('auth.complete')} loading={completeSignUp.isPending} onPress={submitForm} />
      <Button
        label={t('auth.signOut')}
        variant="link"
        size="small"
        onPress={() => signOut.mutate()}
      />
    </AuthLayout>
  );
}
