import type { ReactNode } from 'react';

import { formatDate } from '@/lib/dateFormat';
import { formatAddress } from '@/lib/geo';
import { formatDecimal } from '@/lib/money';
import { useLocale } from '@/locales/useLocale';
import type { Cafe } from '@/types/cafe';

import { Monogram } from '../illustrations/Monogram';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

function AvailabilityBadge({ cafe }: { cafe: Cafe }): ReactNode {
  const { t } = useLocale();
  if (cafe.ownerId === null) return <Badge label={t('adminCafes.ownerDeleted')} />;
  if (cafe.suspended) return <Badge tone="danger" icon="ban" label={t('adminCafes.suspended')} />;
  if (!cafe.acceptingOrders) return <Badge tone="pending" label={t('board.notAccepting')} />;
  return <Badge tone="success" label={t('board.accepting')} />;
}

export function CafeOverview({ cafe, children }: { cafe: Cafe; children: ReactNode }): ReactNode {
  const { t, language } = useLocale();
  return (
    <Card gradient="highlight">
      <Row gap="md">
        <Monogram name={cafe.name} />
        <Column grow>
          <Text role="heading" aria-level={2} variant="heading">
            {cafe.name}
          </Text>
          <Text variant="support" color="secondary">
            {formatAddress(cafe)}
          </Text>
        </Column>
      </Row>
      <Row wrap gap="xs">
        <AvailabilityBadge cafe={cafe} />
        {cafe.ratingCount > 0 && (
          <Badge
            tone="pending"
            icon="star"
            label={`${formatDecimal(cafe.avgRating, 1, language)} (${cafe.ratingCount})`}
          />
        )}
        <Badge
          label={t('adminCafes.since', { date: formatDate(cafe.createdAt, 'full', language) })}
        />
      </Row>
      {children}
    </Card>
  );
}
