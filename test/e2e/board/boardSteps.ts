import type { Page } from '@playwright/test';

import { getPayPalStandInUrl } from '@/dev/functions/paypalSettings';
import { callPayPalControl } from '@/dev/standIns/paypal/remoteControls';
import { VIEWPORTS } from '@/test/support/appPage';
import { buildOrderRequest, CUSTOMER, OPERATOR, toInstant } from '@/test/support/orderFlow';
import type { createTestProject } from '@/test/support/testProject';
import type { Order } from '@/types/order';

type Server = ReturnType<typeof createTestProject>;

export const TABLET = { viewport: VIEWPORTS.tablet };

/** Mia's oat Flat White and Croissant, €6.40, paid through the PayPal stand-in. */
export async function createPaidOrder(server: Server, pickupTime = '08:30') {
  const request = buildOrderRequest({ pickupAt: toInstant(pickupTime) });
  const orderId = (await server.call(CUSTOMER, 'placeOrder', request)).order.id;
  await server.call(CUSTOMER, 'createPayPalOrder', { orderId, platform: 'web' });
  await callPayPalControl(getPayPalStandInUrl(), 'approveOrder', orderId);
  return (await server.call(CUSTOMER, 'capturePayPalOrder', { orderId })).order;
}

export async function createReadyOrder(server: Server, pickupTime?: string) {
  const order = await createPaidOrder(server, pickupTime);
  await server.call(OPERATOR, 'advanceOrder', { orderId: order.id, status: 'preparing' });
  await server.call(OPERATOR, 'advanceOrder', { orderId: order.id, status: 'ready' });
  return order;
}

export async function createCollectedOrder(server: Server, pickupTime?: string) {
  const order = await createPaidOrder(server, pickupTime);
  await server.call(OPERATOR, 'collectOrder', { code: order.pickupCode, markReady: true });
  return order;
}

export async function readStatus(server: Server, { id }: Order) {
  return (await server.readDocument<Order>(`orders/${id}`)).status;
}

/** Returns what PayPal's own books say was refunded. */
export async function getRefundedCents({ id }: Order) {
  const [payment] = await callPayPalControl(getPayPalStandInUrl(), 'getPayments', id);
  return payment.refundedCents;
}

export function getTickets(page: Page, columnName: string) {
  return page.getByRole('region', { name: columnName, exact: true }).getByRole('group');
}

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function enterCode(page: Page, code: string | null) {
  return page.getByLabel('4-digit pickup code').pressSequentially(code ?? '');
}
