import type { ReactNode } from 'react';

import { BOARD_COLUMNS } from '@/lib/board/columns';
import { formatTime } from '@/lib/dateFormat';
import { formatEuros } from '@/lib/money';
import { useLocale } from '@/locales/useLocale';
import type { Ticket } from '@/types/order';

import { Row } from '../ui/Stack';
import { StatTile } from '../ui/StatTile';

/** A ticket's total and the time at which it entered each column. */
export function TicketHistory({ ticket }: { ticket: Ticket }): ReactNode {
  const { t, language } = useLocale();
  return (
    <Row align="stretch" gap="xs">
      <StatTile
        value={formatEuros(ticket.totalCents, language)}
        caption={t('orderSummary.total')}
      />
      {BOARD_COLUMNS.map((name) => {
        const time = ticket.statusTimes[name];
        if (time === undefined) return null;
        return (
          <StatTile key={name} value={formatTime(time)} caption={t(`board.columns.${name}`)} />
        );
      })}
    </Row>
  );
}
