import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDate } from '@/lib/dateFormat';
import { formatAddress } from '@/lib/geo';
import { getMainLine } from '@/lib/history/mainLine';
import { formatEuros } from '@/lib/money';
import { useLocale } from '@/locales/useLocale';
import { spacing } from '@/theme/layout';
import type { Order } from '@/types/order';

import { Illustration } from '../illustrations/Illustration';
import { Monogram } from '../illustrations/Monogram';
import { OrderStatusBadge } from '../orders/OrderStatusBadge';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface OrderHeaderCardProps {
  order: Order;
  onOpenCafe: () => void;
}

export function OrderHeaderCard({ order, onOpenCafe }: OrderHeaderCardProps): ReactNode {
  const { t, language } = useLocale();
  const { cafe, pickupAt } = order;
  return (
    <Card gradient="highlight" style={styles.card}>
      <Column>
        <Row>
          <Column grow align="flex-start" gap="xs">
            <OrderStatusBadge order={order} />
            <Text variant="title" numeric>
              {formatEuros(order.totalCents, language)}
            </Text>
          </Column>
          <Illustration name={getMainLine(order).illustration} size={68} />
        </Row>
        <Text variant="support" color="secondary">
          {t('orderDetail.pickup', { date: formatDate(pickupAt, 'full', language), pickupAt })}
        </Text>
      </Column>
      <Column>
        <Divider />
        <ListRow
          leading={<Monogram name={cafe.name} size={44} />}
          title={cafe.name}
          subtitle={formatAddress(cafe)}
          onPress={onOpenCafe}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.xs } });
