import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDecimal, formatEuros } from '@/lib/money';
import type { PeriodStatistics } from '@/lib/statistics/periodStatistics';
import { useLocale } from '@/locales/useLocale';

import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ChangeBadge } from './ChangeBadge';

interface FigureCardProps {
  title: string;
  value: string;
  changePercent: number | null;
}

function FigureCard({ title, value, changePercent }: FigureCardProps): ReactNode {
  return (
    <Card role="group" aria-label={title} gap="xs" style={styles.figure}>
      <Text variant="support" color="muted">
        {title}
      </Text>
      <Text variant="subtitle">{value}</Text>
      <Row>
        <ChangeBadge changePercent={changePercent} />
      </Row>
    </Card>
  );
}

export function KeyFigures({ statistics }: { statistics: PeriodStatistics }): ReactNode {
  const { t, language } = useLocale();
  const { revenueCents, orderCount, averageOrderCents, days } = statistics;
  const comparisonKey = revenueCents.changePercent === null ? 'noComparison' : 'comparison';
  return (
    <Row wrap gap="md" align="stretch">
      <Card
        role="group"
        aria-label={t('statistics.revenue')}
        gradient="highlight"
        gap="xs"
        style={styles.revenue}
      >
        <Text variant="label" color="cream">
          {t('statistics.revenue')}
        </Text>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatEuros(revenueCents.value, language)}
        </Text>
        <Row wrap>
          <ChangeBadge changePercent={revenueCents.changePercent} />
          <Text variant="support" color="cream">
            {t(`statistics.${comparisonKey}`, { dayCount: days.length })}
          </Text>
        </Row>
      </Card>
      <Row gap="md" align="stretch" style={styles.figures}>
        <FigureCard
          title={t('statistics.orders')}
          value={formatDecimal(orderCount.value, 0, language)}
          changePercent={orderCount.changePercent}
        />
        <FigureCard
          title={t('statistics.averageOrder')}
          value={formatEuros(averageOrderCents.value, language)}
          changePercent={averageOrderCents.changePercent}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  revenue: { flexGrow: 1, flexBasis: 280 },
  figures: { flexGrow: 1, flexBasis: 280 },
  figure: { flex: 1, justifyContent: 'space-between' },
});
