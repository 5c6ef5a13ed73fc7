import type { ReactNode } from 'react';

import type { CallableResponse } from '@/lib/api/callables';
import { formatTime } from '@/lib/dateFormat';
import { useLocale } from '@/locales/useLocale';

import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TicketLines } from './TicketLines';
import { getCustomerName } from './ticketText';

interface HandOverResultProps {
  result: CallableResponse<'collectOrder'>;
  /** The ticket whose "Hand over" button was pressed, if any. */
  expectedTicketId: string | undefined;
}

/** The order that a code belongs to, so that the right bag crosses the counter. */
export function HandOverResult({ result, expectedTicketId }: HandOverResultProps): ReactNode {
  const { t } = useLocale();
  const { ticket, outcome } = result;
  const isCollected = outcome === 'collected';
  const tone = isCollected ? 'success' : 'pending';
  return (
    <Column gap="sm">
      <Banner tone={tone} message={t(isCollected ? 'handOver.collected' : 'handOver.notReady')} />
      {expectedTicketId !== undefined && expectedTicketId !== ticket.id && (
        <Banner
          tone="danger"
          message={t('handOver.otherOrder')}
          detail={t('handOver.otherOrderDetail')}
        />
      )}
      <Card outline={tone}>
        <Row>
          <Text variant="subtitle" grow>
            {getCustomerName(ticket, t)}
          </Text>
          <Text variant="heading" color="muted" numeric>
            {formatTime(ticket.pickupAt)}
          </Text>
        </Row>
        <TicketLines ticket={ticket} detailed />
      </Card>
    </Column>
  );
}
