import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/locales/useLocale';

import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useIsWide } from '../ui/useIsWide';
import { BusiestHours } from './BusiestHours';
import { DailyCharts } from './DailyCharts';
import { KeyFigures, type KeyFiguresProps } from './KeyFigures';
import { TopItems } from './TopItems';

export function PeriodReport({ statistics, rating }: KeyFiguresProps): ReactNode {
  const { t } = useLocale();
  const isWide = useIsWide();
  const { days, topItems, hours } = statistics;
  return (
    <>
      <KeyFigures statistics={statistics} rating={rating} />
      <DailyCharts days={days} />
      <Column gap="lg" style={isWide && styles.sideBySide}>
        <Column grow={isWide}>
          <TopItems topItems={topItems} />
        </Column>
        <Column grow={isWide} gap="md">
          <BusiestHours hours={hours} />
          <Text variant="support" color="muted">
            {t('statistics.definition')}
          </Text>
        </Column>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row' } });
