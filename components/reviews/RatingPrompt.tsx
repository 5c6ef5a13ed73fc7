import type { ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';
import type { Order } from '@/types/order';

import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { StarInput } from './StarInput';
import { Stars } from './Stars';

interface RatingPromptProps {
  order: Order;
  onRate: (order: Order, stars: number) => void;
}

/** Asks for the rating of a collected order, or shows the one that it has. */
export function RatingPrompt({ order, onRate }: RatingPromptProps): ReactNode {
  const { t } = useLocale();
  if (order.reviewStars !== null) {
    return (
      <Card>
        <Row>
          <Text variant="strong" grow>
            {t('rating.yourRating')}
          </Text>
          <Stars rating={order.reviewStars} size={20} />
        </Row>
      </Card>
    );
  }
  if (order.status !== 'collected') return null;
  return (
    <Card gradient="highlight" gap="sm">
      <Text variant="rowTitle" align="center">
        {t('rating.question', { cafeName: order.cafe.name })}
      </Text>
      <StarInput value={0} onChange={(stars) => onRate(order, stars)} />
    </Card>
  );
}
