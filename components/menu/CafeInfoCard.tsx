import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getBerlinDate } from '@/lib/berlinTime';
import { formatAddress } from '@/lib/geo';
import { formatDecimal } from '@/lib/money';
import { getOpenRanges, getOpenState } from '@/lib/openingHours';
import { formatCompactRange } from '@/lib/ordering/hoursText';
import { useLocale } from '@/locales/useLocale';
import type { Cafe } from '@/types/cafe';

import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { StatTile } from '../ui/StatTile';
import { Text } from '../ui/Text';
import { HoursSheet } from './HoursSheet';

interface CafeInfoCardProps {
  cafe: Cafe;
  now: number;
  onPressRating?: () => void;
}

export function CafeInfoCard({ cafe, now, onPressRating }: CafeInfoCardProps): ReactNode {
  const { t, language } = useLocale();
  const [isHoursSheetOpen, setIsHoursSheetOpen] = useState(false);
  const hoursText = getOpenRanges(cafe, getBerlinDate(now)).map(formatCompactRange).join('\n');

  return (
    <Card style={styles.card}>
      <Column>
        <Text role="heading" variant="subtitle">
          {cafe.name}
        </Text>
        <Text variant="support" color="muted">
          {formatAddress(cafe)}
        </Text>
      </Column>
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
        <StatTile
          value={hoursText || t('cafeDetail.closedShort')}
          caption={t(
            getOpenState(cafe, now).isOpen ? 'cafeDetail.openToday' : 'cafeDetail.hoursToday',
          )}
          onPress={() => setIsHoursSheetOpen(true)}
        />
        <StatTile
          value={t('cafeDetail.minutes', { minutes: cafe.prepMinutes })}
          caption={t('cafeDetail.preparation')}
        />
      </Row>
      {isHoursSheetOpen && (
        <HoursSheet cafe={cafe} now={now} onClose={() => setIsHoursSheetOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: 24 } });
