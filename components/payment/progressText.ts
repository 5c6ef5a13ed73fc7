import type { TFunction } from 'i18next';

import type { PaymentProgress } from '@/types/payment';

/** Returns null while no call is running. */
export function getProgressText(
  { activity, isSlow }: PaymentProgress,
  t: TFunction,
): string | null {
  if (!activity) return null;
  return isSlow ? t('payment.slow') : t(`payment.activities.${activity}`);
}
