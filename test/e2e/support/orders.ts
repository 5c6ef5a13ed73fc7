import { getPayPalStandInUrl } from '@/dev/functions/paypalSettings';
import type { PayPalControls } from '@/dev/standIns/paypal/controls';
import { callPayPalControl } from '@/dev/standIns/paypal/remoteControls';
import {
  buildOrderRequest,
  CUSTOMER,
  OPERATOR,
  type OrderRequest,
  toInstant,
} from '@/test/support/orderFlow';
import type { createTestProject } from '@/test/support/testProject';

export type Server = ReturnType<typeof createTestProject>;

export function controlPayPal<Name extends keyof PayPalControls>(
  name: Name,
  ...parameters: Parameters<PayPalControls[Name]>
) {
  return callPayPalControl(getPayPalStandInUrl(), name, ...parameters);
}

/** Mia's oat Flat White and Croissant, €6.40 for 08:30, paid through the PayPal stand-in. */
export async function createPaidOrder(server: Server, overrides?: Partial<OrderRequest>) {
  const request = buildOrderRequest({ pickupAt: toInstant('08:30'), ...overrides });
  const orderId = (await server.call(CUSTOMER, 'placeOrder', request)).order.id;
  await server.call(CUSTOMER, 'createPayPalOrder', { orderId, platform: 'web' });
  await controlPayPal('approveOrder', orderId);
  return (await server.call(CUSTOMER, 'capturePayPalOrder', { orderId })).order;
}

export async function createReadyOrder(server: Server, overrides?: Partial<OrderRequest>) {
  const order = await createPaidOrder(server, overrides);
  await server.call(OPERATOR, 'advanceOrder', { orderId: order.id, status: 'preparing' });
  await server.call(OPERATOR, 'advanceOrder', { orderId: order.id, status: 'ready' });
  return order;
}

export async function createCollectedOrder(server: Server, overrides?: Partial<OrderRequest>) {
  const order = await createPaidOrder(server, overrides);
  await server.call(OPERATOR, 'collectOrder', { code: order.pickupCode, markReady: true });
  return order;
}
