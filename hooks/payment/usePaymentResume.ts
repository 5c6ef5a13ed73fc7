import { useEffect } from 'react';
import { AppState } from 'react-native';

import { capturePayPalOrder } from '@/services/checkout';
import { saveOrder, useActiveOrdersStore } from '@/store/activeOrdersStore';

import { useIsOnline } from '../useIsOnline';

const UNKNOWN_CAPTURE_INTERVAL_MS = 10_000;

/** A failed call needs no handling: the next trigger or the server's scheduled job repeats it. */
async function reconcileUnpaidOrders(): Promise<void> {
  const unpaidOrders = useActiveOrdersStore
    .getState()
    .orders.filter(({ status, paypalOrderId }) => status === 'pending_payment' && paypalOrderId);
  await Promise.allSettled(unpaidOrders.map(({ id }) => capturePayPalOrder(id).then(saveOrder)));
}

/** Completes unfinished payments on start, on reconnecting and on return to the foreground. */
export function usePaymentResume(): void {
  const isOnline = useIsOnline();
  const hasUnknownCapture = useActiveOrdersStore(({ orders }) =>
    orders.some(({ paymentState }) => paymentState === 'capture_unknown'),
  );

  useEffect(() => {
    if (!isOnline) return undefined;
    void reconcileUnpaidOrders();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void reconcileUnpaidOrders();
    });
    return () => subscription.remove();
  }, [isOnline]);

  useEffect(() => {
    if (!isOnline || !hasUnknownCapture) return undefined;
    const timer = setInterval(reconcileUnpaidOrders, UNKNOWN_CAPTURE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, hasUnknownCapture]);
}
