import { useActiveOrdersSync } from '@/hooks/orders/useActiveOrdersSync';

/** Runs a customer's subscriptions, whichever screen is open. */
export function CustomerSession(): null {
  useActiveOrdersSync();
  return null;
}
