import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import type { TicketTiming } from '@/lib/board/ticketTiming';
import { formatTime } from '@/lib/dateFormat';
import { useLocale } from '@/locales/useLocale';
import type { Ticket } from '@/types/order';

import { Badge } from '../ui/Badge';

/** Longer durations are shown in whole hours. */
const MAX_DISPLAYED_MINUTES = 119;

interface TicketBadgeProps {
  ticket: Ticket;
  timing: TicketTiming;
  isNew: boolean;
}

function formatDuration(minutes: number, t: TFunction): string {
  return minutes > MAX_DISPLAYED_MINUTES
    ? t('ticket.hours', { hours: Math.floor(minutes / 60) })
    : t('ticket.minutes', { minutes });
}

export function TicketBadge({ ticket, timing, isNew }: TicketBadgeProps): ReactNode {
  const { t } = useLocale();
  if (isNew && timing.kind !== 'late') return <Badge tone="accent" label={t('ticket.new')} />;

  switch (timing.kind) {
    case 'late':
    case 'upcoming':
      return (
        <Badge
          tone={timing.kind === 'late' ? 'danger' : 'muted'}
          label={t(`ticket.${timing.kind}`, { duration: formatDuration(timing.minutes, t) })}
        />
      );
    case 'startNow':
    case 'dueNow':
      return <Badge tone="pending" label={t(`ticket.${timing.kind}`)} />;
    case 'waiting':
      return <Badge tone="success" label={t('ticket.waiting')} />;
    case 'collected':
      return (
        <Badge
          tone="success"
          icon="checkmark"
          label={formatTime(ticket.statusTimes.collected ?? ticket.pickupAt)}
        />
      );
  }
}
