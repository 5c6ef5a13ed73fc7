import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/locales/useLocale';
import { radii } from '@/theme/layout';
import type { Order } from '@/types/order';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { OrderProgress } from './OrderProgress';
import { getPickupCodeLabel } from './pickupCodeLabel';

interface ActiveOrderCardProps {
  order: Order;
  /** Omits the progress bar. */
  compact?: boolean;
  onPress: () => void;
}

export function ActiveOrderCard({ order, compact, onPress }: ActiveOrderCardProps): ReactNode {
  const { t } = useLocale();
  const { status, pickupAt, pickupCode } = order;
  const title = t('pickup.statusAtCafe', {
    status: t(`orderStatus.${status}`),
    cafeName: order.cafe.name,
  });
  const subtitle = t('pickup.pickupAt', { pickupAt });
  const codeLabel = pickupCode && getPickupCodeLabel(pickupCode, t);

  return (
    <Touchable
      label={[title, subtitle, codeLabel].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.target}
    >
      <Card
        outline={status === 'pending_payment' ? 'pending' : 'accent'}
        gap="sm"
        style={styles.card}
      >
        <Row>
          <Column grow>
            <Text variant="rowTitle" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="support" color="muted">
              {subtitle}
            </Text>
          </Column>
          {pickupCode ? (
            <Text variant="heading" color="accent" numeric style={styles.code}>
              {pickupCode}
            </Text>
          ) : (
            <Icon name="chevron-forward" color="pending" />
          )}
        </Row>
        {!compact && <OrderProgress status={status} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, borderRadius: radii.card },
  card: { flexGrow: 1, justifyContent: 'center' },
  code: { letterSpacing: 2 },
});
