import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDecimal } from '@/lib/money';
import { type CafeRating, STAR_VALUES } from '@/lib/ratings';
import { useLocale } from '@/locales/useLocale';

import { Card } from '../ui/Card';
import { ProportionBar } from '../ui/charts/ProportionBar';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Stars } from './Stars';

const STARS_DESCENDING = [...STAR_VALUES].reverse();

function StarCountRow({ stars, rating }: { stars: number; rating: CafeRating }): ReactNode {
  const { t } = useLocale();
  const count = rating.starCounts[stars - 1] ?? 0;
  const label = `${t('rating.stars', { count: stars })}: ${t('reviews.count', { count })}`;
  return (
    <Row accessible role="img" aria-label={label}>
      <Text variant="badge" color="secondary" numeric>
        {stars}
      </Text>
      <Column grow>
        <ProportionBar fraction={count / rating.ratingCount} tone="pending" />
      </Column>
      <Text variant="caption" color="muted" align="right" numeric style={styles.count}>
        {count}
      </Text>
    </Row>
  );
}

/** The average and the spread of stars of a café with at least one review. */
export function RatingSummary({ rating }: { rating: CafeRating }): ReactNode {
  const { t, language } = useLocale();
  return (
    <Card gradient="highlight">
      <Row gap="xl">
        <Column align="center" gap="xs">
          <Text variant="display">{formatDecimal(rating.avgRating, 1, language)}</Text>
          <Stars rating={rating.avgRating} />
          <Text variant="caption" color="secondary">
            {t('reviews.count', { count: rating.ratingCount })}
          </Text>
        </Column>
        <Column grow gap="xs">
          {STARS_DESCENDING.map((stars) => (
            <StarCountRow key={stars} stars={stars} rating={rating} />
          ))}
        </Column>
      </Row>
      <Divider />
      <Row>
        <Icon name="shield-checkmark" size={16} color="success" />
        <Text variant="support" color="secondary" grow>
          {t('reviews.verifiedNotice')}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ count: { minWidth: 24 } });
