import type { ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';

import { getFieldErrorText } from '@/locales/errorText';
import { useLocale } from '@/locales/useLocale';

import { FieldFrame } from '../ui/form/FieldFrame';
import { Row } from '../ui/Stack';

interface FieldRowProps {
  /** The paths of the row's fields in the surrounding form. */
  names: string[];
  hint?: string;
  /** Translated text, shown if no field has an error of its own. */
  error?: string;
  children: ReactNode;
}

/** Narrow fields side by side. They set `hideError`, and the row shows the first error. */
export function FieldRow({ names, hint, error, children }: FieldRowProps): ReactNode {
  const { t } = useLocale();
  const { getFieldState } = useFormContext();
  const formState = useFormState({ name: names });
  const reason = names.map((name) => getFieldState(name, formState).error?.message).find(Boolean);
  return (
    <FieldFrame label="" hideLabel hint={hint} error={getFieldErrorText(reason, t) ?? error}>
      <Row>{children}</Row>
    </FieldFrame>
  );
}
