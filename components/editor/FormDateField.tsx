import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { calendarDateSchema } from '@/lib/api/cafes';
import { formatDate } from '@/lib/dateFormat';
import { getFieldErrorText } from '@/locales/errorText';
import { useLocale } from '@/locales/useLocale';

import { FieldFrame, type FieldFrameProps } from '../ui/form/FieldFrame';
import { DateInput } from './DateInput';

interface FormDateFieldProps extends Pick<FieldFrameProps, 'label' | 'hideLabel'> {
  /** The path of a YYYY-MM-DD value in the surrounding form. */
  name: string;
  minDate?: string;
}

export function FormDateField({ name, minDate, ...frameProps }: FormDateFieldProps): ReactNode {
  const { t, language } = useLocale();
  const { field, fieldState } = useController({ name });
  const date = calendarDateSchema.safeParse(field.value).data;
  const hint = date && formatDate(date, 'weekdayDayMonth', language);
  return (
    <FieldFrame {...frameProps} hint={hint} error={getFieldErrorText(fieldState.error?.message, t)}>
      <DateInput
        label={frameProps.label}
        value={field.value}
        minDate={minDate}
        isInvalid={fieldState.invalid}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
