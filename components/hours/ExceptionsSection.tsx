import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';

import { MAX_HOURS_EXCEPTIONS } from '@/lib/api/cafes';
import { createNextException, type HoursValues } from '@/lib/hours/hoursForm';
import { useLocale } from '@/locales/useLocale';

import { FormSegmentedControl } from '../editor/FormControls';
import { FormDateField } from '../editor/FormDateField';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { WindowRows } from './WindowRows';

interface ExceptionCardProps {
  index: number;
  today: string;
  onRemove: () => void;
}

function ExceptionCard({ index, today, onRemove }: ExceptionCardProps): ReactNode {
  const { t } = useLocale();
  const { control } = useFormContext<HoursValues>();
  const path = `exceptions.${index}` as const;
  const isOpen = useWatch({ control, name: `${path}.isOpen` });
  const name = t('cafeHours.exceptionDate', { number: index + 1 });

  return (
    <Card>
      <Row align="flex-start">
        <Column grow>
          <FormDateField name={`${path}.date`} label={name} hideLabel minDate={today} />
        </Column>
        <IconButton
          plain
          icon="trash-outline"
          color="muted"
          label={t('cafeHours.remove', { name })}
          onPress={onRemove}
        />
      </Row>
      <FormSegmentedControl
        name={`${path}.isOpen`}
        label={t('cafeHours.openSwitch', { day: name })}
        options={[
          { value: false, label: t('cafeHours.closed') },
          { value: true, label: t('cafeHours.open') },
        ]}
      />
      {isOpen && <WindowRows path={`${path}.windows`} dayName={name} />}
    </Card>
  );
}

export function ExceptionsSection({ today }: { today: string }): ReactNode {
  const { t } = useLocale();
  const { control, getValues } = useFormContext<HoursValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'exceptions' });
  return (
    <Section title={t('cafeHours.exceptions')}>
      <Text variant="support" color="muted">
        {t('cafeHours.exceptionsHint')}
      </Text>
      {fields.map(({ id }, index) => (
        <ExceptionCard key={id} index={index} today={today} onRemove={() => remove(index)} />
      ))}
      <Button
        size="small"
        variant="secondary"
        icon="calendar-outline"
        label={t('cafeHours.addException')}
        disabled={fields.length >= MAX_HOURS_EXCEPTIONS}
        onPress={() => append(createNextException(getValues('exceptions'), today))}
      />
    </Section>
  );
}
