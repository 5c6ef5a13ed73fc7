import type { ReactNode } from 'react';

import { getErrorText } from '@/locales/errorText';
import { useLocale } from '@/locales/useLocale';

import { Dialog } from '../ui/Dialog';

interface PaidOrdersDialogProps {
  /** The server's refusal, which counts the affected orders. */
  warning: unknown;
  onConfirm: () => void;
  onCancel: () => void;
}

export function PaidOrdersDialog({ warning, ...props }: PaidOrdersDialogProps): ReactNode {
  const { t } = useLocale();
  return (
    <Dialog
      {...props}
      destructive
      title={t('editor.paidOrdersTitle')}
      message={getErrorText(warning, t)}
      confirmLabel={t('editor.saveAnyway')}
      cancelLabel={t('kit.keepEditing')}
    />
  );
}
