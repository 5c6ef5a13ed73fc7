import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/locales/useLocale';
import { REJECTION_REASONS, type RejectionReason } from '@/types/referral';

import { ChoiceRow } from '../../ui/ChoiceRow';
import { Dialog } from '../../ui/Dialog';

interface RejectDialogProps {
  loading: boolean;
  error: unknown;
  onConfirm: (reason: RejectionReason) => void;
  onCancel: () => void;
}

export function RejectDialog({ onConfirm, ...dialogProps }: RejectDialogProps): ReactNode {
  const { t } = useLocale();
  const [selectedReason, setSelectedReason] = useState<RejectionReason>('not_interested');
  return (
    <Dialog
      {...dialogProps}
      destructive
      title={t('leads.reject.title')}
      message={t('leads.reject.message')}
      confirmLabel={t('leads.reject.confirm')}
      onConfirm={() => onConfirm(selectedReason)}
    >
      <View role="radiogroup" aria-label={t('leads.reject.title')}>
        {REJECTION_REASONS.map((reason) => (
          <ChoiceRow
            key={reason}
            title={t(`referrals.rejectionReasons.${reason}`)}
            selected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </View>
    </Dialog>
  );
}
