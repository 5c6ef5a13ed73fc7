import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { SignUpProfile } from '@/lib/credentials';
import { useLocale } from '@/locales/useLocale';
import { roleSchema } from '@/types/user';

import { FormTextField } from '../ui/form/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';

/** The role and name fields of the surrounding `FormProvider`. */
export function ProfileFields(): ReactNode {
  const { t } = useLocale();
  const { control } = useFormContext<SignUpProfile>();
  const { value: role, onChange: setRole } = useController({ control, name: 'role' }).field;
  const roleOptions = roleSchema.options.map((value) => ({
    value,
    label: t(`auth.roles.${value}`),
  }));
  return (
    <>
      <SegmentedControl
        label={t('auth.role')}
        options={roleOptions}
        value={role}
        onChange={setRole}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.name')}
        hint={role === 'customer' ? t('auth.nameHint') : undefined}
        autoComplete="given-name"
        autoCapitalize="words"
      />
    </>
  );
}
