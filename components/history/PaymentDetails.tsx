import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getPaymentMethod } from '@/lib/history/orderPayment';
import { useLocale } from '@/locales/useLocale';
import type { Order } from '@/types/order';

import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

function DetailRow({
  label,
  value,
}: {
  label: string;
  value: string | null | undefined;
}): ReactNode {
  if (!value) return null;
  return (
    <Row wrap justify="space-between" style={styles.row}>
      <Text variant="support" color="muted">
        {label}
      </Text>
      <Text variant="support" selectable>
        {value}
      </Text>
    </Row>
  );
}

export function PaymentDetails({ order }: { order: Order }): ReactNode {
  const { t } = useLocale();
  const method = getPaymentMethod(order);
  return (
    <Card>
      <DetailRow
        label={t('orderDetail.paymentMethod')}
        value={method && t(`orderDetail.paymentMethods.${method}`)}
      />
      <DetailRow label={t('orderDetail.promoCode')} value={order.promotion?.code} />
      <DetailRow label={t('orderDetail.paymentRef')} value={order.paymentRef} />
      <DetailRow label={t('orderDetail.orderNumber')} value={order.id} />
    </Card>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 } });
