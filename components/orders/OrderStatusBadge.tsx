import type { ReactNode } from 'react';

import { type DisplayStatus, getDisplayStatus } from '@/lib/displayStatus';
import { useLocale } from '@/locales/useLocale';
import type { Tone } from '@/theme/colors';
import type { Order } from '@/types/order';

import { Badge } from '../ui/Badge';

const TONES: Record<DisplayStatus, Tone> = {
  pending_payment: 'pending',
  paid: 'accent',
  preparing: 'accent',
  ready: 'success',
  collected: 'success',
  not_collected: 'muted',
  cancelled: 'muted',
  refund_owed: 'pending',
  refunded: 'muted',
};

export function OrderStatusBadge({ order }: { order: Order }): ReactNode {
  const { t } = useLocale();
  const status = getDisplayStatus(order);
  return <Badge label={t(`orderStatus.${status}`)} tone={TONES[status]} />;
}
