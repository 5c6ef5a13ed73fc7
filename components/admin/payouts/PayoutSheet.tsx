import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { canChangePayoutStatus } from '@/lib/referrals/payoutStates';
import { useLocale } from '@/locales/useLocale';
import { type Payout, PAYOUT_DECISIONS, type PayoutDecision } from '@/types/payout';

import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Sheet } from '../../ui/sheet/Sheet';
import { PayoutSummary } from './PayoutSummary';

interface PayoutSheetProps {
  payout: Payout;
  decision: UseMutationResult<Payout, Error, PayoutDecision>;
  auditTrail: ReactNode;
  onClose: () => void;
}

export function PayoutSheet({
  payout,
  decision,
  auditTrail,
  onClose,
}: PayoutSheetProps): ReactNode {
  const { t } = useLocale();
  const [statusToConfirm, setStatusToConfirm] = useState<PayoutDecision | null>(null);
  const { amountCents, receiverEmail } = payout;

  const closeDialog = (): void => {
    setStatusToConfirm(null);
    decision.reset();
  };

  const buttons = PAYOUT_DECISIONS.filter((status) =>
    canChangePayoutStatus('admin', payout.status, status),
  ).map((status) => (
    <Button
      key={status}
      label={t(`adminPayouts.decisions.${status}`)}
      variant={status === 'rejected' ? 'danger' : 'primary'}
      size={status === 'rejected' ? 'small' : 'large'}
      onPress={() => setStatusToConfirm(status)}
    />
  ));

  return (
    <Sheet
      title={t('adminPayouts.detailTitle', { amountCents })}
      footer={buttons.length > 0 && buttons}
      onClose={onClose}
    >
      <PayoutSummary payout={payout} />
      {auditTrail}
      {statusToConfirm && (
        <Dialog
          title={t(`adminPayouts.decisions.${statusToConfirm}`)}
          message={t(`adminPayouts.confirmations.${statusToConfirm}`, {
            amountCents,
            receiverEmail,
          })}
          confirmLabel={t('adminPayouts.confirm')}
          destructive={statusToConfirm === 'rejected'}
          loading={decision.isPending}
          error={decision.error}
          onConfirm={() => decision.mutate(statusToConfirm, { onSuccess: closeDialog })}
          onCancel={closeDialog}
        />
      )}
    </Sheet>
  );
}
