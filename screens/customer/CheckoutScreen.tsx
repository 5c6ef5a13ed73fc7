import { type ReactNode, useEffect } from 'react';

import { FindCafeState } from '@/components/menu/FindCafeState';
import { PendingPaymentPage } from '@/components/payment/PendingPaymentPage';
import { Banner } from '@/components/ui/Banner';
import { playHaptic } from '@/components/ui/haptics';
import { QueryFallback } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { useCafeMenu } from '@/hooks/menu/useCafeMenu';
import { useNextSlot } from '@/hooks/payment/useNextSlot';
import { usePayment } from '@/hooks/payment/usePayment';
import { useRequestedOrder } from '@/hooks/payment/useRequestedOrder';
import { areLinesEqual } from '@/lib/ordering/cartLines';
import { useLocale } from '@/locales/useLocale';
import { useCartStore } from '@/store/cartStore';
import type { ScreenProps } from '@/types/routes';

import { CheckoutForm } from './checkout/CheckoutForm';

const SKELETON_HEIGHTS = [88, 52, 140, 96];

export function CheckoutScreen({ navigation }: ScreenProps<'Checkout'>): ReactNode {
  const { t } = useLocale();
  const cartCafe = useCartStore(({ cafe }) => cafe);
  const cartLines = useCartStore(({ lines }) => lines);
  const cafeMenu = useCafeMenu(cartCafe?.id);
  const payment = usePayment();
  const order = useRequestedOrder();
  const nextSlot = useNextSlot(order);
  const paidOrderId = order?.statusTimes.paid === undefined ? null : order.id;

  useEffect(() => {
    if (!paidOrderId) return;
    playHaptic('success');
    // Back from the paid order leads home, not through the café and an empty cart.
    navigation.popTo('CustomerTabs');
    navigation.navigate('OrderStatus', { orderId: paidOrderId });
  }, [navigation, paidOrderId]);

  if (paidOrderId) return null;
  if (order?.status === 'pending_payment') {
    const hasCartChanged = cartCafe?.id !== order.cafeId || !areLinesEqual(cartLines, order.lines);
    const notice = hasCartChanged && (
      <Banner message={t('payment.cartChanged')} detail={t('payment.cartChangedDetail')} />
    );
    return (
      <PendingPaymentPage order={order} payment={payment} nextSlot={nextSlot} notice={notice} />
    );
  }
  if (!cartCafe) {
    return (
      <Screen title={t('checkout.title')}>
        <FindCafeState
          icon="bag-handle"
          title={t('checkout.emptyTitle')}
          message={t('checkout.emptyMessage')}
        />
      </Screen>
    );
  }
  if (cafeMenu.data) {
    return <CheckoutForm cafeMenu={cafeMenu.data} payment={payment} cancelledOrder={order} />;
  }
  return (
    <Screen title={cartCafe.name}>
      {cafeMenu.data === undefined ? (
        <QueryFallback query={cafeMenu} skeleton={<CardsSkeleton heights={SKELETON_HEIGHTS} />} />
      ) : (
        <FindCafeState
          icon="search"
          title={t('cafeDetail.notFoundTitle')}
          message={t('errors.cafe_not_found')}
        />
      )}
    </Screen>
  );
}
