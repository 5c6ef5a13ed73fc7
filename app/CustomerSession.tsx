import { useEffect } from 'react';

import { useActiveOrdersSync } from '@/hooks/orders/useActiveOrdersSync';
import { usePaymentResume } from '@/hooks/payment/usePaymentResume';
import { getPaymentDeadline } from '@/lib/ordering/paymentDeadline';
import { useActiveOrdersStore } from '@/store/activeOrdersStore';
import { getNow } from '@/store/clockStore';

import { navigationRef } from './navigation/linking';
import { preloadOfflineScreens } from './navigation/preloadScreens';

/** Keeps the preload from competing with the first screen. */
const PRELOAD_DELAY_MS = 1500;

/** A link that opened another screen takes precedence. */
function openInterruptedPayment(): void {
  const order = useActiveOrdersStore
    .getState()
    .orders.find(
      (saved) => saved.status === 'pending_payment' && getPaymentDeadline(saved) > getNow(),
    );
  if (order && navigationRef.getCurrentRoute()?.name === 'Discover') {
    navigationRef.navigate('OrderStatus', { orderId: order.id });
  }
}

/** Runs a customer's subscriptions, whichever screen is open. */
export function CustomerSession(): null {
  useActiveOrdersSync();
  usePaymentResume();
  useEffect(() => {
    if (!navigationRef.isReady()) return navigationRef.addListener('ready', openInterruptedPayment);
    openInterruptedPayment();
    return undefined;
  }, []);
  useEffect(() => {
    const timer = setTimeout(preloadOfflineScreens, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return null;
}
