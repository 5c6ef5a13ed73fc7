import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';

import { MAX_HOURS_EXCEPTIONS } from '@/lib/api/cafes';
import { countDays } from '@/lib/dateRange';
import { exceedsExceptionLimit } from '@/lib/hours/exceptionRanges';
import { createNextException, type HoursValues } from '@/lib/hours/hoursForm';
import { useLocale } from '@/locales/useLocale';

import { FormSegmentedControl } from '../editor/FormControls';
import { FormDateRange } from '../editor/FormDateRange';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';
import { Row } from '../ui/Stack';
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
  const range = useWatch({ control, name: path });
  const dayCount = countDays(range);
  const name = t('cafeHours.exceptionName', { number: index + 1 });

  return (
    <Card role="group" aria-label={name}>
      <Row>
        <Text variant="rowTitle" grow>
          {dayCount > 0 ? t('editor.dayCount', { count: dayCount }) : name}
        </Text>
        <IconButton
          plain
          icon="trash-outline"
          color="muted"
          label={t('cafeHours.remove', { name })}
          onPress={onRemove}
        />
      </Row>
      <FormDateRange prefix={`${path}.`} minDate={today} />
      <FormSegmentedControl
        name={`${path}.isOpen`}
        label={t('cafeHours.openSwitch', { day: name })}
        options={[
          { value: false, label: t('cafeHours.closed') },
          { value: true, label: t('cafeHours.open') },
        ]}
      />
      {range.isOpen && <WindowRows path={`${path}.windows`} dayName={name} />}
    </Card>
  );
}

export function ExceptionsSection({ today }: { today: string }): ReactNode {
  const { t } = useLocale();
  const { control } = useFormContext<HoursValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'exceptions' });
  const ranges = useWatch({ control, name: 'exceptions' });
  return (
    <Section title={t('cafeHours.exceptions')}>
      <Text variant="support" color="muted">
        {t('cafeHours.exceptionsHint')}
      </Text>
      {fields.map(({ id }, index) => (
        <ExceptionCard key={id} index={index} today={today} onRemove={() => remove(index)} />
      ))}
      {exceedsExceptionLimit(ranges) && (
        <Banner
          tone="danger"
          message={t('cafeHours.tooManyExceptions', { maxCount: MAX_HOURS_EXCEPTIONS })}
        />
      )}
      <Button
        size="small"
        variant="secondary"
        icon="calendar-outline"
        label={t('cafeHours.addException')}
        disabled={fields.length >= MAX_HOURS_EXCEPTIONS}
        onPress={() => append(createNextException(ranges, today))}
      />
    </Section>
  );
}
