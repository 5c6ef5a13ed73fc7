import { useMutation } from '@tanstack/react-query';

import { useAppSettings } from '@/contexts/AppSettingsContext';
import { closeApprovalPage, openApprovalPage } from '@/services/approvalPage';
import {
  acceptPickupSlot,
  cancelOrder,
  capturePayPalOrder,
  createPayPalOrder,
} from '@/services/checkout';
import { saveOrder, useActiveOrdersStore } from '@/store/activeOrdersStore';
import type { Order } from '@/types/order';
import type { PaymentControls } from '@/types/payment';

import { type OrderDetails, submitOrder } from './submitOrder';
import { usePaymentStep } from './usePaymentStep';

export interface Payment extends PaymentControls {
  placeOrder: (details: OrderDetails) => void;
}

function isStillUnpaid(order: Order): boolean {
  const { orders } = useActiveOrdersStore.getState();
  return orders.some(({ id, status }) => id === order.id && status === 'pending_payment');
}

/** The customer's actions from the pay tap to a paid order. Each result goes to `saveOrder`. */
export function usePayment(): Payment {
  const { webAppUrl } = useAppSettings();
  const { runStep, ...progress } = usePaymentStep();

  const checkPayment = (order: Order): void =>
    runStep('checking', () => capturePayPalOrder(order.id).then(saveOrder));

  // The browser can report "dismiss" after a successful payment, so the server is always asked.
  const approval = useMutation({
    mutationFn: async (order: Order | null) => {
      if (!order?.approvalUrl || order.paymentState !== 'awaiting_approval') return;
      await openApprovalPage(order.approvalUrl, webAppUrl);
      if (isStillUnpaid(order)) checkPayment(order);
    },
  });
  const requestApproval = (order: Order | null): void => approval.mutate(order);

  return {
    ...progress,
    error: progress.error ?? approval.error,
    checkPayment: (order) => {
      approval.reset();
      checkPayment(order);
    },
    placeOrder: (details) => runStep('placing', () => submitOrder(details), requestApproval),
    continueToPayPal: (order) => {
      // Opening within the tap keeps a browser from blocking the popup again.
      if (order.approvalUrl) requestApproval(order);
      else runStep('placing', () => createPayPalOrder(order.id).then(saveOrder), requestApproval);
    },
    acceptSlot: (order, pickupAt) =>
      runStep('checking', () => acceptPickupSlot(order.id, pickupAt).then(saveOrder)),
    cancelPayment: (order) => {
      closeApprovalPage();
      approval.reset();
      runStep('cancelling', () => cancelOrder(order.id).then(saveOrder));
    },
  };
}
