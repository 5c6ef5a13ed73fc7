import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { EMAIL_INPUT_PROPS } from '@/components/auth/inputProps';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/form/FormTextField';
import { useGoBack } from '@/components/ui/useGoBack';
import { usePasswordReset } from '@/hooks/account/usePasswordReset';
import { passwordResetSchema } from '@/lib/credentials';
import { useLocale } from '@/locales/useLocale';
import { useAuthStore } from '@/store/sessionStore';

export function ForgotPasswordScreen(): ReactNode {
  const { t } = useLocale();
  const goBack = useGoBack();
  const passwordReset = usePasswordReset();
  const emailDraft = useAuthStore((state) => state.emailDraft);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email: emailDraft },
  });
  const submitForm = (): void => void handleSubmit(({ email }) => passwordReset.mutate(email))();

  if (passwordReset.isSuccess) {
    return (
      <AuthLayout
        title={t('passwordReset.sentTitle')}
        subtitle={passwordReset.variables}
        hasBackButton
      >
        <Banner
          tone="success"
          icon="mail"
          message={t('passwordReset.sent')}
          detail={t('passwordReset.sentHint')}
        />
        <Button label={t('passwordReset.toSignIn')} onPress={goBack} />
        <Button
          label={t('passwordReset.changeAddress')}
          variant="link"
          size="small"
          onPress={passwordReset.reset}
        />
      </AuthLayout>
    );
  }

  return (
    <AuthLayout title={t('auth.forgotPassword')} subtitle={t('passwordReset.intro')} hasBackButton>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('auth.email')}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={passwordReset.error} />
      <Button
        label={t(passwordReset.isError ? 'common.retry' : 'passwordReset.send')}
        loading={passwordReset.isPending}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
