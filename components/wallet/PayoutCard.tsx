import type { ReactNode } from 'react';

import { formatEuros } from '@/lib/money';
import { formatInstant } from '@/lib/referrals/dateText';
import { useLocale } from '@/locales/useLocale';
import type { Payout } from '@/types/payout';

import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { PAYOUT_TONES } from './payoutTones';

interface PayoutCardProps {
  payout: Payout;
  /** Shown before the date. */
  requesterName?: string;
  children?: ReactNode;
}

export function PayoutCard({ payout, requesterName, children }: PayoutCardProps): ReactNode {
  const { t, language } = useLocale();
  const requestTime = formatInstant(payout.createdAt, language);
  return (
    <Card gap="sm">
      <Column>
        <Row justify="space-between" wrap>
          <Text variant="heading">{formatEuros(payout.amountCents, language)}</Text>
          <Badge
            label={t(`payouts.statuses.${payout.status}`)}
            tone={PAYOUT_TONES[payout.status]}
          />
        </Row>
        <Text variant="support" color="muted">
          {requesterName ? `${requesterName} · ${requestTime}` : requestTime}
        </Text>
      </Column>
      {payout.receiverEmail !== null && (
        <Row>
          <Icon name="logo-paypal" size={16} color="muted" />
          <Text variant="strong" color="secondary" grow>
            {payout.receiverEmail}
          </Text>
        </Row>
      )}
      {children}
    </Card>
  );
}
