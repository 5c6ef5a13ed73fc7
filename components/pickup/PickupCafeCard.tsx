import type { ReactNode } from 'react';

import { formatDistance, getDistanceMeters } from '@/lib/geo';
import { useLocale } from '@/locales/useLocale';
import type { Coordinates } from '@/types/geo';
import type { Order } from '@/types/order';

import { Monogram } from '../illustrations/Monogram';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface PickupCafeCardProps {
  cafe: Order['cafe'];
  /** The device's position, if it is known. */
  position: Coordinates | null;
  onPressDirections: () => void;
}

export function PickupCafeCard({
  cafe,
  position,
  onPressDirections,
}: PickupCafeCardProps): ReactNode {
  const { t, language } = useLocale();
  return (
    <Card>
      <Row gap="md">
        <Monogram name={cafe.name} size={48} />
        <Column grow accessible>
          <Text variant="rowTitle">{cafe.name}</Text>
          <Text variant="support" color="muted">
            {cafe.street} ·{' '}
            {position ? formatDistance(getDistanceMeters(position, cafe), language) : cafe.city}
          </Text>
        </Column>
        <IconButton
          icon="navigate"
          label={t('pickup.directions', { cafeName: cafe.name })}
          onPress={onPressDirections}
        />
      </Row>
    </Card>
  );
}
