import { type ReactNode, useState } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/Toast';
import type { Discover } from '@/hooks/discover/useDiscover';
import { useLocale } from '@/locales/useLocale';

/** Returns the map to the device. The first press explains the permission before asking for it. */
export function LocateButton({ discover: { location, focus } }: { discover: Discover }): ReactNode {
  const { t } = useLocale();
  const { openSystemSettings } = location;
  const [isExplaining, setIsExplaining] = useState(false);

  const locateDevice = async (): Promise<void> => {
    setIsExplaining(false);
    const status = await location.locateDevice();
    if (status === 'denied' || status === 'unavailable') {
      showToast({
        tone: 'pending',
        icon: 'navigate',
        title: t(`location.${status}Title`),
        message: t(`location.${status}Hint`),
        action:
          status === 'denied' && openSystemSettings
            ? { label: t('location.openSettings'), onPress: openSystemSettings }
            : undefined,
      });
    }
  };

  return (
    <>
      <IconButton
        icon="navigate"
        color={focus?.kind === 'device' ? 'accent' : 'text'}
        label={t('location.locate')}
        loading={location.isLocating}
        onPress={location.status === 'undetermined' ? () => setIsExplaining(true) : locateDevice}
      />
      {isExplaining && (
        <Dialog
          title={t('location.undeterminedTitle')}
          message={t('location.undeterminedMessage')}
          confirmLabel={t('location.allow')}
          onConfirm={locateDevice}
          onCancel={() => setIsExplaining(false)}
        />
      )}
    </>
  );
}
