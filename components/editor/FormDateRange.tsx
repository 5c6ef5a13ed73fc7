import type { ReactNode } from 'react';
import { type FieldError, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { calendarDateSchema } from '@/lib/api/cafes';
import { formatDate } from '@/lib/dateFormat';
import { moveRangeStart } from '@/lib/dateRange';
import { getFieldErrorText } from '@/locales/errorText';
import { useLocale } from '@/locales/useLocale';

import { FieldFrame } from '../ui/form/FieldFrame';
import { Column, Row } from '../ui/Stack';
import { DateInput } from './DateInput';
import type { DateInputProps } from './dateInputProps';

interface DateFieldProps extends Omit<DateInputProps, 'isInvalid'> {
  error: FieldError | undefined;
}

function DateField({ error, ...inputProps }: DateFieldProps): ReactNode {
  const { t, language } = useLocale();
  const date = calendarDateSchema.safeParse(inputProps.value).data;
  return (
    <Column style={styles.field}>
      <FieldFrame
        label={inputProps.label}
        hint={date && formatDate(date, 'weekdayDayMonth', language)}
        error={getFieldErrorText(error?.message, t)}
      >
        <DateInput {...inputProps} isInvalid={!!error} />
      </FieldFrame>
    </Column>
  );
}

interface FormDateRangeProps {
  /** Precedes `startsAt` and `endsAt` in their paths in the surrounding form. */
  prefix?: `${string}.` | '';
  minDate?: string;
}

export function FormDateRange({ prefix = '', minDate }: FormDateRangeProps): ReactNode {
  const { t } = useLocale();
  const start = useController({ name: `${prefix}startsAt` });
  const end = useController({ name: `${prefix}endsAt` });
  const range = { startsAt: start.field.value, endsAt: end.field.value };

  const changeStart = (date: string): void => {
    const { startsAt, endsAt } = moveRangeStart(range, date);
    start.field.onChange(startsAt);
    end.field.onChange(endsAt);
  };

  return (
    <Row wrap align="flex-start">
      <DateField
        label={t('editor.firstDay')}
        value={range.startsAt}
        minDate={minDate}
        error={start.fieldState.error}
        onChange={changeStart}
      />
      <DateField
        label={t('editor.lastDay')}
        value={range.endsAt}
        minDate={range.startsAt}
        error={end.fieldState.error}
        onChange={end.field.onChange}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 150 } });
