import type { Order } from './order';

export type PaymentActivity = 'placing' | 'checking' | 'cancelling';

export interface PaymentProgress {
  /** Null while no call is running. */
  activity: PaymentActivity | null;
  isSlow: boolean;
  error: unknown;
}

/** What a customer can do with an unpaid order. */
export interface PaymentControls extends PaymentProgress {
  continueToPayPal: (order: Order) => void;
  checkPayment: (order: Order) => void;
  acceptSlot: (order: Order, pickupAt: number) => void;
  cancelPayment: (order: Order) => void;
}
