import type { ReactNode } from 'react';

import type { CafeRating } from '@/lib/ratings';
import { useLocale } from '@/locales/useLocale';
import type { PublicReview } from '@/types/review';

import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { RowsSkeleton } from '../ui/Skeleton';
import { RatingSummary } from './RatingSummary';
import { ReviewCard } from './ReviewCard';

interface ReviewsSectionProps {
  cafe: CafeRating;
  /** The result of `useLatestReviews`. */
  reviews: { data: PublicReview[] | undefined; isLoading: boolean };
  onShowAll: () => void;
}

/** A café's average, its spread of stars, its latest reviews and a link to all of them. */
export function ReviewsSection({ cafe, reviews, onShowAll }: ReviewsSectionProps): ReactNode {
  const { t } = useLocale();
  if (cafe.ratingCount === 0) {
    return (
      <Section variant="heading" title={t('reviews.title')}>
        <ListGroup>
          <ListRow
            icon="star-outline"
            tone="pending"
            title={t('reviews.emptyTitle')}
            subtitle={t('reviews.verifiedNotice')}
          />
        </ListGroup>
      </Section>
    );
  }
  return (
    <Section variant="heading" title={t('reviews.title')}>
      <RatingSummary rating={cafe} />
      {reviews.isLoading && <RowsSkeleton rowCount={2} />}
      {reviews.data?.map((review) => (
        <ReviewCard key={review.id} review={review} maxTextLines={4} />
      ))}
      <Button variant="secondary" size="small" label={t('reviews.showAll')} onPress={onShowAll} />
    </Section>
  );
}
