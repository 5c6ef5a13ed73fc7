import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type CardContext, selectBadgeOffer } from '@/lib/discover/cafeFilters';
import type { ListedCafe } from '@/lib/discover/cafeList';
import { formatDistance } from '@/lib/geo';
import { formatDecimal } from '@/lib/money';
import { useLocale } from '@/locales/useLocale';
import { spacing } from '@/theme/layout';

import { Monogram } from '../illustrations/Monogram';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { getOfferBadge, getOpenBadge } from './cafeBadges';

interface CafeRowProps extends ListedCafe {
  context: CardContext;
  onOpen: (cafeId: string) => void;
}

export const CafeRow = memo(function CafeRow({
  card,
  distanceMeters,
  context,
  onOpen,
}: CafeRowProps): ReactNode {
  const locale = useLocale();
  const { t, language } = locale;
  const isRated = card.ratingCount > 0;
  const isFavourite = context.favouriteCafeIds.includes(card.id);
  const rating = formatDecimal(card.avgRating, 1, language);
  const distance = formatDistance(distanceMeters, language);
  const offer = selectBadgeOffer(card, context);
  const openBadge = getOpenBadge(card, context.now, locale);
  const offerBadge = offer && getOfferBadge(offer, locale);

  const labelParts = [
    card.name,
    isFavourite && t('cafeCard.favourite'),
    isRated ? t('cafeCard.rating', { rating, count: card.ratingCount }) : t('cafeCard.unrated'),
    distance,
    openBadge.label,
    offerBadge?.label,
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onOpen(card.id)}
      style={styles.row}
    >
      <Monogram name={card.name} />
      <Column grow>
        <Row gap="xs">
          <Text variant="rowTitle" numberOfLines={2} style={styles.shrinking}>
            {card.name}
          </Text>
          {isFavourite && <Icon name="heart" size={14} color="accent" />}
        </Row>
        <Row gap="xs">
          {isRated && <Icon name="star" size={13} color="pending" />}
          {isRated && <Text variant="support">{rating}</Text>}
          <Text variant="support" color="muted" style={styles.shrinking}>
            {isRated ? `(${formatDecimal(card.ratingCount, 0, language)})` : t('cafeCard.unrated')}{' '}
            · {distance}
          </Text>
        </Row>
        <Row wrap gap="xs" style={styles.badges}>
          <Badge {...openBadge} />
          {offerBadge && <Badge {...offerBadge} />}
        </Row>
      </Column>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 11 },
  shrinking: { flexShrink: 1 },
  badges: { marginTop: spacing.xs },
});
