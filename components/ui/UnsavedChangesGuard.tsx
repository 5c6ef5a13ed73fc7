import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useLocale } from '@/locales/useLocale';

import { Dialog } from './Dialog';

/** Asks before the screen is left while `isDirty`. Leave after a save only once it is false. */
export function UnsavedChangesGuard({ isDirty }: { isDirty: boolean }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <Dialog
      destructive
      title={t('kit.discardTitle')}
      message={t('kit.discardMessage')}
      confirmLabel={t('kit.discard')}
      cancelLabel={t('kit.keepEditing')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
