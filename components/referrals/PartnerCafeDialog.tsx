import type { ReactNode } from 'react';

import type { PartnerCafe } from '@/lib/api/referrals';
import { useLocale } from '@/locales/useLocale';

import { Monogram } from '../illustrations/Monogram';
import { Dialog } from '../ui/Dialog';
import { ListRow } from '../ui/ListRow';

interface PartnerCafeDialogProps {
  cafe: PartnerCafe;
  onOpenCafe: () => void;
  onClose: () => void;
}

export function PartnerCafeDialog({
  cafe,
  onOpenCafe,
  onClose,
}: PartnerCafeDialogProps): ReactNode {
  const { t } = useLocale();
  return (
    <Dialog
      title={t('referrals.form.alreadyPartner')}
      confirmLabel={t('referrals.detail.openCafe')}
      cancelLabel={t('kit.keepEditing')}
      onConfirm={onOpenCafe}
      onCancel={onClose}
    >
      <ListRow
        leading={<Monogram name={cafe.name} size={48} />}
        title={cafe.name}
        subtitle={`${cafe.street}, ${cafe.postcode} ${cafe.city}`}
      />
    </Dialog>
  );
}
