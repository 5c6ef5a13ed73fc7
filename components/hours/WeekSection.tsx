import { type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { formatWeekday } from '@/lib/dateFormat';
import type { HoursValues } from '@/lib/hours/hoursForm';
import { WEEKDAYS } from '@/lib/hours/windowRules';
import { useLocale } from '@/locales/useLocale';
import { spacing } from '@/theme/layout';

import { FormSwitch } from '../editor/FormControls';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CopyHoursSheet } from './CopyHoursSheet';
import { WindowRows } from './WindowRows';

function DayRow({ weekday, onCopy }: { weekday: number; onCopy: () => void }): ReactNode {
  const { t, language } = useLocale();
  const { control } = useFormContext<HoursValues>();
  const path = `days.${weekday - 1}` as const;
  const isOpen = useWatch({ control, name: `${path}.isOpen` });
  const day = formatWeekday(weekday, 'weekday', language);

  return (
    <Column gap="sm" style={isOpen ? styles.openDay : styles.closedDay}>
      <Row gap="xs">
        <Column grow>
          <Text variant="rowTitle" color={isOpen ? 'text' : 'secondary'}>
            {day}
          </Text>
          {!isOpen && (
            <Text variant="support" color="muted">
              {t('cafeHours.closed')}
            </Text>
          )}
        </Column>
        {isOpen && (
          <IconButton
            plain
            icon="copy-outline"
            color="secondary"
            label={t('cafeHours.copy', { day })}
            onPress={onCopy}
          />
        )}
        <FormSwitch name={`${path}.isOpen`} label={t('cafeHours.openSwitch', { day })} />
      </Row>
      {isOpen && <WindowRows path={`${path}.windows`} dayName={day} />}
    </Column>
  );
}

export function WeekSection(): ReactNode {
  const { t } = useLocale();
  const { getValues, setValue } = useFormContext<HoursValues>();
  const [sourceWeekday, setSourceWeekday] = useState<number | null>(null);

  const copyHours = (fromWeekday: number, toWeekdays: number[]): void => {
    const windows = getValues(`days.${fromWeekday - 1}.windows`);
    for (const weekday of toWeekdays) {
      setValue(`days.${weekday - 1}.windows`, windows, { shouldDirty: true });
      setValue(`days.${weekday - 1}.isOpen`, true, { shouldDirty: true });
    }
    setSourceWeekday(null);
  };

  return (
    <Section title={t('cafeHours.week')}>
      <ListGroup>
        {WEEKDAYS.map((weekday) => (
          <DayRow key={weekday} weekday={weekday} onCopy={() => setSourceWeekday(weekday)} />
        ))}
      </ListGroup>
      {sourceWeekday !== null && (
        <CopyHoursSheet
          sourceWeekday={sourceWeekday}
          onCopy={(weekdays) => copyHours(sourceWeekday, weekdays)}
          onClose={() => setSourceWeekday(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  openDay: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  closedDay: { paddingVertical: spacing.sm },
});
