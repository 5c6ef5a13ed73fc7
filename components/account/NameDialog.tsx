import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { nameChangeSchema } from '@/lib/credentials';
import { useLocale } from '@/locales/useLocale';
import type { User } from '@/types/user';

import { Dialog } from '../ui/Dialog';
import { FormTextField } from '../ui/form/FormTextField';

interface NameDialogProps {
  user: User;
  isSaving: boolean;
  error: unknown;
  onSave: (changes: Pick<User, 'displayName'>) => void;
  onCancel: () => void;
}

export function NameDialog({
  user,
  isSaving,
  error,
  onSave,
  onCancel,
}: NameDialogProps): ReactNode {
  const { t } = useLocale();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameChangeSchema),
    defaultValues: { displayName: user.displayName },
  });
  const submitForm = (): void => void handleSubmit((changes) => onSave(changes))();

  return (
    <Dialog
      title={t('profile.changeName')}
      confirmLabel={t('common.save')}
      loading={isSaving}
      error={error}
      onConfirm={submitForm}
      onCancel={onCancel}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.name')}
        hint={user.role === 'customer' ? t('auth.nameHint') : undefined}
        autoFocus
        autoComplete="given-name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </Dialog>
  );
}
