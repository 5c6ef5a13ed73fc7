import { type ReactNode, useMemo } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { formatDate } from '@/lib/dateFormat';
import { findNextHoliday } from '@/lib/hours/findNextHoliday';
import type { HoursValues } from '@/lib/hours/hoursForm';
import { useLocale } from '@/locales/useLocale';
import { holidayPolicySchema } from '@/types/cafe';
import type { StateCode } from '@/types/geo';

import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function HolidaySection({ state, today }: { state: StateCode; today: string }): ReactNode {
  const { t, language } = useLocale();
  const { field } = useController<HoursValues>({ name: 'holidayPolicy' });
  const nextHoliday = useMemo(() => findNextHoliday(today, state), [today, state]);
  return (
    <Section title={t('cafeHours.holidays')}>
      <View role="radiogroup" aria-label={t('cafeHours.holidays')}>
        <ListGroup>
          {holidayPolicySchema.options.map((policy) => (
            <ChoiceRow
              key={policy}
              title={t(`cafeHours.holidayPolicy.${policy}`)}
              selected={policy === field.value}
              onPress={() => field.onChange(policy)}
            />
          ))}
        </ListGroup>
      </View>
      <Text variant="support" color="muted">
        {t('cafeHours.nextHoliday', { date: formatDate(nextHoliday, 'weekdayDayMonth', language) })}
      </Text>
    </Section>
  );
}
