import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ReviewsSection } from '@/components/reviews/ReviewsSection';
import { PeriodReport } from '@/components/statistics/PeriodReport';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback, QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { useLatestReviews } from '@/hooks/reviews/useLatestReviews';
import { usePeriodRating } from '@/hooks/statistics/usePeriodRating';
import { usePeriodStatistics } from '@/hooks/statistics/usePeriodStatistics';
import { useOwnCafe } from '@/hooks/useOwnCafe';
import { PERIOD_LENGTHS, type PeriodLength } from '@/lib/statistics/periodStatistics';
import { useLocale } from '@/locales/useLocale';
import type { Cafe } from '@/types/cafe';

const MAX_WIDTH = 1080;
const SKELETON = <CardsSkeleton heights={[136, 116, 380]} />;

function CafeStatistics({ cafe }: { cafe: Cafe }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [dayCount, setDayCount] = useState<PeriodLength>(7);
  const statistics = usePeriodStatistics(cafe.id, dayCount);
  const rating = usePeriodRating(cafe, dayCount);
  const reviews = useLatestReviews(cafe);
  const openStatement = (): void => navigation.navigate('CafeStatement', { cafeId: cafe.id });

  return (
    <Screen
      header="large"
      title={t('tabs.Statistics')}
      maxWidth={MAX_WIDTH}
      actions={
        <IconButton
          icon="document-text-outline"
          label={t('statement.title')}
          onPress={openStatement}
        />
      }
    >
      <SegmentedControl
        label={t('statistics.period')}
        options={PERIOD_LENGTHS.map((value) => ({
          value,
          label: t('statistics.days', { dayCount: value }),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <QueryView query={statistics} skeleton={SKELETON}>
        {(data) =>
          data.orderCount.value > 0 ? (
            <PeriodReport key={dayCount} statistics={data} rating={rating} />
          ) : (
            <EmptyState
              icon="stats-chart"
              title={t('statistics.emptyTitle', { dayCount })}
              message={t('statistics.emptyMessage')}
              action={{
                label: t('statistics.createPromotion'),
                onPress: () => navigation.navigate('PromotionEditor', { scope: 'cafe' }),
              }}
            />
          )
        }
      </QueryView>
      <ListGroup>
        <ListRow
          icon="document-text"
          title={t('statement.title')}
          subtitle={t('statement.subtitle')}
          onPress={openStatement}
        />
      </ListGroup>
      <ReviewsSection
        cafe={cafe}
        reviews={reviews}
        onShowAll={() => navigation.navigate('CafeReviews', { cafeId: cafe.id })}
      />
    </Screen>
  );
}

export function StatisticsScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const cafe = useOwnCafe();

  if (cafe.data) return <CafeStatistics cafe={cafe.data} />;
  return (
    <Screen header="large" title={t('tabs.Statistics')} maxWidth={MAX_WIDTH}>
      {cafe.data === null ? (
        <EmptyState
          icon="stats-chart"
          title={t('statistics.noCafeTitle')}
          message={t('errors.cafe_required')}
          action={{
            label: t('statistics.setUpCafe'),
            onPress: () => navigation.navigate('CafeProfile'),
          }}
        />
      ) : (
        <QueryFallback query={cafe} skeleton={SKELETON} />
      )}
    </Screen>
  );
}
