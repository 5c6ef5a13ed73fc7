import type { Page } from '@playwright/test';

import { VIEWPORTS } from '@/test/support/appPage';
import type { Order } from '@/types/order';

import { controlPayPal, type Server } from '../support/orders';

export const TABLET = { viewport: VIEWPORTS.tablet };

export async function readStatus(server: Server, { id }: Order) {
  return (await server.readDocument<Order>(`orders/${id}`)).status;
}

/** Returns what PayPal's own books say was refunded. */
export async function getRefundedCents({ id }: Order) {
  const [payment] = await controlPayPal('getPayments', id);
  return payment.refundedCents;
}

export function getTickets(page: Page, columnName: string) {
  return page.getByRole('region', { name: columnName, exact: true }).getByRole('group');
}

export function enterCode(page: Page, code: string | null) {
  return page.getByLabel('4-digit pickup code').pressSequentially(code ?? '');
}
