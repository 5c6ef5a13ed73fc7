import type { ReactNode } from 'react';

import { formatAddress } from '@/lib/geo';
import { formatDecimal } from '@/lib/money';
import { useLocale } from '@/locales/useLocale';
import type { Cafe } from '@/types/cafe';

import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { StatTile } from '../ui/StatTile';
import { Text } from '../ui/Text';
import { HoursTile } from './HoursTile';
import { useIsNarrow } from '../ui/useIsNarrow';

interface CafeInfoCardProps {
  cafe: Cafe;
  now: number;
  onPressRating?: () => void;
}

export function CafeInfoCard({ cafe, now, onPressRating }: CafeInfoCardProps): ReactNode {
  const { t, language } = useLocale();
  const isNarrow = useIsNarrow();
  const hoursTile = <HoursTile cafe={cafe} now={now} />;

  return (
    <Card>
      <Column>
        <Text role="heading" variant={isNarrow ? 'heading' : 'subtitle'}>
          {cafe.name}
        </Text>
        <Text variant="support" color="muted">
          {formatAddress(cafe)}
        </Text>
      </Column>
      <Column gap="sm">
        <Row align="stretch">
          {cafe.ratingCount > 0 ? (
            <StatTile
              icon="star"
              value={formatDecimal(cafe.avgRating, 1, language)}
              caption={t('reviews.count', { count: cafe.ratingCount })}
              onPress={onPressRating}
            />
          ) : (
            <StatTile value={t('cafeDetail.unrated')} caption={t('cafeDetail.noReviews')} />
          )}
          {!isNarrow && hoursTile}
          <StatTile
            value={t('cafeDetail.minutes', { minutes: cafe.prepMinutes })}
            caption={t('cafeDetail.preparation')}
          />
        </Row>
        {isNarrow && <Row>{hoursTile}</Row>}
      </Column>
    </Card>
  );
}
