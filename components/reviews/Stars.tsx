import type { ReactNode } from 'react';

import { formatDecimal } from '@/lib/money';
import { STAR_VALUES } from '@/lib/ratings';
import { useLocale } from '@/locales/useLocale';

import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Stack';

function getStarIcon(position: number, rating: number): IconName {
  const nearestHalf = Math.round(rating * 2) / 2;
  if (nearestHalf >= position) return 'star';
  return nearestHalf === position - 0.5 ? 'star-half' : 'star-outline';
}

/** A read-only rating, drawn to the nearest half star. */
export function Stars({ rating, size = 14 }: { rating: number; size?: number }): ReactNode {
  const { t, language } = useLocale();
  const ratingText = formatDecimal(rating, Number.isInteger(rating) ? 0 : 1, language);
  return (
    <Row
      accessible
      role="img"
      aria-label={t('reviews.outOfFive', { rating: ratingText })}
      style={{ gap: size / 7 }}
    >
      {STAR_VALUES.map((position) => (
        <Icon key={position} name={getStarIcon(position, rating)} size={size} color="pending" />
      ))}
    </Row>
  );
}
