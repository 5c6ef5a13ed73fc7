import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from '@/components/auth/inputProps';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/form/FormTextField';
import { useSignIn } from '@/hooks/session/useSignIn';
import { signInSchema } from '@/lib/credentials';
import { useLocale } from '@/locales/useLocale';
import { useAuthStore } from '@/store/sessionStore';
import type { ScreenProps } from '@/types/routes';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useLocale();
  const signIn = useSignIn();
  const isAccountDeleted = useAuthStore((state) => state.isAccountDeleted);
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = (): void => void handleSubmit((credentials) => signIn.mutate(credentials))();

  function openPasswordReset(): void {
    useAuthStore.setState({ emailDraft: getValues('email') });
    navigation.navigate('ForgotPassword');
  }

  return (
    <AuthLayout title={t('common.appName')} subtitle={t('auth.tagline')}>
      {isAccountDeleted && <Banner tone="success" message={t('accountDeletion.done')} />}
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('auth.email')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={signIn.error} />
      <Button label={t('auth.signIn')} loading={signIn.isPending} onPress={submitForm} />
      <Button
        label={t('auth.forgotPassword')}
        variant="link"
        size="small"
        onPress={openPasswordReset}
      />
      <Button
        label={t('auth.toSignUp')}
        variant="secondary"
        onPress={() => navigation.navigate('SignUp')}
      />
    </AuthLayout>
  );
}
