import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';

import { getOvernightClosingTime, type HoursValues } from '@/lib/hours/hoursForm';
import { MAX_WINDOWS_PER_DAY } from '@/lib/hours/windowRules';
import { useLocale } from '@/locales/useLocale';

import { FieldRow } from '../editor/FieldRow';
import { FormTextField } from '../ui/form/FormTextField';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

type WindowsPath = `${'days' | 'exceptions'}.${number}.windows`;

interface WindowRowProps {
  path: `${WindowsPath}.${number}`;
  /** Names the window for screen readers. */
  label: string;
  button: ReactNode;
}

function WindowRow({ path, label, button }: WindowRowProps): ReactNode {
  const { t } = useLocale();
  const { control } = useFormContext<HoursValues>();
  const time = getOvernightClosingTime(useWatch({ control, name: path }));

  const renderTimeField = (field: 'opens' | 'closes'): ReactNode => (
    <Column grow>
      <FormTextField
        control={control}
        name={`${path}.${field}`}
        label={t(`cafeHours.${field}`, { day: label })}
        placeholder={t(`cafeHours.placeholders.${field}`)}
        hideLabel
        hideError
        inputMode="decimal"
        selectTextOnFocus
      />
    </Column>
  );

  return (
    <FieldRow
      names={[`${path}.opens`, `${path}.closes`]}
      hint={time ? t('cafeHours.closesNextDay', { time }) : undefined}
    >
      {renderTimeField('opens')}
      <Text color="muted" aria-hidden>
        –
      </Text>
      {renderTimeField('closes')}
      {button}
    </FieldRow>
  );
}

/** The windows of one open day. The first row adds a window, and each later row removes itself. */
export function WindowRows({ path, dayName }: { path: WindowsPath; dayName: string }): ReactNode {
  const { t } = useLocale();
  const { fields, append, remove } = useFieldArray<HoursValues, WindowsPath>({ name: path });

  return fields.map(({ id }, index) => {
    const label =
      index === 0 ? dayName : t('cafeHours.windowName', { day: dayName, number: index + 1 });
    const button =
      index === 0 ? (
        <IconButton
          icon="add"
          color="accent"
          label={t('cafeHours.addWindow', { day: dayName })}
          disabled={fields.length >= MAX_WINDOWS_PER_DAY}
          onPress={() => append({ opens: '', closes: '' })}
        />
      ) : (
        <IconButton
          plain
          icon="close"
          color="muted"
          label={t('cafeHours.remove', { name: label })}
          onPress={() => remove(index)}
        />
      );
    return <WindowRow key={id} path={`${path}.${index}`} label={label} button={button} />;
  });
}
