import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDate } from '@/lib/dateFormat';
import { isInDateRange } from '@/lib/promotions';
import { useLocale } from '@/locales/useLocale';
import { toneFills } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import type { Offer } from '@/types/promotion';

import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Lists the offers that are valid at `now`. */
export function OfferList({ offers, now }: { offers: readonly Offer[]; now: number }): ReactNode {
  const { t, language } = useLocale();
  const currentOffers = offers.filter((offer) => isInDateRange(offer, now));
  if (currentOffers.length === 0) return null;

  return (
    <Column gap="sm" style={styles.list}>
      {currentOffers.map(({ kind, value, requiresCode, endsAt }, index) => (
        <Row key={index} accessible>
          <Icon name="pricetag" size={16} color="accent" />
          <Text variant="support" color="secondary" grow>
            <Text variant="strong" color="accent">
              {t(`cafeDetail.offer.${kind}`, { value })}
            </Text>{' '}
            {t(requiresCode ? 'cafeDetail.offer.withCode' : 'cafeDetail.offer.automatic', {
              lastDay: formatDate(endsAt, 'dayMonth', language),
            })}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: toneFills.accent,
  },
});
