import type { ReactNode } from 'react';

import { OrderHeaderCard } from '@/components/history/OrderHeaderCard';
import { OrderNotFound } from '@/components/history/OrderNotFound';
import { OrderOutcomeBanner } from '@/components/history/OrderOutcomeBanner';
import { OrderTimeline } from '@/components/history/OrderTimeline';
import { PaymentDetails } from '@/components/history/PaymentDetails';
import { OrderSummary } from '@/components/orders/OrderSummary';
import { ReorderDialog } from '@/components/reorder/ReorderDialog';
import { RatingPrompt } from '@/components/reviews/RatingPrompt';
import { RatingSheet } from '@/components/reviews/RatingSheet';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { useOrderDetail } from '@/hooks/history/useOrderDetail';
import { useReorder } from '@/hooks/history/useReorder';
import { useRating } from '@/hooks/reviews/useRating';
import { hasReceipt } from '@/lib/history/orderPayment';
import { useLocale } from '@/locales/useLocale';
import type { ScreenProps } from '@/types/routes';

export function OrderDetailScreen({ route, navigation }: ScreenProps<'OrderDetail'>): ReactNode {
  const { t } = useLocale();
  const { orderId } = route.params;
  const query = useOrderDetail(orderId);
  const reorder = useReorder();
  const rating = useRating();
  const order = query.data;

  if (!order) {
    return (
      <Screen title={t('orderDetail.title')}>
        {order === null ? (
          <OrderNotFound />
        ) : (
          <QueryFallback query={query} skeleton={<CardsSkeleton heights={[180, 120, 220]} />} />
        )}
      </Screen>
    );
  }

  const mainButton = order.isActive ? (
    <Button
      label={t('orderDetail.showStatus')}
      onPress={() => navigation.popTo('OrderStatus', { orderId })}
    />
  ) : (
    <Button
      icon="repeat"
      label={t('reorder.longAction')}
      haptic="tap"
      loading={reorder.pendingOrderId !== null}
      onPress={() => reorder.startReorder(order)}
    />
  );

  return (
    <Screen title={t('orderDetail.title')} footer={mainButton}>
      <OrderHeaderCard
        order={order}
        onOpenCafe={() => navigation.navigate('CafeDetail', { cafeId: order.cafeId })}
      />
      <OrderOutcomeBanner order={order} />
      <RatingPrompt order={order} onRate={rating.openSheet} />
      <Section title={t('orderDetail.items')}>
        <OrderSummary order={order} />
        {!!order.note && (
          <ListGroup>
            <ListRow icon="chatbubble" title={t('orderDetail.note')} subtitle={order.note} />
          </ListGroup>
        )}
        {hasReceipt(order) && (
          <ListGroup>
            <ListRow
              icon="receipt"
              title={t('receipt.title')}
              subtitle={t('orderDetail.receiptHint')}
              onPress={() => navigation.navigate('Receipt', { orderId })}
            />
          </ListGroup>
        )}
      </Section>
      <Section title={t('orderDetail.timeline')}>
        <OrderTimeline order={order} />
      </Section>
      <Section title={t('orderDetail.payment')}>
        <PaymentDetails order={order} />
      </Section>
      {rating.sheet && <RatingSheet {...rating.sheet} />}
      <ReorderDialog {...reorder.dialog} />
    </Screen>
  );
}
