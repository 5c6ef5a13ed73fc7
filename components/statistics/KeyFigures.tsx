import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDecimal, formatEuros } from '@/lib/money';
import type { PeriodStatistics } from '@/lib/statistics/periodStatistics';
import { useLocale } from '@/locales/useLocale';
import type { PeriodRating } from '@/types/statistics';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ChangeBadge } from './ChangeBadge';

interface FigureCardProps {
  title: string;
  value: string;
  children: ReactNode;
}

function FigureCard({ title, value, children }: FigureCardProps): ReactNode {
  return (
    <Card role="group" aria-label={title} gap="xs" style={styles.figure}>
      <Text variant="support" color="muted">
        {title}
      </Text>
      <Text variant="subtitle">{value}</Text>
      <Row gap="xs" style={styles.figureDetail}>
        {children}
      </Row>
    </Card>
  );
}

export interface KeyFiguresProps {
  statistics: PeriodStatistics;
  /** Undefined until it has loaded. */
  rating: PeriodRating | undefined;
}

export function KeyFigures({ statistics, rating }: KeyFiguresProps): ReactNode {
  const { t, language } = useLocale();
  const { revenueCents, orderCount, averageOrderCents, notCollectedCount, days } = statistics;
  const comparisonKey = revenueCents.changePercent === null ? 'noComparison' : 'comparison';
  return (
    <Row wrap gap="md" align="stretch">
      <Card
        role="group"
        aria-label={t('statistics.revenue')}
        gradient="highlight"
        gap="xs"
        style={styles.block}
      >
        <Text variant="label" color="cream">
          {t('statistics.revenue')}
        </Text>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatEuros(revenueCents.value, language)}
        </Text>
        <Row wrap>
          <ChangeBadge changePercent={revenueCents.changePercent} />
          <Text variant="support" color="cream" style={styles.comparison}>
            {t(`statistics.${comparisonKey}`, { dayCount: days.length })}
          </Text>
        </Row>
      </Card>
      <Row gap="md" align="stretch" style={styles.block}>
        <FigureCard
          title={t('statistics.orders')}
          value={formatDecimal(orderCount.value, 0, language)}
        >
          <ChangeBadge changePercent={orderCount.changePercent} />
        </FigureCard>
        <FigureCard
          title={t('statistics.averageOrder')}
          value={formatEuros(averageOrderCents.value, language)}
        >
          <ChangeBadge changePercent={averageOrderCents.changePercent} />
        </FigureCard>
      </Row>
      <Row gap="md" align="stretch" style={styles.block}>
        <FigureCard
          title={t('statistics.rating')}
          value={rating?.averageStars ? formatDecimal(rating.averageStars, 1, language) : '–'}
        >
          <Icon name="star" size={14} color="pending" />
          <Text variant="caption" color="muted" grow>
            {rating && t('statistics.reviewCount', { count: rating.reviewCount })}
          </Text>
        </FigureCard>
        <FigureCard
          title={t('orderStatus.not_collected')}
          value={formatDecimal(notCollectedCount, 0, language)}
        >
          <Text variant="caption" color="muted" grow>
            {t('statistics.paidAnyway')}
          </Text>
        </FigureCard>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  block: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  comparison: { flexShrink: 1 },
  figure: { flex: 1, justifyContent: 'space-between' },
  figureDetail: { minHeight: 24 },
});
