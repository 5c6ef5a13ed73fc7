import type { ReactNode } from 'react';

import { formatDate } from '@/lib/dateFormat';
import { useLocale } from '@/locales/useLocale';
import type { PublicReview } from '@/types/review';

import { ItemTile } from '../illustrations/ItemTile';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Stars } from './Stars';

interface ReviewCardProps {
  review: PublicReview;
  maxTextLines?: number;
}

export function ReviewCard({ review, maxTextLines }: ReviewCardProps): ReactNode {
  const { language } = useLocale();
  return (
    <Card>
      <Row gap="md">
        <ItemTile illustration={review.illustration} size={44} />
        <Column grow gap="xs">
          <Stars rating={review.stars} size={16} />
          <Text variant="support" color="muted">
            {review.itemName} · {formatDate(review.createdAt, 'full', language)}
          </Text>
        </Column>
      </Row>
      {!!review.text && (
        <Text color="secondary" numberOfLines={maxTextLines}>
          {review.text}
        </Text>
      )}
    </Card>
  );
}
