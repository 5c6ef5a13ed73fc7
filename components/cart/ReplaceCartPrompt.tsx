import type { ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import type { ReplaceCartProps } from './ReplaceCartDialog';

/**
 * Replaces `ReplaceCartDialog` inside a sheet. If two nested Modals unmount in one render, iOS
 * dismisses only the inner one, and the outer one blocks the app.
 */
export function ReplaceCartPrompt({ cafeName, onConfirm, onCancel }: ReplaceCartProps): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <Banner
        icon="bag-handle"
        message={t('cart.replaceTitle')}
        detail={t('cart.replaceMessage', { cafeName })}
      />
      <Button label={t('cart.replace')} onPress={onConfirm} />
      <Button label={t('cart.keep')} variant="secondary" onPress={onCancel} />
    </>
  );
}
