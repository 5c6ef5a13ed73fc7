import type { ComponentProps, ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';

import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { useGoBack } from '../ui/useGoBack';

type AdminTabScreenProps = Omit<ComponentProps<typeof Screen>, 'header'>;

/** The frame of an admin tab: a large title and a button that leaves the admin area. */
export function AdminTabScreen({ actions, ...props }: AdminTabScreenProps): ReactNode {
  const { t } = useLocale();
  const leaveAdminArea = useGoBack();
  return (
    <Screen
      {...props}
      header="large"
      actions={
        <>
          {actions}
          <IconButton icon="close" label={t('adminArea.leave')} onPress={leaveAdminArea} />
        </>
      }
    />
  );
}
