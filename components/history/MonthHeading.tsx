import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDate } from '@/lib/dateFormat';
import type { HistoryFilter } from '@/lib/history/historyFilter';
import { useLocale } from '@/locales/useLocale';
import { spacing } from '@/theme/layout';
import type { MonthlyTotals } from '@/types/spending';

import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface MonthHeadingProps {
  month: string;
  totals: MonthlyTotals | undefined;
  filter: HistoryFilter;
  /** The current Berlin date. */
  today: string;
}

/** Returns null where the stored totals hold no figure for `filter`. */
function formatSum(
  totals: MonthlyTotals,
  { status, cafeId }: HistoryFilter,
  t: TFunction,
): string | null {
  if (status === 'discounted' && !cafeId) {
    return t('history.saved', { savedCents: totals.savedCents });
  }
  const figures = cafeId ? totals.cafes[cafeId] : totals;
  if (!figures?.orderCount || (status !== 'all' && status !== 'collected')) return null;
  return t('history.collectedSum', {
    orderCount: figures.orderCount,
    spentCents: figures.spentCents,
  });
}

export function MonthHeading({ month, totals, filter, today }: MonthHeadingProps): ReactNode {
  const { t, language } = useLocale();
  const isCurrentYear = month.slice(0, 4) === today.slice(0, 4);
  return (
    <Row wrap align="baseline" justify="space-between" style={styles.heading}>
      <Text role="heading" aria-level={2} variant="rowTitle">
        {formatDate(month, isCurrentYear ? 'month' : 'monthYear', language)}
      </Text>
      <Text variant="support" color="muted" numeric>
        {totals && formatSum(totals, filter, t)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.xs, rowGap: 0 } });
