import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { passwordConfirmationSchema } from '@/lib/credentials';
import { useLocale } from '@/locales/useLocale';

import { PASSWORD_INPUT_PROPS } from '../auth/inputProps';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/form/FormTextField';
import { Column } from '../ui/Stack';

interface DeletionFormProps {
  isDeleting: boolean;
  error: unknown;
  onDelete: (password: string) => void;
}

/** Enter in the field does not submit: an irreversible step needs a press of its button. */
export function DeletionForm({ isDeleting, error, onDelete }: DeletionFormProps): ReactNode {
  const { t } = useLocale();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordConfirmationSchema),
    defaultValues: { password: '' },
  });
  return (
    <Column gap="lg">
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={control}
        name="password"
        label={t('auth.password')}
        hint={t('accountDeletion.passwordHint')}
        autoComplete="current-password"
      />
      <ErrorBanner error={error} />
      <Button
        label={t('accountDeletion.confirm')}
        variant="danger"
        loading={isDeleting}
        onPress={() => void handleSubmit(({ password }) => onDelete(password))()}
      />
    </Column>
  );
}
