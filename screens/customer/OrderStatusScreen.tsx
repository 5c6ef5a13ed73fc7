import type { ReactNode } from 'react';

import { OrderNotFound } from '@/components/history/OrderNotFound';
import { OrderSummary } from '@/components/orders/OrderSummary';
import { PendingPaymentPage } from '@/components/payment/PendingPaymentPage';
import { MoneyOutcomeBanner } from '@/components/pickup/MoneyOutcomeBanner';
import { OrderProgress } from '@/components/pickup/OrderProgress';
import { PickupCafeCard } from '@/components/pickup/PickupCafeCard';
import { PickupTicket } from '@/components/pickup/PickupTicket';
import { StatusHeadline } from '@/components/pickup/StatusHeadline';
import { useStatusHaptics } from '@/components/pickup/useStatusHaptics';
import { RatingPrompt } from '@/components/reviews/RatingPrompt';
import { RatingSheet } from '@/components/reviews/RatingSheet';
import { OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { showToast } from '@/components/ui/Toast';
import { useLastPosition } from '@/hooks/discover/useLastPosition';
import { useDirections } from '@/hooks/orders/useDirections';
import { useOrder } from '@/hooks/orders/useOrder';
import { useNextSlot } from '@/hooks/payment/useNextSlot';
import { usePayment } from '@/hooks/payment/usePayment';
import { useRating } from '@/hooks/reviews/useRating';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocale } from '@/locales/useLocale';
import { useCartStore } from '@/store/cartStore';
import type { ScreenProps } from '@/types/routes';

const SKELETON_HEIGHTS = [96, 310, 80, 120];

export function OrderStatusScreen({ route, navigation }: ScreenProps<'OrderStatus'>): ReactNode {
  const { t } = useLocale();
  const query = useOrder(route.params.orderId);
  const order = query.data;
  const isOnline = useIsOnline();
  const position = useLastPosition();
  const payment = usePayment();
  const nextSlot = useNextSlot(order);
  const rating = useRating();
  const cartCafeId = useCartStore(({ cafe }) => cafe?.id);
  const openDirections = useDirections(() =>
    showToast({ title: t('pickup.noMapsApp'), tone: 'danger', icon: 'alert-circle' }),
  );
  useStatusHaptics(order?.status);

  if (!order) {
    return (
      <Screen title={t('pickup.title')}>
        {order === null ? (
          <OrderNotFound />
        ) : (
          <QueryFallback query={query} skeleton={<CardsSkeleton heights={SKELETON_HEIGHTS} />} />
        )}
      </Screen>
    );
  }
  if (order.status === 'pending_payment') {
    return <PendingPaymentPage order={order} payment={payment} nextSlot={nextSlot} />;
  }

  const isVoid = order.status === 'cancelled' || order.status === 'refunded';
  const nextStepButton =
    cartCafeId === order.cafeId ? (
      <Button label={t('pickup.backToCart')} onPress={() => navigation.popTo('Checkout')} />
    ) : (
      <Button
        label={t('cafeDetail.findCafe')}
        onPress={() => navigation.popTo('CustomerTabs', { screen: 'Discover' })}
      />
    );
  return (
    <Screen
      title={t('pickup.title')}
      offlineBanner={!order.isActive}
      footer={isVoid && nextStepButton}
    >
      <StatusHeadline order={order} />
      <OrderProgress status={order.status} />
      <PickupTicket order={order} />
      {order.isActive && !isOnline && <OfflineBanner detail={t('pickup.offlineDetail')} />}
      <MoneyOutcomeBanner order={order} />
      <RatingPrompt order={order} onRate={rating.openSheet} />
      <PickupCafeCard
        cafe={order.cafe}
        position={position}
        onPressDirections={() => openDirections(order.cafe)}
      />
      <OrderSummary order={order} />
      <ListGroup>
        {!!order.note && (
          <ListRow icon="chatbubble" title={t('pickup.yourNote')} subtitle={order.note} />
        )}
        <ListRow
          icon="receipt"
          title={t('pickup.details')}
          onPress={() => navigation.navigate('OrderDetail', { orderId: order.id }, { pop: true })}
        />
      </ListGroup>
      {rating.sheet && <RatingSheet {...rating.sheet} />}
    </Screen>
  );
}
