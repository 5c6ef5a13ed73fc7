import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from '@/components/auth/inputProps';
import { ProfileFields } from '@/components/auth/ProfileFields';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/form/FormTextField';
import { useSignUp } from '@/hooks/session/useSignUp';
import { signUpSchema } from '@/lib/credentials';
import { useLocale } from '@/locales/useLocale';
import type { ScreenProps } from '@/types/routes';
import { roleSchema } from '@/types/user';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactNode {
  const { t } = useLocale();
  const signUp = useSignUp();
  const role = roleSchema.catch('customer').parse(route.params?.role);
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { role, displayName: '', email: '', password: '' },
  });
  const submitForm = (): void => void form.handleSubmit((details) => signUp.mutate(details))();

  return (
    <AuthLayout title={t('auth.signUp')} subtitle={t('auth.tagline')} hasBackButton>
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('auth.email')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={signUp.error} />
      <Button label={t('auth.signUp')} loading={signUp.isPending} onPress={submitForm} />
    </AuthLayout>
  );
}
