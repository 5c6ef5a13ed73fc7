export const MAX_LINE_QUANTITY = 20;
export const MAX_ORDER_LINES = 30;
export const MAX_ORDER_TOTAL_CENTS = 50_000;
export const MAX_ORDER_NOTE_LENGTH = 140;
export const MAX_UNPAID_ORDERS = 3;
export const PAYMENT_TIMEOUT_MINUTES = 15;
