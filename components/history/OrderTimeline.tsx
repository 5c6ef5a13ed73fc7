import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import { getBerlinDate } from '@/lib/berlinTime';
import { formatDate, formatTime } from '@/lib/dateFormat';
import { useLocale } from '@/locales/useLocale';
import type { Order } from '@/types/order';

import { Card } from '../ui/Card';
import { Timeline, type TimelineEntry } from '../ui/Timeline';

type OrderEvent = TimelineEntry & { instant: number | null | undefined };

/** Lists every possible event in the order of the state table; `instant` is set if it happened. */
function listEvents(order: Order, t: TFunction): OrderEvent[] {
  const { statusTimes, refund } = order;
  return [
    { instant: order.createdAt, title: t('orderDetail.placed'), icon: 'bag-handle' },
    { instant: statusTimes.paid, title: t('orderStatus.paid'), icon: 'card' },
    { instant: statusTimes.preparing, title: t('orderStatus.preparing'), icon: 'cafe' },
    { instant: statusTimes.ready, title: t('orderStatus.ready'), icon: 'notifications' },
    {
      instant: order.notCollectedAt,
      title: t('orderStatus.not_collected'),
      icon: 'time',
      tone: 'muted',
    },
    { instant: statusTimes.collected, title: t('orderStatus.collected'), tone: 'success' },
    {
      instant: statusTimes.cancelled,
      title: t('orderStatus.cancelled'),
      icon: 'close',
      tone: 'danger',
    },
    {
      instant: refund?.requestedAt,
      title: t('orderDetail.refundRequested'),
      icon: 'arrow-undo',
      tone: 'pending',
    },
    { instant: refund?.completedAt, title: t('orderDetail.refundCompleted'), tone: 'success' },
  ];
}

export function OrderTimeline({ order }: { order: Order }): ReactNode {
  const { t, language } = useLocale();
  const formatInstant = (instant: number): string =>
    getBerlinDate(instant) === order.pickupDate
      ? formatTime(instant)
      : `${formatDate(instant, 'dayMonth', language)}, ${formatTime(instant)}`;

  const entries = listEvents(order, t).flatMap(({ instant, ...entry }): TimelineEntry[] =>
    instant ? [{ ...entry, timeLabel: formatInstant(instant) }] : [],
  );
  if (order.refund?.state === 'owed') entries.push({ title: t('orderDetail.refundCompleted') });

  return (
    <Card>
      <Timeline entries={entries} />
    </Card>
  );
}
