import type { ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';
import type { OrderStatus } from '@/types/order';

import { ProgressSteps } from '../ui/ProgressSteps';

const STEPS: readonly OrderStatus[] = ['paid', 'preparing', 'ready', 'collected'];

/** Renders nothing for an unpaid, cancelled or refunded order. */
export function OrderProgress({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useLocale();
  if (!STEPS.includes(status)) return null;
  return (
    <ProgressSteps
      labels={STEPS.map((step) => t(`orderStatus.${step}`))}
      currentIndex={STEPS.indexOf(status)}
      tone={status === 'collected' ? 'success' : 'accent'}
    />
  );
}
