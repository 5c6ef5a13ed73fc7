import type { ReactNode } from 'react';

import { canChangePayoutStatus } from '@/lib/referrals/payoutStates';
import { useLocale } from '@/locales/useLocale';
import type { Payout } from '@/types/payout';

import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { PayoutCard } from './PayoutCard';

interface OwnPayoutCardProps {
  payout: Payout;
  onCancel: () => void;
}

export function OwnPayoutCard({ payout, onCancel }: OwnPayoutCardProps): ReactNode {
  const { t } = useLocale();
  return (
    <PayoutCard payout={payout}>
      <Text variant="support" color="muted">
        {t(`payouts.explanations.${payout.status}`)}
      </Text>
      {canChangePayoutStatus('customer', payout.status, 'cancelled') && (
        <Row justify="flex-end">
          <Button label={t('payouts.cancel')} variant="secondary" size="small" onPress={onCancel} />
        </Row>
      )}
    </PayoutCard>
  );
}
