import { orderRequests } from '@/lib/api/orders';

import { requireAdmin, requireCafeOwner, requireCustomer } from '../core/authorization';
import { type Callables, defineCallable } from '../core/callable';
import { createPayPalOrder } from '../payments/createPayPalOrder';
import { acceptPickupSlot, cancelOrder, capturePayPalOrder } from '../payments/customerActions';
import { refundOrder, retryRefund } from './adminRefunds';
import { advanceOrder, rejectOrder } from './boardActions';
import { setAcceptingOrders, setBusy, setCafeSuspended } from './cafeAvailability';
import { collectOrder } from './collectOrder';
import { placeOrder } from './placeOrder';
import { quoteCheckout } from './quoteCheckout';

export const orderCallables: Callables<keyof typeof orderRequests> = {
  quoteCheckout: defineCallable({
    schema: orderRequests.quoteCheckout,
    authorize: requireCustomer,
    handle: quoteCheckout,
  }),
  placeOrder: defineCallable({
    schema: orderRequests.placeOrder,
    authorize: requireCustomer,
    handle: placeOrder,
  }),
  createPayPalOrder: defineCallable({
    schema: orderRequests.createPayPalOrder,
    authorize: requireCustomer,
    handle: createPayPalOrder,
  }),
  capturePayPalOrder: defineCallable({
    schema: orderRequests.capturePayPalOrder,
    authorize: requireCustomer,
    handle: capturePayPalOrder,
  }),
  acceptPickupSlot: defineCallable({
    schema: orderRequests.acceptPickupSlot,
    authorize: requireCustomer,
    handle: acceptPickupSlot,
  }),
  cancelOrder: defineCallable({
    schema: orderRequests.cancelOrder,
    authorize: requireCustomer,
    handle: cancelOrder,
  }),
  advanceOrder: defineCallable({
    schema: orderRequests.advanceOrder,
    authorize: requireCafeOwner,
    handle: advanceOrder,
  }),
  collectOrder: defineCallable({
    schema: orderRequests.collectOrder,
    authorize: requireCafeOwner,
    handle: collectOrder,
  }),
  rejectOrder: defineCallable({
    schema: orderRequests.rejectOrder,
    authorize: requireCafeOwner,
    handle: rejectOrder,
  }),
  setAcceptingOrders: defineCallable({
    schema: orderRequests.setAcceptingOrders,
    authorize: requireCafeOwner,
    handle: setAcceptingOrders,
  }),
  setBusy: defineCallable({
    schema: orderRequests.setBusy,
    authorize: requireCafeOwner,
    handle: setBusy,
  }),
  refundOrder: defineCallable({
    schema: orderRequests.refundOrder,
    authorize: requireAdmin,
    handle: refundOrder,
  }),
  retryRefund: defineCallable({
    schema: orderRequests.retryRefund,
    authorize: requireAdmin,
    handle: retryRefund,
  }),
  setCafeSuspended: defineCallable({
    schema: orderRequests.setCafeSuspended,
    authorize: requireAdmin,
    handle: setCafeSuspended,
  }),
};
