import type { ReactNode } from 'react';

import { formatEuros } from '@/lib/money';
import { useLocale } from '@/locales/useLocale';
import type { Payout } from '@/types/payout';

import { Touchable } from '../../ui/Touchable';
import { PayoutCard } from '../../wallet/PayoutCard';

interface PayoutQueueCardProps {
  payout: Payout;
  onPress: () => void;
}

export function PayoutQueueCard({ payout, onPress }: PayoutQueueCardProps): ReactNode {
  const { t, language } = useLocale();
  const requesterName = payout.userName ?? t('adminArea.deletedAccount');
  const amount = formatEuros(payout.amountCents, language);
  return (
    <Touchable
      label={`${amount}, ${requesterName}, ${t(`payouts.statuses.${payout.status}`)}`}
      onPress={onPress}
    >
      <PayoutCard payout={payout} requesterName={requesterName} />
    </Touchable>
  );
}
