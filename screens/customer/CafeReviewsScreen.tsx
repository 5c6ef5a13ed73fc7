import type { ReactNode } from 'react';

import { Monogram } from '@/components/illustrations/Monogram';
import { RatingSummary } from '@/components/reviews/RatingSummary';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useGoBack } from '@/components/ui/useGoBack';
import { useCafeReviews } from '@/hooks/reviews/useCafeReviews';
import { useLocale } from '@/locales/useLocale';
import type { ScreenProps } from '@/types/routes';

export function CafeReviewsScreen({ route }: ScreenProps<'CafeReviews'>): ReactNode {
  const { t } = useLocale();
  const goBack = useGoBack();
  const { cafe, reviews } = useCafeReviews(route.params.cafeId);

  return (
    <Screen title={t('reviews.title')} scroll={false}>
      <List
        query={reviews}
        keyExtractor={(review) => review.id}
        renderItem={({ item }) => <ReviewCard review={item} />}
        tabIndex={0}
        header={
          cafe && (
            <>
              <ListRow
                leading={<Monogram name={cafe.name} size={48} />}
                title={cafe.name}
                subtitle={`${cafe.street}, ${cafe.city}`}
              />
              {cafe.ratingCount > 0 && <RatingSummary rating={cafe} />}
            </>
          )
        }
        empty={
          <EmptyState
            icon="star"
            title={t('reviews.emptyTitle')}
            message={t(cafe === null ? 'errors.cafe_not_found' : 'reviews.verifiedNotice')}
            action={{ label: t('common.back'), onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
