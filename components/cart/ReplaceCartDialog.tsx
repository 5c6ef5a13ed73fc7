import type { ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';

import { Dialog } from '../ui/Dialog';

export interface ReplaceCartProps {
  /** The café of the cart that would be lost. */
  cafeName: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ReplaceCartDialog({ cafeName, ...props }: ReplaceCartProps): ReactNode {
  const { t } = useLocale();
  return (
    <Dialog
      {...props}
      title={t('cart.replaceTitle')}
      message={t('cart.replaceMessage', { cafeName })}
      confirmLabel={t('cart.replace')}
      cancelLabel={t('cart.keep')}
    />
  );
}
