import type { CallableInput } from '@/lib/api/callables';
import type { CheckoutQuote } from '@/lib/api/orders';
import type { Order } from '@/types/order';

import { APPROVAL_PLATFORM } from './approvalPage';
import { callFunction } from './firebase/callFunction';

export function quoteCheckout(cafeId: string, promoCode: string | null): Promise<CheckoutQuote> {
  return callFunction('quoteCheckout', { cafeId, promoCode });
}

export async function placeOrder(request: CallableInput<'placeOrder'>): Promise<Order> {
  return (await callFunction('placeOrder', request)).order;
}

export async function createPayPalOrder(orderId: string): Promise<Order> {
  return (await callFunction('createPayPalOrder', { orderId, platform: APPROVAL_PLATFORM })).order;
}

export async function capturePayPalOrder(orderId: string): Promise<Order> {
  return (await callFunction('capturePayPalOrder', { orderId })).order;
}

export async function acceptPickupSlot(orderId: string, pickupAt: number): Promise<Order> {
  return (await callFunction('acceptPickupSlot', { orderId, pickupAt })).order;
}

export async function cancelOrder(orderId: string): Promise<Order> {
  return (await callFunction('cancelOrder', { orderId })).order;
}
