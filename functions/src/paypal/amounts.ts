export const CURRENCY = 'EUR';

/** Converts 576 to "5.76". */
export function toAmountValue(cents: number): string {
  return (cents / 100).toFixed(2);
}

/** Converts "5.76" to 576. */
export function toCents(amountValue: string): number {
  return Math.round(Number(amountValue) * 100);
}

export function toMoney(cents: number): { currency_code: string; value: string } {
  return { currency_code: CURRENCY, value: toAmountValue(cents) };
}
