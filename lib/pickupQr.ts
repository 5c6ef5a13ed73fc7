import type { Order } from '@/types/order';

const PAYLOAD_PATTERN = /^vorbohne:pickup:([\w-]{1,128}):([\w-]{1,128})$/;

export function encodePickupQr(order: Pick<Order, 'id' | 'pickupSecret'>): string {
  return `vorbohne:pickup:${order.id}:${order.pickupSecret}`;
}

/** Returns null for a QR code that is not a pickup code. */
export function decodePickupQr(payload: string): { orderId: string; pickupSecret: string } | null {
  const [, orderId, pickupSecret] = PAYLOAD_PATTERN.exec(payload.trim()) ?? [];
  return orderId && pickupSecret ? { orderId, pickupSecret } : null;
}
